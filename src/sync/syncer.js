import { countKeptAside } from '../storage/keptAside.js';
import { readMeta, writeMeta } from '../storage/meta.js';
import { applyKeptAside, exchange, joinAccount } from './exchange.js';

/**
 * Keeps the device database and a SyncStore in step, one round at a time. Its state is
 * `{ status, lastSyncAt, isWaiting, keptAside, error }`, where the status is checking, off,
 * otherAccount, on or failed.
 */
export function createSyncer(store, syncStore) {
  const listeners = new Set();
  let state = { status: 'checking' };
  let hasStarted = false;
  let current = Promise.resolve();
  let waiting = null;

  function update(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  async function start() {
    update({ lastSyncAt: await store.read(readMeta, 'lastSyncAt') });
    await applyKeptAside(store);
    hasStarted = true;
  }

  async function round(mayChangeAccount) {
    if (!hasStarted) await start();
    const status = await syncStore.status();
    if (status === 'off' || (status === 'otherAccount' && !mayChangeAccount)) return { status };
    if (state.status === 'off' || status !== 'on') update({ status: 'checking' });
    if (status !== 'on') await joinAccount(store, syncStore);
    const isWaiting = await exchange(store, syncStore);
    return store.write(async (tx) => {
      const lastSyncAt = tx.now();
      await writeMeta(tx, 'lastSyncAt', lastSyncAt);
      return { status: 'on', lastSyncAt, isWaiting, keptAside: await countKeptAside(tx) };
    });
  }

  function afterCurrent(work) {
    current = current
      .then(work)
      .then(update, (error) => update({ status: 'failed', error: error.message }));
    return current;
  }

  return {
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Settles after a round that began later than the call. Calls meanwhile share that round. */
    sync() {
      waiting ??= afterCurrent(() => {
        waiting = null;
        return round(false);
      });
      return waiting;
    },

    /** The learner's yes to uploading to a different account. */
    acceptAccount: () => afterCurrent(() => round(true)),
  };
}
