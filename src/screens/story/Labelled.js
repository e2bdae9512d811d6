import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';

/** A label over controls that are no single text box, and their error under them. */
export default function Labelled({ label, error, children }) {
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="heading">
        {label}
      </AppText>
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
