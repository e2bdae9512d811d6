import { seededRandom } from '../learning/random.js';
import { dueFirst } from './dueFirst.js';
import { startFiveLetters } from './fiveLetters/rules.js';
import { startHarmonySort } from './harmonySort/rules.js';
import { startPairs } from './pairs/rules.js';
import { startPaprikaCatch } from './paprikaCatch/rules.js';
import { startScramble } from './scramble/rules.js';
import { startSuffixTrain } from './suffixTrain/rules.js';
import { startWordHunt } from './wordHunt/rules.js';
import { wordPool } from './wordPool.js';

test('every word comes once, and a lone due word does not always come first', () => {
  const words = [...'abcdefghij'].map((hu) => ({ hu }));
  const orders = Array.from({ length: 50 }, (_, seed) =>
    dueFirst(words, new Set('a'), seededRandom(seed)).map(({ hu }) => hu),
  );
  expect(new Set(orders.map((order) => [...order].sort().join('')))).toEqual(
    new Set(['abcdefghij']),
  );
  const timesFirst = orders.filter(([first]) => first === 'a').length;
  expect(timesFirst).toBeGreaterThan(20);
  expect(timesFirst).toBeLessThan(40);
});

test.each([
  ['Five Letters', startFiveLetters, ({ secret }) => [secret.hu]],
  ['Harmony Sort', startHarmonySort, ({ deck }) => deck.map(({ hu }) => hu)],
  ['Pairs', startPairs, ({ boards }) => boards.flat().map(({ word }) => word.hu)],
  ['Paprika Catch', startPaprikaCatch, ({ waves }) => waves.map(({ verb }) => verb.id)],
  ['Scramble', startScramble, ({ rounds }) => rounds.map(({ word }) => word.hu)],
  ['Suffix Train', startSuffixTrain, ({ trains }) => trains.map(({ verb }) => verb.id)],
  ['Word Hunt', startWordHunt, ({ clues }) => clues.map(({ word }) => word.hu)],
])('when a tenth of the words are due, they are over a third of %s', (_, start, wordsOf) => {
  const lemmas = wordPool().words.flatMap(({ hu }, index) => (index % 10 === 0 ? hu : []));
  const pool = wordPool({ lemmas });
  const dealt = Array.from({ length: 12 }, (_game, seed) =>
    wordsOf(start(pool, seededRandom(seed))),
  ).flat();
  expect(dealt.filter((hu) => pool.due.has(hu)).length / dealt.length).toBeGreaterThan(1 / 3);
});
