import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Total from '../../components/Total.js';
import MenuCard from '../../components/MenuCard.js';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import Stars from '../../components/Stars.js';
import { lessonsWithStatus } from '../../learning/lessons.js';
import { PASS_MARK } from '../../learning/scoring.js';
import { useStored } from '../../state/useStored.js';
import { readLessonScores } from '../../storage/sessions.js';
import { describeRuns } from './describeRuns.js';

const LOOKS = {
  completed: { icon: 'checkmark-circle', tone: 'menu' },
  available: { icon: 'play-circle', tone: 'feature' },
  locked: { icon: 'lock-closed', disabled: true },
};

function LessonCard({ lesson, scores, onPress }) {
  const { order, title, sample, level, status, bestScore } = lesson;
  const record = scores && `Best ${bestScore}% · ${describeRuns(scores)}`;
  return (
    <MenuCard
      {...LOOKS[status]}
      title={`${order}. ${title}`}
      subtitle={record ?? `*${sample}*`}
      aria-label={[`${order}. ${title}`, `level ${level}`, status, record]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    >
      {status !== 'locked' && <Stars level={level} />}
    </MenuCard>
  );
}

export default function LessonsScreen({ navigation }) {
  const bestScores = useStored(['session'], readLessonScores);
  if (!bestScores) return <Page />;

  const lessons = lessonsWithStatus(bestScores);
  const completed = lessons.filter((lesson) => lesson.status === 'completed');
  const total = completed.reduce((sum, lesson) => sum + lesson.bestScore, 0);
  const mean = completed.length > 0 ? `${Math.round(total / completed.length)}%` : '–';

  return (
    <Page>
      <Card tone="banner">
        <Row wrap>
          <Total icon="school" value={`${completed.length}/${lessons.length}`} label="Completed" />
          <Total icon="trophy" value={mean} label="Mean best" />
        </Row>
        <AppText variant="small" color="onFill" centred>
          Score {PASS_MARK}% in a lesson to unlock the next.
        </AppText>
      </Card>
      {lessons.map((lesson) => (
        <LessonCard
          key={lesson.id}
          lesson={lesson}
          scores={bestScores[lesson.id]}
          onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
        />
      ))}
    </Page>
  );
}
