import { deal, forEveryDeal } from '../../../test/games.js';
import { misspelt } from '../../../test/spelling.js';
import { drillNoun } from '../../learning/questions/drillNouns.js';
import { knownVerb } from '../../grammar/verbs/index.js';
import { wordPool } from '../wordPool.js';
import {
  basketFlickedAt,
  candidates,
  DECK_SIZE,
  playHarmonySort,
  startHarmonySort,
} from './rules.js';

const cardsOf = (pool) => candidates(pool).flatMap((word) => word.card() ?? []);
const verbCards = (...ids) => cardsOf({ verbs: ids.map(knownVerb), nouns: [] });

const sortRight = (state) =>
  playHarmonySort(state, { type: 'sort', basket: state.deck[state.index].harmony });
const sortWrong = (state) =>
  playHarmonySort(state, {
    type: 'sort',
    basket: state.deck[state.index].harmony === 'back' ? 'front' : 'back',
  });
const wait = (state, elapsed) => playHarmonySort(state, { type: 'tick', elapsed });
const next = (state) => playHarmonySort(state, { type: 'next' });

test('a deck has ten different words for each basket', () =>
  forEveryDeal(startHarmonySort, ({ deck }) => {
    expect(new Set(deck.map((card) => card.hu)).size).toBe(DECK_SIZE);
    expect(deck.filter((card) => card.harmony === 'back')).toHaveLength(10);
    expect(deck.filter((card) => card.harmony === 'rounded')).toHaveLength(10);
  }));

test('a card carries the harmony that its endings show, whatever its vowels suggest', () => {
  expect(verbCards('ír', 'tanít', 'ölel', 'főz')).toMatchObject([
    { harmony: 'back', proof: 'írtok' },
    { harmony: 'back', proof: 'tanítotok' },
    { harmony: 'front', proof: 'öleltek' },
    { harmony: 'rounded', proof: 'főztök' },
  ]);
});

test('a word that could go in two baskets is never dealt', () => {
  expect(verbCards('őriz', 'megír')).toEqual([]);
  expect(cardsOf({ verbs: [], nouns: ['hotel', 'férfi', 'öcs'].map(drillNoun) })).toEqual([]);
  const heart = { lemma: 'szív', gloss: 'heart', harmony: 'front' };
  expect(cardsOf({ verbs: [knownVerb('szív')], nouns: [heart] })).toEqual([]);
});

test('every form shown as proof is well spelt', async () => {
  expect(await misspelt(cardsOf(wordPool()).map((card) => card.proof))).toEqual([]);
});

test('a miss stops the cards and the clock until it has been read', () => {
  const missed = sortWrong(deal(startHarmonySort));
  expect(missed).toMatchObject({ lives: 2, score: 0, last: { isRight: false } });
  expect(wait(missed, 5000)).toBe(missed);
  expect(sortRight(missed)).toBe(missed);
  expect(next(missed)).toMatchObject({ index: 1, isStopped: false, isOver: false });
});

test('the third miss ends the game, and so does the clock', () => {
  const start = deal(startHarmonySort);
  expect([1, 2, 3].reduce((state) => next(sortWrong(state)), start).isOver).toBe(true);
  expect(wait(start, 59_900).isOver).toBe(false);
  expect(wait(start, 60_000).isOver).toBe(true);
});

test('a cleared deck adds the seconds left, if the clock ran', () => {
  const start = deal(startHarmonySort);
  expect(start.deck.reduce(sortRight, wait(start, 48_000))).toMatchObject({ score: 42 });
  expect(start.deck.reduce(sortRight, start)).toMatchObject({ score: 30, isOver: true });
});

test.each([
  [-90, 10, 'back'],
  [-60, 90, 'back'],
  [10, 90, 'front'],
  [90, -20, 'rounded'],
  [20, 20, null],
  [10, -120, null],
])('a flick of %d across and %d down points at %s', (across, down, basket) => {
  expect(basketFlickedAt(across, down)).toBe(basket);
});
