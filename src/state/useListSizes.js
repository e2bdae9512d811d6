import { countWords, withoutOwnTwins } from '../storage/words.js';
import { useStored } from './useStored.js';

async function readSizes(tx, sections) {
  const { total, bySection } = await countWords(tx);
  const sizes = new Map([...bySection, [null, total]]);
  for (const { id, words } of await withoutOwnTwins(tx, sections)) {
    sizes.set(id, words.length + (bySection.get(id) ?? 0));
  }
  return sizes;
}

/**
 * The number of words in each of these sections by its id, those filed there privately among them,
 * and under null the number in My words. A list with no words may be missing. It is undefined until read.
 */
export const useListSizes = (sections) => useStored(['word'], readSizes, sections);
