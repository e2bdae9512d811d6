// The dictionary's side of a reading: its entry, and the headwords that the lexicon lacks.

import { analyse } from '../../grammar/analyser/index.js';
import { compoundBehind, nominalByRule, readingsAsLemma } from '../../grammar/analyser/lemmas.js';
import { isDeclined, isListed, listedWords } from '../../grammar/nouns/lexicon.js';
import { asPartOfSpeech, nominalFrom } from '../../grammar/nouns/nominal.js';
import { allLines, entriesLike, entryAt, ranksLike, ranksWith } from '../dictionary/entries.js';

/** Whether a headword may be spelt so, accents aside. */
export const isHeadword = (text) => ranksLike(text).length > 0;

// The dictionary has no names or abbreviations apart from its nouns.
const NAMES = ['name', 'abbreviation'];
const kindOf = (partOfSpeech) => (NAMES.includes(partOfSpeech) ? 'noun' : partOfSpeech);

// Ön is written with and without its capital.
const isEntryOf = (entry, lemma, kind) =>
  entry.partOfSpeech === kind &&
  (entry.lemma === lemma || (kind === 'pronoun' && entry.lemma.toLowerCase() === lemma));

/** A tagged homonym has the entry with its tag, and the other any entry that no such word has. */
function homonymEntry(lemma, kind, id) {
  const entries = entriesLike(lemma).filter((entry) => isEntryOf(entry, lemma, kind));
  const idOf = ({ tag }) => `${lemma}#${tag}`;
  if (id !== lemma) return entries.find((entry) => idOf(entry) === id) ?? entries[0];
  const tagged = listedWords(lemma).map((word) => word.id);
  return entries.find((entry) => !tagged.includes(idOf(entry))) ?? entries[0];
}

/** The entry of a word, or undefined. */
export function entryFor(lemma, partOfSpeech, id = lemma) {
  const ranks = ranksLike(lemma);
  const kind = kindOf(partOfSpeech);
  for (let at = 0; at < ranks.length; at += 1) {
    const entry = entryAt(ranks[at]);
    if (!isEntryOf(entry, lemma, kind)) continue;
    return entry.tag || id !== lemma ? homonymEntry(lemma, kind, id) : entry;
  }
  return undefined;
}

/** The commonest entry with this lemma that is no verb, whatever its part of speech. */
export const namesakeEntry = (lemma) =>
  entriesLike(lemma).find((entry) => entry.lemma === lemma && entry.partOfSpeech !== 'verb');

export const entryOf = ({ lemma, partOfSpeech, id }) => entryFor(lemma, partOfSpeech, id);

const isFormOfAnother = ({ source, nominal, cell, partOfSpeech }) =>
  source === 'listed' &&
  cell &&
  (cell.degree || nominal?.facts.table || partOfSpeech === 'pronoun');

/** An entry that the analyser takes for no word of its own. Some are forms: nekem, nagyobb. */
function unknownWord({ lemma, partOfSpeech }) {
  if (partOfSpeech === 'noun') return compoundBehind(lemma) ?? nominalByRule(lemma, partOfSpeech);
  const readings = analyse(lemma);
  if (readings.some((reading) => reading.number || isFormOfAnother(reading))) return null;
  // mindnyájan already has its ending.
  const facts = /[ae]n$/.test(lemma) ? { onlyCases: ['nominative'] } : {};
  return nominalFrom(lemma, { partOfSpeech, ...facts }, 'rule');
}

/** The nominal that declines an entry, if the analyser would not come upon it by itself. */
function extraWordFor(entry) {
  const { lemma, partOfSpeech } = entry;
  if (partOfSpeech === 'verb' || partOfSpeech === 'phrase' || /[\s!?]/.test(lemma)) return null;
  if (isListed(lemma, partOfSpeech)) return null;
  if (partOfSpeech === 'noun' && NAMES.some((kind) => isListed(lemma, kind))) return null;
  if (!isDeclined(entry)) return nominalFrom(lemma, { partOfSpeech });
  const readings = readingsAsLemma(lemma).filter((reading) => reading.lemma === lemma);
  const twin =
    readings.find((reading) => kindOf(reading.partOfSpeech) === partOfSpeech) ?? readings[0];
  if (!twin) return unknownWord(entry);
  if (twin.number || twin.place) return null;
  if (kindOf(twin.partOfSpeech) !== partOfSpeech) return asPartOfSpeech(twin.nominal, partOfSpeech);
  return twin.source === 'compound' ? twin.nominal : null;
}

let extrasByRank;

function extrasAt(ranks) {
  extrasByRank ??= Array(allLines().length);
  if (extrasByRank[ranks[0]] === undefined) {
    const extras = ranks.map((rank) => extraWordFor(entryAt(rank))).filter(Boolean);
    extrasByRank[ranks[0]] = extras.length > 0 ? extras : null;
  }
  return extrasByRank[ranks[0]];
}

/** For the analyser's option of this name: the dictionary's words that it lacks. */
export function extraWords(initial) {
  const byKey = ranksWith(initial);
  return (key) => (byKey.has(key) ? extrasAt(byKey.get(key)) : null);
}
