import { StyleSheet, View } from 'react-native';
import { colors, TARGET } from '../theme.js';
import Hungarian, { IN_HUNGARIAN } from './Hungarian.js';
import { useColumnWidth } from './layout.js';
import Tap from './Tap.js';

const LETTERS = [...'áéíóöőúüű'];
const KEY_GAP = 2;

/** The accented vowels, in one row where nine full-size keys fit and otherwise in two. */
export default function AccentKeys({ onKey }) {
  const fitsOneRow = useColumnWidth() >= LETTERS.length * (TARGET + KEY_GAP) + TARGET;
  return (
    <View role="toolbar" aria-label="Accented letters" style={styles.keys}>
      {LETTERS.map((letter) => (
        <Tap
          key={letter}
          {...IN_HUNGARIAN}
          onPress={() => onKey(letter)}
          style={[styles.key, { flexBasis: fitsOneRow ? 0 : '18%' }]}
        >
          <Hungarian variant="heading" centred maxFontSizeMultiplier={1.5}>
            {letter}
          </Hungarian>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: KEY_GAP },
  key: { flexGrow: 1, borderRadius: 6, backgroundColor: colors.tile },
});
