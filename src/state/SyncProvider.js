import { createContext, useContext, useEffect, useMemo, useSyncExternalStore } from 'react';
import { isInForeground, onForegroundChange } from '../device/foreground.js';
import { createSyncer } from '../sync/syncer.js';
import { openSyncStore } from '../sync/syncStore';
import { useNotify } from './NoticeProvider.js';
import { useStore } from './storage.js';

const PULL_EVERY = 30_000;
// Long enough for the screen to answer a tap first, and for a burst of changes to go together.
const PUSH_AFTER = 1000;

const UNAVAILABLE = { status: 'unavailable' };
const NO_SYNCER = { getState: () => UNAVAILABLE, subscribe: () => () => {} };

const SyncContext = createContext(NO_SYNCER);

/** The syncer's state, with `sync()` and `acceptAccount()`. Without iCloud it is `unavailable`. */
export function useSync() {
  const { subscribe, getState, ...actions } = useContext(SyncContext);
  return { ...useSyncExternalStore(subscribe, getState), ...actions };
}

function keepInSync(store, syncStore, { sync }) {
  let pushTimer;
  const pullTimer = setInterval(() => isInForeground() && sync(), PULL_EVERY);
  const stops = [
    store.subscribe(() => {
      clearTimeout(pushTimer);
      if (isInForeground()) pushTimer = setTimeout(sync, PUSH_AFTER);
      else sync();
    }),
    onForegroundChange(sync),
    syncStore.subscribe(sync),
  ];
  sync();
  return () => {
    clearTimeout(pushTimer);
    clearInterval(pullTimer);
    stops.forEach((stop) => stop());
  };
}

export default function SyncProvider({ children }) {
  const store = useStore();
  const notify = useNotify();
  const { syncStore, syncer } = useMemo(() => {
    const opened = openSyncStore(store);
    return { syncStore: opened, syncer: opened ? createSyncer(store, opened) : NO_SYNCER };
  }, [store]);
  const isPaused = useSyncExternalStore(
    syncer.subscribe,
    () => syncer.getState().status === 'otherAccount',
  );

  useEffect(() => {
    if (syncStore) return keepInSync(store, syncStore, syncer);
  }, [store, syncStore, syncer]);

  useEffect(() => {
    if (isPaused) notify({ message: 'Sync is paused: the iCloud account changed. See Settings.' });
  }, [isPaused, notify]);

  return <SyncContext value={syncer}>{children}</SyncContext>;
}
