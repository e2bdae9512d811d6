import { randomUUID } from 'expo-crypto';
import { DUPLICATE_MESSAGE } from '../learning/wordRules.js';
import {
  addProposal,
  readProposals,
  reviseProposal,
  withdrawProposal,
} from '../storage/proposals.js';
import { useServer } from './ProposalsProvider.js';
import { useIsInSection } from './useSections.js';
import { useSettings } from './useSettings.js';
import { useSave, useStored } from './useStored.js';

/** This device's proposals, oldest first. It is undefined until read. */
export const useProposals = () => useStored(['proposal', 'word'], readProposals);

/** `propose` and `revise` resolve to null, or to why the offer was not queued. */
export function useProposalActions() {
  const { sendNew } = useServer();
  const save = useSave();
  const isInSection = useIsInSection();
  const [settings, changeSettings] = useSettings();

  async function saveAndSend(...change) {
    const { ok, value: isQueued, message } = await save(...change);
    if (!ok) return message;
    if (!isQueued) return 'You have already proposed it for this section';
    sendNew();
    return null;
  }

  return {
    /** `saveWord()` stores the word first, and gives a `message` if it cannot. */
    async propose(wordId, offer, saveWord) {
      if (isInSection(offer)) return DUPLICATE_MESSAGE;
      const { message } = await saveWord();
      if (message) return message;
      const contributorId = settings.contributorId ?? randomUUID();
      if (!settings.contributorId) await changeSettings({ contributorId });
      return saveAndSend(addProposal, { wordId, sectionId: offer.sectionId, contributorId });
    },
    revise: async ({ id }, offer) =>
      isInSection(offer) ? DUPLICATE_MESSAGE : saveAndSend(reviseProposal, id, offer),
    withdraw: ({ id }) => save(withdrawProposal, id),
  };
}
