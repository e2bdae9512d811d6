import { sortKey } from '../grammar/alphabet.js';
import { fold, tidy } from '../grammar/text.js';
import { entriesSpelt } from './dictionary/entries.js';
import { glossOf, sensesText } from './dictionary/glosses.js';
import { shareMeaning } from './meanings.js';
import { pairKey } from './wordRules.js';

// Counting and the calendar have an order of their own.
const IN_THEIR_OWN_ORDER = ['numbers', 'dates'];

const byKey = (a, b) => (a.key < b.key ? -1 : Number(a.key > b.key));
const rowsBySection = new WeakMap();

/** A section's words in order, worked out once, since a downloaded one may have thousands. */
function rowsOf(section) {
  if (!rowsBySection.has(section)) {
    const isOrdered = IN_THEIR_OWN_ORDER.includes(section.id);
    const rows = section.words.map((word) => ({ word, key: isOrdered ? '' : sortKey(word.hu) }));
    rowsBySection.set(section, rows.sort(byKey));
  }
  return rowsBySection.get(section);
}

/** A list's first `limit` rows, from as many `ownWords` that match and the section's curated words. */
export function listedWords({ section, ownWords, search, limit }) {
  if (!section?.words.length) return ownWords;
  const wanted = fold(search);
  const own = new Map(ownWords.map((word) => [pairKey(word), word]));
  const rows = [];
  for (const { word, key } of rowsOf(section)) {
    if (rows.length === limit) break;
    if (!fold(word.hu).includes(wanted) && !fold(word.en).includes(wanted)) continue;
    // An own word stands in for its curated twin, since it has the notes.
    const curated = { ...word, notes: '', sectionId: section.id, source: 'curated' };
    rows.push({ key, word: own.get(pairKey(word)) ?? curated });
    own.delete(pairKey(word));
  }
  const others = [...own.values()].map((word) => ({ word, key: sortKey(word.hu) }));
  return [...rows, ...others]
    .sort(byKey)
    .slice(0, limit)
    .map(({ word }) => word);
}

export const MAX_TITLE_LENGTH = 40;

export const asTitle = (text = '') => text && [...tidy(text)].slice(0, MAX_TITLE_LENGTH).join('');

/** Lecke_12.xlsx is offered as the list "Lecke 12". */
export const titleFromFileName = (name = '') =>
  asTitle(name.replace(/\.\w+$/, '').replace(/_/g, ' '));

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
