import { useCallback, useEffect, useState } from 'react';
import { failures } from '../api/protocol.js';
import { useNotify } from './NoticeProvider.js';
import { useServer } from './ProposalsProvider.js';
import { readCuratorCode } from './useCurator.js';

/**
 * The curator's queue, a page at a time. `proposals` is null until the first page arrives. A
 * failed call sets `error` and leaves the queue unchanged.
 */
export function useModeration() {
  const { api, refresh } = useServer();
  const notify = useNotify();
  const [queue, setQueue] = useState({ proposals: null, next: null });
  const [{ isBusy, error }, setProgress] = useState({ isBusy: false, error: null });

  const asCurator = useCallback(
    async (work) => {
      setProgress({ isBusy: true, error: null });
      try {
        if (!api) throw failures.noServer();
        await work(await readCuratorCode());
        setProgress({ isBusy: false, error: null });
      } catch (failure) {
        setProgress({ isBusy: false, error: failure });
      }
    },
    [api],
  );

  const reload = useCallback(
    () => asCurator(async (code) => setQueue(await api.list(code))),
    [api, asCurator],
  );

  useEffect(() => {
    reload();
  }, [reload]);

  const loadMore = () =>
    asCurator(async (code) => {
      const { proposals, next } = await api.list(code, { after: queue.next });
      setQueue({ proposals: [...queue.proposals, ...proposals], next });
    });

  const decide = (call, outcome) => (proposal) =>
    asCurator(async (code) => {
      try {
        await api[call](code, proposal.id);
        notify({ message: `${outcome}: ${proposal.hu}` });
      } catch (failure) {
        // Another curator decided first, so it leaves the queue all the same.
        if (failure.status !== 409) throw failure;
        notify({ message: failure.message });
      }
      setQueue({ ...queue, proposals: queue.proposals.filter(({ id }) => id !== proposal.id) });
      refresh();
    });

  return {
    proposals: queue.proposals,
    hasMore: Boolean(queue.next),
    isBusy,
    error,
    reload,
    loadMore,
    approve: decide('approve', 'Approved'),
    reject: decide('reject', 'Rejected'),
  };
}
