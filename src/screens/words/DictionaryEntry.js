import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Text, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Badge from '../../components/Badge.js';
import Card from '../../components/Card.js';
import ExampleList from '../../components/ExampleList.js';
import Hungarian from '../../components/Hungarian.js';
import Row from '../../components/Row.js';
import ListenButton from '../../components/ListenButton.js';
import TextLink from '../../components/TextLink.js';
import { sensesText } from '../../learning/dictionary/glosses.js';
import { wordFromEntry } from '../../learning/wordLists.js';
import { useNotify } from '../../state/NoticeProvider.js';
import { useSave } from '../../state/useStored.js';
import { saveWord } from '../../storage/words.js';
import { TARGET, themedStyles } from '../../theme.js';

function DictionaryEntry({ match: { entry, form, readings }, isKept }) {
  const styles = useStyles();
  const { lemma, partOfSpeech, example } = entry;
  const navigation = useNavigation();
  const save = useSave();
  const notify = useNotify();

  async function keep() {
    const { value } = await save(saveWord, wordFromEntry(entry));
    if (value) notify({ message: `Added “${lemma}” to My words` });
  }

  return (
    <Card style={styles.card}>
      <Row>
        <View style={styles.words}>
          <AppText variant="heading" color="heading">
            <Hungarian>{lemma}</Hungarian> <Text style={styles.part}>{partOfSpeech}</Text>
          </AppText>
          <AppText>{sensesText(entry)}</AppText>
          {readings?.length > 0 && (
            <AppText variant="small" color="mutedText">
              <Hungarian style={styles.form}>{form}</Hungarian>: {readings.join('; ')}
            </AppText>
          )}
        </View>
        <ListenButton isBundled text={lemma} />
      </Row>
      {example && <ExampleList examples={[[example.hu, example.en]]} />}
      <Row wrap style={styles.actions}>
        {isKept ? (
          <Badge icon="checkmark" label="In My words" />
        ) : (
          <TextLink
            label="Add to My words"
            aria-label={`Add to My words: ${lemma}`}
            onPress={keep}
          />
        )}
        {partOfSpeech === 'verb' && (
          <TextLink
            role="link"
            label="Conjugation"
            aria-label={`Conjugation: ${lemma}`}
            onPress={() => navigation.navigate('Conjugation', { verbId: lemma })}
          />
        )}
      </Row>
    </Card>
  );
}

export default memo(DictionaryEntry);

const useStyles = themedStyles((colors) => ({
  card: { paddingBottom: 0 },
  words: { flex: 1, gap: 2 },
  part: { fontSize: 14, fontWeight: 'normal', fontStyle: 'italic', color: colors.mutedText },
  form: { fontWeight: 'bold' },
  actions: {
    minHeight: TARGET + 1,
    justifyContent: 'space-between',
    borderTopWidth: 1,
    borderTopColor: colors.tile,
  },
}));
