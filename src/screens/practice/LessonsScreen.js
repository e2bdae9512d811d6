import { useState } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import Total from '../../components/Total.js';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import { nextLesson, unitsWithStatus } from '../../learning/lessons.js';
import { PASS_MARK } from '../../learning/scoring.js';
import { useStored } from '../../state/useStored.js';
import { readLessonScores } from '../../storage/sessions.js';
import LessonsUnit from './LessonsUnit.js';

/** The units. Only the one that has the next lesson shows its lessons, until another is opened. */
export default function LessonsScreen({ navigation }) {
  const scores = useStored(['session'], readLessonScores);
  const [toggled, setToggled] = useState({});
  if (!scores) return <Page />;

  const units = unitsWithStatus(scores);
  const next = nextLesson(scores);
  const lessons = units.flatMap((unit) => unit.lessons);
  const completed = lessons.filter((lesson) => lesson.status === 'completed');
  const total = completed.reduce((sum, lesson) => sum + lesson.bestScore, 0);
  const mean = completed.length > 0 ? `${Math.round(total / completed.length)}%` : '–';
  const isOpen = ({ id }) => toggled[id] ?? id === next?.unitId;

  return (
    <Page>
      <Card tone="banner">
        <Row wrap>
          <Total icon="school" value={`${completed.length}/${lessons.length}`} label="Completed" />
          <Total icon="trophy" value={mean} label="Average score" />
        </Row>
        <AppText variant="small" color="onFill" centred>
          Score {PASS_MARK}% in a lesson to unlock the next, or in a unit’s test to skip the unit.
        </AppText>
        {next && (
          <ButtonRow>
            <Button
              kind="light"
              label={`Start lesson ${next.order}`}
              onPress={() => navigation.navigate('Lesson', { lessonId: next.id })}
            />
            <Button
              kind="light"
              label="Find my level"
              onPress={() => navigation.navigate('Placement')}
            />
          </ButtonRow>
        )}
      </Card>
      {units.map((unit) => (
        <LessonsUnit
          key={unit.id}
          unit={unit}
          scores={scores}
          nextId={next?.id}
          isOpen={isOpen(unit)}
          onToggle={() => setToggled({ ...toggled, [unit.id]: !isOpen(unit) })}
        />
      ))}
    </Page>
  );
}
