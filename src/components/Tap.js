import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../theme.js';

/** The base of every control: big enough for a thumb, and dimmed while pressed. */
export default function Tap({ style, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
