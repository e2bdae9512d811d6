import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import { counted } from '../../components/counted.js';
import Dialog from '../../components/Dialog.js';
import MenuCard from '../../components/MenuCard.js';
import { saveFile } from '../../device/files';
import { decimalMark } from '../../device/region.js';
import { exportFile } from '../../learning/wordFiles/exportFile.js';
import { listedWords } from '../../learning/wordLists.js';
import { useNotify } from '../../state/NoticeProvider.js';
import { useStore } from '../../state/storage.js';
import { useListsAndSections } from '../../state/useLists.js';
import { useRemoval } from '../../state/useRemoval.js';
import { causeOf } from '../../storage/failures.js';
import { ALL, readWordIds, readWords } from '../../storage/words.js';
import ListNameDialog from './ListNameDialog.js';

/** What can be done with a list, a curated section or My words as a whole. */
export default function ListMenu({ section, title, size, onSelect, onClose }) {
  const navigation = useNavigation();
  const store = useStore();
  const notify = useNotify();
  const removeWithUndo = useRemoval();
  const homes = useListsAndSections();
  const [step, setStep] = useState('menu');
  const isList = section?.group === 'own';
  const closing = (action) => () => {
    onClose();
    action();
  };

  async function exportWords() {
    try {
      const request = { search: '', limit: ALL };
      const ownWords = await store.read(readWords, { ...request, sectionId: section?.id ?? null });
      const titles = new Map(homes.map((home) => [home.id, home.title]));
      const words = listedWords({ ...request, section, ownWords }).map((word) => ({
        ...word,
        list: titles.get(word.sectionId),
      }));
      await saveFile(exportFile(title, words, decimalMark()));
    } catch (error) {
      notify({ isError: true, message: `Could not export. ${causeOf(error)}` });
    }
    // Only now, since iOS cannot open its share sheet over a dialog that is closing.
    onClose();
  }

  async function deleteList(withWords) {
    const wordIds = withWords ? await store.read(readWordIds, section.id) : [];
    navigation.goBack();
    await removeWithUndo({ name: `“${title}”`, listId: section.id, wordIds });
  }

  if (step === 'rename') return <ListNameDialog list={section} onClose={onClose} />;
  if (step === 'delete') {
    return (
      <Dialog visible hasCross title="Delete this list?" onCancel={onClose}>
        <AppText centred>It has {counted(size, 'word')}, which can stay in My words.</AppText>
        <Button label="Keep the words" onPress={closing(() => deleteList(false))} />
        <Button
          label="Delete the words too"
          kind="danger"
          onPress={closing(() => deleteList(true))}
        />
      </Dialog>
    );
  }

  const importHere = () => navigation.navigate('Import', { title: section?.title });
  return (
    <Dialog visible hasCross title={title} onCancel={onClose}>
      {(isList || !section) && (
        <MenuCard icon="download" title="Import words" onPress={closing(importHere)} />
      )}
      {size > 0 && (
        <MenuCard icon="share" title="Export" subtitle="For Excel and Anki" onPress={exportWords} />
      )}
      {onSelect && (
        <MenuCard icon="checkbox" title="Move or delete words" onPress={closing(onSelect)} />
      )}
      {isList && <MenuCard icon="create" title="Rename" onPress={() => setStep('rename')} />}
      {isList && (
        <MenuCard
          icon="trash"
          title="Delete list"
          onPress={size > 0 ? () => setStep('delete') : closing(deleteList)}
        />
      )}
    </Dialog>
  );
}
