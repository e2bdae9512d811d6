import { useCallback, useLayoutEffect, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import IconButton from '../../components/IconButton.js';
import { column } from '../../components/layout.js';
import Message from '../../components/Message.js';
import Page from '../../components/Page.js';
import TextField from '../../components/TextField.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import { MAX_WORD_LENGTH } from '../../learning/wordRules.js';
import { useLists } from '../../state/useLists.js';
import { useListSizes } from '../../state/useListSizes.js';
import { useSections } from '../../state/useSections.js';
import { useWordList } from '../../state/useWordList.js';
import { GAP } from '../../theme.js';
import NotFoundScreen from '../navigation/NotFoundScreen.js';
import EmptyList from './EmptyList.js';
import ImportedCard from './ImportedCard.js';
import ListMenu from './ListMenu.js';
import SelectionBar from './SelectionBar.js';
import WordListBanner from './WordListBanner.js';
import WordRow from './WordRow.js';

const toggled = (ids, id) =>
  ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];

/** A list, a curated section with the words filed in it, or with no `sectionId` My words. */
export default function WordListScreen({ navigation, route }) {
  const { sectionId = null, imported } = route.params ?? {};
  const lists = useLists();
  const sections = [...(lists ?? []), ...useSections()];
  const section = sections.find(({ id }) => id === sectionId);
  const sizes = useListSizes(section ? [section] : []);
  const { words, search, setSearch, showMore, readAllIds } = useWordList(section);
  const [hasMenu, setHasMenu] = useState(false);
  const [ticked, setTicked] = useState(null);
  const toggle = useCallback((id) => setTicked((ids) => toggled(ids, id)), []);
  const title = sectionId ? section?.title : 'My words';

  useLayoutEffect(() => {
    if (!title) return;
    const headerRight = () => (
      <IconButton
        icon="ellipsis-horizontal"
        label="More"
        color="onFill"
        onPress={() => setHasMenu(true)}
      />
    );
    navigation.setOptions({ title, headerRight });
  }, [navigation, title]);

  if (lists && sectionId && !section) return <NotFoundScreen />;
  if (!lists || !sizes || !words) return <Page />;
  const size = sizes.get(sectionId) ?? 0;

  const renderWord = ({ item }) => (
    <WordRow
      word={item}
      place={!section && sections.find(({ id }) => id === item.sectionId)?.title}
      isTicked={ticked?.includes(item.id)}
      onToggle={ticked && toggle}
    />
  );
  const header = (
    <View style={styles.header}>
      {imported && <ImportedCard imported={imported} />}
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
      <EmptyList title={section?.title} />
    ) : (
      search !== '' && (
        <Message icon="search" title="No word matches" text="Try fewer letters, or add the word." />
      )
    );

  return (
    <Page
      scroll={false}
      footer={
        ticked ? (
          <SelectionBar
            wordIds={ticked}
            onSelectAll={async () => setTicked(await readAllIds())}
            onDone={() => setTicked(null)}
          />
        ) : (
          <Button
            label="Add a word"
            icon="add"
            onPress={() => navigation.navigate('WordForm', { sectionId })}
          />
        )
      }
    >
      <FlatList
        // A new list starts at its top, where an import is reported.
        key={imported?.id}
        data={words}
        renderItem={renderWord}
        ListHeaderComponent={header}
        ListEmptyComponent={whenEmpty || null}
        onEndReached={showMore}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={column}
      />
      {hasMenu && (
        <ListMenu
          section={section}
          title={title}
          size={size}
          onSelect={words.some(({ source }) => source !== 'curated') && (() => setTicked([]))}
          onClose={() => setHasMenu(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP },
});
