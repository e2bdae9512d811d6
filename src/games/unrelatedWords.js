import { sensesOf } from '../learning/meanings.js';
import { shuffle } from '../learning/random.js';

const SMALL_WORDS = new Set(['to', 'a', 'an', 'the', 'of', 'be', 'in', 'on', 'at', 'for']);

const termsOf = (word) =>
  sensesOf(word.en).flatMap((sense) => [
    sense,
    ...sense.split(' ').filter((term) => !SMALL_WORDS.has(term)),
  ]);

/** The words in random order, less any whose gloss comes near an earlier one: "to go", "to go in". */
export function sampleUnrelated(words, count, random) {
  const chosen = [];
  const taken = new Set();
  for (const word of shuffle(words, random)) {
    if (chosen.length === count) break;
    const terms = termsOf(word);
    if (terms.some((term) => taken.has(term))) continue;
    terms.forEach((term) => taken.add(term));
    chosen.push(word);
  }
  return chosen;
}
