import fc from 'fast-check';
import { wordPool } from '../src/games/wordPool.js';
import { seededRandom } from '../src/learning/random.js';

/** Runs `check` on many games, each freshly dealt from the real word pool. */
export const forEveryDeal = (start, check, numRuns = 40) =>
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      check(start(wordPool(), seededRandom(seed)));
    }),
    { numRuns },
  );

export const deal = (start, pool = wordPool()) => start(pool, seededRandom(7));
