import { ScrollView, StyleSheet, View } from 'react-native';
import { useShield } from '../../components/DoubleTapShield.js';
import Heading from '../../components/Heading.js';
import { column, TwoColumns, useIsSideways } from '../../components/layout.js';
import Meter from '../../components/Meter.js';
import TextLink from '../../components/TextLink.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import { GAP } from '../../theme.js';
import { ANSWER_VIEWS } from './answerViews.js';
import FeedbackSheet from './FeedbackSheet.js';
import HeardCard from './HeardCard.js';
import PromptCard from './PromptCard.js';
import RuleNote from './RuleNote.js';
import ScoreStrip from './ScoreStrip.js';
import { useRevealed } from './useRevealed.js';

/** One question, from its score strip down to its feedback. When it `isCramped`, only what it asks. */
export default function QuestionView({ run, presentation, isCramped, ...answering }) {
  const { question, answer, answers, total, right, wrong, score } = run;
  const { View: Answer } = ANSWER_VIEWS[question.kind];
  const { scroller, onLayout } = useRevealed(isCramped);
  const isSideways = useIsSideways();
  const half = [styles.part, isSideways && styles.half];
  const raiseShield = useShield();

  function stopListening() {
    // A choice may appear under the finger.
    raiseShield();
    run.stopListening();
  }

  return (
    <ScrollView
      {...scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[column, isSideways && styles.wide]}
    >
      <TwoColumns value={isSideways}>
        <View style={isSideways ? styles.halves : styles.part}>
          <View style={half}>
            {!isCramped && (
              <>
                <ScoreStrip
                  right={right}
                  wrong={wrong}
                  left={total - answers.length}
                  score={score}
                />
                <Meter label="Questions answered" done={answers.length} total={total} />
                <Heading>{question.instruction}</Heading>
              </>
            )}
            {question.heard ? (
              <HeardCard question={question} isAnswered={Boolean(answer)} />
            ) : (
              <PromptCard question={question} isCramped={isCramped} />
            )}
          </View>
          <View style={half}>
            <Answer
              {...answering}
              question={question}
              answer={answer}
              isCramped={isCramped}
              onRespond={run.respond}
            />
            {Boolean(question.heard) && !answer && run.stopListening && (
              <TextLink label="I can’t listen now" style={styles.link} onPress={stopListening} />
            )}
          </View>
        </View>
      </TwoColumns>
      {answer && (
        <FeedbackSheet answer={answer} presentation={presentation} onLayout={onLayout}>
          <RuleNote answer={answer} />
        </FeedbackSheet>
      )}
      <VoiceNotice />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  part: { gap: GAP },
  wide: { maxWidth: '100%' },
  halves: { flexDirection: 'row', gap: 2 * GAP },
  half: { flex: 1 },
  link: { alignSelf: 'center' },
});
