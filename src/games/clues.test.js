import { briefly } from './clues.js';
import { wordPool } from './wordPool.js';

test('a game shows two senses at most', () => {
  expect(briefly('to treat (an illness); to handle; to manage')).toBe(
    'to treat (an illness); to handle',
  );
});

test('no note in a meaning spells the word that is asked for', () => {
  const { words } = wordPool({ words: [{ hu: 'kezd', en: 'to do with (mit kezd)' }] });
  const notesOf = (en) => en.match(/\(.*?\)/g) ?? [];
  expect(words.filter(({ hu, en }) => notesOf(en).some((note) => note.includes(hu)))).toEqual([]);
});
