import { useEffect } from 'react';
import Button from '../../components/Button.js';
import Page from '../../components/Page.js';
import { lessonsWithStatus, nextLesson } from '../../learning/lessons.js';
import { useStored } from '../../state/useStored.js';
import { readLessonScores } from '../../storage/sessions.js';
import DeadEnd from '../navigation/DeadEnd.js';
import LessonScreen from './LessonScreen.js';

/** Opens a lesson only if it is unlocked, whatever a link says. With no `lessonId`, the next one. */
export default function LessonGate({ navigation, route }) {
  const lessonId = route.params?.lessonId;
  const bestScores = useStored(['session'], readLessonScores);

  useEffect(() => {
    if (lessonId || !bestScores) return;
    const next = nextLesson(bestScores);
    if (next) navigation.setParams({ lessonId: next.id });
    else navigation.replace('Lessons');
  }, [navigation, lessonId, bestScores]);

  if (!lessonId || !bestScores) return <Page />;
  const { status, title } = lessonsWithStatus(bestScores).find(({ id }) => id === lessonId);
  if (status !== 'locked') return <LessonScreen navigation={navigation} route={route} />;
  return (
    <DeadEnd
      icon="lock-closed"
      title="This lesson is still locked"
      text={`“${title}” opens when you have passed the lessons before it.`}
    >
      <Button label="See the lessons" onPress={() => navigation.replace('Lessons')} />
    </DeadEnd>
  );
}
