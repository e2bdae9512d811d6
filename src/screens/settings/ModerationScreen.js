import { useState } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Choices from '../../components/Choices.js';
import FailureCard from '../../components/FailureCard.js';
import { column } from '../../components/layout.js';
import Message from '../../components/Message.js';
import Page from '../../components/Page.js';
import TextField from '../../components/TextField.js';
import { MAX_WORD_LENGTH } from '../../learning/wordRules.js';
import { useModeration } from '../../state/useModeration.js';
import { GAP, useColors } from '../../theme.js';
import ModerationCard from './ModerationCard.js';

const TABS = [
  { value: 'pending', label: 'Pending' },
  { value: 'approved', label: 'Approved' },
];

const WHEN_EMPTY = {
  pending: {
    icon: 'checkmark-done',
    title: 'Nothing to review',
    text: 'New proposals appear here.',
  },
  approved: {
    icon: 'search',
    title: 'No approved word found',
    text: 'Approved words can be corrected or taken back here. A search counts accents.',
  },
};

export default function ModerationScreen() {
  const colors = useColors();
  const [{ value: status, label }, setTab] = useState(TABS[0]);
  const [search, setSearch] = useState('');
  const { proposals, next, isBusy, error, reload, loadMore, ...actions } = useModeration(
    status,
    search,
  );

  const header = (
    <View style={styles.header}>
      <Choices
        tabs
        label="Proposals"
        options={TABS}
        value={status}
        onChange={(chosen) => setTab(TABS.find(({ value }) => value === chosen))}
      />
      {status === 'approved' && (
        <TextField
          search
          label="Search approved words"
          placeholder="Search approved words"
          maxLength={MAX_WORD_LENGTH}
          value={search}
          onChangeText={setSearch}
        />
      )}
    </View>
  );

  // Under the list and not in it, so that it is seen however far the curator has scrolled.
  const footer = (
    <>
      {error && (
        <FailureCard
          message={error.isUnauthorised ? 'Not authorised' : error.message}
          advice={error.isUnauthorised && 'Forget the code in Settings and enter the current one.'}
        />
      )}
      <Button label="Reload" icon="refresh" kind="light" disabled={isBusy} onPress={reload} />
    </>
  );

  return (
    <Page scroll={false} footer={footer}>
      <FlatList
        role="group"
        aria-label={`${label} proposals`}
        data={proposals}
        renderItem={({ item }) => <ModerationCard proposal={item} isBusy={isBusy} {...actions} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={column}
        ListHeaderComponent={header}
        ListEmptyComponent={
          proposals
            ? !next && <Message {...WHEN_EMPTY[status]} />
            : !error && (
                <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
              )
        }
        ListFooterComponent={
          Boolean(next) && <Button label="Show more" disabled={isBusy} onPress={loadMore} />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP },
});
