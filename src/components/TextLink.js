import { StyleSheet } from 'react-native';
import AppText from './AppText.js';
import Tap from './Tap.js';

/** A quiet action: underlined words, with a full-size target. */
export default function TextLink({ label, color = 'primary', ...props }) {
  return (
    <Tap {...props}>
      <AppText variant="small" color={color} style={styles.label}>
        {label}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  label: { fontWeight: 'bold', textDecorationLine: 'underline' },
});
