import { useState } from 'react';
import { entriesAtLevel } from '../learning/dictionary/subsets.js';
import { entryMatch } from '../learning/search/matches.js';
import { keptIds } from '../learning/search/myWords.js';
import { readWordsSpelt } from '../storage/words.js';
import { useStored } from './useStored.js';

const PAGE_SIZE = 30;

async function readNewWords(tx, level) {
  const matches = entriesAtLevel(level).map((entry) => entryMatch(entry, 'headword'));
  const kept = keptIds(
    matches,
    await readWordsSpelt(
      tx,
      matches.map(({ lemma }) => lemma),
    ),
  );
  return matches.filter(({ id }) => !kept.has(id));
}

/** A level's words that are not in My words, a page at a time. `matches` is undefined until read. */
export function useNewWords(level) {
  // Read once, so that a word that has just been added stays under the finger.
  const all = useStored([], readNewWords, level);
  const [limit, setLimit] = useState(PAGE_SIZE);
  return {
    matches: all?.slice(0, limit),
    showMore: () => all?.length > limit && setLimit(limit + PAGE_SIZE),
  };
}
