import { randomUUID } from 'expo-crypto';
import { useEffect, useReducer, useState } from 'react';
import { NEW_RUN, runReducer, tallyOf } from '../learning/drillRun.js';
import { marked } from '../learning/interview/marks.js';
import { saveMarks } from '../storage/interviewMarks.js';
import { planRehearsal } from './interviewPlans.js';
import { useStore } from './storage.js';
import { useAsked } from './useInterview.js';
import { useAim } from './useAim.js';
import { useSavedRun } from './useSavedRun.js';
import { useToday } from './useToday.js';

/** A run that the learner marks. `status` is loading, asking or finished; the rest is as in a drill. */
export function useRehearsal(request) {
  const store = useStore();
  const today = useToday();
  const [{ interviewDate }] = useAim();
  const [run, dispatch] = useReducer(runReducer, NEW_RUN);
  const [error, setError] = useState(null);
  const saved = useSavedRun(run, saveMarks);
  const latest = useAsked(run.index);

  useEffect(() => {
    store
      .read(planRehearsal, request, Math.random)
      .then((plan) => dispatch({ type: 'start', plan }), setError);
  }, [store, request]);

  if (error) throw error;

  const { questions, answers } = run;
  const index = Math.min(run.index, questions.length - 1);
  // An answer follows the clock, and any edit made during the run.
  const refreshed = (planned) => ({
    ...planned,
    answer: (latest?.find(({ key }) => key === planned.key) ?? planned).answer,
  });
  const question = questions[index] && refreshed(questions[index]);
  const isFinished = run.index === questions.length && (saved.rewards || saved.saveFailed);
  const runningStatus = isFinished ? 'finished' : 'asking';

  function giveMark(mark) {
    const progress = marked(question, mark, today, interviewDate);
    const given = { id: randomUUID(), correct: mark === 'done', mark, progress };
    dispatch({ type: 'answer', answer: given });
    dispatch({ type: 'next' });
  }

  return {
    status: question ? runningStatus : 'loading',
    index,
    total: questions.length,
    question,
    answers: answers.map((given) => ({ ...given, question: refreshed(given.question) })),
    ...tallyOf(answers),
    ...saved,
    giveMark,
  };
}
