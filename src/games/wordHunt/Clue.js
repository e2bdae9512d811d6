import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Hungarian from '../../components/Hungarian.js';
import Icon from '../../components/Icon.js';
import Tap from '../../components/Tap.js';
import { RADIUS, shadow, themedStyles } from '../../theme.js';
import { ON_BOARD } from '../parts/board.js';

function labelOf({ word, line, isSpelt, isFound }) {
  if (isFound) return `${word.en}: ${word.hu}, found`;
  return isSpelt
    ? `${word.en}: ${word.hu}. Give it up`
    : `${word.en}, ${line.length} letters. Hint`;
}

/** A meaning to find. A hint, or finding it, puts the Hungarian in its place. */
export default function Clue({ clue, onPress }) {
  const styles = useStyles();
  const { word, line, isSpelt, isFound } = clue;
  return (
    <Tap
      aria-label={labelOf(clue)}
      disabled={isFound}
      style={[styles.clue, isSpelt && styles.spelt, isFound && styles.found]}
      onPress={onPress}
    >
      {isSpelt || isFound ? (
        <>
          <View style={styles.mark}>
            <Icon name={isFound ? 'checkmark-circle' : 'bulb'} size={13} color="right" />
          </View>
          <Hungarian {...ON_BOARD} variant="strong" centred>
            {word.hu}
          </Hungarian>
        </>
      ) : (
        <AppText {...ON_BOARD} variant="small" centred>
          {`${word.en} (${line.length})`}
        </AppText>
      )}
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  clue: {
    ...shadow,
    flexGrow: 1,
    flexBasis: '30%',
    padding: 3,
    borderRadius: RADIUS,
    backgroundColor: colors.sheet,
  },
  spelt: { backgroundColor: colors.hintTile },
  found: { backgroundColor: colors.rightTile },
  mark: { position: 'absolute', top: 2, right: 3 },
}));
