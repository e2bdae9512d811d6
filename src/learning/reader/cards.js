// The words of a text and the learner's cards.

import { glossOf } from '../dictionary/glosses.js';
import { keptIds } from '../search/myWords.js';
import { comparable, MAX_NOTES_LENGTH, validateWord } from '../wordRules.js';
import { placesOf } from './layout.js';
import { lookUpsAt } from './lookUps.js';

const keyOf = (hu) => comparable(hu).replace(/^az? (?=\S+$)|[.!?]+$/g, '');

/** Some cards' words, `{ hu, en }`, by their Hungarian. */
export function indexOfCards(words) {
  const index = new Map();
  for (const { hu, en } of words) {
    const key = keyOf(hu);
    index.set(key, [...(index.get(key) ?? []), { hu: key, en }]);
  }
  return index;
}

/** A card for vár, the castle, is none for vár, to wait. */
export function hasCard(index, { id, entry, lemma }) {
  const words = index.get(keyOf(lemma));
  return Boolean(words) && keptIds([{ id, entry, lemma }], words).has(id);
}

/** The places of a sentence's words that have a card, alone or in their phrase. */
export const placesWithCards = (index, sentence) =>
  placesOf(sentence.hu).filter((place) => {
    const lookUps = lookUpsAt(sentence, place);
    const word = lookUps.find(({ reading }) => reading);
    return hasCard(index, lookUps[0]) || (word && hasCard(index, word));
  });

/** The word to save, with its sentence as its notes; null if it has no meaning to put on a card. */
export function cardOf({ lemma, meaning, entry, reading, partOfSpeech }, { hu, en }) {
  if (!entry && (!reading || (partOfSpeech === 'name' && !reading.place))) return null;
  const { word, errors } = validateWord({
    hu: lemma,
    en: entry ? glossOf(entry) : meaning,
    notes: [hu, en].filter(Boolean).join('\n').slice(0, MAX_NOTES_LENGTH),
  });
  return Object.keys(errors).length === 0 ? { ...word, source: 'dictionary' } : null;
}
