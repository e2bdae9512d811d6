import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import { counted } from '../../components/counted.js';
import { FEWEST_DRILL_WORDS } from '../../learning/wordLists.js';
import { useSave } from '../../state/useStored.js';
import { studySection } from '../../storage/study.js';

/** A list's count, and the ways to learn it. */
export default function WordListBanner({ section, size }) {
  const navigation = useNavigation();
  const save = useSave();
  const canDrill = size >= FEWEST_DRILL_WORDS;

  async function study() {
    if (!section) return navigation.navigate('Flashcards');
    const { ok } = await save(studySection, section);
    if (ok) navigation.navigate('Flashcards', { sectionId: section.id });
  }

  const drill = () =>
    navigation.navigate('Drill', { kind: 'vocab', sectionId: section?.id ?? null });

  return (
    <Card tone="banner">
      <AppText variant="heading" color="onFill" centred>
        {counted(size, 'word')}
      </AppText>
      {size > 0 && (
        <ButtonRow>
          <Button
            kind="light"
            label={section ? 'Study this section' : 'Flashcards'}
            onPress={study}
          />
          <Button kind="light" label="Drill" disabled={!canDrill} onPress={drill} />
        </ButtonRow>
      )}
      {size > 0 && !canDrill && (
        <AppText variant="small" color="onFill" centred>
          A drill needs at least {FEWEST_DRILL_WORDS} words.
        </AppText>
      )}
    </Card>
  );
}
