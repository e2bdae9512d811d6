import fc from 'fast-check';
import { addDays, dayBounds, localDate } from './calendar.js';
import { isFreePlay, MAX_TOKENS, streakOf, tokenBalance } from './streak.js';

const TODAY = '2026-06-10';
const daysAgo = (days) => days.map((ago) => addDays(TODAY, -ago));

test.each([
  [[], 0],
  [[0], 1],
  [[0, 0, 1], 2],
  [[1, 2, 3], 3],
  [[2, 3], 0],
  [[0, 2, 3], 1],
  [[-1, 1, 2, 3], 3],
  [[-1, 0, 1, 2, 3], 5],
  [[-2, 0, 1], 2],
])('active %j days ago is a streak of %i', (days, current) => {
  expect(streakOf(daysAgo(days), TODAY).current).toBe(current);
});

test('a 5-day streak left for two days is no longer free', () => {
  expect(isFreePlay(streakOf(daysAgo([1, 2, 3, 4, 5]), TODAY))).toBe(true);
  expect(isFreePlay(streakOf(daysAgo([2, 3, 4, 5, 6]), TODAY))).toBe(false);
});

test('a pass stamped next year by a wrong clock does not hide the real streak', () => {
  expect(streakOf(daysAgo([-365, 0, 1]), TODAY)).toEqual({ current: 2, lastActiveDate: TODAY });
});

test('another active day never shortens a streak', () => {
  const day = fc.integer({ min: -5, max: 12 });
  fc.assert(
    fc.property(fc.array(day), day, (days, extra) => {
      expect(streakOf(daysAgo([...days, extra]), TODAY).current).toBeGreaterThanOrEqual(
        streakOf(daysAgo(days), TODAY).current,
      );
    }),
  );
});

test('tokens are capped at each step, so a token earned at the cap is not owed later', () => {
  expect(tokenBalance([...Array(12).fill(1), -1])).toBe(MAX_TOKENS - 1);
  expect(tokenBalance([1, -1, -1, 1])).toBe(1);
});

test('the day on which Budapest changes its clocks is 23 hours long', () => {
  const [start, end] = dayBounds('2026-03-29', 'Europe/Budapest');
  expect((end - start) / 3_600_000).toBe(23);
  expect(localDate(end - 1, 'Europe/Budapest')).toBe('2026-03-29');
});
