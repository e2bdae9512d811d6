import { useState } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import { pairKey } from '../../learning/wordRules.js';
import { useServer } from '../../state/ProposalsProvider.js';
import { useProposalActions, useProposals } from '../../state/useProposals.js';
import ProposalCard, { NO_SERVER } from './ProposalCard.js';
import ProposalDialog from './ProposalDialog.js';

const ALREADY_KEPT = 'You have this word already. Open it in My words to propose it.';

/**
 * Offers the form's word to a curated section, and shows what has become of each offer. `isValid()`
 * checks the form first, and `saveWord()` saves it when the offer is made.
 */
export default function ProposalPanel({ word, isValid, saveWord }) {
  const { api } = useServer();
  const proposals = useProposals() ?? [];
  const { propose } = useProposalActions();
  const [isAsking, setIsAsking] = useState(false);
  const key = pairKey(word);

  async function saveFirst() {
    const saved = await saveWord();
    // In the dialog, "this section" would mean the one that the word is offered to.
    return saved.isDuplicate ? { message: ALREADY_KEPT } : saved;
  }

  return (
    <>
      {/* Above the button, so that a new one appears where the learner is looking. */}
      {proposals
        .filter((proposal) => proposal.wordId === word.id || pairKey(proposal) === key)
        .map((proposal) => (
          <ProposalCard key={proposal.id} proposal={proposal} />
        ))}
      <Button
        label="Propose to section"
        icon="paper-plane"
        kind="secondary"
        disabled={!api}
        onPress={() => setIsAsking(isValid())}
      />
      <AppText variant="small" centred>
        {api
          ? 'If a curator approves it, every learner gets this word. Your notes are not sent.'
          : NO_SERVER}
      </AppText>
      {isAsking && (
        <ProposalDialog
          title="Propose to section"
          word={word}
          onSubmit={(offer) => propose(word.id, offer, saveFirst)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
