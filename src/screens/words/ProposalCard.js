import { useState } from 'react';
import AppText from '../../components/AppText.js';
import Badge from '../../components/Badge.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import ProposedWord from '../../components/ProposedWord.js';
import Row from '../../components/Row.js';
import { useProposals, useServer } from '../../state/ProposalsProvider.js';
import ProposalDialog from './ProposalDialog.js';

const BADGES = {
  queued: { label: 'Queued', icon: 'cloud-offline', tone: 'menu' },
  pending: { label: 'Pending', icon: 'hourglass', tone: 'feature' },
  approved: { label: 'Approved', icon: 'checkmark', tone: 'rightFill' },
  rejected: { label: 'Rejected', icon: 'close', tone: 'wrongFill' },
};

const MEANINGS = {
  queued: 'Sending…',
  pending: 'Sent. A curator will look at it.',
  approved: 'Thank you! It is now in the section for everyone.',
  rejected: 'A curator left it out of the section. Your own word is unchanged.',
};

function explain({ status, reason, isRefused }, hasServer) {
  if (!reason) return MEANINGS[status];
  if (isRefused) return `The server refused it: ${reason}.`;
  return hasServer ? `${reason}. The app will send it later.` : `${reason}, so it cannot be sent.`;
}

export default function ProposalCard({ proposal }) {
  const { api } = useServer();
  const { revise, withdraw } = useProposals();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card>
      <ProposedWord proposal={proposal} />
      <Row aria-live="polite">
        <Badge {...BADGES[proposal.status]} />
      </Row>
      <AppText variant="small">{explain(proposal, Boolean(api))}</AppText>
      {proposal.isRefused && (
        <ButtonRow>
          <Button label="Edit" onPress={() => setIsEditing(true)} />
          <Button label="Withdraw" kind="secondary" onPress={() => withdraw(proposal)} />
        </ButtonRow>
      )}
      {isEditing && (
        <ProposalDialog
          editable
          word={proposal}
          onSubmit={(fields) => revise(proposal, fields)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}
