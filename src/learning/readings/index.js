// A word's readings, the likeliest first, with what the dictionary knows of each.

import { analyse } from '../../grammar/analyser/index.js';
import { hasAccents, normalise } from '../../grammar/text.js';
import { costOf } from './costs.js';
import { entryFor, extraWords } from './headwords.js';
import { meaningOf, partMeaning } from './meanings.js';

export { membersOfReading } from './meanings.js';

const EXACT = { blind: false, extraWords };
const BLIND = { blind: true, extraWords };

const sameEndings = ({ cell: a }, { cell: b }) =>
  a?.case === b?.case &&
  a?.number === b?.number &&
  a?.owner === b?.owner &&
  a?.degree === b?.degree &&
  a?.possessee === b?.possessee;

/** Hunspell lists many words twice over, as noun and adjective or as adverb and conjunction. */
function isRepeat({ reading, entry }, earlier) {
  const other = earlier.reading;
  if (reading.verb || other.verb || reading.lemma !== other.lemma || reading.text !== other.text)
    return false;
  if (entry && entry !== earlier.entry) return false;
  const isHomonym =
    reading.nominal?.id !== other.nominal?.id &&
    reading.source === 'listed' &&
    other.source === 'listed';
  return !isHomonym && (reading.text === reading.lemma || sameEndings(reading, other));
}

/** A listed place knows its own endings better than Hunspell's name for it does. */
function withoutNamesakes(readings) {
  if (readings.length < 2 || !readings.some(({ place }) => place)) return readings;
  const isPlace = (reading) =>
    readings.some(
      ({ place, lemma, partOfSpeech }) =>
        place && lemma === reading.lemma && partOfSpeech === reading.partOfSpeech,
    );
  return readings.filter((reading) => reading.place || !isPlace(reading));
}

/** The word that a form has become: vezető of vezet, lehet of van, egyre of egy. */
function wordMadeBy({ verb, number, cell, text }) {
  if (number) return text;
  if (!verb) return null;
  if (!cell.person && cell.tense !== 'infinitive') return text;
  return verb.derivation ? verb.id : null;
}

const isAdverb = ({ entry }) => entry?.partOfSpeech === 'adverb';

/** Where that word is a lemma in its own right, it leads, as a treebank would have it. */
function preferOwnLemmas(rows) {
  for (const { reading, cost } of rows) {
    const made = wordMadeBy(reading);
    if (!made || made === reading.lemma) continue;
    for (const own of rows) {
      const isIt = own.reading.lemma === made && (reading.verb || isAdverb(own));
      if (isIt) own.cost = Math.min(own.cost, cost - 0.1);
    }
  }
}

const rowOf = (reading) => ({
  reading,
  entry: entryFor(reading.lemma, reading.partOfSpeech, reading.nominal?.id),
  cost: 0,
});

function inOrder(rows, typed, blind) {
  const word = normalise(typed);
  const input = { typed: typed.trim(), word, hasAccents: blind && hasAccents(word) };
  for (const row of rows) row.cost = costOf(row.reading, row.entry, input);
  if (rows.length < 2) return rows;
  preferOwnLemmas(rows);
  rows.sort((a, b) => a.cost - b.cost);
  return rows.filter(
    (row, at) => !rows.some((earlier, before) => before < at && isRepeat(row, earlier)),
  );
}

/** [{ reading, entry, cost }], the likeliest first. */
export const rankedRows = (
  typed,
  { blind = false, readings = analyse(typed, blind ? BLIND : EXACT) } = {},
) => (readings.length === 0 ? [] : inOrder(withoutNamesakes(readings).map(rowOf), typed, blind));

/** The cheap way in, for a long list of words: most have one reading, which needs no cost. */
export function likeliestRows(typed) {
  const readings = analyse(typed, EXACT);
  return readings.length === 1 ? [rowOf(readings[0])] : rankedRows(typed, { readings });
}

/**
 * The readings of a word, the likeliest first. With `blind`, accents do not count. Each gains its
 * `entry` (or undefined), `meaning`, `cost` and `isExact`, and each of its parts a meaning.
 * `readings` ranks those in place of the word's own: guesses, or a verb's with its loose prefix.
 */
export const rankedReadings = (typed, options) =>
  rankedRows(typed, options).map(({ reading, entry, cost }) => ({
    ...reading,
    parts: reading.parts.map((part) => {
      const isWhole = entry && part.lemma === reading.lemma && !part.meaning;
      return { ...part, meaning: isWhole ? entry.senses[0].meaning : partMeaning(part) };
    }),
    entry,
    meaning: meaningOf(reading, entry),
    cost,
    isExact: reading.text.toLowerCase() === normalise(typed),
  }));
