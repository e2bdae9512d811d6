import { deal, forEveryDeal } from '../../../test/games.js';
import { acceptableForms } from '../../grammar/verbs/index.js';
import {
  LANES,
  playPaprikaCatch,
  REST_AFTER_CATCH,
  startPaprikaCatch,
  WAVE_COUNT,
} from './rules.js';

const start = deal(startPaprikaCatch);
const { fallTime } = start.waves[0];
const rightLane = ({ waves, index }) => waves[index].forms.indexOf(waves[index].answer);
const wrongLane = (state) => (rightLane(state) + 1) % LANES;

const wait = (state, elapsed) => playPaprikaCatch(state, { type: 'tick', elapsed });
const take = (state, lane) => playPaprikaCatch(state, { type: 'catch', lane: lane(state) });
const next = (state) => playPaprikaCatch(state, { type: 'next' });

test('every wave has its own verb and three different forms, exactly one acceptable', () =>
  forEveryDeal(startPaprikaCatch, ({ waves }) => {
    expect(new Set(waves.map((wave) => wave.verb)).size).toBe(WAVE_COUNT);
    for (const { verb, cell, forms, answer } of waves) {
      expect(new Set(forms).size).toBe(LANES);
      expect(forms.filter((form) => acceptableForms(verb, cell).includes(form))).toEqual([answer]);
    }
  }));

test('the paprikas fall faster as the game goes on', () => {
  expect([start.waves[1].fallTime, start.waves.at(-1).fallTime]).toEqual([6842, 4000]);
});

test('the basket takes whatever lands in its lane', () => {
  const steered = playPaprikaCatch(start, { type: 'steer', lane: rightLane(start) });
  expect(wait(steered, fallTime - 1).last).toBeNull();
  expect(wait(steered, fallTime).last).toEqual({ isRight: true, points: 1 });
});

test('a high catch is worth three, and one without the clock is worth one', () => {
  expect(take(wait(start, 100), rightLane).score).toBe(3);
  expect(take(wait(start, fallTime / 2), rightLane).score).toBe(2);
  expect(take(start, rightLane).score).toBe(1);
});

test('a catch counts once and moves on by itself; a miss waits to be read', () => {
  const caught = take(start, rightLane);
  expect(take(caught, wrongLane)).toBe(caught);
  expect(wait(caught, REST_AFTER_CATCH)).toMatchObject({ index: 1, last: null });
  const missed = take(start, wrongLane);
  expect(wait(missed, 60_000)).toBe(missed);
  expect(next(missed)).toMatchObject({ index: 1, lives: 2 });
});

test('the game ends at the third miss or after the last wave', () => {
  expect([1, 2, 3].reduce((state) => next(take(state, wrongLane)), start).isOver).toBe(true);
  const end = start.waves.reduce((state) => next(take(state, rightLane)), start);
  expect(end).toMatchObject({ score: WAVE_COUNT, isOver: true });
});
