import { useState } from 'react';
import { failures } from '../../api/protocol.js';
import AppText from '../../components/AppText.js';
import Badge from '../../components/Badge.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import ProposedWord from '../../components/ProposedWord.js';
import Row from '../../components/Row.js';
import { useServer } from '../../state/ProposalsProvider.js';
import { useProposalActions } from '../../state/useProposals.js';
import { useIsInSection } from '../../state/useSections.js';
import ProposalDialog from './ProposalDialog.js';

export const NO_SERVER = `${failures.noServer().message}, so it cannot send proposals.`;

const BADGES = {
  queued: { label: 'Queued', icon: 'cloud-offline', tone: 'menu' },
  pending: { label: 'Pending', icon: 'hourglass', tone: 'feature' },
  approved: { label: 'Approved', icon: 'checkmark', tone: 'rightFill' },
  rejected: { label: 'Rejected', icon: 'close', tone: 'wrongFill' },
  duplicate: { label: 'Already there', icon: 'checkmark', tone: 'rightFill' },
};

const MEANINGS = {
  queued: 'Sending…',
  pending: 'Sent. A curator will look at it.',
  approved: 'Thank you! It is now in the section for everyone.',
  rejected: 'A curator left it out of the section. Your own word is unchanged.',
  duplicate: 'The section has this word already, so it was not added twice.',
};

function explain(outcome, { reason, isRefused }, hasServer) {
  if (outcome !== 'queued') return MEANINGS[outcome];
  if (!hasServer) return NO_SERVER;
  if (isRefused) return `The server refused it: ${reason}.`;
  return reason ? `${reason}. The app will send it later.` : MEANINGS.queued;
}

export default function ProposalCard({ proposal }) {
  const { api } = useServer();
  const { revise, withdraw } = useProposalActions();
  const isInSection = useIsInSection();
  const isDuplicate = ['pending', 'rejected'].includes(proposal.status) && isInSection(proposal);
  const outcome = isDuplicate ? 'duplicate' : proposal.status;
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card>
      <ProposedWord proposal={proposal} />
      <Row aria-live="polite">
        <Badge {...BADGES[outcome]} />
      </Row>
      <AppText variant="small">{explain(outcome, proposal, Boolean(api))}</AppText>
      {outcome === 'queued' && (
        <ButtonRow>
          <Button label="Edit" onPress={() => setIsEditing(true)} />
          <Button label="Withdraw" kind="secondary" onPress={() => withdraw(proposal)} />
        </ButtonRow>
      )}
      {isEditing && (
        <ProposalDialog
          editable
          title="Edit proposal"
          word={proposal}
          onSubmit={(fields) => revise(proposal, fields)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}
