import { useLayoutEffect } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import { column } from '../../components/layout.js';
import Message from '../../components/Message.js';
import Page from '../../components/Page.js';
import TextField from '../../components/TextField.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import { MAX_WORD_LENGTH } from '../../learning/wordRules.js';
import { useListSizes } from '../../state/useListSizes.js';
import { useSections } from '../../state/useSections.js';
import { useWordList } from '../../state/useWordList.js';
import { GAP } from '../../theme.js';
import NotFoundScreen from '../navigation/NotFoundScreen.js';
import WordListBanner from './WordListBanner.js';
import WordRow from './WordRow.js';

const renderWord = ({ item }) => <WordRow word={item} />;

/** A curated section with the words filed in it, or with no `sectionId` My words. */
export default function WordListScreen({ navigation, route }) {
  const { sectionId } = route.params;
  const section = useSections().find(({ id }) => id === sectionId);
  const sizes = useListSizes(section ? [section] : []);
  const { words, search, setSearch, showMore } = useWordList(section);
  const title = sectionId ? section?.title : 'My words';

  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);

  if (sectionId && !section) return <NotFoundScreen />;
  if (!sizes || !words) return <Page />;
  const size = sizes.get(section?.id ?? null);

  const header = (
    <View style={styles.header}>
      <WordListBanner section={section} size={size} />
      {size > 0 && <VoiceNotice />}
      {size > 0 && (
        <TextField
          search
          label="Search this list"
          placeholder="Search this list"
          maxLength={MAX_WORD_LENGTH}
          value={search}
          onChangeText={setSearch}
        />
      )}
    </View>
  );

  const whenEmpty =
    size === 0 ? (
      <Message
        icon="bookmark"
        title="Add your first word"
        text="Type in a word of your own, or pick one from the dictionary. Each gets a flashcard."
      >
        <Button
          label="Open the dictionary"
          kind="secondary"
          onPress={() => navigation.navigate('Dictionary')}
        />
      </Message>
    ) : (
      search !== '' && (
        <Message icon="search" title="No word matches" text="Try fewer letters, or add the word." />
      )
    );

  return (
    <Page
      scroll={false}
      footer={
        <Button
          label="Add a word"
          icon="add"
          onPress={() => navigation.navigate('WordForm', { sectionId })}
        />
      }
    >
      <FlatList
        data={words}
        renderItem={renderWord}
        ListHeaderComponent={header}
        ListEmptyComponent={whenEmpty || null}
        onEndReached={showMore}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={column}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP },
});
