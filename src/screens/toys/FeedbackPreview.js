import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import RichText from '../../components/RichText.js';
import Row from '../../components/Row.js';
import TextLink from '../../components/TextLink.js';
import { announce } from '../../device/screenReader';
import { answerEvents } from '../../learning/presentation.js';
import { usePresentation } from '../../state/usePresentation.js';
import FeedbackSheet from '../drill/FeedbackSheet.js';
import { spokenFeedback } from '../drill/wording.js';

const SAMPLE = {
  answer: 'olvasol',
  choiceLanguage: 'hu',
  ruleNote: 'After **s**, the *te* ending is *-ol*, not *-sz*.',
};
const RIGHT = { question: SAMPLE, correct: true };
const WRONG = { question: SAMPLE, correct: false, mistakeKind: 'sibilant' };

/**
 * A drill's own feedback on a pretend session, so right answers in a row escalate here too.
 * It waits, still, until it is asked for an answer or `isLive` says that a mode was switched.
 */
export default function FeedbackPreview({ isLive }) {
  const [given, setGiven] = useState([]);
  const waiting = { ...answerEvents([RIGHT])[0], atRest: !isLive };
  const presentation = usePresentation([waiting, ...answerEvents(given)]);
  const give = (answer) => setGiven([...given, answer]);

  const tellFeedback = useEffectEvent(() =>
    announce(spokenFeedback(given.at(-1), presentation.line)),
  );
  useEffect(() => {
    if (given.length > 0) tellFeedback();
  }, [given]);

  return (
    <View>
      <Row wrap style={styles.links}>
        <TextLink label="Preview right" onPress={() => give(RIGHT)} />
        <TextLink label="Preview wrong" onPress={() => give(WRONG)} />
      </Row>
      <FeedbackSheet
        key={given.length}
        answer={given.at(-1) ?? RIGHT}
        presentation={presentation}
        style={styles.flat}
      >
        <RichText testID="rule-note" variant="small">
          {SAMPLE.ruleNote}
        </RichText>
      </FeedbackSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  flat: { boxShadow: 'none' },
  links: { justifyContent: 'space-evenly', marginTop: -6 },
});
