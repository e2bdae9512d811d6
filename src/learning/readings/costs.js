// How unlikely a reading is. A cost is roughly the logarithm of how many words pass before it is
// met, so costs add up, and a difference of 2.3 means ten times as rare.

import { TOLERATED } from '../../grammar/form.js';
import { entryFor } from './headwords.js';

const UNRANKED_WORD = 11;
const COMPOUND = 11;
// Any commoner derived word would have an entry.
const DERIVED_AT_LEAST = 10;
const SUFFIX = 2.4;
const GUESS = 20;
const LETTER_EXPLAINED = 1.6;
const NUMBER_OR_PLACE = 7.5;
// század is a century before it is 1/100, and Szatmárnémeti a town before it is an adjective.
const MADE_OF_ONE = 9.5;
// A lemma comes before a form of another word, unless that is far commoner.
const INFLECTED = 0.8;
const DATED = 3.5;
const LESS_USUAL_VARIANT = 1;
const WRONG_LETTER_CASE = 4;
// Text with no accents at all may well be missing them. Text with some has them where it means to.
const ACCENTS = { untyped: 2, wrong: 8 };

const CASES = {
  nominative: 0,
  accusative: 1.2,
  adverb: 1.5,
  recurring: 1.5,
  adessive: 3.5,
  terminative: 3.5,
  causal: 3.5,
  translative: 4.5,
  formal: 4.5,
  temporal: 4.5,
  distributive: 4.5,
  essive: 5.5,
  modal: 6,
  sociative: 7,
};
const OTHER_CASE = 2;
// Few nouns take -kor, but every hour does: hétkor.
const HOUR = 1;
const OWNERS = { '3sg': 1.2, '1sg': 2.6, '1pl': 3, '3pl': 3, '2sg': 3.4, '2pl': 5.5 };
const PLURAL = 1.3;
const DEGREE = 2;
const POSSESSEE = 5.5;
const FAMILY = 6.5;
// Adjectives, names and pronouns seldom have an owner.
const OWNED = { pronoun: 1.5, other: 4 };
const ADJECTIVE_IN_CASE = 1.2;
const FAMILY_OF_THING = 3;
// képviselői is "its representatives" more often than "of a representative".
const LIKE_SEVERAL_THINGS = /[óőéuúüű]i$/;
const ADJECTIVE_LIKE_PLURAL = { listed: 1.2, derived: 2.4, compound: 2.4 };

const TENSES = { present: 0.3, past: 0.4, infinitive: 1, imperative: 2, conditional: 2.2 };
const OTHER_TENSE = 2.2;
const PERSONS = { '3sg': 0, '3pl': 0.9, '1sg': 1, '1pl': 1.5, '2sg': 1.9, '2pl': 3.5 };
const RARE_OBJECT = 3;
const POTENTIAL = 1.4;
const VERB_SUFFIX = 4.5;

export const rankCost = (entry) => (entry ? Math.log(entry.rank + 20) : UNRANKED_WORD);

const isStem = ({ role }) => role === 'stem';

const stemCost = ({ lemma, partOfSpeech = 'verb' }) => rankCost(entryFor(lemma, partOfSpeech));

/** For a word with no entry: a little rarer than its rarest member, for each step of building it. */
export function membersCost(members) {
  let rarest = 0;
  let steps = -1;
  for (const part of members) {
    if (isStem(part)) rarest = Math.max(rarest, stemCost(part));
    if (part.role !== 'hyphen') steps += 1;
  }
  return rarest + steps * SUFFIX;
}

/** -hat is on any verb, but a causative or frequentative that is not listed is seldom met. */
function suffixesCost({ derivation }) {
  let cost = 0;
  for (const { kind } of derivation?.suffixes ?? [])
    cost += kind === 'potential' ? POTENTIAL : VERB_SUFFIX;
  return cost;
}

/** The more of an unknown word a case ending explains, the less likely it is to be chance. */
function guessCost(parts) {
  const [stem] = parts;
  const ending = parts.find(({ role }) => role === 'case')?.text ?? '';
  return GUESS - (ending.length + (stem.text === stem.lemma ? 0 : 1)) * LETTER_EXPLAINED;
}

