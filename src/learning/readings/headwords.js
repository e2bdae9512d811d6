// The dictionary's side of a reading: its entry, and the headwords that the lexicon lacks.

import { analyse } from '../../grammar/analyser/index.js';
import { nominalByRule, readingsAsLemma } from '../../grammar/analyser/lemmas.js';
import { isDeclined, listedWords } from '../../grammar/nouns/lexicon.js';
import { asPartOfSpeech } from '../../grammar/nouns/nominal.js';
import { keyOf } from '../../grammar/nouns/shelves.js';
import { allLemmas, entryAt } from '../dictionary/entries.js';

// The dictionary has no names or abbreviations apart from its nouns.
const IN_DICTIONARY = { name: 'noun', abbreviation: 'noun' };
const NONE = [];

let headwords;

/** lemma without case or accents → { ranks, extras } */
function indexHeadwords() {
  const index = new Map();
  keyOf(allLemmas().join('\n'))
    .split('\n')
    .forEach((key, rank) => {
      if (index.has(key)) index.get(key).ranks.push(rank);
      else index.set(key, { ranks: [rank], extras: undefined });
    });
  return index;
}

const headwordAt = (key) => (headwords ??= indexHeadwords()).get(key);

const kindOf = ({ partOfSpeech }) => IN_DICTIONARY[partOfSpeech] ?? partOfSpeech;

/**
 * The entry of a word, { id or lemma, partOfSpeech }, or undefined. A tagged homonym has the entry
 * with its tag, and the untagged one any entry that no tagged homonym has.
 */
export function entryOf(word) {
  const { lemma, id = lemma } = word;
  const kind = kindOf(word);
  const entries = (headwordAt(keyOf(lemma))?.ranks ?? NONE)
    .map(entryAt)
    .filter((entry) => entry.partOfSpeech === kind && entry.lemma === lemma);
  if (entries.length < 2 && id === lemma) return entries[0];
  const idOf = ({ tag }) => `${lemma}#${tag}`;
  if (id !== lemma) return entries.find((entry) => idOf(entry) === id) ?? entries[0];
  const tagged = listedWords(lemma).map((each) => each.id);
  return entries.find((entry) => !tagged.includes(idOf(entry))) ?? entries[0];
}

/** The nominal that declines an entry, if the analyser would not come upon it by itself. */
function extraWordFor(entry) {
  const { lemma, partOfSpeech } = entry;
  if (partOfSpeech === 'verb' || partOfSpeech === 'phrase' || /[\s!?]/.test(lemma)) return NONE;
  const listed = listedWords(lemma).filter((word) => word.lemma === lemma);
  if (listed.some((word) => kindOf(word) === partOfSpeech)) return NONE;
  if (!isDeclined(entry)) return { ...nominalByRule(lemma, partOfSpeech), source: 'listed' };
  const readings = readingsAsLemma(lemma);
  const twin = readings.find((reading) => kindOf(reading) === partOfSpeech) ?? readings[0];
  if (!twin)
    return analyse(lemma).length > 0 && partOfSpeech !== 'noun'
      ? NONE
      : nominalByRule(lemma, partOfSpeech);
  if (twin.number || twin.place) return NONE;
  if (kindOf(twin) !== partOfSpeech) return asPartOfSpeech(twin.nominal, partOfSpeech);
  return twin.source === 'compound' ? twin.nominal : NONE;
}

/** For the analyser's option of this name: the dictionary's words with this stem that it lacks. */
export function extraWords(key) {
  const headword = headwordAt(key);
  if (!headword) return null;
  if (headword.extras === undefined) {
    const extras = headword.ranks.map(entryAt).flatMap(extraWordFor);
    headword.extras = extras.length > 0 ? extras : null;
  }
  return headword.extras;
}
