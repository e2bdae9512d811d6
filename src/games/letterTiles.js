import { lettersOf } from '../grammar/alphabet.js';
import { recentCache } from '../grammar/recentCache.js';

// Where two parts of a word meet, neighbours can look like a digraph: igaz|ság, víz|szint.
const FALSE_DIGRAPH = /[cz]s[áé]g|[cz]sz/;

/** A word as tiles, a digraph on one; none if tiles would not spell it, as with asszony. */
export function tilesOf(word) {
  const letters = lettersOf(word);
  return letters.join('') === word && !FALSE_DIGRAPH.test(word) ? letters : [];
}

// A game goes through the whole pool for each length that it deals.
const lengths = recentCache(10_000);

/** The words that take from `fewest` to `most` tiles. */
export const wordsOfLength = (words, fewest, most) =>
  words.filter((word) => {
    const length = lengths(word.hu, (hu) => tilesOf(hu).length);
    return length >= fewest && length <= most;
  });
