import { createContext, useContext, useEffect, useState } from 'react';
import { connect } from '../api/connection.js';
import { createProposalQueue } from '../api/proposalQueue.js';
import { onForeground } from '../device/foreground.js';
import { onReconnect } from '../device/network.js';
import { adoptFirstRelease } from '../storage/firstRelease.js';
import { followWords } from '../storage/proposals.js';
import { coalesced } from '../storage/turns.js';
import { usePreferences, useStore } from './storage.js';
import { downloadCurated, SectionsProvider } from './useSections.js';

const ServerContext = createContext(null);

/**
 * `api` is the client, or null in a build with no server. `sendNew()` sends what was just queued,
 * `download()` updates the sections, and `refresh()` catches up in every way. Each resolves to its
 * failure or to null: what failed stays as it was, for the next occasion.
 */
export const useServer = () => useContext(ServerContext);

function linkToServer(store, preferences) {
  const api = connect();
  const queue = createProposalQueue(api, store);
  const download = coalesced(() => downloadCurated(api, store));

  const action =
    (prepare, ...calls) =>
    async () => {
      try {
        await prepare();
        if (api) await Promise.all(calls.map((call) => call()));
        return null;
      } catch (error) {
        return error;
      }
    };
  const adopt = () => adoptFirstRelease(store, preferences);

  return {
    api,
    sendNew: action(() => store.write(followWords), queue.sendNew),
    download: action(adopt, download),
    refresh: action(adopt, queue.catchUp, download),
  };
}

/** Catches up with the server at start, in the foreground and when the network returns. */
export default function ProposalsProvider({ children }) {
  const store = useStore();
  const preferences = usePreferences();
  const [server] = useState(() => linkToServer(store, preferences));

  useEffect(() => {
    server.refresh();
    const stops = [
      onForeground(server.refresh),
      onReconnect(server.refresh),
      store.subscribe((changed) => changed.has('word') && server.sendNew()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [server, store]);

  return (
    <ServerContext value={server}>
      <SectionsProvider>{children}</SectionsProvider>
    </ServerContext>
  );
}
