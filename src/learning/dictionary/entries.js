// The dictionary's lines are split on first use, and each is parsed only when it is asked for.

import FILES from '../../content/dictionary/index.js';
import { createKeyIndex } from '../../grammar/keyIndex.js';
import { codeAt, keyOf } from '../../grammar/keys.js';
import { withoutTag } from '../../grammar/nouns/nominal.js';
import { normalise } from '../../grammar/text.js';
import { parseLine, withoutMarks } from './line.js';

const NONE = [];

let parsed;
let lines;
let lemmas;
let byKey;

export const allLines = () =>
  (lines ??= [].concat(...FILES.map((file) => file.slice(1, -1).split('\n'))));

/** Cutting it off is far quicker than parsing the line. */
const lemmaIn = (line) => withoutTag(line.slice(0, line.indexOf('|')));

/** Each entry's lemma, by rank. */
export const allLemmas = () => (lemmas ??= allLines().map(lemmaIn));

/** Each entry's meanings as one text, by rank. */
export const allMeanings = () =>
  allLines().map((line) => {
    const start = line.indexOf('|', line.indexOf('|') + 1) + 1;
    const end = line.indexOf('|', start);
    return withoutMarks(end < 0 ? line.slice(start) : line.slice(start, end));
  });

/** The commonest entry has rank 0. */
export const entryAt = (rank) =>
  ((parsed ??= Array(allLines().length))[rank] ??= parseLine(allLines()[rank], rank));

/** Parses the whole dictionary, which is too slow for a screen to wait for. */
export const allEntries = () => allLines().map((_, rank) => entryAt(rank));

function indexLemmas() {
  const { add, withInitial } = createKeyIndex((rank) => [keyOf(lemmaIn(allLines()[rank]))]);
  allLines().forEach(add);
  return withInitial;
}

/** For a letter's code, a Map from the key of a lemma to its ranks, the commonest first. */
export const ranksWith = (initial) => (byKey ??= indexLemmas())(initial);

/** The ranks of the lemmas that are spelt so, case and accents aside. */
export const ranksLike = (text) => (text && ranksWith(codeAt(text, 0)).get(keyOf(text))) || NONE;

export const entriesLike = (text) => ranksLike(text).map(entryAt);

/** The entries with this lemma, whatever its letter case: vár is a verb and a castle. */
export function entriesSpelt(typed) {
  const spelling = normalise(typed);
  return entriesLike(spelling).filter(({ lemma }) => lemma.toLowerCase() === spelling);
}

/** The entries of this very lemma, the commonest first: both for szél, and one for szél#edge. */
export function entriesFor(name, partOfSpeech) {
  const [lemma, tag] = name.includes('#') ? name.split('#') : [name];
  return entriesLike(lemma).filter(
    (entry) =>
      entry.lemma === lemma && entry.partOfSpeech === partOfSpeech && (!tag || entry.tag === tag),
  );
}

export function entryById(id) {
  const [partOfSpeech, name = ''] = id.split(':');
  return entriesFor(name, partOfSpeech).find((entry) => entry.id === id);
}
