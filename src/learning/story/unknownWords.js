import { normalise, tidy } from '../../grammar/text.js';
import { rankedReadings } from '../readings/index.js';

const WORD = /[\p{L}\d]+(?:[-'’][\p{L}\d]+)*/gu;

/** The words of a text that the analyser cannot read, but for those in the `given` text. */
export function unknownWords(text, given = '') {
  const known = new Set(normalise(given).match(WORD));
  const words = new Set(tidy(text).match(WORD));
  return [...words].filter(
    (word) => !known.has(normalise(word)) && rankedReadings(word).length === 0,
  );
}
