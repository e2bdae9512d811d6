import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Dialog from '../../components/Dialog.js';
import Icon from '../../components/Icon.js';
import Tap from '../../components/Tap.js';
import { useListsAndSections } from '../../state/useLists.js';
import { GAP } from '../../theme.js';
import ListNameDialog from './ListNameDialog.js';

export const NO_SECTION = { id: null, title: 'No section' };

/** Offers the lists and sections, and a new list. */
export default function SectionDialog({ title, chosenId, onChoose, onCancel }) {
  const sections = [NO_SECTION, ...useListsAndSections()];
  const [isNaming, setIsNaming] = useState(false);
  if (isNaming) return <ListNameDialog onClose={(id) => (id ? onChoose(id) : setIsNaming(false))} />;

  return (
    <Dialog hasCross visible title={title} onCancel={onCancel}>
      <Button label="New list" icon="add" kind="secondary" onPress={() => setIsNaming(true)} />
      <View role="radiogroup" aria-label="Section">
        {sections.map(({ id, title: name }) => (
          <Tap key={id} role="radio" aria-checked={id === chosenId} onPress={() => onChoose(id)} style={styles.option}>
            <Icon name={id === chosenId ? 'radio-button-on' : 'radio-button-off'} />
            <AppText style={styles.name}>{name}</AppText>
          </Tap>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: 4 },
  name: { flex: 1 },
});
