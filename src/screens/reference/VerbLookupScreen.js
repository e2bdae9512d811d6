import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { FlatList, Keyboard, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Heading from '../../components/Heading.js';
import { column } from '../../components/layout.js';
import Page from '../../components/Page.js';
import TextField from '../../components/TextField.js';
import { announce } from '../../device/screenReader';
import { verbFor } from '../../grammar/verbs/index.js';
import { searchVerbs, warmUpVerbSearch } from '../../learning/dictionary/verbSearch.js';
import { usePreference } from '../../state/usePreference.js';
import VerbMatchTile from './VerbMatchTile.js';

const RECENT_COUNT = 10;

// A dictionary form opens the table as a whole; any other form opens on its cell.
const withoutOwnCell = (match) => (match.form === match.verb.id ? { ...match, cells: [] } : match);

function search(query) {
  const { problem, matches } = searchVerbs(query);
  return {
    message:
      problem ??
      (matches.length === 0
        ? 'No verb matches that. Check the spelling, or try its English.'
        : null),
    matches: matches.map(withoutOwnCell),
  };
}

export default function VerbLookupScreen({ navigation }) {
  const [query, setQuery] = useState('');
  const [recentIds, setRecentIds] = usePreference('recentLookups');
  const searched = useDeferredValue(query);
  const { message, matches } = useMemo(() => search(searched), [searched]);
  const showsRecent = searched.trim() === '' && recentIds.length > 0;

  // While the learner reaches for the first key.
  useEffect(() => {
    const timer = setTimeout(warmUpVerbSearch, 50);
    return () => clearTimeout(timer);
  }, []);

  const problem = searched.trim() && message;
  useEffect(() => {
    if (problem) announce(problem);
  }, [problem]);

  function open({ verb, cells }) {
    Keyboard.dismiss();
    setRecentIds((ids) =>
      [verb.key, ...ids.filter((id) => id !== verb.key)].slice(0, RECENT_COUNT),
    );
    navigation.navigate('Conjugation', { verbId: verb.key, cell: cells[0] });
  }

  function openBest() {
    const [best] = search(query).matches;
    if (best) open(best);
  }

  return (
    <Page scroll={false}>
      <View style={column}>
        <TextField
          search
          accents
          autoFocus
          label="Verb"
          placeholder="olvas, ettem, írd meg, to read"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={openBest}
        />
      </View>
      <FlatList
        data={showsRecent ? recentIds.map((id) => ({ verb: verbFor(id), cells: [] })) : matches}
        keyExtractor={({ verb }) => verb.key}
        renderItem={({ item }) => <VerbMatchTile match={item} onPress={() => open(item)} />}
        ListHeaderComponent={showsRecent ? <Heading>Recent</Heading> : null}
        ListEmptyComponent={<AppText centred>{message}</AppText>}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[column, { paddingTop: 0 }]}
      />
    </Page>
  );
}
