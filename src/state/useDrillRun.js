import { randomUUID } from 'expo-crypto';
import { useEffect, useReducer, useState } from 'react';
import { NEW_RUN, runReducer, tallyOf } from '../learning/drillRun.js';
import { canAsk, grade, prepareQuestions, warmUp } from '../learning/kinds/index.js';
import { planRun } from './drillPlans.js';
import { useSpeech } from './SpeechProvider.js';
import { useStore } from './storage.js';
import { useSavedRun } from './useSavedRun.js';
import { useSections } from './useSections.js';

const WARM_UP_DELAY = 100;

/** Whether there was a voice when the system first said, so that a change never restarts a run. */
function useVoiceAtStart() {
  const { canSpeak, isVoiceMissing } = useSpeech();
  const [canHear, setCanHear] = useState();
  if (canHear === undefined && (canSpeak || isVoiceMissing)) setCanHear(canSpeak);
  return canHear;
}

/**
 * A drill, lesson or vocabulary run. `status` is loading, empty, asking or finished; `answer` is set once
 * the current question is answered; `rewards` arrive when the finished session is saved.
 */
export function useDrillRun(request) {
  const store = useStore();
  // As they were at the start, so that a download never restarts a run.
  const [sections] = useState(useSections());
  const canHear = useVoiceAtStart();
  const [run, dispatch] = useReducer(runReducer, NEW_RUN);
  const [error, setError] = useState(null);
  const saved = useSavedRun(run);

  useEffect(() => {
    if (canHear === undefined) return;
    store
      .read(planRun, request, { random: Math.random, sections, canHear })
      .then((plan) => dispatch({ type: 'start', plan }), setError);
  }, [store, request, sections, canHear]);

  const asked = run.questions[run.index];
  useEffect(() => {
    // Once the question is drawn, while the learner reads it.
    const timer = asked && setTimeout(warmUp, WARM_UP_DELAY, asked);
    return () => clearTimeout(timer);
  }, [asked]);

  if (error) throw error;

  const { session, title, level, questions, answers } = run;
  // The last question stays until the result is saved, so that no pass is shown and then lost.
  const isFinished = run.index === questions.length && (saved.rewards || saved.saveFailed);
  const index = Math.min(run.index, questions.length - 1);
  const question = questions[index];
  const runningStatus = isFinished ? 'finished' : 'asking';
  const emptyStatus = session ? 'empty' : 'loading';

  function respond(response) {
    const answer = { id: randomUUID(), response, ...grade(question, response) };
    dispatch({ type: 'answer', answer });
  }

  const rest = questions.slice(index).map(({ written }) => written);
  function stopListening() {
    const options = { way: request.way, canHear: false, random: Math.random };
    dispatch({ type: 'replaceRest', questions: prepareQuestions(rest, options) });
  }

  return {
    status: question ? runningStatus : emptyStatus,
    title,
    level,
    index,
    total: questions.length,
    question,
    answer: answers[index],
    answers,
    ...tallyOf(answers),
    ...saved,
    respond,
    // Asks the rest by eye, if any of it can be.
    stopListening: rest.some((each) => canAsk(each, { canHear: false })) ? stopListening : null,
    next: () => dispatch({ type: 'next' }),
  };
}
