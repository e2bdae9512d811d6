import { entriesSpelt, entryById } from './dictionary/entries.js';
import { wordFromEntry } from './wordLists.js';

/** A lesson names a word by its lemma, or by its entry's id if the commonest is not meant: verb:vár. */
export const entryNamed = (name) =>
  name.includes(':') ? entryById(name) : entriesSpelt(name).find(({ lemma }) => lemma === name);

/** The entry with the sense that the lesson teaches in front: kár is first "pity", not "damage". */
function asTaught(entry, taught) {
  const isTaught = ({ meaning }) => meaning === taught;
  return { ...entry, senses: [...entry.senses].sort((a, b) => isTaught(b) - isTaught(a)) };
}

/** A lesson's words and then its set phrases, each ready to be saved as a card. */
export const wordsOfLesson = ({ words, senses = {}, phrases }) => [
  ...words.map((name) => wordFromEntry(asTaught(entryNamed(name), senses[name]))),
  ...phrases.map(([hu, en]) => ({ hu, en, source: 'custom' })),
];
