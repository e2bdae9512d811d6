import { RECORD_TYPES } from './recordTypes.js';

/** A table row as a record: its own fields, with booleans as booleans. */
export function recordFrom(type, row) {
  const { names, fields } = RECORD_TYPES[type];
  const record = {};
  for (const name of names) {
    const value = row[name];
    record[name] = value !== null && fields[name].startsWith('boolean') ? Boolean(value) : value;
  }
  return record;
}

/** The stored records with these keys, deleted ones included, by key. */
export async function getRecords(tx, type, keys) {
  const { table, keyField } = RECORD_TYPES[type];
  const rows = await tx.all(
    `SELECT * FROM ${table} WHERE ${keyField} IN (SELECT value FROM json_each(?))`,
    JSON.stringify(keys),
  );
  return new Map(rows.map((row) => [row[keyField], recordFrom(type, row)]));
}

export const getRecord = async (tx, type, key) => (await getRecords(tx, type, [key])).get(key);

/** The next `limit` stored records of a type, deleted ones included, in the order of their keys. */
export async function readRecordsAfter(tx, type, afterKey, limit) {
  const { table, keyField } = RECORD_TYPES[type];
  const rows = await tx.all(
    `SELECT * FROM ${table} WHERE ${keyField} > ? ORDER BY ${keyField} LIMIT ?`,
    afterKey,
    limit,
  );
  return rows.map((row) => recordFrom(type, row));
}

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
  const { table, names, derived } = RECORD_TYPES[type];
  const rows = records.map((record) => [
    ...names.map((name) => record[name]),
    ...Object.values(derived).map((derive) => derive(record)),
  ]);
  await replaceRows(tx, table, [...names, ...Object.keys(derived)], rows);
  tx.changed.add(type);
}

/** Stores records as they are, and queues them in the outbox if their type syncs. */
export async function shareRecords(tx, type, records) {
  const { keyField, syncs } = RECORD_TYPES[type];
  await putRecords(tx, type, records);
  if (!syncs) return;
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
  const { fields, keyField } = RECORD_TYPES[type];
  if (!fields.updatedAt) return records;
  const keys = records.map((record) => record[keyField]);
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