function unrankedCost({ source, nominal, verb, parts, lemma, partOfSpeech }) {
  if (source === 'rule') return guessCost(parts);
  // Of two rare verbs the shorter is the likelier: meneszt before menesztet.
  if (verb)
    return (
      Math.min(
        UNRANKED_WORD + (source === 'listed' ? 0 : 1),
        stemCost(parts.find(isStem)) + 2 * SUFFIX,
      ) +
      lemma.length / 100
    );
  if (source === 'listed') return UNRANKED_WORD;
  // alvászavart is the object of a noun, and no compound of the participle zavart.
  if (source === 'compound' && partOfSpeech === 'adjective' && lemma.endsWith('t'))
    return COMPOUND + 2 * SUFFIX;
  const cost = membersCost(nominal?.members ?? parts);
  return source === 'compound'
    ? COMPOUND + cost / 10
    : Math.min(Math.max(cost, DERIVED_AT_LEAST), UNRANKED_WORD + cost / 10);
}

function wordCost(reading, entry) {
  const suffixes = reading.verb ? suffixesCost(reading.verb) : 0;
  if (entry) return rankCost(entry) + suffixes;
  const { number, place, partOfSpeech } = reading;
  if (number?.kind === 'fraction' || (place && partOfSpeech !== 'name')) return MADE_OF_ONE;
  if (number || place) return NUMBER_OR_PLACE;
  const isPlural = partOfSpeech === 'adjective' && LIKE_SEVERAL_THINGS.test(reading.lemma);
  return (
    unrankedCost(reading) + suffixes + (isPlural ? (ADJECTIVE_LIKE_PLURAL[reading.source] ?? 0) : 0)
  );
}

function nominalCost({ partOfSpeech, cell, lemma, number }) {
  if (number && cell.case === 'temporal') return HOUR;
  const isNoun = partOfSpeech === 'noun';
  const isInCase = cell.case !== 'nominative' && cell.case !== 'adverb';
  return (
    (CASES[cell.case] ?? OTHER_CASE) +
    (isInCase && partOfSpeech === 'adjective'
      ? ADJECTIVE_IN_CASE * (LIKE_SEVERAL_THINGS.test(lemma) ? 3 : 1)
      : 0) +
    (cell.owner ? OWNERS[cell.owner] + (isNoun ? 0 : (OWNED[partOfSpeech] ?? OWNED.other)) : 0) +
    (cell.number === 'pl' ? PLURAL : 0) +
    (cell.degree ? DEGREE : 0) +
    (cell.possessee ? POSSESSEE : 0) +
    (cell.family ? FAMILY + (isNoun && !cell.owner ? FAMILY_OF_THING : 0) : 0)
  );
}

const verbCost = ({ verb, cell }) =>
  (TENSES[cell.tense] ?? OTHER_TENSE) +
  (PERSONS[cell.person] ?? 0) +
  (cell.object && cell.object !== 'indefinite' && verb.transitivity !== 'normal' ? RARE_OBJECT : 0);

function cellCost(reading) {
  if (reading.text === reading.lemma) return reading.verb || reading.cell?.owner ? 0.1 : 0;
  if (reading.verb) return INFLECTED + verbCost(reading);
  return INFLECTED + (reading.cell?.case ? nominalCost(reading) : 0);
}

function spellingCost({ text, label }, { typed, word, hasAccents }) {
  let cost = label ? (label === TOLERATED ? DATED : LESS_USUAL_VARIANT) : 0;
  if (text === word) return cost;
  const lowerCase = text.toLowerCase();
  if (lowerCase !== word) cost += hasAccents ? ACCENTS.wrong : ACCENTS.untyped;
  if (lowerCase === text) return cost;
  // Any word may be capitalised, but a name must be, and an abbreviation is so throughout.
  const isCapital = (letter) => letter !== letter.toLowerCase();
  const matches =
    isCapital(typed[0]) === isCapital(text[0]) &&
    (!isCapital(text[1] ?? '') || isCapital(typed[1] ?? ''));
  return cost + (matches ? -0.5 : WRONG_LETTER_CASE);
}

/** `input` is { typed, word, hasAccents }: the word as it was typed, and normalised. */
export const costOf = (reading, entry, input) =>
  wordCost(reading, entry) + cellCost(reading) + spellingCost(reading, input);
