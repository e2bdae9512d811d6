import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import { useShield } from '../../components/DoubleTapShield.js';
import Heading from '../../components/Heading.js';
import { column, NO_FOCUS_RING } from '../../components/layout.js';
import Meter from '../../components/Meter.js';
import Page from '../../components/Page.js';
import Reaction from '../../components/Reaction.js';
import WordTaps from '../../components/tappable/WordTaps.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import { startReadingAt } from '../../device/focus';
import { spokenOf } from '../../learning/story/phrases.js';
import { isOwn } from '../../learning/story/rewrites.js';
import { useSpeech } from '../../state/SpeechProvider.js';
import { useRecording } from '../../state/useRecording.js';
import { useRevealed } from '../drill/useRevealed.js';
import ExampleBadge from '../story/ExampleBadge.js';
import OwnAnswer from '../story/OwnAnswer.js';
import AskedCard from './AskedCard.js';
import MarkButtons from './MarkButtons.js';
import RecordButtons from './RecordButtons.js';
import { shortestOf } from './wording.js';

function RevealedAnswer({ answer, onLayout }) {
  const start = useRef(null);
  useEffect(() => {
    startReadingAt(start.current);
  }, []);
  return (
    <View onLayout={onLayout}>
      <Card ref={start} tabIndex={-1} testID="own-answer" tone="sheet" style={NO_FOCUS_RING}>
        <WordTaps>
          <OwnAnswer answer={answer} />
        </WordTaps>
      </Card>
    </View>
  );
}

/** One question: hear it, answer aloud, compare and mark. A call has no text, unless there is no voice. */
export default function TurnPage({ run, isCall, presentation }) {
  const { question, index, total, giveMark } = run;
  const { isVoiceMissing, speak } = useSpeech();
  const recording = useRecording();
  const raiseShield = useShield();
  const { scroller, onLayout } = useRevealed(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const hasNoText = isCall && !isVoiceMissing;

  function sayAnswer() {
    const { passage, isBundled } = shortestOf(question.answer);
    recording.hush();
    speak(spokenOf(passage), { isBundled });
  }

  // The marks and the button that reveals take each other's place under the finger.
  function reveal() {
    raiseShield();
    recording.stop();
    setIsRevealed(true);
    if (hasNoText) sayAnswer();
  }

  function mark(given) {
    raiseShield();
    giveMark(given);
  }

  return (
    <Page
      scroll={false}
      footer={
        isRevealed ? (
          <MarkButtons onMark={mark} />
        ) : (
          <Button label={hasNoText ? 'Hear my answer' : 'Show my answer'} onPress={reveal} />
        )
      }
    >
      <ScrollView {...scroller} keyboardShouldPersistTaps="handled" contentContainerStyle={column}>
        <Meter label="Questions answered" done={index} total={total} />
        {presentation.voice && !hasNoText && (
          <Card tone="sheet">
            <Reaction presentation={presentation} isCompact />
          </Card>
        )}
        <Heading>{isVoiceMissing ? 'Read' : 'Listen'}, then answer aloud</Heading>
        {question.task && <AppText centred>Your reply: {question.task}.</AppText>}
        <AskedCard
          question={question}
          hasNoText={hasNoText}
          isRevealed={isRevealed}
          onSpeak={recording.hush}
        />
        <RecordButtons recording={recording} />
        {isRevealed && !hasNoText && (
          <RevealedAnswer answer={question.answer} onLayout={onLayout} />
        )}
        {isRevealed && hasNoText && (
          <>
            <Button
              kind="light"
              icon="volume-high"
              label="Hear my answer again"
              onPress={sayAnswer}
            />
            {!isOwn(question.answer) && <ExampleBadge />}
          </>
        )}
        {isVoiceMissing && (
          <AppText variant="small" centred>
            There is no Hungarian voice, so the questions are written out.
          </AppText>
        )}
        <VoiceNotice />
      </ScrollView>
    </Page>
  );
}
