import { View } from 'react-native';
import Hungarian from '../../components/Hungarian.js';
import Icon from '../../components/Icon.js';
import { shadow, themedStyles, useColors } from '../../theme.js';
import { ON_BOARD, useBoardFontSize } from '../parts/board.js';

export const PAPRIKA_HEIGHT = 104;
const LABEL_PADDING = 3;

const MARKS = {
  right: { flesh: 'rightFill', icon: 'checkmark-circle' },
  wrong: { flesh: 'wrongFill', icon: 'close-circle' },
};

/** A pointed pod with a verb form on its label. Once landed, `mark` is right, wrong or passed. */
export default function Paprika({ form, mark, width }) {
  const colors = useColors();
  const styles = useStyles();
  const { flesh = 'paprika', icon } = MARKS[mark] ?? {};
  const fontSize = useBoardFontSize(form, width - 2 * LABEL_PADDING, 18);
  return (
    <View style={[styles.paprika, { width }, mark === 'passed' && styles.passed]}>
      <View style={styles.plant}>
        <View style={[styles.pod, { backgroundColor: colors[flesh] }]} />
        <View style={styles.shine} />
        <View style={styles.stalk} />
        <View style={styles.cap} />
      </View>
      <View style={styles.label}>
        <Hungarian {...ON_BOARD} variant="strong" centred style={{ fontSize }}>
          {form}
        </Hungarian>
      </View>
      {icon && <Icon name={icon} size={20} color="onFill" />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  paprika: { height: PAPRIKA_HEIGHT, alignItems: 'center', gap: 2, paddingTop: 36 },
  passed: { opacity: 0.35 },
  plant: { position: 'absolute', inset: 0, alignItems: 'center', transform: [{ rotate: '-8deg' }] },
  // A square with one sharp corner, stood on that corner and stretched.
  pod: {
    top: 30,
    width: 48,
    height: 48,
    borderRadius: 24,
    borderTopRightRadius: 20,
    borderBottomLeftRadius: 20,
    borderBottomRightRadius: 3,
    transform: [{ scaleY: 1.55 }, { rotate: '45deg' }],
  },
  shine: {
    position: 'absolute',
    top: 24,
    width: 4,
    height: 14,
    borderRadius: 2,
    opacity: 0.45,
    backgroundColor: colors.onFill,
    transform: [{ translateX: -13 }, { rotate: '24deg' }],
  },
  stalk: {
    position: 'absolute',
    borderRadius: 6,
    backgroundColor: colors.rightFill,
    top: 2,
    width: 6,
    height: 16,
    transform: [{ translateX: 3 }, { rotate: '24deg' }],
  },
  cap: {
    position: 'absolute',
    borderRadius: 6,
    backgroundColor: colors.rightFill,
    top: 14,
    width: 26,
    height: 9,
  },
  label: {
    ...shadow,
    maxWidth: '100%',
    paddingHorizontal: LABEL_PADDING,
    paddingVertical: 3,
    borderRadius: 6,
    backgroundColor: colors.card,
  },
}));
