import { Text, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Hungarian from '../../../components/Hungarian.js';
import Row from '../../../components/Row.js';
import Tap from '../../../components/Tap.js';
import { BY_RULE_MARK } from '../../../grammar/verbs/index.js';
import { isByRule } from '../../../learning/search/matches.js';
import { formsIn, kindOf, meaningOf, wordsOf } from '../../../learning/search/wording.js';
import { GAP, themedStyles } from '../../../theme.js';

const MOST_WAYS = 3;

/** A word that a search found, with the forms that matched. `beside` and the children are controls. */
export default function MatchTile({ match, onPress, beside, children }) {
  const styles = useStyles();
  const meaning = meaningOf(match);
  return (
    <Card style={styles.card}>
      <Row style={styles.row}>
        <Tap onPress={onPress} style={styles.words}>
          <AppText>
            <Hungarian variant="heading">{match.lemma}</Hungarian>{' '}
            <Text style={styles.kind}>{kindOf(match)}</Text>
          </AppText>
          {meaning !== '' && meaning !== match.lemma && (
            <AppText numberOfLines={2}>{meaning}</AppText>
          )}
          {formsIn(match).map(({ text, description }) => (
            <AppText key={text} variant="small" color="mutedText">
              <Hungarian style={styles.form}>{text}</Hungarian>
              {description && `: ${description}`}
            </AppText>
          ))}
          {wordsOf(match)
            .slice(0, MOST_WAYS)
            .map((words) => (
              <Hungarian key={words} variant="strong" color="ending">
                {words}
              </Hungarian>
            ))}
          {isByRule(match) && (
            <AppText variant="small" color="wrong">
              {BY_RULE_MARK}
            </AppText>
          )}
        </Tap>
        {beside}
      </Row>
      {children && <View style={styles.more}>{children}</View>}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: 0, gap: 0 },
  row: { gap: 0, paddingRight: GAP },
  words: { flex: 1, gap: 2, padding: GAP },
  kind: { fontSize: 14, fontStyle: 'italic', color: colors.mutedText },
  form: { fontWeight: 'bold', color: colors.ending },
  more: { padding: GAP, paddingTop: 0 },
}));
