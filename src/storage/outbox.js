import { getRecords } from './records.js';
import { RECORD_TYPES } from './recordTypes.js';

/** The oldest waiting changes as `{ type, record }`, and the `position` of the last of them. */
export async function readOutbox(tx, limit) {
  const rows = await tx.all('SELECT * FROM outbox ORDER BY position LIMIT ?', limit);
  const changes = [];
  for (const type of new Set(rows.map((row) => row.type))) {
    const keys = rows.filter((row) => row.type === type).map((row) => row.id);
    const records = await getRecords(tx, type, keys);
    records.forEach((record) => changes.push({ type, record }));
  }
  return { changes, position: rows.at(-1)?.position };
}

export const hasChanges = async (tx) => (await tx.first('SELECT 1 FROM outbox LIMIT 1')) !== null;

// More than a long practice leaves, as after a restore.
const MOST_WAITING = 300;

/** Whether the outbox has a change that should not wait for the practice to end. */
export async function isPushDue(tx) {
  const { changes } = await readOutbox(tx, MOST_WAITING);
  const cannotWait = ({ type, record }) => !RECORD_TYPES[type].canWait(record);
  return changes.length === MOST_WAITING || changes.some(cannotWait);
}

/** A record that changed again since it was read has moved to a later position, and so stays. */
export const clearOutbox = (tx, position) =>
  tx.run('DELETE FROM outbox WHERE position <= ?', position);

/** Queues the next `limit` stored records of a type. Gives the last key, or null at the end. */
export async function queueStored(tx, type, afterKey, limit) {
  const { table, keyField: key } = RECORD_TYPES[type];
  const batch = `SELECT ${key} AS id FROM ${table}
    WHERE ${key} > ? ORDER BY ${key} LIMIT ?`;
  await tx.run(
    `INSERT OR IGNORE INTO outbox (type, id) SELECT ?, id FROM (${batch})`,
    type,
    afterKey,
    limit,
  );
  return (await tx.first(`SELECT max(id) AS last FROM (${batch})`, afterKey, limit)).last;
}
