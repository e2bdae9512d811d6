import { View } from 'react-native';
import { themedStyles } from '../theme.js';

/** A progress bar, on a page or `onFill`. With no `label` it only pictures what is said beside it. */
export default function Meter({ label, done, total, onFill }) {
  const styles = useStyles();
  const spoken = {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': total,
    'aria-valuenow': done,
  };
  return (
    <View {...(label && spoken)} style={[styles.track, onFill && styles.hollow]}>
      <View style={[styles.fill, onFill && styles.bright, { width: `${(100 * done) / total}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 10, borderRadius: 5, overflow: 'hidden', backgroundColor: colors.card },
  fill: { height: '100%', borderRadius: 5, backgroundColor: colors.primary },
  hollow: { height: 8, marginTop: 4, backgroundColor: colors.scrim },
  bright: { backgroundColor: colors.highlight },
}));
