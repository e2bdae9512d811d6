import { usePreference } from '../state/usePreference.js';

const NO_BESTS = {};

/** `[bests, saveBest]`: the best score by game id, and `saveBest(id, score)`. */
export function useBests() {
  const [bests, setBests] = usePreference('gameBests', NO_BESTS);
  return [bests, (id, score) => setBests((saved) => ({ ...saved, [id]: score }))];
}
