import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { didYouMean } from '../learning/search/didYouMean.js';
import { search, warmUpSteps } from '../learning/search/index.js';
import { useSteps } from './useSteps.js';

const PAUSE_MS = 300;
const NONE = [];

/** The search's result for the `query` that it has caught up with, and once typing stops its `corrections`. */
export function useSearch(typed, verbs) {
  const query = useDeferredValue(typed);
  const result = useMemo(() => search(query, { verbs }), [query, verbs]);
  const [checked, setChecked] = useState(null);
  // The indexes are built while the learner reaches for the first key.
  useSteps(useMemo(() => warmUpSteps({ verbs }), [verbs]));

  useEffect(() => {
    if (result.problem) return undefined;
    const timer = setTimeout(() => setChecked({ query, corrections: didYouMean(query) }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query, result]);

  return { ...result, query, corrections: checked?.query === query ? checked.corrections : NONE };
}
