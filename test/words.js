import { saveWord } from '../src/storage/words.js';

/** Stores own words, each `[hu, en]` or `[hu, en, otherFields]`, and gives them as saved. */
export async function keepWords(store, rows) {
  await store.opened();
  const words = [];
  for (const [hu, en, fields] of rows) {
    words.push(await store.write(saveWord, { hu, en, ...fields }));
  }
  return words;
}

export const FIVE_WORDS = [
  ['alma', 'apple'],
  ['híd', 'bridge'],
  ['olvas', 'to read'],
  ['piros', 'red'],
  ['Jó reggelt!', 'Good morning!'],
];
