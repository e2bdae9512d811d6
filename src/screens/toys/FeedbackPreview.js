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
  choices: ['olvasol', 'olvassz'],
  correctIndex: 0,
  choiceLanguage: 'hu',
  mistakeKinds: [null, 'sibilant'],
  ruleNote: 'After **s**, the *te* ending is *-ol*, not *-sz*.',
};
const RIGHT = { question: SAMPLE, chosenIndex: 0, correct: true };
const WRONG = { question: SAMPLE, chosenIndex: 1, correct: false };

// Then the pretend session starts again, before its lines can run out.
const LONGEST_SESSION = 20;

/**
 * A drill's own feedback on a pretend session, so right answers in a row escalate here too.
 * It waits, still, until it is asked for an answer or `isLive` says that a mode was switched.
 */
export default function FeedbackPreview({ isLive }) {
  const [given, setGiven] = useState([]);
  const answers = given.length > 0 ? given : [RIGHT];
  const atRest = given.length === 0 && !isLive;
  const presentation = usePresentation(
    answerEvents(answers).map((event) => ({ ...event, atRest })),
  );
  const give = (answer) => setGiven(given.length < LONGEST_SESSION ? [...given, answer] : [answer]);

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
        answer={answers.at(-1)}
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
