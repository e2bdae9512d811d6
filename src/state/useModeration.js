import { useCallback, useEffect, useState } from 'react';
import { failures } from '../api/protocol.js';
import { DOUBLE_TAP_MS } from '../theme.js';
import { useNotify } from './NoticeProvider.js';
import { useServer } from './ProposalsProvider.js';
import { readCuratorCode } from './useCurator.js';

const UNREAD = { proposals: null, next: null, isBusy: true, error: null };
const DONE = { approve: 'Approved', reject: 'Rejected', reopen: 'Pending again' };

/** Runs `work(code)`, and gives the fields that it changes in the state, or only its `error`. */
async function asCurator(api, work) {
  try {
    if (!api) throw failures.noServer();
    return await work(await readCuratorCode());
  } catch (error) {
    return { error };
  }
}

/**
 * The `pending` proposals, or the `approved` ones that match `search`, a page at a time.
 * `proposals` is null until the first page arrives. A failed call sets `error` and changes nothing.
 */
export function useModeration(status, search) {
  const { api, download } = useServer();
  const notify = useNotify();
  // A list for each status, so that a late answer never lands in the other one.
  const [lists, setLists] = useState({ pending: UNREAD, approved: UNREAD });
  const state = lists[status];
  const change = useCallback(
    (changes) => setLists((old) => ({ ...old, [status]: { ...old[status], ...changes } })),
    [status],
  );

  const readPage = useCallback(
    (code, after) =>
      status === 'pending' ? api.list(code, { after }) : api.approvals(code, { search, after }),
    [api, status, search],
  );

  useEffect(() => {
    let isWanted = true;
    asCurator(api, readPage).then(
      (page) => isWanted && change({ error: null, ...page, isBusy: false }),
    );
    return () => {
      isWanted = false;
    };
  }, [api, readPage, change]);

  useEffect(() => {
    // The sections tell which proposals are duplicates.
    download();
    // An Undo must not outlive the list that would show its result.
    return () => notify(null);
  }, [download, notify, status]);

  async function follow(work) {
    change({ isBusy: true, error: null });
    change({ ...(await asCurator(api, work)), isBusy: false });
  }

  async function nextPage(code) {
    const { proposals, next } = await readPage(code, state.next);
    return { proposals: [...state.proposals, ...proposals], next };
  }

  async function undo(code, { id }) {
    await api.reopen(code, id);
    download();
    return readPage(code);
  }

  async function decide(code, call, proposal) {
    // The next proposal slides under the finger.
    const pause = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    const action = { label: 'Undo', onPress: () => follow((current) => undo(current, proposal)) };
    let notice = {
      message: `${DONE[call]}: ${proposal.hu}`,
      action: call === 'reopen' ? null : action,
    };
    try {
      await api[call](code, proposal.id);
    } catch (error) {
      // Withdrawn, or another curator came first, so it leaves the list all the same.
      if (error.status !== 404 && error.status !== 409) throw error;
      notice = { message: error.message };
    }
    await pause;
    notify(notice);
    download();
    return { proposals: state.proposals.filter(({ id }) => id !== proposal.id) };
  }

  /** Resolves to null, or to why the correction was not made. */
  async function correct({ id }, offer) {
    const { error, ...corrected } = await asCurator(api, (code) => api.correct(code, id, offer));
    if (error) return error.message;
    change({
      proposals: state.proposals.map((one) => (one.id === id ? { ...corrected, status } : one)),
    });
    download();
    return null;
  }

  return {
    ...state,
    correct,
    reload: () => follow(readPage),
    loadMore: () => follow(nextPage),
    /** `call` is approve, reject or reopen. */
    decide: (call, proposal) => follow((code) => decide(code, call, proposal)),
  };
}
