import { lettersOf, sortKey } from './alphabet.js';

const sorted = (words) => [...words].sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));

test.each([
  ['gyűjt', 'gy ű j t'],
  ['asszony', 'a sz sz o ny'],
  ['dzsungel', 'dzs u n g e l'],
  ['eddz', 'e dz dz'],
])('a digraph is one letter: %s', (word, letters) => {
  expect(lettersOf(word).join(' ')).toBe(letters);
});

test.each([
  [['álom', 'cápa', 'cukor', 'csak', 'ország', 'öt', 'zene']],
  [['kor', 'kór', 'kora', 'kör', 'kőr']],
  [['ágy', 'alma', 'Anna', 'ár']],
  [['kas', 'kastély', 'kasza', 'kaszinó', 'kassza']],
  [['3 óra', 'jó', 'jog', 'jó napot']],
])('words sort in dictionary order: %j', (words) => {
  expect(sorted([...words].reverse())).toEqual(words);
});
