import { daysBetween } from './calendar.js';

export const FREE_PLAY_STREAK = 5;
export const MAX_TOKENS = 10;

// Travel can put an active date up to two days ahead; further than that, a clock was wrong.
const DAYS_AHEAD = 2;

/** The run of active days that ends on the latest of them, or 0 if that is before yesterday. */
export function streakOf(activeDates, today) {
  const dates = [...new Set(activeDates)]
    .filter((date) => daysBetween(today, date) <= DAYS_AHEAD)
    .sort()
    .reverse();
  const lastActiveDate = dates[0] ?? null;
  if (!lastActiveDate || daysBetween(lastActiveDate, today) > 1) {
    return { current: 0, lastActiveDate };
  }
  const gap = dates.findIndex((date, index) => daysBetween(date, lastActiveDate) !== index);
  return { current: gap === -1 ? dates.length : gap, lastActiveDate };
}

/** The balance after earning (+1) and spending (−1) in this order, kept in range at each step. */
export const tokenBalance = (changes) =>
  changes.reduce((tokens, change) => Math.min(MAX_TOKENS, Math.max(0, tokens + change)), 0);

export const daysToFreePlay = (streak) => Math.max(0, FREE_PLAY_STREAK - streak.current);

export const isFreePlay = (streak) => daysToFreePlay(streak) === 0;
