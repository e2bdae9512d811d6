import { addDays, daysBetween } from './calendar.js';

export const RATINGS = ['again', 'hard', 'good', 'easy'];
export const MIN_EASE = 1.3;
export const MAX_INTERVAL = 3650;

const START_EASE = 2.5;
const EASE_CHANGE = { again: -0.2, hard: 0, good: 0, easy: 0.15 };

// Multiplying would never lift a card from interval 0.
const FIRST_INTERVAL = { again: 0, hard: 1, good: 1, easy: 4 };

const GROWTH = {
  hard: () => 1.2,
  good: (ease) => ease,
  easy: (ease) => ease * 1.3,
};

// 25 × 2.2 is 55.00000000000001 in binary, which must not round up to 56.
const exact = (number) => Math.round(number * 1e6) / 1e6;

export const newCard = (wordId, today) => ({
  wordId,
  ease: START_EASE,
  intervalDays: 0,
  dueDate: today,
  lastRating: null,
  deleted: false,
});

const isEarly = ({ dueDate }, today) => dueDate > today;

/** The days until a card with this rating comes back. One rated early grows from the days that passed. */
export function nextInterval(card, rating, today) {
  const { ease, intervalDays, dueDate } = card;
  if (intervalDays === 0 || rating === 'again') return FIRST_INTERVAL[rating];
  const passed = Math.max(1, intervalDays - Math.max(0, daysBetween(today, dueDate)));
  const grown = Math.ceil(exact(passed * GROWTH[rating](ease)));
  return Math.min(MAX_INTERVAL, Math.max(intervalDays, grown));
}

export function rated(card, rating, today) {
  const intervalDays = nextInterval(card, rating, today);
  const change = rating === 'easy' && isEarly(card, today) ? 0 : EASE_CHANGE[rating];
  return {
    ...card,
    ease: Math.max(MIN_EASE, exact(card.ease + change)),
    intervalDays,
    dueDate: addDays(today, intervalDays),
    lastRating: rating,
  };
}
