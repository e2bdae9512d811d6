import { View } from 'react-native';
import { themedStyles } from '../theme.js';

export default function Meter({ label, done, total }) {
  const styles = useStyles();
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

const useStyles = themedStyles((colors) => ({
  track: { height: 10, borderRadius: 5, overflow: 'hidden', backgroundColor: colors.card },
  fill: { height: '100%', borderRadius: 5, backgroundColor: colors.primary },
}));
