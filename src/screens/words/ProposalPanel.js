import { useState } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import { pairKey } from '../../learning/wordRules.js';
import { useProposals } from '../../state/ProposalsProvider.js';
import ProposalCard from './ProposalCard.js';
import ProposalDialog from './ProposalDialog.js';

/** Offers a saved word to a curated section, and shows what has become of each offer. */
export default function ProposalPanel({ word }) {
  const { proposals, propose } = useProposals();
  const [isAsking, setIsAsking] = useState(false);
  const key = pairKey(word);

  return (
    <>
      {/* Above the button, so that a new one appears where the learner is looking. */}
      {proposals
        .filter((proposal) => proposal.wordKey === key || pairKey(proposal) === key)
        .map((proposal) => (
          <ProposalCard key={proposal.id} proposal={proposal} />
        ))}
      <Button
        label="Propose to section"
        icon="paper-plane"
        kind="secondary"
        onPress={() => setIsAsking(true)}
      />
      <AppText variant="small" centred>
        If a curator approves it, every learner gets this word. Your notes are not sent.
      </AppText>
      {isAsking && (
        <ProposalDialog word={word} onSubmit={propose} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}
