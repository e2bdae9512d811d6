import { dayBounds } from '../learning/calendar.js';
import { DAYS_AHEAD } from '../learning/streak.js';
import { PACE, readSharers } from './deck.js';
import { getRecord, getRecords } from './records.js';
import { remembered } from './remembered.js';

// A `day` is `{ today, newPerDay }`. It may be narrowed to a `sectionId` or to some `wordIds`.

const IS_WAITING = `(pace = ${PACE.queued} AND lastRating IS NULL)`;
const IS_SCHEDULED = `(pace IN (${PACE.queued}, ${PACE.free}) AND NOT ${IS_WAITING})`;

// On the day ?1. A card due further off than its interval was dated by a clock that ran ahead.
const HAS_COME = `(dueDate <= ?1 OR julianday(dueDate) - julianday(?1) > intervalDays + ${DAYS_AHEAD})`;
const IS_DUE = `(${IS_SCHEDULED} AND ${HAS_COME})`;
const IS_AHEAD = `(${IS_SCHEDULED} AND NOT ${HAS_COME})`;
const IS_REPEAT = `(lastRating IS 'again' AND dueDate = ?1)`;

// A value that narrows nothing is still named, since every value that is bound must be used.
const IN_SECTION = `(sectionId = ?2
  OR wordId IN (SELECT leadId FROM deck WHERE sectionId = ?2 AND leadId != wordId))`;
const cardsOf = ({ sectionId, wordIds }) => `deck WHERE ?1 IS NOT NULL
  AND ${sectionId ? IN_SECTION : '?2 IS NULL'}
  AND ${wordIds ? 'wordId IN (SELECT value FROM json_each(?3))' : '?3 IS NULL'}`;

const BY_DATE = 'dueDate, updatedAt, position';
// The latest batch goes first, or a lesson's words would wait behind a long import.
const BY_BATCH = 'heldAt DESC, position';

const valuesOf = ({ today, sectionId = null, wordIds }) => [
  today,
  sectionId,
  wordIds ? JSON.stringify(wordIds) : null,
];

async function readIds(tx, day, condition, order, limit) {
  if (limit <= 0) return [];
  const rows = await tx.all(
    `SELECT wordId FROM ${cardsOf(day)} AND ${condition} ORDER BY ${order} LIMIT ?4`,
    ...valuesOf(day),
    limit,
  );
  return rows.map((row) => row.wordId);
}

/** How many of the cards that came in bulk had their first rating today, on any device. */
export async function countStarted(tx, today) {
  const { started } = await tx.first(
    `SELECT count(DISTINCT wordId) AS started FROM ratings CROSS JOIN deck USING (wordId)
     WHERE NOT deleted AND ratedAt >= ?1 AND ratedAt < ?2 AND ownPace != ${PACE.free}
     AND NOT EXISTS (SELECT 1 FROM ratings AS earlier
       WHERE earlier.wordId = ratings.wordId AND NOT earlier.deleted AND earlier.ratedAt < ?1)`,
    ...dayBounds(today),
  );
  return started;
}

/** Cards that are `due` today, the `fresh` among them that start now, and those still `waiting`. */
const countCards = remembered(async (tx, day) => {
  const { scheduled, queued } = await tx.first(
    `SELECT total(${IS_DUE}) AS scheduled, total(${IS_WAITING}) AS queued FROM ${cardsOf(day)}`,
    ...valuesOf(day),
  );
  const room = queued > 0 ? day.newPerDay - (await countStarted(tx, day.today)) : 0;
  const fresh = Math.min(queued, Math.max(0, room));
  return { due: scheduled + fresh, fresh, waiting: queued - fresh };
});

const readCounts = (tx, { today, newPerDay, sectionId, wordIds }) =>
  countCards(tx, { today, newPerDay, sectionId, wordIds });

export const countDue = async (tx, day) => (await readCounts(tx, day)).due;

/** Cards that were due, then today's new ones, then those rated Again today. */
async function readInTurn(tx, day, fresh, limit) {
  const ids = await readIds(tx, day, `${IS_DUE} AND NOT ${IS_REPEAT}`, BY_DATE, limit);
  ids.push(...(await readIds(tx, day, IS_WAITING, BY_BATCH, Math.min(fresh, limit - ids.length))));
  ids.push(...(await readIds(tx, day, `${IS_DUE} AND ${IS_REPEAT}`, BY_DATE, limit - ids.length)));
  return ids;
}

/** The words of the first `limit` cards that are due, in their turn. */
export const readDueIds = async (tx, day, limit) =>
  readInTurn(tx, day, (await readCounts(tx, day)).fresh, limit);

/** The cards that are not due yet, the soonest first. */
export async function readAhead(tx, day, limit) {
  const ids = await readIds(tx, day, IS_AHEAD, BY_DATE, limit);
  const cards = await getRecords(tx, 'flashcard', ids);
  return ids.map((id) => cards.get(id));
}

/** Those of the cards that are in play and have not changed since they were read. */
async function stillUnrated(tx, cards) {
  if (cards.length === 0) return [];
  const rows = await tx.all(
    `SELECT wordId, updatedAt FROM deck WHERE (${IS_SCHEDULED} OR ${IS_WAITING})
     AND wordId IN (SELECT value FROM json_each(?))`,
    JSON.stringify(cards.map((card) => card.wordId)),
  );
  const stamps = new Map(rows.map((row) => [row.wordId, row.updatedAt]));
  return cards.filter((card) => stamps.get(card.wordId) === card.updatedAt);
}

/** The words that share a card, the learner's own first. A curated one has no `source`. */
async function readWordsOf(tx, wordId) {
  const ids = (await readSharers(tx, [wordId])).map((row) => row.wordId);
  const own = await getRecords(tx, 'word', ids);
  const curatedIds = ids.filter((id) => !own.has(id));
  return [...own.values(), ...(await getRecords(tx, 'studiedWord', curatedIds)).values()];
}

/**
 * `{ card, words, left }` for the card to show, or `{ nextDueDate, waiting }` when there is none.
 * The `chosen` cards go ahead of the due ones, each until it is rated.
 */
export async function readReview(tx, day, chosen = []) {
  const first = await stillUnrated(tx, chosen);
  const { due, fresh, waiting } = await readCounts(tx, day);
  const wordId = first[0]?.wordId ?? (await readInTurn(tx, day, fresh, 1))[0];
  if (!wordId) return { nextDueDate: (await readAhead(tx, day, 1))[0]?.dueDate, waiting };
  const early = await readIds(
    tx,
    { ...day, wordIds: first.map((card) => card.wordId) },
    IS_AHEAD,
    BY_DATE,
    first.length,
  );
  return {
    card: await getRecord(tx, 'flashcard', wordId),
    words: await readWordsOf(tx, wordId),
    left: due + early.length,
  };
}
