import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import MenuCard from '../../components/MenuCard.js';
import Stars from '../../components/Stars.js';
import Tap from '../../components/Tap.js';
import { TEST_LENGTH } from '../../learning/courseRuns.js';
import { GAP, RADIUS, shadow, themedStyles } from '../../theme.js';
import { describeRuns } from './describeRuns.js';

const ICONS = { completed: 'checkmark-circle', available: 'play-circle', locked: 'lock-closed' };

const recordOf = (scores) =>
  scores && `Best ${scores.bestScore}%${scores.runs > 1 ? ` · ${describeRuns(scores)}` : ''}`;

function LessonLine({ lesson: { id, order, title, sample, level, status }, scores, isNext }) {
  const navigation = useNavigation();
  const record = recordOf(scores);
  return (
    <MenuCard
      icon={ICONS[status]}
      tone={isNext ? 'feature' : 'menu'}
      disabled={status === 'locked'}
      title={`${order}. ${title}`}
      subtitle={record ?? `*${sample}*`}
      aria-label={[`${order}. ${title}`, `level ${level}`, status, record]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Lesson', { lessonId: id })}
    >
      {status !== 'locked' && <Stars level={level} />}
    </MenuCard>
  );
}

function TestLine({ unit: { id, number, lessons, completed, test } }) {
  const navigation = useNavigation();
  const purpose = completed < lessons.length ? 'Pass it to skip this unit' : 'See what has stuck';
  return (
    <MenuCard
      icon={test?.passed ? 'ribbon' : 'flag'}
      title={`Unit ${number} test`}
      subtitle={recordOf(test) ?? `${TEST_LENGTH} questions. ${purpose}.`}
      onPress={() => navigation.navigate('Drill', { kind: 'unit', unitId: id })}
    />
  );
}

export default function LessonsUnit({ unit, scores, nextId, isOpen, onToggle }) {
  const styles = useStyles();
  const { number, stage, title, goal, lessons, completed, test } = unit;
  const progress = `${completed} of ${lessons.length} completed${test?.passed ? ' · test passed' : ''}`;
  return (
    <>
      <Tap aria-expanded={isOpen} style={styles.unit} onPress={onToggle}>
        <View style={styles.words}>
          <AppText variant="heading" color="heading">
            Unit {number}: {title}
          </AppText>
          <AppText variant="small">{goal}</AppText>
          <AppText variant="small" color="mutedText">
            {stage} · {progress}
          </AppText>
        </View>
        {completed === lessons.length && <Icon name="checkmark-circle" color="right" />}
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} color="primary" />
      </Tap>
      {isOpen && (
        <View style={styles.lessons}>
          {lessons.map((lesson) => (
            <LessonLine
              key={lesson.id}
              lesson={lesson}
              scores={scores[lesson.id]}
              isNext={lesson.id === nextId}
            />
          ))}
          <TestLine unit={unit} />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  unit: {
    ...shadow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: GAP + 2,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
  words: { flex: 1, gap: 2 },
  lessons: { gap: GAP, marginBottom: GAP },
}));
