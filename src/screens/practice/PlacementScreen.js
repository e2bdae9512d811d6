import { useState } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import { useShield } from '../../components/DoubleTapShield.js';
import LeaveDialog from '../../components/LeaveDialog.js';
import Message from '../../components/Message.js';
import Page from '../../components/Page.js';
import Reaction from '../../components/Reaction.js';
import { MOST_QUESTIONS } from '../../learning/placement.js';
import { useLeaveGuard } from '../../state/useLeaveGuard.js';
import { usePlacement } from '../../state/usePlacement.js';
import { usePresentation } from '../../state/usePresentation.js';
import QuestionsPage from '../drill/QuestionsPage.js';
import PlacementResult from './PlacementResult.js';

function Introduction({ onStart }) {
  const presentation = usePresentation([{ type: 'placementStart' }]);
  return (
    <Page footer={<Button label="Start" onPress={onStart} />}>
      <Message
        icon="compass"
        title="Where should you start?"
        text={`Up to ${MOST_QUESTIONS} questions, in about five minutes. They get harder or easier as you answer, so expect to miss some.`}
      >
        <AppText centred>
          Choose “I don’t know” rather than guess. There is no pass mark, and the lessons before
          your level all open.
        </AppText>
        <Reaction presentation={presentation} />
      </Message>
    </Page>
  );
}

export default function PlacementScreen() {
  const run = usePlacement();
  const [hasStarted, setHasStarted] = useState(false);
  const raiseShield = useShield();
  const guard = useLeaveGuard(run.answers.length > 0 && run.saving !== 'saved');

  function start() {
    raiseShield();
    setHasStarted(true);
  }

  return (
    <>
      {!hasStarted && <Introduction onStart={start} />}
      {hasStarted && (run.isFinished ? <PlacementResult run={run} /> : <QuestionsPage run={run} />)}
      <LeaveDialog
        guard={guard}
        event={{ type: 'leave' }}
        title="Leave the placement?"
        message="It opens no lessons until it is finished and saved. You can take it again from Lessons."
        cancelLabel="Keep going"
      />
    </>
  );
}
