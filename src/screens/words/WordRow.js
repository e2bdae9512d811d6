import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Hungarian from '../../components/Hungarian.js';
import IconButton from '../../components/IconButton.js';
import ListenButton from '../../components/ListenButton.js';
import { GAP } from '../../theme.js';

/** `place` names its list or section. With `onToggle`, an own word can be ticked and not edited. */
function WordRow({ word, place, isTicked, onToggle }) {
  const navigation = useNavigation();
  const isOwn = word.source !== 'curated';
  return (
    <Card style={styles.row}>
      {isOwn && onToggle && (
        <IconButton
          role="checkbox"
          aria-checked={isTicked}
          icon={isTicked ? 'checkbox' : 'square-outline'}
          label={word.hu}
          onPress={() => onToggle(word.id)}
        />
      )}
      <View style={styles.words}>
        <Hungarian variant="heading" color="heading">
          {word.hu}
        </Hungarian>
        <AppText>{word.en}</AppText>
        {word.notes !== '' && (
          <AppText variant="small" color="mutedText">
            {word.notes}
          </AppText>
        )}
        {place && (
          <AppText variant="label" color="mutedText">
            {place}
          </AppText>
        )}
      </View>
      {isOwn && !onToggle && (
        <IconButton
          icon="create-outline"
          label={`Edit ${word.hu}`}
          onPress={() => navigation.navigate('WordForm', { wordId: word.id })}
        />
      )}
      <ListenButton text={word.hu} isBundled={!isOwn} />
    </Card>
  );
}

export default memo(WordRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: GAP - 2 },
  words: { flex: 1, gap: 2 },
});
