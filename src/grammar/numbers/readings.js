// Numbers for the analyser. Beside what every reading has, these have `meaning`, their English,
// and `number`: { kind, digits, words }, with the form in digits and each way of saying it. The one
// that takes work is made when it is asked for.

import { nominalFrom, withLead } from '../nouns/nominal.js';
import { beforeNoun, cardinal } from './cardinals.js';
import { mayBeNumber, numeralEnds, readNumberWord } from './fromWords.js';
import { readDigits } from './inDigits.js';
import { digitsOf } from './inWords.js';
import { englishFor } from './numerals.js';
import { allSpoken } from './ways.js';

const NONE = [];
const MAY_BE_DIGITS = /^(?:[-−+]?\d|[IVXLCDM]+(?:\.|$))/;

/** The reading's first part, cut into the number and the ending that makes its kind. */
function numberParts([first, ...rest], at, { says }, stem) {
  if (!says || at >= first.text.length) return [{ ...first, ...stem }, ...rest];
  return [
    { text: first.text.slice(0, at), role: 'stem', ...stem },
    { text: first.text.slice(at), role: 'derivation', meaning: says },
    ...rest,
  ];
}

function fromWord(found) {
  const { number, numerator, kind, lead, numeral, reading } = found;
  const [first, ...rest] = reading.parts;
  const parts = [{ ...first, text: lead + first.text }, ...rest];
  const text = lead + reading.text;
  const meaning = numerator ? `${numerator}/${number}` : englishFor(number, kind);
  const lemma = lead + numeral.word;
  const stem = { lemma: kind === 'cardinal' ? lemma : cardinal(number), meaning: String(number) };
  return Object.assign(reading, {
    lemma,
    text,
    meaning,
    parts: numerator
      ? numberParts(parts, 0, {}, { lemma, meaning })
      : numberParts(parts, lead.length + numeral.stem.length, numeral, stem),
    nominal: withLead(lead, numeral.nominal, 'listed', null),
    number: {
      kind,
      get digits() {
        return digitsOf(found);
      },
      words: [text],
    },
  });
}

function fromDigits(text, options) {
  const expression = readDigits(text, options);
  if (!expression?.uses || expression.type === 'date') return [];
  const { type, digits, english, value, ways, uses } = expression;
  const amount = type === 'amount' && ways[0].number !== null ? value : english;
  return uses.map(({ kind, numeral, reading, cell }) => ({
    ...reading,
    lemma: kind === 'day' ? `${digits}.` : reading.lemma,
    meaning: englishFor(amount, kind),
    parts: numberParts(reading.parts, digits.length + 1, kind === 'cardinal' ? {} : numeral, {
      lemma: digits,
      meaning: english,
    }),
    number: {
      kind,
      digits: reading.text,
      get words() {
        return allSpoken(ways, { kind, cell });
      },
    },
  }));
}

/** két and tizenkét stand before a noun, and take no endings. */
function beforeNounReadings(word, options) {
  if (!/k[eé]t$/.test(word) || (!options?.blind && !word.endsWith('két'))) return [];
  return readNumberWord(`${word.slice(0, -3)}kettő`, options)
    .filter(({ kind, reading }) => kind === 'cardinal' && reading.cell.case === 'nominative')
    .map((found) => {
      const reading = fromWord(found);
      const text = beforeNoun(reading.text);
      const parts = [{ ...reading.parts[0], text, lemma: text }];
      const nominal = nominalFrom(text, { partOfSpeech: 'numeral', onlyCases: ['nominative'] });
      const number = { ...reading.number, words: [text] };
      return Object.assign(reading, { lemma: text, text, parts, nominal, number });
    });
}

/** Every reading of one word as a number, in digits, Roman numerals or words. */
export function numberReadings(word, options) {
  if (MAY_BE_DIGITS.test(word)) return fromDigits(word, options);
  if (!mayBeNumber(word)) return NONE;
  const lowerCase = word.toLowerCase();
  return [
    ...beforeNounReadings(lowerCase, options),
    ...readNumberWord(lowerCase, options).map(fromWord),
  ];
}

const canBegin = ({ partOfSpeech, text, lemma }) =>
  partOfSpeech === 'numeral' && text === lemma && !text.endsWith('kettő');

/** The numerals that a compound may begin with, as [text, parts]: két(szobás), első(fokú). */
export function numeralsBeginning({ word, options }) {
  if (!mayBeNumber(word)) return NONE;
  return numeralEnds(word).flatMap((end) => {
    const reading = end < word.length && numberReadings(word.slice(0, end), options).find(canBegin);
    return reading ? [[reading.text, reading.parts]] : [];
  });
}
