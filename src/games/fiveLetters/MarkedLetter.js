import { StyleSheet, View } from 'react-native';
import Hungarian from '../../components/Hungarian.js';
import Icon from '../../components/Icon.js';
import { shadow, useColors } from '../../theme.js';
import { ON_BOARD } from '../parts/board.js';
import { MARKS } from './marks.js';

/** A letter on the board or on a key. Its mark is a sign as well as a colour. */
export default function MarkedLetter({ letter, mark, fontSize }) {
  const colors = useColors();
  const { tone = 'card', ink = 'text', icon } = MARKS[mark] ?? {};
  return (
    <View style={[styles.tile, { backgroundColor: colors[tone] }]}>
      <Hungarian {...ON_BOARD} variant="strong" color={ink} centred style={{ fontSize }}>
        {letter}
      </Hungarian>
      {icon && (
        <View style={styles.sign}>
          <Icon name={icon} size={Math.max(12, fontSize * 0.55)} color={ink} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { ...shadow, flexGrow: 1, justifyContent: 'center', borderRadius: 6 },
  sign: { position: 'absolute', top: 1, right: 1 },
});
