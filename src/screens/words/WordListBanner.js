import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import { counted } from '../../components/counted.js';
import Row from '../../components/Row.js';
import TextLink from '../../components/TextLink.js';
import { FEWEST_DRILL_WORDS } from '../../learning/wordLists.js';
import { useStudies } from '../../state/useFlashcards.js';
import { usePreference } from '../../state/usePreference.js';
import { useSave } from '../../state/useStored.js';
import { stopSection, studySection } from '../../storage/study.js';
import { TARGET } from '../../theme.js';
import { studyText } from './studyWording.js';

/** A list's count, and the ways to learn it. */
export default function WordListBanner({ section, size }) {
  const navigation = useNavigation();
  const save = useSave();
  const [way] = usePreference('vocabWay');
  const sectionId = section?.id ?? null;
  const study = useStudies()?.get(sectionId);
  const canDrill = size >= FEWEST_DRILL_WORDS;
  const studyLabel = section?.group === 'own' ? 'Study this list' : 'Study this section';

  async function review() {
    // The screen opens meanwhile, and its read waits for the save.
    const saving = section && save(studySection, section);
    navigation.navigate('Flashcards', { sectionId });
    if (saving && !(await saving).ok) navigation.popTo('WordList', {}, { merge: true });
  }

  const drill = () => navigation.navigate('Drill', { kind: 'vocab', sectionId, way });

  return (
    <Card tone="banner">
      <AppText variant="heading" color="onFill" centred>
        {counted(size, 'word')}
      </AppText>
      {size > 0 && (
        <ButtonRow>
          <Button kind="light" label={section ? studyLabel : 'Flashcards'} onPress={review} />
          <Button kind="light" label="Drill" disabled={!canDrill} onPress={drill} />
        </ButtonRow>
      )}
      {size > 0 && !canDrill && (
        <AppText variant="small" color="onFill" centred>
          A drill needs at least {FEWEST_DRILL_WORDS} words.
        </AppText>
      )}
      {study && (
        <Row wrap style={styles.study}>
          <AppText variant="small" color="onFill">
            {studyText(study)}
          </AppText>
          {study.active > 0 && (
            <TextLink
              label="Stop studying"
              color="onFill"
              onPress={() => save(stopSection, sectionId)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  study: { minHeight: TARGET, justifyContent: 'space-between', rowGap: 0, marginVertical: -6 },
});
