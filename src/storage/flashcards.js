import { localDate } from '../learning/calendar.js';
import { newCard, rated } from '../learning/scheduling.js';
import { DAYS_AHEAD } from '../learning/streak.js';
import { getRecord, getRecords, recordFrom, saveRecords } from './records.js';

// A card can outlive its word: deleted on another device, or dropped from its section by an update.
// Such a card is kept but never counted or shown. ?1 lists the ids of the curated words.
// Left to itself SQLite would fetch each word's row, which takes several times as long.
const CARDS = `flashcards WHERE NOT deleted AND (
  EXISTS (SELECT 1 FROM words INDEXED BY liveWords WHERE id = wordId AND NOT words.deleted)
  OR wordId IN (SELECT value FROM json_each(?1)))`;

// On the day ?2. A card due further off than its interval was dated by a clock that ran ahead.
// The + keeps a count off the date index: reading rows in their stored order is the faster way.
const IS_DUE = `(+dueDate <= ?2 OR julianday(dueDate) - julianday(?2) > intervalDays + ${DAYS_AHEAD})`;

// New cards come in the order added. One rated Again is today's latest changed, and so the last.
const IN_TURN = 'ORDER BY dueDate, updatedAt, rowid';

/** The number of cards that are due, or are among those `chosen` to go ahead of their day. */
export async function countDue(tx, today, curatedIds = [], chosen = []) {
  const { due } = await tx.first(
    `SELECT count(*) AS due FROM ${CARDS} AND (${IS_DUE} OR wordId IN (SELECT value FROM json_each(?3)))`,
    JSON.stringify(curatedIds),
    today,
    JSON.stringify(chosen.map((card) => card.wordId)),
  );
  return due;
}

async function readCards(tx, curatedIds, clauses, ...values) {
  const rows = await tx.all(
    `SELECT * FROM ${CARDS} AND ${clauses}`,
    JSON.stringify(curatedIds),
    ...values,
  );
  return rows.map((row) => recordFrom('flashcard', row));
}

/** The words of the cards that are due, in their turn. */
export const readDueIds = async (tx, today, curatedIds, limit) =>
  (await readCards(tx, curatedIds, `${IS_DUE} ${IN_TURN} LIMIT ?3`, today, limit)).map(
    (card) => card.wordId,
  );

/** The cards that are not due yet, the soonest first. */
export const readAhead = (tx, today, curatedIds, limit) =>
  readCards(tx, curatedIds, `dueDate > ?2 AND NOT ${IS_DUE} ${IN_TURN} LIMIT ?3`, today, limit);

/** Those of the cards that have not changed since they were read. */
async function stillUnrated(tx, curatedIds, cards) {
  const stored = await readCards(
    tx,
    curatedIds,
    'wordId IN (SELECT value FROM json_each(?2))',
    JSON.stringify(cards.map((card) => card.wordId)),
  );
  return cards.filter((card) =>
    stored.some(({ wordId, updatedAt }) => wordId === card.wordId && updatedAt === card.updatedAt),
  );
}

/**
 * `{ card, ownWord, left }` for the card to show, or `{ nextDueDate }` when there is none.
 * The `chosen` cards go ahead of the due ones, each until it is rated.
 */
export async function readReview(tx, today, curatedIds, chosen) {
  const first = await stillUnrated(tx, curatedIds, chosen);
  const [due] = await readCards(tx, curatedIds, `${IS_DUE} ${IN_TURN} LIMIT 1`, today);
  const card = first[0] ?? due;
  if (!card) return { nextDueDate: (await readAhead(tx, today, curatedIds, 1))[0]?.dueDate };
  return {
    card,
    ownWord: await getRecord(tx, 'word', card.wordId),
    left: await countDue(tx, today, curatedIds, first),
  };
}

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

export async function removeCard(tx, wordId) {
  const card = await getRecord(tx, 'flashcard', wordId);
  if (card) await saveRecords(tx, 'flashcard', [{ ...card, deleted: true }]);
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
