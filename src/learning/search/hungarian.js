// One Hungarian word or name: its forms, its headwords, and the places and numbers that it may be.

import { createLineIndex } from '../../grammar/lineIndex.js';
import { sayNumber } from '../../grammar/numbers/index.js';
import { findPlaces, placeReadings } from '../../grammar/places/index.js';
import { endsInVowel } from '../../grammar/sounds.js';
import { hasAccents, normalise, withoutAccents } from '../../grammar/text.js';
import { verbReadings } from '../../grammar/verbs/index.js';
import { recentCache } from '../../grammar/recentCache.js';
import { allLemmas, entryAt } from '../dictionary/entries.js';
import { rankCost } from '../readings/costs.js';
import { rankedReadings, rankedRows } from '../readings/index.js';
import { byCost, entryMatch, formMatches, readingMatches, verbMatch } from './matches.js';

const BLIND = { blind: true };
const UNTYPED_ACCENTS = 2;
const WRONG_ACCENTS = 8;
const WRONG_LETTER_CASE = 1;
// A search field does not capitalise, so a place in small letters is nearly as likely.
const PLACE_IN_SMALL_LETTERS = -3;
const LONE_ROMAN_NUMERAL = 2;
// A learner means the word of their level: volt is "was" long before it is "former".
const LEAST_COST = { A1: 0, A2: 6, B1: 8, B2: 8.5 };
// But any text has its small words: bár is "although" before it is a bar.
const MET_AT_ANY_LEVEL = ['adverb', 'conjunction'];
// Only a verb that learners meet lacks some tenses: szokott.
const DEFECTIVE_VERB = -5;
const STEM_ALONE = 2;
const OTHER_NAME = { country: 8, other: 9.5, capitalised: -2 };

// Each keystroke asks again about the words before it.
const recent = recentCache(200);

const isSmall = (text) => text[0] === text[0].toLowerCase();

function surcharge({ entry, place, number, verb, text }, typed) {
  if (!entry && verb?.tenses) return DEFECTIVE_VERB;
  if (place && isSmall(typed) && !isSmall(text)) return PLACE_IN_SMALL_LETTERS;
  if (number && /^[A-Z]$/.test(typed)) return LONE_ROMAN_NUMERAL;
  if (!entry?.level || MET_AT_ANY_LEVEL.includes(entry.partOfSpeech)) return 0;
  return Math.max(0, LEAST_COST[entry.level] - rankCost(entry));
}

/** The analyser's ranking, with what is known of learners. */
function forLearner(typed, ranked) {
  // A typed accent is doubted only for the sake of a word that is known.
  const isAccented = hasAccents(typed.toLowerCase());
  const readings = ranked.filter(
    ({ isExact, entry, place, number }) => isExact || !isAccented || entry || place || number,
  );
  for (const reading of readings) reading.cost += surcharge(reading, typed);
  // A known word with an ending beats a compound that no dictionary has: nyolckor is no "eight age".
  const known = readings.find(({ entry, isExact }) => entry && isExact);
  for (const reading of readings) {
    if (known && reading.source === 'compound' && !reading.entry)
      reading.cost = Math.max(reading.cost, known.cost + 1);
  }
  return readings.sort(byCost);
}

const isPlace = (text) => placeReadings(text, BLIND).length > 0;

/** Hungarian has a hyphen in many a name where English has a space: Tel Avivban, Dél Afrikából. */
function asPlaceIsSpelt(typed) {
  if (!typed.includes(' ')) return typed;
  const joined = typed.replaceAll(' ', '-');
  return isPlace(normalise(joined)) ? joined : typed;
}

/** A word's ranked readings, accents aside. */
export const readingsOf = (typed) =>
  recent(typed, () => forLearner(typed, rankedReadings(asPlaceIsSpelt(typed), BLIND)));

