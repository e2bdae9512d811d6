import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import Button from '../../components/Button.js';
import { column } from '../../components/layout.js';
import Message from '../../components/Message.js';
import Page from '../../components/Page.js';
import TextField from '../../components/TextField.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import { searchDictionary, warmUpDictionary } from '../../learning/dictionary/search.js';
import { wordFromEntry } from '../../learning/wordLists.js';
import { pairKey } from '../../learning/wordRules.js';
import { useStored } from '../../state/useStored.js';
import { readKeptPairs } from '../../storage/words.js';
import DictionaryEntry from './DictionaryEntry.js';

const keyOf = ({ entry }) => pairKey(wordFromEntry(entry));

export default function DictionaryScreen({ navigation }) {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const { problem, matches } = useMemo(() => searchDictionary(query), [query]);
  const kept = useStored(['word'], readKeptPairs, matches.map(keyOf));

  useEffect(() => {
    const timer = setTimeout(warmUpDictionary, 50);
    return () => clearTimeout(timer);
  }, []);

  function whenEmpty() {
    if (query.trim() === '') {
      return (
        <Message
          icon="book"
          title="Type a word in Hungarian or English"
          text="Accents are optional, and a verb or a common noun can be in any of its forms."
        />
      );
    }
    if (problem)
      return <Message icon="alert-circle" title="That cannot be looked up" text={problem} />;
    return (
      <Message icon="search" title="No entry found" text="Try fewer letters, or another meaning.">
        <Button
          label="Add your own word"
          kind="secondary"
          onPress={() => navigation.navigate('WordForm', {})}
        />
      </Message>
    );
  }

  return (
    <Page scroll={false}>
      <FlatList
        data={matches}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => <DictionaryEntry match={item} isKept={kept?.has(keyOf(item))} />}
        ListHeaderComponent={
          <TextField
            search
            autoFocus
            label="Search the dictionary"
            placeholder="alma, házban, ettem, to read"
            value={typed}
            onChangeText={setTyped}
          />
        }
        ListEmptyComponent={whenEmpty()}
        ListFooterComponent={matches.length > 0 ? VoiceNotice : null}
        initialNumToRender={5}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={column}
      />
    </Page>
  );
}
