import { useNavigation } from '@react-navigation/native';
import Dialog from '../../components/Dialog.js';
import Button from '../../components/Button.js';
import MenuCard from '../../components/MenuCard.js';
import { FEWEST_DRILL_WORDS, sizeOf } from '../../learning/wordLists.js';
import { useSections } from '../../state/useSections.js';
import { useStored } from '../../state/useStored.js';
import { countWords } from '../../storage/words.js';
import { counted } from './counted.js';

/** Asks which words to drill, and starts the drill. */
export default function VocabDrillDialog({ visible, onClose }) {
  const navigation = useNavigation();
  const sections = useSections();
  const counts = useStored(['word'], countWords);
  if (!visible || !counts) return null;

  function cardFor(section) {
    const sectionId = section?.id ?? null;
    const size = sizeOf(section, counts);
    const isTooSmall = size < FEWEST_DRILL_WORDS;
    return (
      <MenuCard
        key={sectionId}
        title={section?.title ?? 'My words'}
        subtitle={isTooSmall ? `Needs at least ${FEWEST_DRILL_WORDS} words` : counted(size, 'word')}
        disabled={isTooSmall}
        onPress={() => {
          onClose();
          navigation.navigate('Drill', { kind: 'vocab', sectionId });
        }}
      />
    );
  }

  return (
    <Dialog visible title="Which words?" onCancel={onClose}>
      <Button label="Cancel" kind="secondary" onPress={onClose} />
      {[undefined, ...sections].map(cardFor)}
    </Dialog>
  );
}
