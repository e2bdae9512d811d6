import { Platform, Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../theme.js';
import { CONTROL_KEYS } from './keyboard';

/** The base of every control: big enough for a thumb, and dimmed while pressed. */
export default function Tap({ style, ...props }) {
  return (
    <Pressable
      role="button"
      // iOS has no trait for a tab, so VoiceOver is given the word.
      aria-valuetext={Platform.OS === 'ios' && props.role === 'tab' ? 'tab' : undefined}
      {...CONTROL_KEYS}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The offset keeps the focus ring in sight around a dark control.
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center', outlineOffset: 2 },
  pressed: { opacity: 0.7 },
});
