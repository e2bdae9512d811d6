// A match is one word that a search found:
//   id, lemma, partOfSpeech, entry   the word; `entry` is undefined if the dictionary lacks it
//   via        'form', 'headword', 'english', 'number', 'partial' or 'guess'
//   readings   the ranked readings that spell what was typed, if any do
//   cost       how unlikely it is, on the scale of readings/costs.js
//   sense      for English, the sense that matched
//   ending     for an ending or a letter, its { meaning, pageId }
//   said       for a date or a time, what `sayNumber` gives

import { TOLERATED } from '../../grammar/form.js';
import { listedWords } from '../../grammar/nouns/lexicon.js';
import { hasAccents } from '../../grammar/text.js';
import { verbFor } from '../../grammar/verbs/index.js';
import { entriesFor, entryById } from '../dictionary/entries.js';
import { wordIdOf } from './wordIds.js';

const NONE = [];
// Some 400 times as rare.
const FAR_BEHIND = 6;
const SECOND_CHOICE = 1.5;

export const byCost = (a, b) => a.cost - b.cost;

export function entryMatch(entry, via, cost = Infinity, sense = undefined) {
  const { id, lemma, partOfSpeech } = entry;
  return { id, lemma, partOfSpeech, entry, via, readings: NONE, cost, sense };
}

/** A verb as a whole, with no cell. */
export function verbMatch(verb, via, cost = Infinity) {
  const id = `verb:${verb.key}`;
  const entry = entryById(id);
  return { id, lemma: verb.id, partOfSpeech: 'verb', entry, via, readings: NONE, cost };
}

export const numberMatch = (said, typed) => ({
  id: `${said.type}:${said.digits}`,
  lemma: typed,
  partOfSpeech: said.type === 'date' || said.type === 'time' ? said.type : 'numeral',
  via: 'number',
  readings: NONE,
  cost: 0,
  said,
});

export const verbOf = ({ id, partOfSpeech, readings }) =>
  partOfSpeech === 'verb' ? (readings[0]?.verb ?? verbFor(id.slice('verb:'.length))) : undefined;

/** The place that the word names, which its adjective does not. */
export const placeOf = ({ readings: [first] }) =>
  first?.partOfSpeech === 'name' ? first.place : undefined;

/** Whether a reading is of a word of the dictionary, or of a place. */
export const isKnown = ({ entry, place }) => Boolean(entry || place);

export const isExact = ({ readings }) => readings.some((reading) => reading.isExact);

export function isByRule(match) {
  if (match.via === 'guess') return true;
  return match.partOfSpeech === 'verb'
    ? verbOf(match).byRule
    : !match.entry && match.readings[0]?.source === 'rule';
}

/** One match for each word of the ranked readings, in their order. */
export function readingMatches(readings, via = 'form') {
  const matches = new Map();
  for (const reading of readings) {
    const id = wordIdOf(reading);
    const { entry, verb, lemma, partOfSpeech, cost } = reading;
    if (matches.has(id)) matches.get(id).readings.push(reading);
    else {
      const own = entry?.id === id ? entry : undefined;
      const word = { lemma: verb?.id ?? lemma, partOfSpeech, entry: own };
      matches.set(id, { id, ...word, via, readings: [reading], cost });
    }
  }
  return [...matches.values()];
}

/** Homonyms that inflect alike have each other's forms: a reading names only the commoner. */
function homonymsOf(match) {
  const { entry, readings } = match;
  const entries = entry ? entriesFor(entry.lemma, entry.partOfSpeech) : NONE;
  if (entries.length < 2 || readings[0].nominal?.id.includes('#')) return NONE;
  const apart = listedWords(entry.lemma).map(({ id }) => `${entry.partOfSpeech}:${id}`);
  return entries
    .filter((other) => other !== entry && !(other.tag && apart.includes(other.id)))
    .map((other) => ({
      ...entryMatch(other, match.via, match.cost + SECOND_CHOICE),
      readings: readings.map((reading) => asEntry(reading, other)),
    }));
}

const asEntry = (reading, entry) => ({
  ...reading,
  entry,
  parts: reading.parts.map((part) =>
    part.lemma === entry.lemma ? { ...part, meaning: entry.senses[0].meaning } : part,
  ),
});

/** Olvashatok leads to olvashat, and on to olvas. */
function rootOf({ readings: [{ verb }], cost }) {
  const root = verb?.derivation?.root;
  return root ? [verbMatch(root, 'headword', cost + SECOND_CHOICE)] : NONE;
}

/** Readings worth a learner's look. A word with an entry that is spelt just so is always one. */
export function likelyReadings(readings) {
  if (readings.length < 2) return readings;
  const [first] = readings;
  const exact = readings.find((reading) => reading.isExact);
  // Text with no accents may be missing them. An accent that was typed is meant, in that word.
  const isMeant = exact && hasAccents(exact.text);
  const isSpeltOtherwise = (reading) =>
    isMeant && readings.some((other) => other.isExact && wordIdOf(other) === wordIdOf(reading));
  const isDatedTwin = (reading) =>
    reading.label === TOLERATED &&
    reading !== readings.find((other) => other.lemma === reading.lemma);
  return readings.filter((reading) => {
    const isNear = reading.cost < first.cost + FAR_BEHIND;
    if (!reading.isExact) return isNear && !isSpeltOtherwise(reading) && !isDatedTwin(reading);
    return isNear || (reading.verb ? reading.source === 'listed' : reading.entry);
  });
}

/** The words behind ranked readings, and those that they lead on to. */
export function formMatches(readings) {
  const matches = [];
  for (const match of readingMatches(likelyReadings(readings))) {
    matches.push(match, ...homonymsOf(match), ...rootOf(match));
  }
  return matches;
}

/** Each word once, in the place of its first match, with the readings of any of them. */
export function distinct(matches) {
  if (matches.length < 2) return matches;
  const byId = new Map();
  for (const match of matches) {
    const first = byId.get(match.id);
    if (!first) byId.set(match.id, match);
    else if (first.readings === NONE) byId.set(match.id, { ...first, readings: match.readings });
  }
  return [...byId.values()];
}
