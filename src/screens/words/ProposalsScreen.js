import { useEffect, useState } from 'react';
import { FlatList } from 'react-native';
import Button from '../../components/Button.js';
import FailureCard from '../../components/FailureCard.js';
import { column } from '../../components/layout.js';
import Message from '../../components/Message.js';
import Page from '../../components/Page.js';
import { useNotify } from '../../state/NoticeProvider.js';
import { useServer } from '../../state/ProposalsProvider.js';
import { useProposals } from '../../state/useProposals.js';
import ProposalCard, { NO_SERVER } from './ProposalCard.js';

export default function ProposalsScreen() {
  const { api, refresh } = useServer();
  const notify = useNotify();
  const proposals = useProposals();
  const [{ isChecking, failure }, setCheck] = useState({});

  useEffect(() => {
    refresh();
  }, [refresh]);

  async function check() {
    setCheck({ isChecking: true });
    const error = await refresh();
    setCheck({ failure: error });
    if (!error) notify({ message: 'Your proposals are up to date' });
  }

  if (!proposals) return <Page />;

  const footer = (
    <>
      {failure && <FailureCard message={`Could not check. ${failure.message}.`} />}
      <Button
        label={isChecking ? 'Checking…' : 'Check now'}
        icon="refresh"
        disabled={isChecking}
        onPress={check}
      />
    </>
  );

  return (
    <Page scroll={false} footer={api && proposals.length > 0 ? footer : null}>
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
            text={
              api
                ? 'Open one of My words and choose “Propose to section” to offer it to every learner.'
                : NO_SERVER
            }
          />
        }
      />
    </Page>
  );
}
