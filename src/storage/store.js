import { DECK_TYPES, refreshDeck } from './deck.js';
import { createListeners } from './listeners.js';
import { readMeta, writeMeta } from './meta.js';
import { migrate } from './migrations.js';
import { inTransaction } from './transaction.js';
import { takeTurns } from './turns.js';

function queriesOn(db) {
  // What remembered.js keeps.
  const memory = [];
  return {
    memory,
    all: (sql, ...values) => db.getAllAsync(sql, values),
    first: (sql, ...values) => db.getFirstAsync(sql, values),
    async run(sql, ...values) {
      const result = await db.runAsync(sql, values);
      if (result.changes > 0) memory.length = 0;
      return result;
    },
  };
}

/** Brings the database up to date, whole or not at all, and gives this device's id. */
async function setUp(db, queries, newId) {
  // Up to 48 MB, so that the indexes of a long history are read or restored in one pass.
  await db.execAsync('PRAGMA cache_size = -48000');
  return inTransaction(db, async () => {
    await migrate(db);
    await refreshDeck(queries);
    let deviceId = await readMeta(queries, 'deviceId');
    if (!deviceId) await writeMeta(queries, 'deviceId', (deviceId = newId()));
    return deviceId;
  });
}

/**
 * The one way to the device database. Work runs in turn on one connection, since other queries
 * would otherwise slip into an open transaction, and waits until `openDatabase` has answered.
 */
export function createStore({ openDatabase, now, newId }) {
  const { subscribe, notify } = createListeners();

  const opening = (async () => {
    const db = await openDatabase();
    const queries = queriesOn(db);
    return { db, tx: { ...queries, deviceId: await setUp(db, queries, newId), now, newId } };
  })();

  // A refusal reaches each caller in its turn, however late the first one comes.
  opening.catch(() => {});
  const inTurn = takeTurns();
  const onceOpen = (work) => inTurn(() => opening.then(work));

  return {
    /** Settles once the database is open and up to date, or has refused. */
    opened: () => onceOpen(() => {}),

    read: (query, ...values) => onceOpen(({ tx }) => query(tx, ...values)),

    /** All of `change` is saved or none of it; listeners then learn which record types it touched. */
    async write(change, ...values) {
      const changed = new Set();
      const result = await onceOpen(({ db, tx }) =>
        inTransaction(db, async () => {
          const value = await change({ ...tx, changed }, ...values);
          if (DECK_TYPES.some((type) => changed.has(type))) await refreshDeck(tx);
          return value;
        }).catch((error) => {
          tx.memory.length = 0;
          throw error;
        }),
      );
      if (changed.size > 0) notify(changed);
      return result;
    },

    subscribe,
  };
}
