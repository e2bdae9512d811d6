import { useMemo, useState } from 'react';
import { countDue, rateCard, readAhead, readReview, undoRating } from '../storage/flashcards.js';
import { useStore } from './storage.js';
import { useSections } from './useSections.js';
import { useSave, useStored } from './useStored.js';
import { useToday } from './useToday.js';

const WATCHED = ['flashcard', 'word'];
const AHEAD_AT_A_TIME = 20;

function useCuratedWords() {
  const sections = useSections();
  return useMemo(
    () => new Map(sections.flatMap(({ words }) => words.map((word) => [word.id, word]))),
    [sections],
  );
}

/** The number of cards due today, undefined until it is read. */
export function useDueCount() {
  return useStored(WATCHED, countDue, useToday(), [...useCuratedWords().keys()]);
}

/**
 * A sitting with the flashcards. `card` and `word` are the ones to show, and `left` counts that card
 * too. Without a card, `nextDueDate` says when there is one, if ever. `firstCards` go ahead of the rest.
 */
export function useReview(firstCards = []) {
  const store = useStore();
  const save = useSave();
  const today = useToday();
  const curatedWords = useCuratedWords();
  const curatedIds = [...curatedWords.keys()];
  const [chosen, setChosen] = useState(firstCards);
  const [ratings, setRatings] = useState([]);
  const review = useStored(WATCHED, readReview, today, curatedIds, chosen);
  const { card, ownWord, left, nextDueDate } = review ?? {};

  async function rate(rating) {
    const { value } = await save(rateCard, card, rating);
    if (value) setRatings((earlier) => [...earlier, value]);
  }

  async function undo() {
    const last = ratings.at(-1);
    const { ok, value: restored } = await save(undoRating, last);
    if (!ok) return;
    setRatings((all) => all.filter((rating) => rating !== last));
    setChosen((others) => [restored, ...others]);
  }

  return {
    isLoading: !review,
    card,
    word: card && (ownWord ?? curatedWords.get(card.wordId)),
    left,
    nextDueDate,
    done: ratings.length,
    rate,
    undo,
    reviewAhead: async () =>
      setChosen(await store.read(readAhead, today, curatedIds, AHEAD_AT_A_TIME)),
  };
}
