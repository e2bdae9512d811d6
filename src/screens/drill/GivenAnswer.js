import Hungarian from '../../components/Hungarian.js';
import Row from '../../components/Row.js';
import { fieldBox, themedStyles } from '../../theme.js';
import Verdict from './Verdict.js';

/** What the learner typed or built, once it is marked. */
export default function GivenAnswer({ correct, hasVerdict = true, children }) {
  const styles = useStyles();
  const verdict = correct ? 'right' : 'wrong';
  return (
    <Row style={[styles.box, styles[verdict]]}>
      <Hungarian testID="given" variant="heading" style={styles.text}>
        {children}
      </Hungarian>
      {hasVerdict && <Verdict verdict={verdict} />}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  box: fieldBox(colors),
  right: { backgroundColor: colors.rightTile },
  wrong: { backgroundColor: colors.wrongTile },
  text: { flex: 1 },
}));
