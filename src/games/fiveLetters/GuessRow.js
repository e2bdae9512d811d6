import { View } from 'react-native';
import Row from '../../components/Row.js';
import { themedStyles } from '../../theme.js';
import { flip, pop } from '../parts/effects.js';
import Motion from '../parts/Motion.js';
import MarkedLetter from './MarkedLetter.js';
import { describeRow } from './marks.js';
import { WORD_LENGTH } from './rules.js';

export const SPACING = 4;
const PLACES = Array.from({ length: WORD_LENGTH }, (_, place) => place);

/** One try: `cells` are its letters so far, with their marks once it has been entered. */
export default function GuessRow({ number, cells, isCurrent, size }) {
  const styles = useStyles();
  const box = { width: Math.max(size, 46), minHeight: size };
  return (
    <Row
      accessible
      role="img"
      aria-label={`Try ${number}: ${describeRow(cells) || 'empty'}`}
      style={styles.row}
    >
      {PLACES.map((place) => {
        const cell = cells[place];
        return (
          <View key={place} style={[styles.hollow, isCurrent && styles.current, box]}>
            {cell && (
              <Motion
                effect={cell.mark ? flip : pop}
                duration={160}
                delay={cell.mark ? 70 * place : 0}
                style={styles.fill}
              >
                <MarkedLetter {...cell} fontSize={size * 0.55} />
              </Motion>
            )}
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { alignItems: 'stretch', gap: SPACING },
  hollow: { borderRadius: 6, backgroundColor: colors.hollow },
  current: { backgroundColor: colors.tile },
  fill: { flexGrow: 1 },
}));
