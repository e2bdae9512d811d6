import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';

/** A label, if there is one, over a field's controls, and their error under them. */
export default function Labelled({ label, error, children }) {
  return (
    <View style={styles.field}>
      {Boolean(label) && (
        <AppText aria-hidden variant="label" color="heading">
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error) && (
        <AppText role="alert" variant="small" color="wrong" style={styles.error}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { fontWeight: 'bold' },
});
