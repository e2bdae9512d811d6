import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import { fittedFontSize, NO_FOCUS_RING, useColumnWidth } from '../../components/layout.js';
import RichText from '../../components/RichText.js';
import ListenButton from '../../components/ListenButton.js';
import { startReadingAt } from '../../device/focus';
import { GAP, TARGET, typography } from '../../theme.js';
import InLanguage from './InLanguage.js';

const SENTENCE_LENGTH = 18;
const SENTENCE_SIZE = 22;
// Below this the card gives up its spare room, so that four stacked choices stay in sight.
const SHORT_WINDOW = 700;

export default function PromptCard({ question }) {
  const { prompt, promptLanguage, gloss, detail } = question;
  const { fontScale, height } = useWindowDimensions();
  const width = useColumnWidth() - 2 * GAP;
  const start = useRef(null);
  useEffect(() => {
    startReadingAt(start.current);
  }, []);

  const largest = prompt.length > SENTENCE_LENGTH ? SENTENCE_SIZE : typography.prompt.fontSize;
  const hasSpeaker = promptLanguage === 'hu';
  const hasNotes = Boolean(gloss || detail);
  // The speaker sits in the corner: beside the notes if there are any, or else beside the prompt.
  const isBesidePrompt = hasSpeaker && !hasNotes;
  const room = isBesidePrompt ? width - 2 * TARGET : width;

  return (
    <Card style={[styles.card, height < SHORT_WINDOW && styles.tight]}>
      <InLanguage
        ref={start}
        tabIndex={-1}
        testID="prompt"
        language={promptLanguage}
        variant="prompt"
        centred
        style={[
          NO_FOCUS_RING,
          { fontSize: fittedFontSize(prompt, room, largest, fontScale) },
          isBesidePrompt && styles.clearOfSpeaker,
        ]}
      >
        {prompt}
      </InLanguage>
      {hasNotes && (
        <View style={[styles.notes, hasSpeaker && styles.clearOfSpeaker]}>
          {Boolean(gloss) && (
            <AppText variant="strong" color="ending" centred>
              {gloss}
            </AppText>
          )}
          {Boolean(detail) && (
            <RichText testID="detail" centred>
              {detail}
            </RichText>
          )}
        </View>
      )}
      {hasSpeaker && (
        <ListenButton
          isBundled={!question.hasOwnText}
          text={prompt.replaceAll('___', '…')}
          style={styles.speaker}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 116, justifyContent: 'center', padding: GAP, gap: 2 },
  tight: { minHeight: TARGET + 16 },
  notes: { minHeight: TARGET, justifyContent: 'center', gap: 6 },
  clearOfSpeaker: { marginHorizontal: TARGET },
  speaker: { position: 'absolute', right: 8, bottom: 8 },
});
