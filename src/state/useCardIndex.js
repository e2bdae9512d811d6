import { indexOfCards } from '../learning/reader/cards.js';
import { readCardWords } from '../storage/cardWords.js';
import { DECK_TYPES } from '../storage/deck.js';
import { useStored } from './useStored.js';

const readIndex = async (tx) => indexOfCards(await readCardWords(tx));

/** Every word that has a card, as `hasCard` takes them. Undefined until read. */
export const useCardIndex = () => useStored(DECK_TYPES, readIndex);
