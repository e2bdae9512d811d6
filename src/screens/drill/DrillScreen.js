import { useLayoutEffect } from 'react';
import Message from '../../components/Message.js';
import Page from '../../components/Page.js';
import Stars from '../../components/Stars.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import { useDrillRun } from '../../state/useDrillRun.js';
import { useLeaveGuard } from '../../state/useLeaveGuard.js';
import ExitDialog from './ExitDialog.js';
import QuestionsPage from './QuestionsPage.js';
import SummaryPage from './SummaryPage.js';

/** Every drill, lesson and vocabulary run. */
export default function DrillScreen({ navigation, route }) {
  const run = useDrillRun(route.params);
  const { status, title = 'Drill', level } = run;
  // Rewards arrive when the last answer is saved; from then on, leaving loses nothing.
  const guard = useLeaveGuard(run.answers.length > 0 && !run.rewards);

  useLayoutEffect(() => {
    navigation.setOptions({ title, headerRight: () => level && <Stars level={level} /> });
  }, [navigation, title, level]);

  return (
    <>
      {status === 'loading' && <Page />}
      {status === 'empty' && route.params.kind === 'mistakes' && (
        <Page>
          <Message icon="checkmark-done" title="No mistakes to review" />
        </Page>
      )}
      {status === 'empty' && route.params.kind !== 'mistakes' && (
        <Page>
          <Message
            icon="volume-mute"
            title="Nothing to ask without a voice"
            text="All of these questions are heard. Install a Hungarian voice, or choose another topic."
          />
          <VoiceNotice />
        </Page>
      )}
      {status === 'asking' && <QuestionsPage run={run} />}
      {status === 'finished' && <SummaryPage run={run} request={route.params} />}
      <ExitDialog guard={guard} saveFailed={run.saveFailed} />
    </>
  );
}
