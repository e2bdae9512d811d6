import { useSave, useStored } from '../state/useStored.js';
import { readBests, saveBests } from '../storage/bests.js';

/** `[bests, saveBest]`: the best score by game id, and `saveBest(id, score)`, true if it is saved. */
export function useBests() {
  const save = useSave();
  const bests = useStored(['best'], readBests) ?? {};
  return [bests, async (id, score) => (await save(saveBests, { [id]: score })).ok];
}
