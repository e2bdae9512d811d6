import { entriesSpelt, entryById } from './dictionary/entries.js';
import { wordFromEntry } from './wordLists.js';

/** A lesson names a word by its lemma, or by its entry's id if the commonest is not meant: verb:vár. */
export const entryNamed = (name) =>
  name.includes(':') ? entryById(name) : entriesSpelt(name).find(({ lemma }) => lemma === name);

/** A lesson's words and then its set phrases, each ready to be saved as a card. */
export const wordsOfLesson = ({ words, phrases }) => [
  ...words.map(entryNamed).map(wordFromEntry),
  ...phrases.map(([hu, en]) => ({ hu, en, source: 'custom' })),
];
