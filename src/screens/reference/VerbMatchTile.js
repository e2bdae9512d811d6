import AppText from '../../components/AppText.js';
import Hungarian from '../../components/Hungarian.js';
import Tap from '../../components/Tap.js';
import { BY_RULE_MARK, describeCell } from '../../grammar/verbs/index.js';
import { verbGloss } from '../../learning/dictionary/glosses.js';
import { GAP, RADIUS, shadow, themedStyles } from '../../theme.js';

/** A verb that a search found, with the cells that matched. */
export default function VerbMatchTile({ match, onPress }) {
  const styles = useStyles();
  const { verb, otherForms = [] } = match;
  const gloss = verbGloss(verb);
  const readings = [match, ...otherForms].filter(({ cells }) => cells.length > 0);
  return (
    <Tap onPress={onPress} style={styles.tile}>
      <AppText>
        <Hungarian variant="heading">{verb.id}</Hungarian>
        {gloss !== '' && `  ${gloss}`}
      </AppText>
      {readings.map(({ form, cells }) => (
        <AppText key={form} variant="small" color="mutedText">
          <Hungarian style={styles.form}>{form}</Hungarian>: {cells.map(describeCell).join('; ')}
        </AppText>
      ))}
      {verb.byRule && (
        <AppText variant="small" color="wrong">
          {BY_RULE_MARK}
        </AppText>
      )}
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { ...shadow, gap: 2, padding: GAP, borderRadius: RADIUS, backgroundColor: colors.card },
  form: { fontWeight: 'bold', color: colors.ending },
}));
