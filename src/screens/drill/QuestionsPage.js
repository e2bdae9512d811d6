import { useEffect, useEffectEvent, useRef } from 'react';
import Button from '../../components/Button.js';
import Page from '../../components/Page.js';
import { moveKeyboardTo } from '../../device/focus';
import { announce } from '../../device/screenReader';
import { answerEvents } from '../../learning/presentation.js';
import { usePresentation } from '../../state/usePresentation.js';
import QuestionView from './QuestionView.js';
import { spokenFeedback } from './wording.js';

/** The questions of a run, one at a time, over a Next button that never moves. */
export default function QuestionsPage({ run }) {
  const { answer, answers, index } = run;
  const presentation = usePresentation(answerEvents(answers));
  const next = useRef(null);

  const tellFeedback = useEffectEvent(() => {
    moveKeyboardTo(next.current);
    announce(spokenFeedback(answer, presentation.line));
  });
  useEffect(() => {
    if (answer) tellFeedback();
  }, [answer]);

  return (
    <Page
      scroll={false}
      footer={<Button ref={next} label="Next" disabled={!answer} onPress={run.next} />}
    >
      <QuestionView key={index} run={run} presentation={presentation} />
    </Page>
  );
}
