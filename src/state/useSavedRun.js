import { useEffect, useState } from 'react';
import { rewardsOf } from '../learning/drillRun.js';
import { finishSession, saveAnswers } from '../storage/sessions.js';
import { useSave } from './useStored.js';

/**
 * Saves each answer as it is given, along with any that an earlier write failed to save.
 * `saveMore(tx, answers)` joins the same transaction.
 */
export function useSavedRun({ session, questions, answers }, saveMore) {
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
