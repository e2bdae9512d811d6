import { ScrollView, StyleSheet, View } from 'react-native';
import Heading from '../../components/Heading.js';
import { column, TwoColumns, useIsSideways } from '../../components/layout.js';
import Meter from '../../components/Meter.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import { GAP } from '../../theme.js';
import ChoiceGrid from './ChoiceGrid.js';
import FeedbackSheet from './FeedbackSheet.js';
import PromptCard from './PromptCard.js';
import RuleNote from './RuleNote.js';
import ScoreStrip from './ScoreStrip.js';
import { useRevealed } from './useRevealed.js';

/** One question, from its score strip down to its feedback. */
export default function QuestionView({ run, presentation }) {
  const { question, answer, answers, total, right, wrong, score } = run;
  const { scroller, onLayout } = useRevealed();
  const isSideways = useIsSideways();
  const half = [styles.part, isSideways && styles.half];
  return (
    <ScrollView
      {...scroller}
      tabIndex={0}
      contentContainerStyle={[column, isSideways && styles.wide]}
    >
      <TwoColumns value={isSideways}>
        <View style={isSideways ? styles.halves : styles.part}>
          <View style={half}>
            <ScoreStrip right={right} wrong={wrong} left={total - answers.length} score={score} />
            <Meter label="Questions answered" done={answers.length} total={total} />
            <Heading>{question.instruction}</Heading>
            <PromptCard question={question} />
          </View>
          <View style={half}>
            <ChoiceGrid question={question} answer={answer} onChoose={run.respond} />
          </View>
        </View>
      </TwoColumns>
      {answer && (
        <FeedbackSheet answer={answer} presentation={presentation} onLayout={onLayout}>
          <RuleNote question={question} />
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
});
