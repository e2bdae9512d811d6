import fc from 'fast-check';
import { seededRandom } from './random.js';
import { selectQuestions } from './selection.js';

const items = (count, name = 'q') => Array.from({ length: count }, (_, at) => ({ key: name + at }));
const keysOf = (options) => selectQuestions(options).map((item) => item.key);

test('a session has the length asked, or the whole pool, and repeats nothing', () => {
  const weightLists = fc.array(fc.integer({ min: 1, max: 9 }), { maxLength: 60 });
  fc.assert(
    fc.property(weightLists, fc.nat(30), fc.nat(), (list, length, seed) => {
      const pool = items(list.length);
      const weights = new Map(pool.map((item, at) => [item.key, list[at]]));
      const keys = keysOf({
        pool: [...pool, ...pool],
        weights,
        length,
        random: seededRandom(seed),
      });
      expect(keys).toHaveLength(Math.min(length, pool.length));
      expect(new Set(keys).size).toBe(keys.length);
    }),
  );
});

test('often missed questions of another level fill half a session and no more', () => {
  const pool = items(40);
  const missed = items(20, 'missed');
  const weights = new Map(missed.map((item) => [item.key, 5]));
  const keys = keysOf({
    pool,
    wholeTopic: [...pool, ...missed],
    weights,
    length: 10,
    random: seededRandom(1),
  });
  expect(keys.filter((key) => key.startsWith('missed'))).toHaveLength(5);
});

test('a question missed once comes back whatever its level, after those missed more often', () => {
  const pool = items(500);
  const [once, often] = [items(3, 'once'), items(4, 'often')];
  const weights = new Map([...once, ...often].map(({ key }, at) => [key, at < 3 ? 3 : 5]));
  const missedIn = (length, seed) =>
    keysOf({
      pool,
      wholeTopic: [...pool, ...once, ...often],
      weights,
      length,
      random: seededRandom(seed),
    })
      .filter((key) => weights.has(key))
      .map((key) => key.slice(0, -1))
      .sort();
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      expect(missedIn(10, seed)).toEqual(['often', 'often', 'often', 'often', 'once']);
      expect(missedIn(20, seed)).toHaveLength(7);
    }),
    { numRuns: 20 },
  );
});

test('sentences are half of a session, however few of the pool they are', () => {
  const sentences = items(8, 'say').map((item) => ({ ...item, isSentence: true }));
  const options = { pool: [...items(500), ...sentences], weights: new Map(), length: 10 };
  const keys = keysOf({ ...options, random: seededRandom(3) });
  expect(keys.filter((key) => key.startsWith('say'))).toHaveLength(5);
});

test('a question of weight 3 is drawn three times as often as one of weight 1', () => {
  const options = {
    pool: items(2),
    weights: new Map([['q0', 3]]),
    length: 1,
    random: seededRandom(2),
  };
  const draws = Array.from({ length: 4000 }, () => keysOf(options)[0]);
  expect(draws.filter((key) => key === 'q0').length / draws.length).toBeCloseTo(0.75, 1);
});
