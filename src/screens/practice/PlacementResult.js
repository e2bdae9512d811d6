import { useNavigation, useRoute } from '@react-navigation/native';
import AppText from '../../components/AppText.js';
import Finale from '../../components/artwork/Finale.js';
import Button from '../../components/Button.js';
import Page from '../../components/Page.js';
import Reaction from '../../components/Reaction.js';
import { lessonById, nextLesson } from '../../learning/lessons.js';
import { usePresentation } from '../../state/usePresentation.js';
import { useStored } from '../../state/useStored.js';
import { readLessonScores } from '../../storage/sessions.js';
import ResultSheet from '../drill/ResultSheet.js';
import SaveAgain from '../drill/SaveAgain.js';
import TodayButton from './TodayButton.js';

/** A learner who is already past the placed `lesson` goes on from where they are. */
function WaysOn({ lesson }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const next = nextLesson(useStored(['session'], readLessonScores) ?? {});
  const { id, order } = next?.order > lesson.order ? next : lesson;
  if (params?.inToday) return <TodayButton />;
  return (
    <>
      <Button
        label={`Start lesson ${order}`}
        onPress={() => navigation.replace('Lesson', { lessonId: id })}
      />
      <Button label="Done" kind="secondary" onPress={() => navigation.goBack()} />
    </>
  );
}

export default function PlacementResult({ run: { unit, saving, retrySave } }) {
  const lesson = lessonById(unit.lessonIds[0]);
  const { order } = lesson;
  const presentation = usePresentation([{ type: 'placed', isAtStart: order === 1 }]);

  return (
    <Page>
      <Finale presentation={presentation} />
      <ResultSheet title={`Start at unit ${unit.number}: ${unit.title}`}>
        <AppText centred>
          {unit.stage} · {unit.goal}
        </AppText>
        <Reaction presentation={presentation} />
        {saving === 'failed' ? (
          <SaveAgain onPress={retrySave} />
        ) : (
          <>
            {order > 1 && (
              <AppText centred color="mutedText">
                Lessons 1 to {order} are open. If this one is too hard, go back to any of them.
              </AppText>
            )}
            <WaysOn lesson={lesson} />
          </>
        )}
      </ResultSheet>
    </Page>
  );
}
