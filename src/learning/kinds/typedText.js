import diff from 'fast-diff';
import { fold, normalise, tidy } from '../../grammar/text.js';

/** No answer is longer, and the field takes no more. */
export const LONGEST_ANSWER = 160;

/** Typed text as it is marked: case, spacing, quotes and punctuation do not count, and accents do. */
export const comparable = (text) =>
  normalise(
    text
      .replace(/[‐‑–]/g, '-')
      .replace(/[.,;:!?…/()]/g, ' ')
      .replace(/['"‘’‚“”„«»]/g, ''),
  );

const changes = (text, other) => diff(normalise(text), normalise(other));

/** How many letters must go or come to turn one text into the other. */
export const distance = (text, other) =>
  changes(text, other).reduce((sum, [change, part]) => sum + Math.abs(change) * part.length, 0);

/** An accent counts for less than a letter: kérjel is nearer kérjél than kérj. */
export function nearestTo(text, others) {
  const cost = (other) => distance(text, other) + distance(fold(text), fold(other));
  return others.reduce((best, other) => (cost(other) < cost(best) ? other : best));
}

/** A text as `[{ text, differs }]`, marking the letters that the other one lacks. */
export function lettersAgainst(text, other) {
  const shown = tidy(text);
  let at = 0;
  return changes(text, other)
    .filter(([change]) => change !== diff.INSERT)
    .map(([change, part]) => ({
      text: shown.slice(at, (at += part.length)),
      differs: change === diff.DELETE && comparable(part) !== '',
    }));
}
