// The dictionary's side of a reading: its entry, and the headwords that the lexicon lacks.

import { analyse } from '../../grammar/analyser/index.js';
import { compoundBehind, nominalByRule, readingsAsLemma } from '../../grammar/analyser/lemmas.js';
import { isDeclined, listedWords } from '../../grammar/nouns/lexicon.js';
import { asPartOfSpeech, nominalFrom } from '../../grammar/nouns/nominal.js';
import { keyOf } from '../../grammar/nouns/shelves.js';
import { allLemmas, entryAt } from '../dictionary/entries.js';

const NONE = [];

let headwords;

/** A lemma's key → { ranks, entries, extras }. The last two are filled in when first asked for. */
function indexHeadwords() {
  const index = new Map();
  allLemmas().forEach((lemma, rank) => {
    const key = keyOf(lemma);
    if (index.has(key)) index.get(key).ranks.push(rank);
    else index.set(key, { ranks: [rank], entries: null, extras: undefined });
  });
  return index;
}

const headwordAt = (key) => (headwords ??= indexHeadwords()).get(key);

/** Whether a headword may be spelt so, accents aside. */
export const isHeadword = (text) => headwordAt(keyOf(text)) !== undefined;

const entriesOf = (headword) => (headword.entries ??= headword.ranks.map(entryAt));

// The dictionary has no names or abbreviations apart from its nouns.
const kindOf = (partOfSpeech) =>
  partOfSpeech === 'name' || partOfSpeech === 'abbreviation' ? 'noun' : partOfSpeech;

/** A tagged homonym has the entry with its tag, and the other any entry that no such word has. */
function homonymEntry(entries, id, lemma) {
  const idOf = ({ tag }) => `${lemma}#${tag}`;
  if (id !== lemma) return entries.find((entry) => idOf(entry) === id) ?? entries[0];
  const tagged = listedWords(lemma).map((word) => word.id);
  return entries.find((entry) => !tagged.includes(idOf(entry))) ?? entries[0];
}

/** The entry of a word, or undefined. */
export function entryFor(lemma, partOfSpeech, id = lemma) {
  const headword = headwordAt(keyOf(lemma));
  if (!headword) return undefined;
  const kind = kindOf(partOfSpeech);
  // Ön is written with and without its capital.
  const isIts = (entry) =>
    entry.partOfSpeech === kind &&
    (entry.lemma === lemma || (kind === 'pronoun' && entry.lemma.toLowerCase() === lemma));
  const entries = entriesOf(headword);
  const first = entries.find(isIts);
  return first && (first.tag || id !== lemma)
    ? homonymEntry(entries.filter(isIts), id, lemma)
    : first;
}

/** The commonest entry with this lemma that is no verb, whatever its part of speech. */
export function namesakeEntry(lemma) {
  const headword = headwordAt(keyOf(lemma));
  const isIts = (entry) => entry.lemma === lemma && entry.partOfSpeech !== 'verb';
  return headword && entriesOf(headword).find(isIts);
}

export const entryOf = ({ lemma, partOfSpeech, id }) => entryFor(lemma, partOfSpeech, id);

const isFormOfAnother = ({ source, nominal, cell, partOfSpeech }) =>
  source === 'listed' &&
  cell &&
  (cell.degree || nominal?.facts.table || partOfSpeech === 'pronoun');

/** An entry that the analyser takes for no word of its own. Some are forms: nekem, nagyobb. */
function unknownWord({ lemma, partOfSpeech }) {
  if (partOfSpeech === 'noun') return compoundBehind(lemma) ?? nominalByRule(lemma, partOfSpeech);
  const readings = analyse(lemma);
  if (readings.some((reading) => reading.number || isFormOfAnother(reading))) return NONE;
  // mindnyájan already has its ending.
  const facts = /[ae]n$/.test(lemma) ? { onlyCases: ['nominative'] } : {};
  return nominalFrom(lemma, { partOfSpeech, ...facts }, 'rule');
}

/** The nominal that declines an entry, if the analyser would not come upon it by itself. */
function extraWordFor(entry) {
  const { lemma, partOfSpeech } = entry;
  if (partOfSpeech === 'verb' || partOfSpeech === 'phrase' || /[\s!?]/.test(lemma)) return NONE;
  const listed = listedWords(lemma).filter((word) => word.lemma === lemma);
  if (listed.some((word) => kindOf(word.partOfSpeech) === partOfSpeech)) return NONE;
  if (!isDeclined(entry)) return nominalFrom(lemma, { partOfSpeech });
  const readings = readingsAsLemma(lemma).filter((reading) => reading.lemma === lemma);
  const twin =
    readings.find((reading) => kindOf(reading.partOfSpeech) === partOfSpeech) ?? readings[0];
  if (!twin) return unknownWord(entry);
  if (twin.number || twin.place) return NONE;
  if (kindOf(twin.partOfSpeech) !== partOfSpeech) return asPartOfSpeech(twin.nominal, partOfSpeech);
  return twin.source === 'compound' ? twin.nominal : NONE;
}

/** For the analyser's option of this name: the dictionary's words with this stem that it lacks. */
export function extraWords(key) {
  const headword = headwordAt(key);
  if (!headword) return null;
  if (headword.extras === undefined) {
    const extras = entriesOf(headword).flatMap(extraWordFor);
    headword.extras = extras.length > 0 ? extras : null;
  }
  return headword.extras;
}
