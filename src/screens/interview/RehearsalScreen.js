import { useLayoutEffect } from 'react';
import HeaderPlace from '../../components/HeaderPlace.js';
import Page from '../../components/Page.js';
import { answerEvents } from '../../learning/presentation.js';
import { useLeaveGuard } from '../../state/useLeaveGuard.js';
import { usePresentation } from '../../state/usePresentation.js';
import { useRehearsal } from '../../state/useRehearsal.js';
import ExitDialog from '../drill/ExitDialog.js';
import SummaryPage from '../drill/SummaryPage.js';
import ToWorkOn from './ToWorkOn.js';
import TurnPage from './TurnPage.js';
import { titleOf } from './wording.js';

/** Trying again repeats a round, but a conversation is different each time. */
function Summary({ run, request }) {
  const { answers, passed, rewards } = run;
  const isRound = !['mock', 'phone'].includes(request.mode);
  const same = isRound && { mode: 'again', keys: answers.map(({ question }) => question.key) };
  const canRepeat = Boolean(rewards) && !request.inToday && (passed || !isRound);
  return (
    <SummaryPage run={run} request={{ ...request, ...same, kind: 'interview' }}>
      <ToWorkOn answers={answers} canRepeat={canRepeat} />
    </SummaryPage>
  );
}

/** A topic's rehearsal, the questions that are due, the mock interview and the phone call. */
export default function RehearsalScreen({ navigation, route: { params } }) {
  const run = useRehearsal(params);
  const { status, index, total, answers } = run;
  const guard = useLeaveGuard(answers.length > 0 && !run.rewards);
  const presentation = usePresentation([{ type: 'interviewStart' }, ...answerEvents(answers)]);
  const title = titleOf(params);
  const isAsking = status === 'asking';

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: () => isAsking && <HeaderPlace index={index} total={total} />,
    });
  }, [navigation, title, isAsking, index, total]);

  return (
    <>
      {status === 'loading' && <Page />}
      {isAsking && (
        <TurnPage
          key={index}
          run={run}
          isCall={params.mode === 'phone'}
          presentation={presentation}
        />
      )}
      {status === 'finished' && <Summary run={run} request={params} />}
      <ExitDialog guard={guard} saveFailed={run.saveFailed} />
    </>
  );
}
