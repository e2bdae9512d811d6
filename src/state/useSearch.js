import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { didYouMean } from '../learning/search/didYouMean.js';
import { search, warmUpSteps } from '../learning/search/index.js';

const BETWEEN_STEPS_MS = 30;
const PAUSE_MS = 300;
const NONE = [];

/** Builds the indexes while the learner reaches for the first key, with room for it between steps. */
function useWarmUp(verbs) {
  useEffect(() => {
    const steps = warmUpSteps({ verbs });
    let timer;
    function next() {
      timer = setTimeout(() => {
        steps.shift()();
        if (steps.length > 0) next();
      }, BETWEEN_STEPS_MS);
    }
    next();
    return () => clearTimeout(timer);
  }, [verbs]);
}

/** The search's result for the `query` that it has caught up with, and once typing stops its `corrections`. */
export function useSearch(typed, verbs) {
  const query = useDeferredValue(typed);
  const result = useMemo(() => search(query, { verbs }), [query, verbs]);
  const [checked, setChecked] = useState(null);
  useWarmUp(verbs);

  useEffect(() => {
    if (result.problem) return undefined;
    const timer = setTimeout(() => setChecked({ query, corrections: didYouMean(query) }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query, result]);

  return { ...result, query, corrections: checked?.query === query ? checked.corrections : NONE };
}
