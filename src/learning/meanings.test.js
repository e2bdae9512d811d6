import { sensesOf, shareMeaning } from './meanings.js';

test.each([
  ['to ask for; to request', ['ask for', 'request']],
  ['to talk (someone) into', ['talk into']],
  ['Hi!; Bye! (informal)', ['hi', 'bye']],
  ['the (before a consonant)', ['the']],
])('the senses of "%s" leave out what only narrows or introduces them', (gloss, senses) => {
  expect(sensesOf(gloss)).toEqual(senses);
});

test('two glosses share a meaning when they have a whole sense in common', () => {
  expect(shareMeaning('car; carriage', 'a car')).toBe(true);
  expect(shareMeaning('car', 'car park')).toBe(false);
});
