import { createContext, useContext, useEffect, useMemo, useSyncExternalStore } from 'react';
import { keepInSync } from '../sync/schedule.js';
import { createSyncer } from '../sync/syncer.js';
import { openSyncStore } from '../sync/syncStore';
import { useNotify } from './NoticeProvider.js';
import { useStore } from './storage.js';

const UNAVAILABLE = { status: 'unavailable' };
const NO_SYNCER = { getState: () => UNAVAILABLE, subscribe: () => () => {} };

const SyncContext = createContext(NO_SYNCER);

/** The syncer's state, with `sync()` and `acceptAccount()`. Without iCloud it is `unavailable`. */
export function useSync() {
  const { subscribe, getState, sync, acceptAccount } = useContext(SyncContext);
  return { ...useSyncExternalStore(subscribe, getState), sync, acceptAccount };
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
