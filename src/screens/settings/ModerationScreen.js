import { ActivityIndicator, FlatList } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import { column } from '../../components/layout.js';
import Message from '../../components/Message.js';
import Page from '../../components/Page.js';
import ProposedWord from '../../components/ProposedWord.js';
import { useModeration } from '../../state/useModeration.js';
import { useColors } from '../../theme.js';

export default function ModerationScreen() {
  const colors = useColors();
  const { proposals, next, isBusy, error, reload, loadMore, approve, reject } = useModeration();

  const hasMore = Boolean(next);

  const renderProposal = ({ item }) => (
    <Card>
      <ProposedWord proposal={item} />
      <ButtonRow>
        <Button
          label="Approve"
          aria-label={`Approve ${item.hu}`}
          icon="checkmark"
          disabled={isBusy}
          onPress={() => approve(item)}
        />
        <Button
          label="Reject"
          aria-label={`Reject ${item.hu}`}
          icon="close"
          kind="secondary"
          disabled={isBusy}
          onPress={() => reject(item)}
        />
      </ButtonRow>
    </Card>
  );

  // Under the list and not in it, so that it is seen however far the curator has scrolled.
  const footer = (
    <>
      {error && (
        <Card role="alert" tone="sheet">
          <AppText variant="strong" color="wrong">
            {error.isUnauthorised ? 'Not authorised' : error.message}
          </AppText>
          {error.isUnauthorised && (
            <AppText variant="small">
              Forget the code in Settings and enter the current one.
            </AppText>
          )}
        </Card>
      )}
      <Button label="Reload" icon="refresh" kind="light" disabled={isBusy} onPress={reload} />
    </>
  );

  return (
    <Page scroll={false} footer={footer}>
      <FlatList
        role="group"
        aria-label="Pending proposals"
        data={proposals}
        renderItem={renderProposal}
        contentContainerStyle={column}
        ListEmptyComponent={
          proposals
            ? !hasMore && (
                <Message
                  icon="checkmark-done"
                  title="Nothing to review"
                  text="New proposals appear here."
                />
              )
            : !error && (
                <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
              )
        }
        ListFooterComponent={
          hasMore && <Button label="Show more" disabled={isBusy} onPress={loadMore} />
        }
      />
    </Page>
  );
}
