// From a word to all that it may be. docs/analyser.md describes the way.

import { TOLERATED } from '../form.js';
import { numberReadings } from '../numbers/readings.js';
import { placeReadings } from '../places/readings.js';
import { normalise, tidy } from '../text.js';
import { verbReadings } from '../verbs/readings.js';
import { readCompounds } from './compounds.js';
import { searchFor } from './confirm.js';
import { readHyphenated } from './hyphens.js';
import { intendedReadings } from './misbuilt.js';
import { readSuperlatives } from './readAs.js';
import { readWord } from './words.js';

/** No word is longer, so longer text has no readings. */
export const LONGEST_WORD = 80;

const MOST_HYPHENS = 4;
const OTHER_HYPHENS = /[‐‑]/g;

/** gyerekkor is childhood, not "at child time". */
const hasRareEnding = (cell) => cell?.case === 'temporal' || cell?.family;

/** Whether a reading leaves no need to look for a compound. A name or a dated form may be chance. */
const isSolid = ({ partOfSpeech, label, source, verb, cell }) =>
  partOfSpeech !== 'name' &&
  label !== TOLERATED &&
  !(verb && source === 'derived') &&
  !hasRareEnding(cell);

function readNominals(search, others) {
  readWord(search);
  const settles = (reading) => isSolid(reading) && (!search.blind || reading.text === search.word);
  if (search.options?.takesApart || !(search.found.some(settles) || others.some(settles))) {
    readCompounds(search);
  }
}

function readingsOf(typed, word, options) {
  const search = searchFor(word, options);
  const others = verbReadings(word, options);
  for (const reading of numberReadings(typed, options)) others.push(reading);
  for (const reading of placeReadings(word, options)) others.push(reading);
  readSuperlatives(search, (rest) => readNominals(rest, []));
  readNominals(search, others);
  if (search.found.length + others.length === 0 && word.split('-').length <= MOST_HYPHENS + 1) {
    readHyphenated(search, typed, (side) => analyse(side, options));
  }
  for (const reading of search.found) others.push(reading);
  return others;
}

/**
 * Every reading of a word, in no order of likelihood. Letter case does not count. Options:
 * - `blind`: nor do accents.
 * - `extraWords(key)`: words that the lexicon lacks, by their key (see keys.js).
 * - `takesApart`: listed words are also read as the derived words and compounds that they are.
 */
export function analyse(text, options) {
  if (text.length > 2 * LONGEST_WORD) return [];
  const typed = tidy(text).replace(OTHER_HYPHENS, '-');
  if (typed === '' || typed.length > LONGEST_WORD) return [];
  return readingsOf(typed, normalise(typed), options);
}

/** For a word with no readings: those of the right forms, each with the kind of its `mistake`. */
export function analyseMisbuilt(text, options) {
  if (text.length > LONGEST_WORD) return [];
  const search = searchFor(normalise(text), options);
  readWord(search);
  return intendedReadings(search);
}