/** The same for verbs alone and without meanings, which is far quicker. The -e of a question is no part of one. */
export function verbReadingsOf(typed) {
  const word = normalise(typed).replace(/-e$/, '');
  const rows = rankedRows(word, { blind: true, readings: verbReadings(word, BLIND) });
  const ranked = rows.map(({ reading, entry, cost }) =>
    Object.assign(reading, { entry, cost, isExact: reading.text === word }),
  );
  return forLearner(word, ranked);
}

/** Lower-case text as headwords are searched. Punctuation only parts words: e-mail, stb. */
export const asHeadword = (text) =>
  withoutAccents(text)
    .replace(/[.,!?…]/g, '')
    .replaceAll('-', ' ')
    .replaceAll('–', ' ');

/** An index of names by `asHeadword`, which is to be asked for `\n${name}`. */
export const indexOfNames = (names) =>
  createLineIndex(asHeadword(`\n${names.join('\n')}\n`.toLowerCase()));

let headwords;

export const headwordsWith = (needle, options) =>
  (headwords ??= indexOfNames(allLemmas()))(needle, options).map(entryAt);

function spellingCost(lemma, { typed, text }) {
  const accents = (word) => word.toLowerCase().replace(/[^áéíóöőúüű]/g, '');
  if (accents(lemma) !== accents(text)) return accents(text) ? WRONG_ACCENTS : UNTYPED_ACCENTS;
  return isSmall(typed) && !isSmall(lemma) ? WRONG_LETTER_CASE : 0;
}

/** The entries that the analyser does not read: set phrases, and words with a full stop. */
export const headwordMatches = (query) =>
  headwordsWith(`\n${asHeadword(query.text)}`, { before: '\n' }).map((entry) => {
    // Several words that make a phrase are hardly there by chance.
    const cost = query.words.length > 1 ? 0 : rankCost(entry);
    return entryMatch(entry, 'headword', cost + spellingCost(entry.lemma, query));
  });

/** The -ik verbs that the text is the stem of: dolgoz. They never pass a verb that is spelt so. */
function stemMatches(text, spelt) {
  const isForm = spelt.some(({ verb, isExact }) => isExact && verb && verb.id !== text);
  if (isForm || endsInVowel(text) || text.includes(' ')) return [];
  const own = spelt.find(({ verb, isExact }) => isExact && verb?.id === text)?.cost ?? 0;
  return verbReadingsOf(`${text}ik`)
    .filter(({ verb, text: form }) => verb.id === form && !verb.byRule)
    .map(({ verb, cost }) => verbMatch(verb, 'headword', Math.max(cost + STEM_ALONE, own + 0.1)));
}

export const wordMatches = (text, readings) => [
  ...formMatches(readings),
  ...stemMatches(text, readings),
];

/** A listed place as its Hungarian name would find it. */
export function placeMatches(place, via) {
  const isIt = (reading) => reading.place === place && reading.text === place.name;
  return readingMatches(readingsOf(place.name).filter(isIt).slice(0, 1), via);
}

/** Places by their English name or today's: Vienna, Košice. */
export const renamedPlaceMatches = ({ typed }) =>
  findPlaces(typed).flatMap((place, at) => {
    const kind = OTHER_NAME[place.kind] ?? OTHER_NAME.other;
    const cost = kind + (isSmall(typed) ? 0 : OTHER_NAME.capitalised) + at / 10;
    return placeMatches(place, 'english').map((match) => ({ ...match, cost }));
  });

export const namesPlace = (text) => isPlace(asPlaceIsSpelt(text));

export const isNumber = (word) => /\d/.test(word) || readingsOf(word).some(({ number }) => number);

/** What `sayNumber` makes of a text that is one number, date or time and nothing more. */
export function numberIn(text) {
  const said = sayNumber(text);
  return said?.words && said.type !== 'text' ? said : null;
}

/** Why digits are no number, date or time. A wrong ending is left to "Did you mean". */
export function numberProblem(text) {
  const { problem, mended } = (/\d/.test(text) && sayNumber(text)) || {};
  return problem && !mended ? problem.replace(/[*~]/g, '') : null;
}
