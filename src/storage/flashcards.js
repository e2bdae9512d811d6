import { localDate } from '../learning/calendar.js';
import { newCard, rated } from '../learning/scheduling.js';
import { readSharers } from './deck.js';
import { getRecord, getRecords, saveRecords } from './records.js';

/** Gives each word a card, due today. One that had a card before keeps its schedule. */
export async function ensureCards(tx, wordIds) {
  const stored = await getRecords(tx, 'flashcard', wordIds);
  const today = localDate(tx.now());
  const cards = wordIds
    .map((id) => stored.get(id) ?? newCard(id, today))
    .filter((card) => card.deleted || !stored.has(card.wordId))
    .map((card) => ({ ...card, deleted: false }));
  if (cards.length > 0) await saveRecords(tx, 'flashcard', cards);
}

/** Removes these words' cards. Another word that shared one keeps its schedule. */
export async function removeCards(tx, wordIds) {
  const cards = await getRecords(tx, 'flashcard', wordIds);
  const inherited = (await readSharers(tx, wordIds))
    .filter(({ wordId, leadId }) => !cards.has(wordId) && cards.get(leadId)?.lastRating)
    .map(({ wordId, leadId }) => ({ ...cards.get(leadId), wordId }));
  const removed = [...cards.values()].map((card) => ({ ...card, deleted: true }));
  await saveRecords(tx, 'flashcard', [...inherited, ...removed]);
}

/** Says how cards take part: `queued` (in this order), `stopped`, set `aside`, or `free`. */
export function holdCards(tx, wordIds, reason) {
  const heldAt = tx.now();
  return saveRecords(
    tx,
    'cardHold',
    wordIds.map((wordId, position) => ({ wordId, reason, heldAt, position })),
  );
}

/** For words that leave a stopped list, since only that list could resume them. */
export async function resumeCards(tx, wordIds) {
  const holds = await getRecords(tx, 'cardHold', wordIds);
  const stopped = wordIds.filter((id) => holds.get(id)?.reason === 'stopped');
  if (stopped.length > 0) await holdCards(tx, stopped, 'queued');
}

/** Takes a word's card out of review, or with `isAside` false puts it back. */
export async function setAside(tx, wordId, isAside) {
  const wordIds = (await readSharers(tx, [wordId])).map((row) => row.wordId);
  await holdCards(tx, wordIds, isAside ? 'aside' : 'free');
}

/**
 * Rates a card as it was shown, and gives what `undoRating` takes. If the card has changed since,
 * as on a double tap, it does nothing and gives null.
 */
export async function rateCard(tx, card, rating) {
  const before = await getRecord(tx, 'flashcard', card.wordId);
  if (before.updatedAt !== card.updatedAt) return null;
  const record = { id: tx.newId(), wordId: card.wordId, rating, ratedAt: tx.now(), deleted: false };
  await saveRecords(tx, 'flashcard', [rated(before, rating, localDate(tx.now()))]);
  await saveRecords(tx, 'rating', [record]);
  return { before, record };
}

/** Takes a rating back, from the daily goal too, and gives the card as it then is. */
export async function undoRating(tx, { before, record }) {
  const { deleted } = await getRecord(tx, 'flashcard', before.wordId);
  await saveRecords(tx, 'flashcard', [{ ...before, deleted }]);
  await saveRecords(tx, 'rating', [{ ...record, deleted: true }]);
  return getRecord(tx, 'flashcard', before.wordId);
}
