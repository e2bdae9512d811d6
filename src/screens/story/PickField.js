import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Dialog from '../../components/Dialog.js';
import Icon from '../../components/Icon.js';
import Tap from '../../components/Tap.js';
import TextField from '../../components/TextField.js';
import { findOptions } from '../../learning/story/values.js';
import { fieldBox, GAP, RADIUS, themedStyles } from '../../theme.js';

const SHOWN_IN_FULL = 16;
const MATCHES_SHOWN = 8;

function Option({ option, isPicked, role, disabled, onPress }) {
  const styles = useStyles();
  return (
    <Tap
      role={role}
      aria-checked={isPicked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.line, styles.option, isPicked && styles.picked, disabled && styles.disabled]}
    >
      <AppText
        color={isPicked ? 'onPrimary' : disabled ? 'mutedText' : 'text'}
        style={styles.words}
      >
        {option.label}
      </AppText>
      {isPicked && <Icon name="checkmark" size={20} color="onPrimary" />}
    </Tap>
  );
}

function Picker({ label, options, picked, most, onChange, onClose }) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [limit, setLimit] = useState(MATCHES_SHOWN);
  // What was picked before stands first, and nothing moves under the finger afterwards.
  const [first] = useState(picked);
  const isLong = options.length > SHOWN_IN_FULL;
  const found = query.trim() ? findOptions(options, query) : [...new Set([...first, ...options])];
  const shown = isLong ? found.slice(0, limit) : options;
  const isFull = most > 1 && picked.length >= most;

  function toggle(option) {
    const others = most === 1 || option.isSole ? [] : picked.filter(({ isSole }) => !isSole);
    const isDropped = most > 1 && picked.includes(option);
    onChange(isDropped ? picked.filter((each) => each !== option) : [...others, option]);
    if (most === 1) onClose();
  }

  return (
    <Dialog visible hasCross title={label} onCancel={onClose}>
      {isLong && (
        <TextField
          search
          label="Search in English"
          placeholder="Search in English"
          value={query}
          onChangeText={setQuery}
        />
      )}
      {most > 1 && (
        <AppText variant="small" centred>
          {picked.length} picked, of up to {most}
        </AppText>
      )}
      <View role={most > 1 ? 'group' : 'radiogroup'} aria-label={label} style={styles.options}>
        {shown.map((option) => (
          <Option
            key={option.value}
            option={option}
            role={most > 1 ? 'checkbox' : 'radio'}
            isPicked={picked.includes(option)}
            disabled={isFull && !option.isSole && !picked.includes(option)}
            onPress={() => toggle(option)}
          />
        ))}
      </View>
      {found.length === 0 && (
        <AppText centred>
          That is not listed. Try another word, or pick the nearest and edit the answer.
        </AppText>
      )}
      <ButtonRow>
        {shown.length < found.length && (
          <Button
            label={`Show all ${found.length}`}
            kind="secondary"
            onPress={() => setLimit(Infinity)}
          />
        )}
        {picked.length > 0 && (
          <Button
            label={most > 1 ? 'Unpick all' : 'Unpick'}
            kind="secondary"
            onPress={() => onChange([])}
          />
        )}
        {most > 1 && <Button label="Done" onPress={onClose} />}
      </ButtonRow>
    </Dialog>
  );
}

/** A box that opens a list. `values` are those of the options picked, up to `most` of them. */
export default function PickField({ label, name, options, values, most = 1, onChange }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const picked = values.flatMap((value) => options.find((option) => option.value === value) ?? []);
  const summary = picked.map((option) => option.label).join(', ');

  function open() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Tap
        aria-label={`${name}: ${summary || 'not answered'}`}
        onPress={open}
        style={[styles.line, styles.box]}
      >
        <AppText color={summary ? 'text' : 'mutedText'} style={styles.words}>
          {summary || label}
        </AppText>
        <Icon name="chevron-down" size={20} />
      </Tap>
      {isOpen && (
        <Picker
          label={name}
          options={options}
          picked={picked}
          most={most}
          onChange={(next) => onChange(next.map(({ value }) => value))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  box: fieldBox(colors),
  words: { flex: 1 },
  options: { gap: 4 },
  option: {
    paddingHorizontal: GAP,
    paddingVertical: 4,
    borderRadius: RADIUS,
    backgroundColor: colors.tile,
  },
  picked: { backgroundColor: colors.primary },
  disabled: { backgroundColor: colors.disabled },
}));
