import { View } from 'react-native';
import { themedStyles } from '../theme.js';
import Hungarian, { IN_HUNGARIAN } from './Hungarian.js';
import Tap from './Tap.js';

const HALVES = [[...'áéíóö'], [...'őúüű']];
const KEY_GAP = 2;

/**
 * The accented vowels, in one row where nine full-size keys fit and otherwise in two. With
 * `isOneRow` they narrow instead, as a keyboard's do.
 */
export default function AccentKeys({ onKey, isOneRow }) {
  const styles = useStyles();
  return (
    <View
      role="toolbar"
      aria-label="Accented letters"
      style={[styles.keys, !isOneRow && styles.wrap]}
    >
      {HALVES.map((letters) => (
        <View key={letters[0]} style={[styles.keys, { flexGrow: letters.length }]}>
          {letters.map((letter) => (
            <Tap
              key={letter}
              {...IN_HUNGARIAN}
              onPress={() => onKey(letter)}
              style={[styles.key, isOneRow && styles.narrow]}
            >
              <Hungarian variant="heading" centred maxFontSizeMultiplier={1.5}>
                {letter}
              </Hungarian>
            </Tap>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  keys: { flexDirection: 'row', gap: KEY_GAP },
  wrap: { flexWrap: 'wrap' },
  narrow: { minWidth: 24 },
  key: { flexGrow: 1, borderRadius: 6, backgroundColor: colors.tile },
}));
