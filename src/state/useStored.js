import { useCallback, useEffect, useState } from 'react';
import { causeOf } from '../storage/failures.js';
import { useNotify, useReportedWrite } from './NoticeProvider.js';
import { useStore } from './storage.js';

/**
 * The result of `query(tx, ...values)`, read again whenever a record of these types changes, here
 * or through sync. It is undefined until the first read, and keeps its last value during the next.
 */
export function useStored(types, query, ...values) {
  const store = useStore();
  const notify = useNotify();
  const [result, setResult] = useState();
  const request = JSON.stringify([types, values]);

  useEffect(() => {
    const [watched, args] = JSON.parse(request);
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

/** `await save(change, ...values)` runs `change(tx, ...values)` and gives `{ ok, value }`. */
export function useSave() {
  const store = useStore();
  const reported = useReportedWrite();
  return useCallback((...change) => reported(store.write(...change)), [store, reported]);
}
