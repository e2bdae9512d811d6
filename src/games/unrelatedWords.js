import { sensesOf } from '../learning/meanings.js';

const SMALL_WORDS = new Set(['to', 'a', 'an', 'the', 'of', 'be', 'in', 'on', 'at', 'for']);

const termsOf = (word) =>
  sensesOf(word.en).flatMap((sense) => [
    sense,
    ...sense.split(' ').filter((term) => !SMALL_WORDS.has(term)),
  ]);

/** The first words, less any whose gloss comes near an earlier one: "to go", "to go in". */
export function firstUnrelated(words, count) {
  const chosen = [];
  const taken = new Set();
  for (const word of words) {
    if (chosen.length === count) break;
    const terms = termsOf(word);
    if (terms.some((term) => taken.has(term))) continue;
    terms.forEach((term) => taken.add(term));
    chosen.push(word);
  }
  return chosen;
}
