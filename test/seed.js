import fc from 'fast-check';
import { seededRandom } from '../src/learning/random.js';

const seed = Number(process.env.SEED ?? 1848);

fc.configureGlobal({ seed });

// The screens deal questions and games with Math.random.
beforeEach(() => {
  Math.random = seededRandom(seed);
});
