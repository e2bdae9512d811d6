import { translating } from './synonyms.js';

test.each([
  ['car', 'carriage; car', true],
  ['Sorry!; Excuse me!', 'Excuse me!; Sorry!', true],
  ['ethnicity; nationality', 'citizenship; nationality', false],
  ['One ticket, please.', 'The bill, please.', false],
  ['you (formal, one person)', 'you (informal, one person)', false],
  ['good', 'four; good (a school mark)', false],
  ['to work', 'work', false],
  ['?', 'work', false],
])('whether “%s” is answered by a word that means “%s”: %s', (prompt, gloss, expected) => {
  expect(translating(prompt)(gloss)).toBe(expected);
});
