import { StyleSheet, View } from 'react-native';
import { colors } from '../theme.js';

export default function ProgressBar({ label, done, total }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(100 * done) / total}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: 5, overflow: 'hidden', backgroundColor: colors.card },
  fill: { height: '100%', borderRadius: 5, backgroundColor: colors.primary },
});
