import { useEffect, useState } from 'react';
import { failures } from '../api/protocol.js';
import { announce } from '../device/screenReader';
import { DOUBLE_TAP_MS } from '../theme.js';
import { useNotify } from './NoticeProvider.js';
import { useServer } from './ProposalsProvider.js';
import { readCuratorCode } from './useCurator.js';

/** Runs `work(code)`, and gives the fields that it changes in the state, or only its `error`. */
async function asCurator(api, work) {
  try {
    if (!api) throw failures.noServer();
    return await work(await readCuratorCode());
  } catch (error) {
    return { error };
  }
}

const firstPage = (api) => asCurator(api, (code) => api.list(code));

/**
 * The curator's queue, a page at a time. `proposals` is null until the first page arrives. A
 * failed call sets `error` and leaves the queue unchanged.
 */
export function useModeration() {
  const { api, refresh } = useServer();
  const notify = useNotify();
  const [state, setState] = useState({ proposals: null, next: null, isBusy: true, error: null });

  useEffect(() => {
    firstPage(api).then((changes) => setState((old) => ({ ...old, ...changes, isBusy: false })));
  }, [api]);

  // A phone's screen reader does not speak an alert of its own accord.
  useEffect(() => {
    if (state.error) announce(state.error.message);
  }, [state.error]);

  async function follow(call) {
    setState({ ...state, isBusy: true, error: null });
    const changes = await call;
    setState((old) => ({ ...old, ...changes, isBusy: false }));
  }

  async function nextPage(code) {
    const { proposals, next } = await api.list(code, { after: state.next });
    return { proposals: [...state.proposals, ...proposals], next };
  }

  async function decide(code, call, proposal) {
    // The next proposal slides under the finger, and a decision cannot be undone.
    const pause = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    let message = `${call === 'approve' ? 'Approved' : 'Rejected'}: ${proposal.hu}`;
    try {
      await api[call](code, proposal.id);
    } catch (error) {
      // Another curator decided first, so it leaves the queue all the same.
      if (error.status !== 409) throw error;
      message = error.message;
    }
    await pause;
    notify({ message });
    refresh();
    return { proposals: state.proposals.filter(({ id }) => id !== proposal.id) };
  }

  return {
    ...state,
    reload: () => follow(firstPage(api)),
    loadMore: () => follow(asCurator(api, nextPage)),
    approve: (proposal) => follow(asCurator(api, (code) => decide(code, 'approve', proposal))),
    reject: (proposal) => follow(asCurator(api, (code) => decide(code, 'reject', proposal))),
  };
}
