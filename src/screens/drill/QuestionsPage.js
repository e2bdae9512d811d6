import { useEffect, useEffectEvent, useRef, useState } from 'react';
import Button from '../../components/Button.js';
import { useShield } from '../../components/DoubleTapShield.js';
import Page from '../../components/Page.js';
import { moveKeyboardTo } from '../../device/focus';
import { announce } from '../../device/screenReader';
import { answerEvents } from '../../learning/presentation.js';
import { usePresentation } from '../../state/usePresentation.js';
import { ANSWER_VIEWS } from './answerViews.js';
import QuestionView from './QuestionView.js';
import { useIsKeyboardUp } from './useIsKeyboardUp.js';
import { spokenFeedback } from './wording.js';

/** What the learner has typed or laid so far, which starts afresh with each question. */
function useDraft({ question, respond }) {
  const { blank, responseOf } = ANSWER_VIEWS[question.kind];
  const [kept, keep] = useState({});
  const raiseShield = useShield();
  const value = kept.question === question ? kept.value : blank;
  const response = responseOf?.(value, question) ?? null;

  function check() {
    if (response === null) return;
    // Check turns into Next, and a double tap would skip the feedback.
    raiseShield();
    respond(response);
  }

  return {
    value,
    isReady: response !== null,
    change: (next) => keep({ question, value: next }),
    check,
  };
}

/** The questions of a run, one at a time, over a button that never moves: Check, and then Next. */
export default function QuestionsPage({ run }) {
  const { question, answer, answers, index } = run;
  const presentation = usePresentation(answerEvents(answers));
  const { isTyped, responseOf } = ANSWER_VIEWS[question.kind];
  const draft = useDraft(run);
  const isCramped = useIsKeyboardUp() && Boolean(isTyped) && !answer;
  const button = useRef(null);
  const raiseShield = useShield();

  const tellFeedback = useEffectEvent(() => {
    moveKeyboardTo(button.current);
    announce(spokenFeedback(answer, presentation.line));
  });
  useEffect(() => {
    if (answer) tellFeedback();
  }, [answer]);

  // In a placement the button is never disabled, so a double tap would press it twice.
  const shielded = (press) => () => {
    raiseShield();
    press();
  };
  let action = {
    label: 'Next',
    disabled: !answer,
    onPress: run.giveUp ? shielded(run.next) : run.next,
  };
  if (!answer && responseOf) {
    action = { label: 'Check', disabled: !draft.isReady, onPress: draft.check };
  } else if (!answer && run.giveUp) {
    action = { label: 'I don’t know', kind: 'secondary', onPress: shielded(run.giveUp) };
  }

  return (
    <Page scroll={false} footer={!isCramped && <Button ref={button} {...action} />}>
      <QuestionView
        key={`${index} ${question.id} ${question.kind}`}
        run={run}
        draft={draft}
        checkButton={button}
        isCramped={isCramped}
        presentation={presentation}
      />
    </Page>
  );
}
