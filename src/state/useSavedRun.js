import { useEffect, useReducer, useState } from 'react';
import { NEW_RUN, rewardsOf, runReducer, tallyOf } from '../learning/drillRun.js';
import { finishSession, saveAnswers } from '../storage/sessions.js';
import { useSave } from './useStored.js';

/** Saves each answer as it is given, along with any that an earlier write failed to save. */
function useSaving({ session, questions, answers }, saveMore) {
  const save = useSave();
  const [rewards, setRewards] = useState(null);
  const [saveFailed, setSaveFailed] = useState(false);
  const [retries, setRetries] = useState(0);

  useEffect(() => {
    if (answers.length === 0) return;
    // The last answer closes the session, so a learner who leaves before the summary keeps the pass.
    const change = answers.length === questions.length ? finishSession : saveAnswers;
    async function write(tx) {
      await saveMore?.(tx, answers);
      return change(tx, session, answers);
    }
    save(write).then(({ ok, value }) => {
      setSaveFailed(!ok);
      if (value) setRewards(rewardsOf(value));
    });
  }, [save, saveMore, session, questions, answers, retries]);

  return { rewards, saveFailed, retrySave: () => setRetries(retries + 1) };
}

/**
 * `[run, dispatch]` for the plan that `readPlan()` resolves to. It gives null until it can be read.
 * `status` is loading, empty, asking or finished; `rewards` arrive when the finished session is saved.
 * `saveMore(tx, answers)` joins each save's transaction.
 */
export function useSavedRun(readPlan, saveMore) {
  const [run, dispatch] = useReducer(runReducer, NEW_RUN);
  const [error, setError] = useState(null);
  const saved = useSaving(run, saveMore);

  useEffect(() => {
    readPlan()?.then((plan) => dispatch({ type: 'start', plan }), setError);
  }, [readPlan]);

  if (error) throw error;

  const { session, questions, answers } = run;
  // The last question stays until the result is saved, so that no pass is shown and then lost.
  const isFinished = run.index === questions.length && (saved.rewards || saved.saveFailed);
  const index = Math.min(run.index, questions.length - 1);
  const question = questions[index];
  const runningStatus = isFinished ? 'finished' : 'asking';
  const emptyStatus = session ? 'empty' : 'loading';
  const status = question ? runningStatus : emptyStatus;
  const place = { status, index, total: questions.length, question, answer: answers[index] };
  return [{ ...run, ...place, ...tallyOf(answers), ...saved }, dispatch];
}
