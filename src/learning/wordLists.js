import { sortKey } from '../grammar/alphabet.js';
import { fold } from '../grammar/text.js';
import { entriesSpelt } from './dictionary/entries.js';
import { glossOf, sensesText } from './dictionary/glosses.js';
import { shareMeaning } from './meanings.js';
import { pairKey } from './wordRules.js';

const inHungarianOrder = (words) =>
  words
    .map((word) => ({ word, key: sortKey(word.hu) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ word }) => word);

/** A list's first `limit` rows, from as many `ownWords` that match and the section's curated words. */
export function listedWords({ section, ownWords, search, limit }) {
  if (!section) return ownWords;
  const wanted = fold(search);
  // An own word stands in for its curated twin, since it has the notes and the card.
  const own = new Set(ownWords.map(pairKey));
  const curated = section.words
    .filter((word) => !own.has(pairKey(word)))
    .filter(({ hu, en }) => fold(hu).includes(wanted) || fold(en).includes(wanted))
    .map((word) => ({ ...word, notes: '', sectionId: section.id, source: 'curated' }));
  return inHungarianOrder([...curated, ...ownWords]).slice(0, limit);
}

export const FEWEST_DRILL_WORDS = 5;

/** A dictionary entry as an own word, with its example for a note. */
export const wordFromEntry = (entry) => ({
  hu: entry.lemma,
  en: glossOf(entry),
  notes: entry.example ? `${entry.example.hu}\n${entry.example.en}` : '',
  source: 'dictionary',
});

/** The entry that an own word stands for, however it is glossed. Its English parts only homonyms. */
export function entryOfWord({ hu, en }) {
  const entries = entriesSpelt(hu);
  if (entries.length < 2) return entries[0];
  const fit = (entry) =>
    4 * shareMeaning(sensesText(entry), en) +
    2 * ((entry.partOfSpeech === 'verb') === /^to /i.test(en)) +
    (entry.lemma === hu);
  return entries.reduce((best, entry) => (fit(entry) > fit(best) ? entry : best));
}
