import { sortKey } from '../grammar/alphabet.js';
import { pairKey } from '../learning/wordRules.js';

// Records that can change say when and where they last did.
const STAMP = { updatedAt: 'integer', deviceId: 'string' };

/**
 * Everything that syncs. The first field is the key; `?` marks a field that may be null. The fields
 * travel in this order, so changing them means a new format in sync/format.js.
 */
export const RECORD_TYPES = {
  word: {
    table: 'words',
    fields: {
      id: 'string',
      hu: 'string',
      en: 'string',
      notes: 'string',
      sectionId: 'string?',
      source: 'string',
      createdAt: 'integer',
      deleted: 'boolean',
      ...STAMP,
    },
    derived: { sortKey: (word) => sortKey(word.hu), pairKey },
  },
  // The word `id`, as it was at `updatedAt`, was a duplicate and became the word `intoId`.
  wordMerge: { table: 'wordMerges', fields: { id: 'string', intoId: 'string', ...STAMP } },
  flashcard: {
    table: 'flashcards',
    fields: {
      wordId: 'string',
      ease: 'number',
      intervalDays: 'integer',
      dueDate: 'date',
      lastRating: 'string?',
      deleted: 'boolean',
      ...STAMP,
    },
  },
  rating: {
    table: 'ratings',
    fields: {
      id: 'string',
      wordId: 'string',
      rating: 'string',
      ratedAt: 'integer',
      deleted: 'boolean',
      ...STAMP,
    },
  },
  attempt: {
    table: 'attempts',
    fields: {
      id: 'string',
      questionKey: 'string',
      correct: 'boolean',
      answeredAt: 'integer',
      sessionId: 'string',
      generation: 'integer',
      // How often the answer has followed its word into a duplicate.
      moves: 'integer?',
    },
  },
  session: {
    table: 'sessions',
    fields: {
      id: 'string',
      kind: 'string',
      topicId: 'string',
      startedAt: 'integer',
      endedAt: 'integer?',
      score: 'integer',
      passed: 'boolean',
      activeDate: 'date?',
      ...STAMP,
    },
  },
  tokenSpend: { table: 'tokenSpends', fields: { id: 'string', spentAt: 'integer' } },
  historyReset: {
    table: 'historyResets',
    fields: { id: 'string', generation: 'integer', resetAt: 'integer' },
  },
};

export const keyFieldOf = (type) => Object.keys(RECORD_TYPES[type].fields)[0];

/** A table row as a record: its own fields, with booleans as booleans. */
export const recordFrom = (type, row) =>
  Object.fromEntries(
    Object.entries(RECORD_TYPES[type].fields).map(([name, kind]) => [
      name,
      kind === 'boolean' ? Boolean(row[name]) : row[name],
    ]),
  );

/** The stored records with these keys, deleted ones included, by key. */
export async function getRecords(tx, type, keys) {
  const keyField = keyFieldOf(type);
  const rows = await tx.all(
    `SELECT * FROM ${RECORD_TYPES[type].table} WHERE ${keyField} IN (SELECT value FROM json_each(?))`,
    JSON.stringify(keys),
  );
  return new Map(rows.map((row) => [row[keyField], recordFrom(type, row)]));
}

export const getRecord = async (tx, type, key) => (await getRecords(tx, type, [key])).get(key);

/** Many rows in one statement, since each statement is a round trip to the database's thread. */
export function replaceRows(tx, table, columns, rows) {
  const values = columns.map((_, index) => `value ->> ${index}`);
  return tx.run(
    `INSERT OR REPLACE INTO ${table} (${columns}) SELECT ${values} FROM json_each(?)`,
    JSON.stringify(rows),
  );
}

/** Stores records as they are. */
export async function putRecords(tx, type, records) {
  const { table, fields, derived = {} } = RECORD_TYPES[type];
  const names = Object.keys(fields);
  const rows = records.map((record) => [
    ...names.map((name) => record[name]),
    ...Object.values(derived).map((derive) => derive(record)),
  ]);
  await replaceRows(tx, table, [...names, ...Object.keys(derived)], rows);
  tx.changed.add(type);
}

/** Stores records as they are, and queues them in the outbox for sync. */
export async function shareRecords(tx, type, records) {
  const keyField = keyFieldOf(type);
  await putRecords(tx, type, records);
  await replaceRows(
    tx,
    'outbox',
    ['type', 'id'],
    records.map((record) => [type, record[keyField]]),
  );
}

function stampOf(record, stored, now) {
  // A blank card must not replace the ratings of a device that this one has yet to hear from.
  if (!stored && record.lastRating === null) return 0;
  // Later than the version that it replaces, even when this device's clock is behind.
  return Math.max(now, (stored?.updatedAt ?? 0) + 1);
}

async function stamped(tx, type, records) {
  if (!RECORD_TYPES[type].fields.updatedAt) return records;
  const keys = records.map((record) => record[keyFieldOf(type)]);
  const stored = await getRecords(tx, type, keys);
  return records.map((record, index) => ({
    ...record,
    updatedAt: stampOf(record, stored.get(keys[index]), tx.now()),
    deviceId: tx.deviceId,
  }));
}

/** Stores a change made on this device: stamped, and queued in the outbox for sync. */
export const saveRecords = async (tx, type, records) =>
  shareRecords(tx, type, await stamped(tx, type, records));
