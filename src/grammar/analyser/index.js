// From a word to all that it may be. docs/analyser.md describes the way.

import { TOLERATED } from '../form.js';
import { numberReadings } from '../numbers/readings.js';
import { placeReadings } from '../places/readings.js';
import { normalise, tidy } from '../text.js';
import { verbReadings } from '../verbs/readings.js';
import { readCompounds } from './compounds.js';
import { searchFor } from './confirm.js';
import { readHyphenated } from './hyphens.js';
import { readSuperlatives } from './readAs.js';
import { readWord } from './words.js';

/** No word is longer, so longer text has no readings. */
export const LONGEST_WORD = 80;

const NONE = [];
const MOST_HYPHENS = 4;
const OTHER_HYPHENS = /[‐‑]/g;

/** gyerekkor is childhood, not "at child time". */
const hasRareEnding = ({ cell, number }) => (cell?.case === 'temporal' && !number) || cell?.family;

/** Whether a reading leaves no need to look for a compound. A name or a dated form may be chance. */
const isSolid = (reading) =>
  reading.partOfSpeech !== 'name' &&
  reading.label !== TOLERATED &&
  !(reading.verb && reading.source === 'derived') &&
  !hasRareEnding(reading);

function isSettled({ blind, word }, readings) {
  for (let at = 0; at < readings.length; at += 1) {
    if (isSolid(readings[at]) && (!blind || readings[at].text === word)) return true;
  }
  return false;
}

function readNominals(search, others = NONE) {
  readWord(search);
  const isRead = isSettled(search, others) || isSettled(search, search.found);
  if (!isRead || search.options?.takesApart) readCompounds(search);
}

function readingsOf(typed, word, options) {
  const search = searchFor(word, options);
  const others = verbReadings(word, options);
  others.push(...numberReadings(typed, options), ...placeReadings(word, options));
  readSuperlatives(search, readNominals);
  readNominals(search, others);
  if (search.found.length + others.length === 0 && word.split('-').length <= MOST_HYPHENS + 1) {
    readHyphenated(search, typed, (side) => analyse(side, options));
  }
  return others.length > 0 ? [...others, ...search.found] : search.found;
}

/**
 * Every reading of a word, in no order of likelihood. Letter case does not count. Options:
 * - `blind`: nor do accents.
 * - `extraWords(initial)(key)`: words that the lexicon lacks, by their stem (see keys.js).
 * - `takesApart`: listed words are also read as the derived words and compounds that they are.
 */
export function analyse(text, options) {
  if (text.length > 2 * LONGEST_WORD) return [];
  const typed = tidy(text).replace(OTHER_HYPHENS, '-');
  if (typed === '' || typed.length > LONGEST_WORD) return [];
  return readingsOf(typed, normalise(typed), options);
}
