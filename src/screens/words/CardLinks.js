import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import TextLink from '../../components/TextLink.js';
import { useNotify } from '../../state/NoticeProvider.js';
import { useSave } from '../../state/useStored.js';
import { setAside } from '../../storage/flashcards.js';

/** What the back of a card leads to. */
export default function CardLinks({ face }) {
  const navigation = useNavigation();
  const notify = useNotify();
  const save = useSave();
  const { id, hu, en, source, page } = face;

  // A curated word is read-only, so the learner edits a copy, which shares its card.
  const edit = () => navigation.push('WordForm', source ? { wordId: id } : { hu, en });

  async function putAside() {
    if (!(await save(setAside, id, true)).ok) return;
    const action = { label: 'Undo', onPress: () => save(setAside, id, false) };
    notify({ message: `Set “${hu}” aside`, action });
  }

  return (
    <>
      {page && <TextLink label="Open word" onPress={() => navigation.push('Word', page)} />}
      <TextLink label="Edit" onPress={edit} style={styles.short} />
      <TextLink label="Set aside" onPress={putAside} />
    </>
  );
}

const styles = StyleSheet.create({
  short: { alignItems: 'center' },
});
