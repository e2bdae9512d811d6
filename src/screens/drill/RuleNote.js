import { StyleSheet, View } from 'react-native';
import RichText from '../../components/RichText.js';
import Row from '../../components/Row.js';
import ListenButton from '../../components/ListenButton.js';
import RuleLink from '../reference/RuleLink.js';
import { hungarianOf } from './wording.js';

/** What the learner did and why the answer is what it is, with its sound and the way to its reference page. */
export default function RuleNote({ answer }) {
  const { question, pageId = question.pageId } = answer;
  const note = (
    <RichText testID="rule-note" style={styles.note}>
      {question.ruleNote}
    </RichText>
  );
  const link = pageId && <RuleLink pageId={pageId} isOverDrill />;
  return (
    <View>
      {Boolean(answer.note) && (
        <RichText testID="mistake-note" style={[styles.note, styles.own]}>
          {answer.note}
        </RichText>
      )}
      {link && note}
      <Row style={styles.lastRow}>
        {link || note}
        <ListenButton isBundled={!question.hasOwnText} text={hungarianOf(question)} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexShrink: 1, fontSize: 15 },
  own: { marginBottom: 6 },
  lastRow: { justifyContent: 'space-between' },
});
