import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button.js';
import { lessonAfter, unitById } from '../../learning/lessons.js';

/** Where the course goes from a run's end: on after a pass, and otherwise back to what it teaches. */
export default function CourseButton({ request: { kind, ...params }, passed }) {
  const navigation = useNavigation();
  const { lessonId, unitId } = params;

  if (passed) {
    const next = lessonAfter(lessonId ?? unitById(unitId).lessonIds.at(-1));
    const open = () => navigation.replace('Lesson', { lessonId: next.id });
    return next && <Button label={`Next: ${next.title}`} onPress={open} />;
  }
  return kind === 'lesson' ? (
    <Button
      label="Read the cards again"
      kind="secondary"
      onPress={() => navigation.replace('Lesson', params)}
    />
  ) : (
    <Button label="See the lessons" kind="secondary" onPress={() => navigation.popTo('Lessons')} />
  );
}
