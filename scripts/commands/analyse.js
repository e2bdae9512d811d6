import { LONGEST_WORD } from '../../src/grammar/analyser/index.js';
import { readingsByRule } from '../../src/grammar/analyser/lemmas.js';
import { tidy } from '../../src/grammar/text.js';
import { likeliestRows, rankedReadings } from '../../src/learning/readings/index.js';
import { meaningOf } from '../../src/learning/readings/meanings.js';
import { InputError } from './InputError.js';

// A word may hold hyphens, and a number points, commas and colons: 1921-ben, 14:30-kor, 2,5%-kal.
const WORD =
  /(?:\d+(?:[.,:]\d+)*[.%]?(?=-\p{L})|\d+(?:[.,:]\d+)*%?|[\p{L}\p{M}]+)(?:-?[\p{L}\p{M}\d]+)*(?:-(?=[ ,]))?/gu;

function spelt(parts) {
  let text = parts[0].text;
  for (let at = 1; at < parts.length; at += 1) text += `+${parts[at].text}`;
  return text;
}

const columnsOf = ({ reading, entry }) => [
  reading.lemma,
  reading.partOfSpeech,
  spelt(reading.parts),
  meaningOf(reading, entry),
];

const isFirstOfItsKind = (row, at, all) =>
  all.findIndex((other) => other.every((column, each) => column === row[each])) === at;

/** Lemma, part of speech, parts and meaning. Cells that differ in none of these are one row. */
export function rows(input) {
  if (input.length > LONGEST_WORD && tidy(input.slice(0, 4 * LONGEST_WORD)).length > LONGEST_WORD) {
    throw new InputError(`Give one word of up to ${LONGEST_WORD} letters.`);
  }
  const found = likeliestRows(input).map(columnsOf);
  return found.length < 2 ? found : found.filter(isFirstOfItsKind);
}

function gloss(word) {
  const [known] = rankedReadings(word);
  const [best] = known ? [known] : rankedReadings(word, { readings: readingsByRule(word) });
  if (!best || (!known && best.parts.length === 1)) return [word, '', 'not known'];
  const inflections = best.parts.filter(
    ({ role }) => !['stem', 'prefix', 'derivation', 'hyphen'].includes(role),
  );
  const endings = inflections.map(({ text, meaning }) => `${text}: ${meaning}`);
  const meaning = known ? best.meaning : 'not known; cut by rule';
  return [
    word,
    spelt(best.parts),
    [`${best.lemma} (${best.partOfSpeech}) ${meaning}`.trim(), ...endings].join(' · '),
  ];
}

/** A line for each word of a text, with its likeliest reading. */
export function describe(input) {
  const table = (tidy(input).match(WORD) ?? []).map(gloss);
  if (table.length === 0) throw new InputError('There is no word in this.');
  const width = (column) =>
    table.reduce((most, cells) => Math.max(most, Math.min(cells[column].length, 30)), 0) + 2;
  const [first, second] = [width(0), width(1)];
  return table
    .map(([word, parts, note]) => `${word} `.padEnd(first) + `${parts} `.padEnd(second) + note)
    .join('\n');
}
