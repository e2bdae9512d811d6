// The kinds of word that a number makes. Each then takes its endings from the nominal generator.

import { nominalFrom } from '../nouns/nominal.js';
import { harmonise, harmonyOf } from '../sounds.js';
import { lastWord } from './lastWords.js';

const UNINFLECTED = { partOfSpeech: 'adverb', onlyCases: ['nominative'] };
const ADJECTIVE = { partOfSpeech: 'adjective', comparative: '' };
const LAST_DAY = 31;
const LAST_SCHOOL_YEAR = 12;

/** The stem and ending with more on the end, in the variant that suits them. */
const plus = (base, ...variants) =>
  base && {
    stem: base.stem,
    ending: base.ending + harmonise(variants, harmonyOf(base.stem + base.ending)),
  };

export function englishOrdinal(number) {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return number + ((!isTeen && ['th', 'st', 'nd', 'rd'][number % 10]) || 'th');
}

const ordinalOf = ({ fraction }) => plus(fraction, 'ik');
const dayOf = (last) => plus(ordinalOf(last), 'a', 'e');

// Alone, 1 and 2 count with other stems: első, második, but tizenegyedik, tizenkettedik.
const SECOND = { fraction: { stem: 'más', ending: 'od' } };
const FIRST = {
  ordinal: { stem: 'el', ending: 'ső' },
  pupil: { stem: 'el', ending: 'sős' },
  turn: { stem: 'elő', ending: 'ször' },
  day: { stem: 'else', ending: 'je' },
  dated: { stem: 'else', ending: 'jei' },
};

// `make` gives { stem, ending }, `says` the ending's meaning and `english` the whole word's.
// A kind that `isRank` is built on the ordinal.
const KINDS = {
  cardinal: { make: ({ word }) => ({ stem: word, ending: '' }), english: String },
  ordinal: {
    make: ordinalOf,
    isRank: true,
    facts: (word) => ({ partOfSpeech: 'numeral', lowering: word !== 'első' }),
    says: '-th, in order',
    english: englishOrdinal,
  },
  day: {
    make: dayOf,
    isRank: true,
    upTo: LAST_DAY,
    facts: () => ({ partOfSpeech: 'noun', singularOnly: true }),
    says: 'day of the month',
    english: englishOrdinal,
  },
  dated: {
    make: (last) => plus(dayOf(last), 'i'),
    isRank: true,
    upTo: LAST_DAY,
    facts: () => ADJECTIVE,
    says: 'of that day of the month',
    english: (number) => `of the ${englishOrdinal(number)}`,
  },
  label: {
    make: ({ label }) => label,
    facts: () => ({ ...ADJECTIVE, lowering: false, adverb: '' }),
    says: 'numbered, of that year or size',
    english: (number) => `number ${number}; of ${number}`,
  },
  group: {
    make: ({ group }) => group,
    facts: () => UNINFLECTED,
    says: 'so many people',
    english: (number) => `${number} people, ${number} of us, you or them`,
  },
  times: {
    make: ({ times }) => times,
    facts: () => UNINFLECTED,
    says: 'times',
    english: (number) => ({ 1: 'once', 2: 'twice' })[number] ?? `${number} times`,
  },
  multiple: {
    make: ({ times }) => plus(times, 'os', 'es', 'ös'),
    facts: () => ({ ...ADJECTIVE, lowering: false }),
    says: '-fold',
    english: (number) => `${number}-fold`,
  },
  turn: {
    make: ({ fraction }) => plus(fraction, 'szor', 'szer', 'ször'),
    isRank: true,
    facts: () => ({ ...UNINFLECTED, onlyCases: ['nominative', 'sublative'] }),
    says: 'for the …th time',
    english: (number) => `for the ${englishOrdinal(number)} time`,
  },
  fraction: {
    make: ({ fraction }) => fraction,
    facts: (word) => ({
      partOfSpeech: 'numeral',
      his: harmonise(['~a|?~ja', '~e|?~je'], harmonyOf(word)),
    }),
    says: 'one part in so many',
    english: (number) => `1/${number}`,
  },
  pupil: {
    make: (last) => plus(ordinalOf(last), 'os', 'es'),
    upTo: LAST_SCHOOL_YEAR,
    isRank: true,
    facts: () => ({ ...ADJECTIVE, lowering: false }),
    says: 'in that year at school',
    english: (number) => `in the ${englishOrdinal(number)} year at school`,
  },
  variety: {
    make: ({ word, group }) => group && { stem: word === 'kettő' ? 'két' : word, ending: 'féle' },
    facts: () => ({ ...ADJECTIVE, harmony: 'front' }),
    says: 'kinds of',
    english: (number) => `${number} kind${number === 1 ? '' : 's'} of`,
  },
};

export const KIND_NAMES = Object.keys(KINDS);

function numeralFrom(kind, last, base) {
  if (!base) return null;
  const word = base.stem + base.ending;
  const facts = KINDS[kind].facts?.(word) ?? last.facts;
  return { ...base, kind, word, facts, nominal: nominalFrom(word, facts), says: KINDS[kind].says };
}

function makeNumeral(word, kind, isAlone) {
  const last = lastWord(word);
  if (isAlone && word === 'egy') return numeralFrom(kind, last, FIRST[kind]);
  return numeralFrom(kind, last, KINDS[kind].make(isAlone ? SECOND : last));
}

/** Whether the number makes this kind: there is no 32nd of the month, and no group of one. */
function makes(number, kind) {
  const { upTo } = KINDS[kind];
  if (upTo) return Number.isInteger(number) && number >= 1 && number <= upTo;
  return !(number < 2 && Number.isInteger(number) && (kind === 'group' || kind === 'fraction'));
}

const made = new Map();

/**
 * The last word of a number as one kind, or null: { kind, word, stem, ending, facts, nominal, says }.
 * `number` is the whole number, or null if the word ends something else.
 */
export function numeral(word, kind, number = null) {
  if (!makes(number, kind)) return null;
  const isAlone = !!KINDS[kind].isRank && (number === 1 || number === 2);
  if (!made.has(word)) made.set(word, { alone: {}, last: {} });
  const kinds = made.get(word)[isAlone ? 'alone' : 'last'];
  if (kinds[kind] === undefined) kinds[kind] = makeNumeral(word, kind, isAlone);
  return kinds[kind];
}

/** "14th", "3 times". `number` may be any text in digits. */
export const englishFor = (number, kind) => KINDS[kind].english(number);
