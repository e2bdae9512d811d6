import { PACE } from './deck.js';

/** `{ hu, en }` of every word with a card, own or curated, but for a section that was stopped. */
export async function readCardWords(tx) {
  const { words } = await tx.first(
    `SELECT json_group_array(json_object('hu', spelling, 'en', coalesce(own.en, copy.en))) AS words
     FROM deck
     LEFT JOIN words AS own ON own.id = deck.wordId
     LEFT JOIN studiedWords AS copy ON copy.id = deck.wordId
     WHERE pace > ${PACE.stopped}`,
  );
  return JSON.parse(words);
}
