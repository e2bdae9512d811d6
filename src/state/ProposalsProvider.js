import { randomUUID } from 'expo-crypto';
import { createContext, useContext, useEffect, useState } from 'react';
import { connect } from '../api/connection.js';
import { createProposalQueue } from '../api/proposalQueue.js';
import { onForeground } from '../device/foreground.js';
import { onReconnect } from '../device/network.js';
import { useReportedWrite } from './NoticeProvider.js';
import { usePreferences } from './storage.js';
import { usePreference } from './usePreference.js';
import { downloadSections } from './useSections.js';
import { useSettings } from './useSettings.js';

const PROPOSALS = 'proposals';
const NO_PROPOSALS = [];

const ServerContext = createContext(null);

/** `{ api, refresh }`: the client, or null without a server, and a way to catch up with it now. */
export const useServer = () => useContext(ServerContext);

/** This device's proposals, oldest first. Each action resolves to whether it was saved. */
export function useProposals() {
  const { queue, refresh } = useServer();
  const [proposals] = usePreference(PROPOSALS, NO_PROPOSALS);
  const [settings, changeSettings] = useSettings();
  const reported = useReportedWrite();

  async function saveAndSend(saving) {
    const { ok } = await reported(saving);
    if (ok) refresh();
    return ok;
  }

  return {
    proposals,
    async propose({ sectionId, hu, en }) {
      const contributorId = settings.contributorId ?? randomUUID();
      if (!settings.contributorId && !(await changeSettings({ contributorId }))) return false;
      return saveAndSend(queue.add({ contributorId, sectionId, hu, en }));
    },
    revise: (proposal, fields) => saveAndSend(queue.revise(proposal, fields)),
    withdraw: async ({ id }) => (await reported(queue.withdraw(id))).ok,
  };
}

function linkToServer(preferences) {
  const api = connect();
  const queue = createProposalQueue({
    api,
    saved: preferences.get(PROPOSALS) ?? NO_PROPOSALS,
    save: (proposals) => preferences.set(PROPOSALS, proposals),
    newId: randomUUID,
    now: () => Date.now(),
  });

  // A failure leaves the queue and the last good copy as they were, for the next occasion.
  const refresh = () =>
    Promise.allSettled([queue.sendAll(), api && downloadSections(api, preferences)]);

  return { api, queue, refresh };
}

/** Catches up with the server at start, in the foreground and when the network returns. */
export default function ProposalsProvider({ children }) {
  const preferences = usePreferences();
  const [server] = useState(() => linkToServer(preferences));

  useEffect(() => {
    server.refresh();
    const stops = [onForeground(server.refresh), onReconnect(server.refresh)];
    return () => stops.forEach((stop) => stop());
  }, [server]);

  return <ServerContext value={server}>{children}</ServerContext>;
}
