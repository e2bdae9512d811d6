import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Hungarian from '../../components/Hungarian.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import Tap from '../../components/Tap.js';
import { colors, RADIUS, shadow } from '../../theme.js';
import { ON_BOARD } from '../parts/board.js';

function labelOf({ word, line, isSpelt, isFound }) {
  if (isFound) return `${word.en}: ${word.hu}, found`;
  return isSpelt
    ? `${word.en}: ${word.hu}. Give it up`
    : `${word.en}, ${line.length} letters. Hint`;
}

/** A meaning to find. A hint, or finding it, puts the Hungarian in its place. */
export default function Clue({ clue, onPress }) {
  const { word, line, isSpelt, isFound } = clue;
  return (
    <Tap
      aria-label={labelOf(clue)}
      disabled={isFound}
      style={[styles.clue, isSpelt && styles.spelt, isFound && styles.found]}
      onPress={onPress}
    >
      {isSpelt || isFound ? (
        <Row style={styles.word}>
          <Icon name={isFound ? 'checkmark-circle' : 'bulb'} size={16} color={colors.right} />
          <Hungarian {...ON_BOARD} variant="strong" style={styles.spelling}>
            {word.hu}
          </Hungarian>
        </Row>
      ) : (
        <AppText {...ON_BOARD} variant="small" centred>
          {`${word.en} (${line.length})`}
        </AppText>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  clue: {
    ...shadow,
    flexGrow: 1,
    flexBasis: '30%',
    padding: 3,
    borderRadius: RADIUS,
    backgroundColor: colors.sheet,
  },
  spelt: { backgroundColor: colors.gold },
  found: { backgroundColor: colors.rightTile },
  word: { justifyContent: 'center', gap: 3 },
  spelling: { flexShrink: 1, minWidth: 0, fontSize: 15 },
});
