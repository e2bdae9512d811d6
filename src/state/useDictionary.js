import { useEffect, useState } from 'react';

export const loadDictionary = () => import('../learning/dictionary/index.js');

/** `{ search, hasFailed, retry }`. A browser has to fetch the dictionary, so `search` comes late. */
export function useDictionary() {
  const [state, setState] = useState({});
  const [tries, setTries] = useState(0);

  useEffect(() => {
    loadDictionary().then(
      ({ searchDictionary, warmUpDictionary }) => {
        warmUpDictionary();
        setState({ search: searchDictionary });
      },
      () => setState({ hasFailed: true }),
    );
  }, [tries]);

  return { ...state, retry: () => setTries(tries + 1) };
}
