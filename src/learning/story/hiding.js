import { seededRandom, shuffle } from '../random.js';

const WORD = /[\p{L}\d]+(?:-[\p{L}\d]+)*/gu;
const BLANK = '_';

/** The share of words that each stage of practice hides. */
export const HIDING = [
  { value: 0, label: 'None' },
  { value: 0.25, label: 'Some' },
  { value: 0.5, label: 'Half' },
  { value: 0.75, label: 'Most' },
  { value: 1, label: 'All' },
];

/** The text with that share of its words cut to their first letter. A larger share hides the same and more. */
export function withWordsHidden(text, share) {
  const starts = Array.from(text.matchAll(WORD), ({ index }) => index);
  const hidden = shuffle(starts, seededRandom(text.length)).slice(
    0,
    Math.ceil(share * starts.length),
  );
  return text.replace(WORD, (word, start) =>
    hidden.includes(start) ? word[0].replace(/\d/, BLANK) + BLANK.repeat(word.length - 1) : word,
  );
}
