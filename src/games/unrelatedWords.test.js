import { seededRandom, shuffle } from '../learning/random.js';
import { firstUnrelated } from './unrelatedWords.js';

const word = (hu, en) => ({ hu, en });

test('a sample never holds two words whose glosses come near each other', () => {
  const near = [word('megy', 'to go'), word('bemegy', 'to go in'), word('jár', 'to go (often)')];
  for (let seed = 0; seed < 20; seed++) {
    const chosen = firstUnrelated(shuffle([...near, word('ad', 'to give')], seededRandom(seed)), 4);
    expect(chosen).toHaveLength(2);
    expect(chosen).toContainEqual(word('ad', 'to give'));
  }
});
