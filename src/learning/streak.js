import { daysBetween } from './calendar.js';

export const FREE_PLAY_STREAK = 5;
export const MAX_TOKENS = 10;

// Travel can put an active date up to two days ahead; further than that, a clock was wrong.
export const DAYS_AHEAD = 2;

/** How many of these dates, latest first, follow on from one another. */
function runOf(dates) {
  const gap = dates.findIndex((date, index) => daysBetween(date, dates[0]) !== index);
  return gap === -1 ? dates.length : gap;
}

/** The run of active days that ends on the latest of them, or 0 if that is before yesterday. */
export function streakOf(activeDates, today) {
  const dates = [...new Set(activeDates)]
    .filter((date) => daysBetween(today, date) <= DAYS_AHEAD)
    .sort()
    .reverse();
  const lastActiveDate = dates[0] ?? null;
  // A date still to come must not hide the run that reaches yesterday.
  const ends = dates.filter((date) => daysBetween(date, today) <= 1);
  const current = Math.max(0, ...ends.map((_, index) => runOf(dates.slice(index))));
  return { current, lastActiveDate };
}

/** The balance after earning (+1) and spending (−1) in this order, kept in range at each step. */
export const tokenBalance = (changes) =>
  changes.reduce((tokens, change) => Math.min(MAX_TOKENS, Math.max(0, tokens + change)), 0);

export const hasLapsed = (streak) => streak.current === 0 && streak.lastActiveDate !== null;

export const daysToFreePlay = (streak) => Math.max(0, FREE_PLAY_STREAK - streak.current);

export const isFreePlay = (streak) => daysToFreePlay(streak) === 0;
