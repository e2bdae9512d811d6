import { seededRandom } from '../../learning/random.js';
import { hideWords, lineBetween, spell } from './grid.js';

test('a line follows a row, a column or a diagonal, and nothing else', () => {
  expect(lineBetween(2, 0)).toEqual([2, 1, 0]);
  expect(lineBetween(1, 15)).toEqual([1, 8, 15]);
  expect(lineBetween(0, 16)).toEqual([0, 8, 16]);
  expect(lineBetween(6, 7)).toEqual([]);
});

test('the filler spells nothing rude, even from just the letters for it', () => {
  const words = ['nap', 'pipa', 'inni'].map((hu) => ({ hu }));
  for (let seed = 0; seed < 20; seed++) {
    const { letters } = hideWords(words, 3, seededRandom(seed));
    const lines = letters.flatMap((_, from) => letters.map((_l, to) => lineBetween(from, to)));
    expect(lines.map((line) => spell(letters, line))).not.toContain('pina');
  }
});
