// The dictionary's lines are split on first use, and each is parsed only when it is asked for.

import FILES from '../../content/dictionary/index.js';
import { normalise } from '../../grammar/text.js';
import { parseLine, withoutMarks } from './line.js';

const parsed = new Map();
let text;
let lines;
let lemmas;
let ranksBySpelling;

const wholeText = () => (text ??= FILES.map((file) => file.slice(1)).join(''));
const toLines = (block) => block.slice(0, -1).split('\n');

export const allLines = () => (lines ??= toLines(wholeText()));

/** Each entry's lemma, by rank. One pass over the text is far quicker than parsing every line. */
export const allLemmas = () => (lemmas ??= toLines(wholeText().replace(/[#|].*/g, '')));

/** Each entry's meanings as one text, by rank. */
export const allMeanings = () =>
  toLines(withoutMarks(wholeText().replace(/^.*?\|.*?\|([^|\n]*).*/gm, '$1')));

/** The commonest entry has rank 0. */
export function entryAt(rank) {
  if (!parsed.has(rank)) parsed.set(rank, parseLine(allLines()[rank], rank));
  return parsed.get(rank);
}

/** Parses the whole dictionary, which is too slow for a screen to wait for. */
export const allEntries = () => allLines().map((_, rank) => entryAt(rank));

function indexSpellings() {
  const ranks = new Map();
  allLemmas().forEach((lemma, rank) => {
    const spelling = lemma.toLowerCase();
    if (ranks.has(spelling)) ranks.get(spelling).push(rank);
    else ranks.set(spelling, [rank]);
  });
  return ranks;
}

const spelt = (spelling) =>
  (ranksBySpelling ??= indexSpellings()).get(spelling)?.map(entryAt) ?? [];

/** The entries with this lemma, whatever its letter case: vár is a verb and a castle. */
export const entriesSpelt = (typed) => spelt(normalise(typed));

/** The entries of this very lemma, the commonest first: both for szél, and one for szél#edge. */
export function entriesFor(name, partOfSpeech) {
  const [lemma, tag] = name.split('#');
  return spelt(lemma.toLowerCase()).filter(
    (entry) =>
      entry.lemma === lemma && entry.partOfSpeech === partOfSpeech && (!tag || entry.tag === tag),
  );
}

export function entryById(id) {
  const [partOfSpeech, name = ''] = id.split(':');
  return entriesFor(name, partOfSpeech).find((entry) => entry.id === id);
}
