import { unknownWords } from './unknownWords.js';

test('unknown words are pointed out, but not those that the story gave', () => {
  const text = 'Okafor vagyok, 1990-ben születem Kassán, egy korházbann dolgozok. Korházbann!';
  expect(unknownWords(text, 'A nevem Okafor.')).toContain('korházbann');
  expect(unknownWords('Okafor vagyok, 1990-ben születtem Kassán.', 'A nevem Okafor.')).toEqual([]);
});
