import { entriesSpelt, entryById } from './dictionary/entries.js';

/** A lesson names a word by its lemma, or by its entry's id if the commonest is not meant: verb:vár. */
export const entryNamed = (name) =>
  name.includes(':') ? entryById(name) : entriesSpelt(name).find(({ lemma }) => lemma === name);
