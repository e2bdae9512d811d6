import { useMemo } from 'react';
import { indexOfCards } from '../learning/reader/cards.js';
import { readCardWords } from '../storage/cardWords.js';
import { useSections } from './useSections.js';
import { useStored } from './useStored.js';

/** Every word that has a card, own or curated, as `hasCard` takes them. Undefined until read. */
export function useCardIndex() {
  const sections = useSections();
  const stored = useStored(['word', 'flashcard'], readCardWords);
  return useMemo(() => {
    if (!stored) return undefined;
    const ids = new Set(stored.ids);
    const curated = sections.flatMap(({ words }) => words.filter(({ id }) => ids.has(id)));
    return indexOfCards([...stored.own, ...curated]);
  }, [sections, stored]);
}
