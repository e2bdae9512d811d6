import { StyleSheet, TextInput } from 'react-native';
import { useScreenReader } from '../../state/DeviceProvider.js';

/** Takes letters from an attached keyboard, which a phone sends only to a text field. */
export default function Typing({ typed, onMove }) {
  // The field would draw a screen reader's focus away from the board.
  if (useScreenReader()) return null;

  function change(text) {
    if (text.length < typed.length) onMove({ type: 'erase' });
    for (const letter of text.slice(typed.length)) onMove({ type: 'type', letter });
  }

  return (
    <TextInput
      testID="typing"
      value={typed}
      autoFocus
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoCorrect={false}
      caretHidden
      submitBehavior="submit"
      style={styles.unseen}
      onChangeText={change}
      onSubmitEditing={() => onMove({ type: 'enter' })}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
