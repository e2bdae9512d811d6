import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useState } from 'react';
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

/** A drill, lesson or vocabulary run: what useSavedRun gives, and the ways to go on. */
export function useDrillRun(request) {
  const store = useStore();
  // As they were at the start, so that a download never restarts a run.
  const [sections] = useState(useSections());
  const canHear = useVoiceAtStart();
  const readPlan = useCallback(() => {
    const context = { random: Math.random, sections, canHear };
    return canHear === undefined ? null : store.read(planRun, request, context);
  }, [store, request, sections, canHear]);
  const [run, dispatch] = useSavedRun(readPlan);
  const { question } = run;

  useEffect(() => {
    // Once the question is drawn, while the learner reads it.
    const timer = question && setTimeout(warmUp, WARM_UP_DELAY, question);
    return () => clearTimeout(timer);
  }, [question]);

  function respond(response) {
    const answer = { id: randomUUID(), response, ...grade(question, response) };
    dispatch({ type: 'answer', answer });
  }

  const rest = run.questions.slice(run.index).map(({ written }) => written);
  function stopListening() {
    const options = { way: request.way, canHear: false, random: Math.random };
    dispatch({ type: 'replaceRest', questions: prepareQuestions(rest, options) });
  }

  return {
    ...run,
    respond,
    // Asks the rest by eye, if any of it can be.
    stopListening: rest.some((each) => canAsk(each, { canHear: false })) ? stopListening : null,
    next: () => dispatch({ type: 'next' }),
  };
}
