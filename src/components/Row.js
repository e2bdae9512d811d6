import { StyleSheet, View } from 'react-native';
import { GAP } from '../theme.js';

export default function Row({ wrap, style, ...props }) {
  return <View style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  wrap: { flexWrap: 'wrap', gap: 6 },
});
