import { validateWord } from '../learning/wordRules.js';
import { markStale, rebuildStaleStats } from '../storage/attempts.js';
import { readMeta, writeMeta } from '../storage/meta.js';
import { getRecord, recordFrom, shareRecords } from '../storage/records.js';

// Records merge one by one, which can break a rule that spans several: one word twice in a section,
// or a word without its card. Mending uses neither this device's clock nor its id, so every device
// writes the same records, and they rank just above what they were made from: below a change that a
// learner made meanwhile.
const NO_DEVICE = '';

const WORDS_AT_ONCE = 20;
const ROWS_AT_ONCE = 200;

// A merge holds until its word changes again, as when another device had edited it.
const MERGES = `wordMerges AS merged
  CROSS JOIN words AS gone ON gone.id = merged.id AND gone.updatedAt = merged.updatedAt
    AND gone.deleted
  CROSS JOIN words AS kept ON kept.id = merged.intoId`;

// A deletion wins a tie, so it needs no later stamp.
const tombstoneOf = (record) => ({ ...record, deleted: true });

const revised = (record, changes) => ({
  ...record,
  updatedAt: record.updatedAt + 1,
  deviceId: NO_DEVICE,
  ...changes,
});

function withNotesOf(word, twin) {
  if (word.notes.includes(twin.notes)) return word;
  const notes = twin.notes.includes(word.notes) ? twin.notes : `${word.notes}\n${twin.notes}`;
  if (validateWord({ ...word, notes }).errors.notes) return word;
  // A longer device id wins the tie with the version that it extends, and a deletion still wins.
  return { ...word, notes, deviceId: `${word.deviceId}+` };
}

/** The latest changed of a word's duplicates stays, so that no two devices remove each other's. */
async function uniteDuplicates(tx) {
  const pairs = await tx.all(
    `SELECT pairKey, sectionId FROM words WHERE NOT deleted
     GROUP BY pairKey, sectionId HAVING count(*) > 1 LIMIT ?`,
    WORDS_AT_ONCE,
  );
  for (const { pairKey, sectionId } of pairs) {
    const rows = await tx.all(
      `SELECT * FROM words INDEXED BY wordsByPair
       WHERE NOT deleted AND pairKey = ? AND sectionId IS ? ORDER BY updatedAt DESC, id DESC`,
      pairKey,
      sectionId,
    );
    const [kept, ...twins] = rows.map((row) => recordFrom('word', row));
    await shareRecords(
      tx,
      'wordMerge',
      twins.map(({ id, updatedAt }) => ({ id, intoId: kept.id, updatedAt, deviceId: NO_DEVICE })),
    );
    await shareRecords(tx, 'word', [twins.reduce(withNotesOf, kept), ...twins.map(tombstoneOf)]);
  }
  return pairs.length;
}

/** A united word keeps the card that was rated last. */
async function carryCards(tx) {
  const rows = await tx.all(
    `SELECT card.*, kept.id AS keptId, kept.deleted AS keptDeleted FROM ${MERGES}
     CROSS JOIN flashcards AS card ON card.wordId = gone.id AND card.lastRating IS NOT NULL
     LEFT JOIN flashcards AS rival ON rival.wordId = kept.id
     WHERE rival.lastRating IS NULL OR rival.updatedAt < card.updatedAt
     ORDER BY card.updatedAt DESC, card.wordId LIMIT ?`,
    WORDS_AT_ONCE,
  );
  const firstForEachWord = rows.filter(
    (row, index) => rows.findIndex(({ keptId }) => keptId === row.keptId) === index,
  );
  for (const row of firstForEachWord) {
    const rival = await getRecord(tx, 'flashcard', row.keptId);
    await shareRecords(tx, 'flashcard', [
      revised(recordFrom('flashcard', row), {
        wordId: row.keptId,
        deleted: Boolean(row.keptDeleted),
        updatedAt: Math.max(row.updatedAt, (rival?.updatedAt ?? 0) + 1),
      }),
    ]);
  }
  return rows.length;
}

/** Answers follow their word. They are found by key: `vocab:<wordId>:en-hu`. */
async function carryAnswers(tx) {
  const rows = await tx.all(
    `SELECT attempts.*, gone.id AS goneId, kept.id AS keptId FROM ${MERGES}
     CROSS JOIN attempts ON questionKey > 'vocab:' || gone.id || ':'
       AND questionKey < 'vocab:' || gone.id || ';'
     LIMIT ?`,
    ROWS_AT_ONCE,
  );
  if (rows.length === 0) return 0;
  const moved = rows.map((row) => ({
    ...recordFrom('attempt', row),
    questionKey: row.questionKey.replace(`:${row.goneId}:`, () => `:${row.keptId}:`),
    moves: (row.moves ?? 0) + 1,
  }));
  await shareRecords(tx, 'attempt', moved);
  await markStale(
    tx,
    [...rows, ...moved].map((attempt) => attempt.questionKey),
  );
  return rows.length;
}

/** A card is live while its word is, though one device deleted what another rated or edited. */
async function matchCardsToWords(tx) {
  const rows = await tx.all(
    `SELECT card.* FROM flashcards AS card JOIN words ON words.id = card.wordId
     WHERE card.deleted != words.deleted LIMIT ?`,
    ROWS_AT_ONCE,
  );
  if (rows.length === 0) return 0;
  const cards = rows.map((row) => recordFrom('flashcard', row));
  await shareRecords(
    tx,
    'flashcard',
    cards.map((card) => (card.deleted ? revised(card, { deleted: false }) : tombstoneOf(card))),
  );
  return rows.length;
}

const countAnswers = (tx) => rebuildStaleStats(tx, ROWS_AT_ONCE);

/** Which of these words are gone because they became another word, which is still there. */
export async function unitedAmong(tx, wordIds) {
  const rows = await tx.all(
    `SELECT gone.id FROM ${MERGES}
     WHERE NOT kept.deleted AND merged.id IN (SELECT value FROM json_each(?))`,
    JSON.stringify(wordIds),
  );
  return new Set(rows.map((row) => row.id));
}

/** Saved with the merge that calls for it, so that the app may be closed in between. */
export const askForMending = (tx) => writeMeta(tx, 'syncNeedsMending', true);

/** Does a little of the mending that was asked for, and tells whether there may be more. */
export async function mendSome(tx) {
  if (!(await readMeta(tx, 'syncNeedsMending'))) return false;
  for (const step of [countAnswers, uniteDuplicates, carryCards, carryAnswers, matchCardsToWords]) {
    if ((await step(tx)) > 0) return true;
  }
  await writeMeta(tx, 'syncNeedsMending', false);
  return false;
}
