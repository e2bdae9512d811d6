import { clueTo, sensesOf, shareMeaning } from './meanings.js';

test.each([
  ['to ask for; to request', ['ask for', 'request']],
  ['to talk (someone) into', ['talk into']],
  ['Hi!; Bye! (informal)', ['hi', 'bye']],
  ['the (before a consonant)', ['the']],
])('the senses of "%s" leave out what only narrows or introduces them', (gloss, senses) => {
  expect(sensesOf(gloss)).toEqual(senses);
});

test.each([
  ['áll', 'to stand; to suit (jól áll)', 'to stand; to suit'],
  ['adat', 'detail; data (adatok)', 'detail; data'],
  ['ad', 'to give (made over)', 'to give (made over)'],
  ['a', 'the (before a consonant)', 'the (before a consonant)'],
])('the clue to %s keeps only the notes that do not spell it', (hu, en, clue) => {
  expect(clueTo({ hu, en })).toBe(clue);
});

test('two glosses share a meaning when they have a whole sense in common', () => {
  expect(shareMeaning('car; carriage', 'a car')).toBe(true);
  expect(shareMeaning('car', 'car park')).toBe(false);
});
