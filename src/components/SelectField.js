import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { fieldBox, GAP, TARGET, themedStyles } from '../theme.js';
import AppText from './AppText.js';
import Dialog from './Dialog.js';
import Icon from './Icon.js';
import Tap from './Tap.js';

/** One of many `{ value, label }` options, chosen in a dialog. `inRow` puts the label beside it. */
export default function SelectField({ label, title, options, value, onChange, inRow }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value) ?? options[0];

  function open() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function choose(next) {
    onChange(next);
    setIsOpen(false);
  }

  return (
    <View style={[styles.field, inRow && styles.row]}>
      <AppText aria-hidden variant="label" color="heading">
        {label}
      </AppText>
      <Tap
        aria-label={`${label}: ${chosen.label}`}
        onPress={open}
        style={[styles.box, inRow && styles.boxInRow]}
      >
        <AppText style={styles.value}>{chosen.label}</AppText>
        <Icon name="chevron-down" size={20} />
      </Tap>
      <Dialog hasCross visible={isOpen} title={title} onCancel={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={label}>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  boxInRow: { flex: 1, minHeight: TARGET, paddingVertical: 4 },
  option: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: 4 },
  value: { flex: 1 },
}));
