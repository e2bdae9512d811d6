import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Hungarian from '../../components/Hungarian.js';
import IconButton from '../../components/IconButton.js';
import ListenButton from '../../components/ListenButton.js';
import { GAP } from '../../theme.js';

function WordRow({ word }) {
  const navigation = useNavigation();
  return (
    <Card style={styles.row}>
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
      </View>
      {word.source !== 'curated' && (
        <IconButton
          icon="create-outline"
          label={`Edit ${word.hu}`}
          onPress={() => navigation.navigate('WordForm', { wordId: word.id })}
        />
      )}
      <ListenButton text={word.hu} isBundled={word.source === 'curated'} />
    </Card>
  );
}

export default memo(WordRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: GAP - 2 },
  words: { flex: 1, gap: 2 },
});
