import { useEffect, useState } from 'react';
import { FlatList } from 'react-native';
import Button from '../../components/Button.js';
import { column } from '../../components/layout.js';
import Message from '../../components/Message.js';
import Page from '../../components/Page.js';
import { useProposals, useServer } from '../../state/ProposalsProvider.js';
import ProposalCard from './ProposalCard.js';

export default function ProposalsScreen() {
  const { api, refresh } = useServer();
  const { proposals } = useProposals();
  const [isChecking, setIsChecking] = useState(false);

  useEffect(() => {
    refresh();
  }, [refresh]);

  async function check() {
    setIsChecking(true);
    await refresh();
    setIsChecking(false);
  }

  const isWaiting = proposals.some(({ status }) => status === 'queued' || status === 'pending');
  const checkButton = (
    <Button
      label={isChecking ? 'Checking…' : 'Check now'}
      icon="refresh"
      disabled={isChecking}
      onPress={check}
    />
  );

  return (
    <Page scroll={false} footer={api && isWaiting ? checkButton : null}>
      <FlatList
        tabIndex={0}
        data={[...proposals].reverse()}
        renderItem={({ item }) => <ProposalCard proposal={item} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={column}
        ListEmptyComponent={
          <Message
            icon="paper-plane"
            title="No proposals yet"
            text="Open one of My words and choose “Propose to section” to offer it to every learner."
          />
        }
      />
    </Page>
  );
}
