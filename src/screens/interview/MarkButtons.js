import { useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText.js';
import Row from '../../components/Row.js';
import Tap from '../../components/Tap.js';
import { MARKS } from '../../learning/interview/marks.js';
import { RADIUS, shadow, themedStyles } from '../../theme.js';
import { MARK_LABELS } from './wording.js';

const NARROWEST = 90;

export default function MarkButtons({ onMark }) {
  const styles = useStyles();
  // They stack before a word would break.
  const width = { flexBasis: NARROWEST * useWindowDimensions().fontScale };
  return (
    <Row wrap role="group" aria-label="How did it go?" style={styles.row}>
      {MARKS.map((mark) => (
        <Tap key={mark} style={[styles.mark, styles[mark], width]} onPress={() => onMark(mark)}>
          <AppText variant="small" centred style={styles.label}>
            {MARK_LABELS[mark]}
          </AppText>
        </Tap>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { alignItems: 'stretch', gap: 6 },
  mark: { ...shadow, flexGrow: 1, minHeight: 56, padding: 4, borderRadius: RADIUS },
  label: { fontWeight: 'bold' },
  notUnderstood: { backgroundColor: colors.wrongTile },
  couldNotSay: { backgroundColor: colors.sheet },
  done: { backgroundColor: colors.rightTile },
}));
