import { FlatList, StyleSheet, View } from 'react-native';
import ExampleList from '../../../components/ExampleList.js';
import Icon from '../../../components/Icon.js';
import IconButton from '../../../components/IconButton.js';
import { column } from '../../../components/layout.js';
import { useMyWords } from '../../../state/useMyWords.js';
import { GAP, TARGET } from '../../../theme.js';
import MatchTile from './MatchTile.js';

/** Matches as tiles. With `canAdd` an entry is added in a tap, and `exampleOf` shows its example. */
export default function MatchList({
  matches,
  canAdd,
  exampleOf,
  onOpen,
  header,
  footer,
  onEndReached,
}) {
  const { isKept, keep } = useMyWords(canAdd ? matches : []);

  const addButton = (match) =>
    isKept(match) ? (
      <View accessible role="img" aria-label={`In My words: ${match.lemma}`} style={styles.tick}>
        <Icon name="checkmark-circle" size={28} color="right" />
      </View>
    ) : (
      <IconButton
        icon="add-circle-outline"
        size={28}
        color="primary"
        label={`Add to My words: ${match.lemma}`}
        onPress={() => keep(match)}
      />
    );

  function renderItem({ item: match }) {
    const example = match === exampleOf && match.entry?.example;
    return (
      <MatchTile
        match={match}
        onPress={() => onOpen(match)}
        beside={canAdd && match.entry && addButton(match)}
      >
        {example && <ExampleList examples={[[example.hu, example.en]]} />}
      </MatchTile>
    );
  }

  return (
    <FlatList
      data={matches}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      ListHeaderComponent={header ? <View style={styles.stack}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.stack}>{footer}</View> : null}
      onEndReached={onEndReached}
      initialNumToRender={8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[column, styles.list]}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 0 },
  stack: { gap: GAP },
  tick: { width: TARGET, alignItems: 'center' },
});
