import { createListeners } from '../storage/listeners.js';

/** An account for the in-memory SyncStore: every record that was pushed to it, in order. */
export const createMemoryAccount = () => ({ records: [], changes: createListeners() });

const BATCH = 500;

/** The SyncStore in memory, with `signIn(account)`, and `signIn(null)` to sign out. */
export function createMemoryStore(firstAccount) {
  const { subscribe, notify } = createListeners();
  const visited = [];
  let account = null;
  let joined = null;
  let stopListening;

  function status() {
    if (!account) return 'off';
    if (!joined) return 'unjoined';
    return joined === account ? 'on' : 'otherAccount';
  }

  function refuseUnlessOn() {
    if (status() !== 'on') throw new Error('The account changed');
  }

  function signIn(next) {
    stopListening?.();
    account = next;
    stopListening = account?.changes.subscribe((pusher) => pusher !== notify && notify());
    if (!visited.includes(account)) visited.push(account);
    notify();
  }

  signIn(firstAccount);

  return {
    signIn,
    subscribe,

    status: async () => status(),

    async join() {
      joined = account;
    },

    async push(records) {
      refuseUnlessOn();
      account.records.push(...records);
      account.changes.notify(notify);
    },

    // The cursor is a position in each account that this device has been in.
    async pull(since = {}) {
      refuseUnlessOn();
      const number = visited.indexOf(account);
      const start = since[number] ?? 0;
      const records = account.records.slice(start, start + BATCH);
      const cursor = { ...since, [number]: start + records.length };
      return { records, cursor, hasMore: records.length > 0, isWaiting: false, missing: [] };
    },

    flush: async () => {},
  };
}
