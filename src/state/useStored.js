import isEqual from 'fast-deep-equal';
import { useCallback, useEffect, useState } from 'react';
import { causeOf } from '../storage/failures.js';
import { useNotify, useReportedWrite } from './NoticeProvider.js';
import { useStore } from './storage.js';

/** The first of a run of equal values. Parts that are the very same object are not looked into. */
function useFirstEqual(value) {
  const [first, setFirst] = useState(value);
  if (isEqual(first, value)) return first;
  setFirst(value);
  return value;
}

/**
 * The result of `query(tx, ...values)`, read again whenever a record of these types changes, here
 * or through sync. It is undefined until the first read, and keeps its last value during the next.
 */
export function useStored(types, query, ...values) {
  const store = useStore();
  const notify = useNotify();
  const [result, setResult] = useState();
  const request = useFirstEqual([types, values]);

  useEffect(() => {
    const [watched, args] = request;
    let wanted = true;
    let failure;
    async function read() {
      try {
        const value = await store.read(query, ...args);
        if (wanted) setResult(value);
        if (failure) notify((notice) => (notice === failure ? null : notice));
      } catch (error) {
        failure = { isError: true, message: `Could not read your data. ${causeOf(error)}` };
        notify(failure);
      }
    }
    read();
    const stop = store.subscribe((changed) => watched.some((type) => changed.has(type)) && read());
    return () => {
      wanted = false;
      stop();
    };
  }, [store, notify, query, request]);

  return result;
}

/** Turns true once the reads that were under way when `isWanted` did have all been shown. */
export function useCaughtUp(isWanted) {
  const store = useStore();
  const [hasCaughtUp, setHasCaughtUp] = useState(false);
  useEffect(() => {
    if (!isWanted) return undefined;
    let wanted = true;
    // A database that does not open is reported at the start.
    store.opened().then(
      () => setHasCaughtUp(wanted),
      () => {},
    );
    return () => setHasCaughtUp((wanted = false));
  }, [store, isWanted]);
  return isWanted && hasCaughtUp;
}

/** `await save(change, ...values)` runs `change(tx, ...values)` and gives `{ ok, value }`. */
export function useSave() {
  const store = useStore();
  const reported = useReportedWrite();
  return useCallback((...change) => reported(store.write(...change)), [store, reported]);
}
