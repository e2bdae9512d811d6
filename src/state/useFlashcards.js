import { useState } from 'react';
import { DECK_TYPES } from '../storage/deck.js';
import { rateCard, undoRating } from '../storage/flashcards.js';
import { countDue, countStarted, readAhead, readDueIds, readReview } from '../storage/review.js';
import { readStudies } from '../storage/study.js';
import { useStore } from './storage.js';
import { useSettings } from './useSettings.js';
import { useSave, useStored } from './useStored.js';
import { useToday } from './useToday.js';

const AHEAD_AT_A_TIME = 20;
export const MORE_AT_A_TIME = 10;

/** The `day` that storage/review.js takes. */
export function useCardDay() {
  const [{ newCardsPerDay }] = useSettings();
  return { today: useToday(), newPerDay: newCardsPerDay };
}

/** The number of cards due today, undefined until it is read. */
export const useDueCount = () => useStored(DECK_TYPES, countDue, useCardDay());

/** What `readStudies` gives, undefined until it is read. */
export const useStudies = () => useStored(DECK_TYPES, readStudies);

const readBatch = (tx, day, limit) => (limit ? readDueIds(tx, day, limit) : null);
const readSitting = (tx, day, chosen) =>
  day.wordIds === undefined ? undefined : readReview(tx, day, chosen);

/**
 * A sitting with the cards of one `sectionId`, the first `limit` that are due, or all. It gives what
 * `readReview` does, and the `ratings` made so far.
 */
export function useReview({ sectionId, limit }) {
  const store = useStore();
  const save = useSave();
  const usual = { ...useCardDay(), sectionId };
  const [opening] = useState(usual);
  const wordIds = useStored([], readBatch, opening, limit);
  const [raised, setRaised] = useState(null);
  const day = { ...usual, wordIds, ...(raised?.today === usual.today && raised) };
  const [chosen, setChosen] = useState([]);
  const [ratings, setRatings] = useState([]);
  const review = useStored(DECK_TYPES, readSitting, day, chosen);

  async function rate(rating) {
    const { value } = await save(rateCard, review.card, rating);
    if (value) setRatings((earlier) => [...earlier, value]);
  }

  async function undo() {
    const last = ratings.at(-1);
    const { ok, value: restored } = await save(undoRating, last);
    if (!ok) return;
    setRatings((all) => all.filter((rating) => rating !== last));
    setChosen((others) => [restored, ...others]);
  }

  async function startMore() {
    const started = await store.read(countStarted, day.today);
    setRaised({ today: day.today, newPerDay: started + MORE_AT_A_TIME });
  }

  return {
    ...review,
    isLoading: !review,
    ratings: ratings.map(({ record }) => record.rating),
    rate,
    undo,
    startMore,
    reviewAhead: async () => setChosen(await store.read(readAhead, day, AHEAD_AT_A_TIME)),
  };
}
