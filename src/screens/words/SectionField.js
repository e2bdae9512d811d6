import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Dialog from '../../components/Dialog.js';
import Icon from '../../components/Icon.js';
import Tap from '../../components/Tap.js';
import { useSections } from '../../state/useSections.js';
import { fieldBox, GAP, themedStyles } from '../../theme.js';

const NO_SECTION = { value: null, label: 'No section' };

export default function SectionField({ sectionId, onChange }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    NO_SECTION,
    ...useSections().map(({ id, title }) => ({ value: id, label: title })),
  ];
  const chosen = options.find(({ value }) => value === sectionId) ?? NO_SECTION;

  function open() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function choose(value) {
    onChange(value);
    setIsOpen(false);
  }

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="heading">
        Section
      </AppText>
      <Tap aria-label={`Section: ${chosen.label}`} onPress={open} style={styles.box}>
        <AppText style={styles.value}>{chosen.label}</AppText>
        <Icon name="chevron-down" size={20} />
      </Tap>
      <Dialog hasCross visible={isOpen} title="Choose a section" onCancel={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label="Section">
          {options.map((option) => (
            <Tap
              key={option.value}
              role="radio"
              aria-checked={option === chosen}
              onPress={() => choose(option.value)}
              style={styles.option}
            >
              <Icon name={option === chosen ? 'radio-button-on' : 'radio-button-off'} />
              <AppText style={styles.value}>{option.label}</AppText>
            </Tap>
          ))}
        </View>
      </Dialog>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  box: { ...fieldBox(colors), flexDirection: 'row', alignItems: 'center', gap: GAP },
  option: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: 4 },
  value: { flex: 1 },
}));
