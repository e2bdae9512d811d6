import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import IconButton from '../../components/IconButton.js';
import ProposedWord from '../../components/ProposedWord.js';
import Row from '../../components/Row.js';
import { DUPLICATE_MESSAGE } from '../../learning/wordRules.js';
import { useIsInSection } from '../../state/useSections.js';
import ProposalDialog from '../words/ProposalDialog.js';

const DECISIONS = {
  pending: [
    { call: 'approve', label: 'Approve', icon: 'checkmark' },
    { call: 'reject', label: 'Reject', icon: 'close', kind: 'secondary' },
  ],
  approved: [{ call: 'reopen', label: 'Take back', icon: 'arrow-undo', kind: 'secondary' }],
};

export default function ModerationCard({ proposal, isBusy, decide, correct }) {
  const isInSection = useIsInSection();
  const [isCorrecting, setIsCorrecting] = useState(false);

  return (
    <Card>
      <Row style={styles.top}>
        <View style={styles.word}>
          <ProposedWord proposal={proposal} />
        </View>
        <IconButton
          icon="create-outline"
          label={`Correct ${proposal.hu}`}
          disabled={isBusy}
          onPress={() => setIsCorrecting(true)}
        />
      </Row>
      {proposal.status === 'pending' && isInSection(proposal) && (
        <Row>
          <Badge label={DUPLICATE_MESSAGE} icon="copy" tone="banner" />
        </Row>
      )}
      <ButtonRow>
        {DECISIONS[proposal.status].map(({ call, ...button }) => (
          <Button
            key={call}
            {...button}
            aria-label={`${button.label} ${proposal.hu}`}
            disabled={isBusy}
            onPress={() => decide(call, proposal)}
          />
        ))}
      </ButtonRow>
      {isCorrecting && (
        <ProposalDialog
          editable
          title="Correct proposal"
          submitLabel="Save"
          word={proposal}
          onSubmit={(offer) => correct(proposal, offer)}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  word: { flex: 1 },
});
