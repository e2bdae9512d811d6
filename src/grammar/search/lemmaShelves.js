import { withoutAccents } from '../text.js';
import { verbIds } from '../verbs/entries.js';
import { createLineIndex } from './lineIndex.js';

let shelves;

/** First letter → { ids, index }: the dictionary forms that start with it, accents aside. */
function shelveLemmas() {
  const byLetter = new Map();
  for (const id of verbIds()) {
    const letter = withoutAccents(id[0]);
    if (!byLetter.has(letter)) byLetter.set(letter, { ids: [] });
    byLetter.get(letter).ids.push(id);
  }
  byLetter.forEach((shelf) => (shelf.index = createLineIndex(shelf.ids, withoutAccents)));
  return byLetter;
}

export const lemmaShelves = () => (shelves ??= shelveLemmas());
