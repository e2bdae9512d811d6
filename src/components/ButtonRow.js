import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../theme.js';

/** Buttons side by side, which stack when their labels no longer fit. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.slot}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  slot: { flexGrow: 1, maxWidth: '100%' },
});
