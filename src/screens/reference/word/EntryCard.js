import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText.js';
import Badge from '../../../components/Badge.js';
import Card from '../../../components/Card.js';
import ExampleList from '../../../components/ExampleList.js';
import Hungarian from '../../../components/Hungarian.js';
import ListenButton from '../../../components/ListenButton.js';
import RichText from '../../../components/RichText.js';
import Row from '../../../components/Row.js';
import TextLink from '../../../components/TextLink.js';
import { spellOut } from '../../../grammar/numbers/index.js';
import { badgesFor, remarkOn } from '../../../learning/search/remarks.js';
import { isByRule } from '../../../learning/search/matches.js';
import { kindOf, meaningOf, wordsOf } from '../../../learning/search/wording.js';
import { useMyWords } from '../../../state/useMyWords.js';
import { TARGET } from '../../../theme.js';
import Headword from './Headword.js';
import Senses from './Senses.js';

export default function EntryCard({ match }) {
  const { lemma, entry } = match;
  const { isKept, keep } = useMyWords([match]);
  const [meaning, words, remark] = [meaningOf(match), wordsOf(match), remarkOn(match)];
  // A number's words are those of the form that was typed.
  const title = words.length > 0 ? (match.readings[0]?.text ?? lemma) : lemma;
  const isBundled = !isByRule(match) && words.length === 0;

  return (
    <Card style={styles.card}>
      <Headword text={title} kind={kindOf(match)} spoken={spellOut(title)} isBundled={isBundled} />
      {entry ? (
        <Senses senses={entry.senses} />
      ) : (
        meaning !== '' && meaning !== lemma && <AppText>{meaning}</AppText>
      )}
      {words.map((each) => (
        <Row key={each}>
          <Hungarian variant="strong" color="ending" style={styles.fill}>
            {each}
          </Hungarian>
          <ListenButton text={each} />
        </Row>
      ))}
      {entry?.example && <ExampleList examples={[[entry.example.hu, entry.example.en]]} />}
      {remark && <RichText variant="small">{remark}</RichText>}
      <Row wrap style={styles.foot}>
        <Row wrap style={styles.badges}>
          {badgesFor(match).map((badge) => (
            <Badge key={badge} label={badge} />
          ))}
        </Row>
        {isKept(match) ? (
          <Badge tone="menu" icon="checkmark" label="In My words" />
        ) : (
          <TextLink
            label="Add to My words"
            aria-label={`Add to My words: ${lemma}`}
            onPress={() => keep(match)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: 2 },
  fill: { flex: 1 },
  foot: { minHeight: TARGET, justifyContent: 'space-between', rowGap: 0 },
  badges: { flexShrink: 1, paddingVertical: 4 },
});
