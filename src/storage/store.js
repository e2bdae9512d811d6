import { DECK_TYPES, refreshDeck } from './deck.js';
import { createListeners } from './listeners.js';
import { readMeta, writeMeta } from './meta.js';
import { migrate } from './migrations.js';
import { inTransaction } from './transaction.js';
import { takeTurns } from './turns.js';

/**
 * The one way to the device database. Work runs in turn on one connection, since other queries
 * would otherwise slip into an open transaction, and waits until `openDatabase` has answered.
 */
export function createStore({ openDatabase, now, newId }) {
  const { subscribe, notify } = createListeners();

  const opening = (async () => {
    const db = await openDatabase();
    // Up to 48 MB, so that the indexes of a long history are read or restored in one pass.
    await db.execAsync('PRAGMA cache_size = -48000');
    await migrate(db);
    const queries = {
      all: (sql, ...values) => db.getAllAsync(sql, values),
      first: (sql, ...values) => db.getFirstAsync(sql, values),
      run: (sql, ...values) => db.runAsync(sql, values),
    };
    let deviceId = await readMeta(queries, 'deviceId');
    if (!deviceId) await writeMeta(queries, 'deviceId', (deviceId = newId()));
    await inTransaction(db, () => refreshDeck(queries));
    return { db, tx: { ...queries, deviceId, now, newId } };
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
        }),
      );
      if (changed.size > 0) notify(changed);
      return result;
    },

    subscribe,
  };
}
