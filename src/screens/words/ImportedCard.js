import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import { counted } from '../../components/counted.js';
import TextLink from '../../components/TextLink.js';
import { useNotify } from '../../state/NoticeProvider.js';
import { useSave } from '../../state/useStored.js';
import { undoImport } from '../../storage/lists.js';

/** What an import has just added. A notice would not do: it goes when a word is opened. */
export default function ImportedCard({ imported }) {
  const navigation = useNavigation();
  const notify = useNotify();
  const save = useSave();

  async function undo() {
    const { ok, value: goneLists } = await save(undoImport, imported.id);
    if (!ok) return;
    if (goneLists.includes(imported.sectionId)) navigation.goBack();
    else navigation.setParams({ imported: undefined });
    notify({ message: 'Import undone' });
  }

  return (
    <Card tone="rightTile" style={styles.card}>
      <AppText role="alert" variant="strong" style={styles.text}>
        Added {counted(imported.count, 'word')}
      </AppText>
      <TextLink label="Undo" aria-label="Undo the import" onPress={undo} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0 },
  text: { flex: 1 },
});
