import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';
import { marked } from '../learning/interview/marks.js';
import { saveMarks } from '../storage/interviewMarks.js';
import { planRehearsal } from './interviewPlans.js';
import { useStore } from './storage.js';
import { useAsked } from './useInterview.js';
import { useAim } from './useAim.js';
import { useSavedRun } from './useSavedRun.js';
import { useToday } from './useToday.js';

/** A run that the learner marks: what useSavedRun gives, and `giveMark`. */
export function useRehearsal(request) {
  const store = useStore();
  const today = useToday();
  const [{ interviewDate }] = useAim();
  const readPlan = useCallback(
    () => store.read(planRehearsal, request, Math.random),
    [store, request],
  );
  const [run, dispatch] = useSavedRun(readPlan, saveMarks);
  const latest = useAsked(run.answers.length);

  // An answer follows the clock, and any edit made during the run.
  const refreshed = (planned) => ({
    ...planned,
    answer: (latest?.find(({ key }) => key === planned.key) ?? planned).answer,
  });
  const question = run.question && refreshed(run.question);

  function giveMark(mark) {
    const progress = marked(question, mark, today, interviewDate);
    const given = { id: randomUUID(), correct: mark === 'done', mark, progress };
    dispatch({ type: 'answer', answer: given });
    dispatch({ type: 'next' });
  }

  return {
    ...run,
    question,
    answers: run.answers.map((given) => ({ ...given, question: refreshed(given.question) })),
    giveMark,
  };
}
