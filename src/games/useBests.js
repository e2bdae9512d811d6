import { usePreference } from '../state/usePreference.js';

/** `[bests, saveBest]`: the best score by game id, and `saveBest(id, score)`. */
export function useBests() {
  const [bests, setBests] = usePreference('gameBests');
  return [bests, (id, score) => setBests((saved) => ({ ...saved, [id]: score }))];
}
