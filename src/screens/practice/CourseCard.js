import { useNavigation } from '@react-navigation/native';
import MenuCard from '../../components/MenuCard.js';
import { lessonsWithStatus, nextLesson, unitById } from '../../learning/lessons.js';

export default function CourseCard({ scores }) {
  const navigation = useNavigation();
  const lessons = lessonsWithStatus(scores);
  const done = lessons.filter(({ status }) => status === 'completed').length;
  const unit = unitById(nextLesson(scores)?.unitId);
  const place = unit ? `Unit ${unit.number}: ${unit.title} · ` : '';
  return (
    <MenuCard
      tone="feature"
      icon="school"
      title="Lessons"
      subtitle={`${place}${done} of ${lessons.length} completed`}
      progress={done > 0 && { done, total: lessons.length }}
      onPress={() => navigation.navigate('Lessons')}
    />
  );
}
