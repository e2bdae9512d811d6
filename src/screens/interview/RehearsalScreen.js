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
      {status === 'finished' && (
        <SummaryPage run={run} request={{ ...params, kind: 'interview' }}>
          <ToWorkOn answers={answers} canRepeat={Boolean(run.rewards) && !params.inToday} />
        </SummaryPage>
      )}
      <ExitDialog guard={guard} saveFailed={run.saveFailed} />
    </>
  );
}
