import { countKeptAside } from '../storage/keptAside.js';
import { createListeners } from '../storage/listeners.js';
import { readMeta, writeMeta } from '../storage/meta.js';
import { isPushDue } from '../storage/outbox.js';
import { coalesced, takeTurns } from '../storage/turns.js';
import { applyKeptAside, exchange, joinAccount } from './exchange.js';

/**
 * Keeps the device database and a SyncStore in step, one round at a time. Its state is
 * `{ status, lastSyncAt, isWaiting, missing, keptAside, error }`, where the status is checking, off,
 * otherAccount, on or failed.
 */
export function createSyncer(store, syncStore) {
  const { subscribe, notify } = createListeners();
  const inTurn = takeTurns();
  let state = { status: 'checking' };
  let hasStarted = false;
  let isPushWanted = false;

  function update(changes) {
    state = { ...state, ...changes };
    notify();
  }

  async function start() {
    update({ lastSyncAt: await store.read(readMeta, 'lastSyncAt') });
    await applyKeptAside(store);
    hasStarted = true;
  }

  async function round(mayChangeAccount) {
    const isFull = isPushWanted || state.status !== 'on';
    isPushWanted = false;
    if (!hasStarted) await start();
    const status = await syncStore.status();
    if (status === 'off' || (status === 'otherAccount' && !mayChangeAccount)) return { status };
    if (state.status === 'off' || status !== 'on') update({ status: 'checking' });
    if (status !== 'on') await joinAccount(store, syncStore);
    const mayPush = isFull || (await store.read(isPushDue));
    const { isWaiting, missing } = await exchange(store, syncStore, mayPush);
    await syncStore.flush(isFull);
    return store.write(async (tx) => {
      const lastSyncAt = tx.now();
      await writeMeta(tx, 'lastSyncAt', lastSyncAt);
      return { status: 'on', lastSyncAt, isWaiting, missing, keptAside: await countKeptAside(tx) };
    });
  }

  const shown = (running) =>
    running.then(update, (error) => update({ status: 'failed', error: error.message }));

  const check = coalesced(() => shown(round(false)), inTurn);

  return {
    getState: () => state,
    subscribe,

    /** A round that pulls, and pushes only if a change cannot wait. */
    check,

    /** A round that pulls, and pushes everything. */
    sync() {
      isPushWanted = true;
      return check();
    },

    /** The learner's yes to uploading to a different account. */
    acceptAccount: () => inTurn(() => shown(round(true))),
  };
}
