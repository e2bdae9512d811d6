import { isVulgar } from '../learning/dictionary/glosses.js';
import { vulgarEntries } from '../learning/dictionary/subsets.js';
import { entryOfWord } from '../learning/wordLists.js';
import { readWordIds, readWordsSpelt } from '../storage/words.js';

/** The own words that may be kept, but are never drilled. */
export async function readVulgarWords(tx) {
  const spelt = await readWordsSpelt(
    tx,
    vulgarEntries().map(({ lemma }) => lemma),
  );
  return spelt.filter((word) => isVulgar(entryOfWord(word)));
}

export async function readDecentWordIds(tx, sectionId) {
  const vulgar = new Set((await readVulgarWords(tx)).map(({ id }) => id));
  return (await readWordIds(tx, sectionId)).filter((id) => !vulgar.has(id));
}
