import { StyleSheet, Text } from 'react-native';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Hungarian from '../../../components/Hungarian.js';
import RichText from '../../../components/RichText.js';
import Row from '../../../components/Row.js';
import Tap from '../../../components/Tap.js';
import RuleLink from '../RuleLink.js';

/** "Did you mean", with the rule of the likeliest correction. */
export default function Corrections({ corrections, onChoose }) {
  const [{ note, pageId }] = corrections;
  return (
    <Card tone="sheet" style={styles.card}>
      <Row wrap style={styles.question}>
        <AppText>Did you mean</AppText>
        {corrections.map(({ text, query, isEnglish }, at) => {
          const Word = isEnglish ? Text : Hungarian;
          return (
            <Tap
              key={text}
              aria-label={`Did you mean ${text}?`}
              onPress={() => onChoose(query)}
              style={styles.choice}
            >
              <AppText>
                {at > 0 && 'or '}
                <AppText variant="heading" color="ending" style={styles.word}>
                  <Word>{text}</Word>
                </AppText>
                {at === corrections.length - 1 && '?'}
              </AppText>
            </Tap>
          );
        })}
      </Row>
      {Boolean(note) && (
        <RichText variant="small" style={!pageId && styles.last}>
          {note}
        </RichText>
      )}
      {Boolean(pageId) && <RuleLink pageId={pageId} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  question: { rowGap: 0 },
  choice: { flexShrink: 1 },
  word: { textDecorationLine: 'underline' },
  last: { marginBottom: 10 },
});
