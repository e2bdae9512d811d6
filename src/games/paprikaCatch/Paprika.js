import { StyleSheet, View } from 'react-native';
import Hungarian from '../../components/Hungarian.js';
import Icon from '../../components/Icon.js';
import { fittedFontSize } from '../../components/layout.js';
import { colors } from '../../theme.js';
import { ON_BOARD } from '../parts/board.js';

export const PAPRIKA_HEIGHT = 92;

const RIPE = { flesh: colors.rust, shade: colors.wrong };
const MARKS = {
  right: { flesh: colors.right, shade: colors.right, icon: 'checkmark-circle' },
  wrong: { flesh: colors.wrong, shade: colors.wrong, icon: 'close-circle' },
  passed: { flesh: colors.header, shade: colors.navy },
};

/** Three lobes and a stalk, with a verb form across them. */
export default function Paprika({ form, mark, width }) {
  const { flesh, shade, icon } = MARKS[mark] ?? RIPE;
  return (
    <View style={[styles.paprika, { width }]}>
      <View style={styles.stalk} />
      <View style={[styles.lobe, styles.left, { backgroundColor: shade }]} />
      <View style={[styles.lobe, styles.right, { backgroundColor: shade }]} />
      <View style={[styles.lobe, styles.middle, { backgroundColor: flesh }]} />
      <View style={styles.cap} />
      <Hungarian
        {...ON_BOARD}
        variant="strong"
        centred
        style={[styles.form, { fontSize: fittedFontSize(form, width, 18) }]}
      >
        {form}
      </Hungarian>
      {icon && (
        <View style={styles.mark}>
          <Icon name={icon} size={20} color={colors.onDark} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paprika: { height: PAPRIKA_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  lobe: { position: 'absolute', top: 16, bottom: 4, width: '42%', borderRadius: 24 },
  left: { left: '14%', transform: [{ rotate: '-9deg' }] },
  right: { right: '14%', transform: [{ rotate: '9deg' }] },
  middle: { top: 18, bottom: 0 },
  stalk: {
    position: 'absolute',
    top: 2,
    width: 7,
    height: 18,
    borderRadius: 3,
    backgroundColor: colors.right,
    transform: [{ translateX: 2 }, { rotate: '16deg' }],
  },
  cap: {
    position: 'absolute',
    top: 14,
    width: 26,
    height: 9,
    borderRadius: 5,
    backgroundColor: colors.right,
  },
  form: {
    maxWidth: '100%',
    marginTop: 8,
    paddingHorizontal: 4,
    paddingVertical: 3,
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.card,
  },
  mark: { position: 'absolute', bottom: 5 },
});
