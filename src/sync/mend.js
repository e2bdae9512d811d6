import { markStale, rebuildStaleStats } from '../storage/stats.js';
import { readMeta, writeMeta } from '../storage/meta.js';
import { getRecord, recordFrom, shareRecords } from '../storage/records.js';
import { linesLacking, MERGES } from '../storage/twins.js';

// Records merge one by one, which can break a rule that spans several: one word twice in a section,
// or a word without its card. Mending uses neither this device's clock nor its id, so every device
// writes the same records, and they rank just above what they were made from: below a change that a
// learner made meanwhile.
const NO_DEVICE = '';

const WORDS_AT_ONCE = 20;
const ROWS_AT_ONCE = 200;

// A deletion wins a tie, so it needs no later stamp.
const tombstoneOf = (record) => ({ ...record, deleted: true });

const revised = (record, changes) => ({
  ...record,
  updatedAt: record.updatedAt + 1,
  deviceId: NO_DEVICE,
  ...changes,
});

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
    await shareRecords(tx, 'word', twins.map(tombstoneOf));
  }
  return pairs.length;
}

/** A united word has every line of its twins' notes, however long that makes its own. */
async function carryNotes(tx) {
  const rows = await tx.all(
    `SELECT kept.*, gone.notes AS twinNotes FROM ${MERGES}
     WHERE gone.notes NOT IN ('', kept.notes) ORDER BY gone.updatedAt DESC, gone.id DESC`,
  );
  const longer = new Map();
  for (const row of rows) {
    const word = longer.get(row.id) ?? recordFrom('word', row);
    const lacking = linesLacking(word.notes, row.twinNotes);
    if (lacking.length === 0) continue;
    const notes = [word.notes, ...lacking].filter(Boolean).join('\n');
    // A longer device id wins the tie with the version that it extends, and a deletion still wins.
    longer.set(row.id, { ...word, notes, deviceId: `${word.deviceId}+` });
  }
  if (longer.size > 0) await shareRecords(tx, 'word', [...longer.values()]);
  return longer.size;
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

// A word's questions are found by key: `vocab:<wordId>:en-hu`.
const ABOUT_GONE_WORD = `questionKey > 'vocab:' || gone.id || ':'
  AND questionKey < 'vocab:' || gone.id || ';'`;

/** Answers follow their word. */
async function carryAnswers(tx) {
  const rows = await tx.all(
    `SELECT attempts.*, gone.id AS goneId, kept.id AS keptId FROM ${MERGES}
     CROSS JOIN attempts ON ${ABOUT_GONE_WORD} LIMIT ?`,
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

/** A tally of answers that have moved to another word would never give way to them. */
async function dropTallies(tx) {
  const rows = await tx.all(
    `DELETE FROM answerTallies WHERE questionKey IN (
       SELECT questionKey FROM wordMerges AS gone CROSS JOIN answerTallies ON ${ABOUT_GONE_WORD})
     RETURNING questionKey`,
  );
  await markStale(
    tx,
    rows.map((row) => row.questionKey),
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

/** One device stopped a list that another deleted or took words out of, so nothing could resume them. */
async function resumeListless(tx) {
  const rows = await tx.all(
    `SELECT hold.* FROM cardHolds AS hold CROSS JOIN words ON words.id = hold.wordId
     WHERE reason = 'stopped' AND NOT words.deleted
     AND (sectionId IS NULL OR sectionId IN (SELECT id FROM wordLists WHERE deleted)) LIMIT ?`,
    ROWS_AT_ONCE,
  );
  const holds = rows.map((row) => revised(recordFrom('cardHold', row), { reason: 'queued' }));
  if (holds.length > 0) await shareRecords(tx, 'cardHold', holds);
  return holds.length;
}

const recount = (tx) => rebuildStaleStats(tx, ROWS_AT_ONCE);

const STEPS = [
  recount,
  uniteDuplicates,
  carryNotes,
  carryCards,
  carryAnswers,
  dropTallies,
  matchCardsToWords,
  resumeListless,
];

/** Saved with the merge that calls for it, so that the app may be closed in between. */
export const askForMending = (tx) => writeMeta(tx, 'syncNeedsMending', true);

/** Does a little of the mending that was asked for, and tells whether there may be more. */
export async function mendSome(tx) {
  if (!(await readMeta(tx, 'syncNeedsMending'))) return false;
  for (const step of STEPS) {
    if ((await step(tx)) > 0) return true;
  }
  await writeMeta(tx, 'syncNeedsMending', false);
  // Listeners hear of a finished merge as of the type `merge`.
  tx.changed.add('merge');
  return false;
}
