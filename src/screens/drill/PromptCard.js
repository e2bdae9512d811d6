import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import { fittedFontSize, NO_FOCUS_RING, useColumnWidth } from '../../components/layout.js';
import RichText from '../../components/RichText.js';
import ListenButton from '../../components/ListenButton.js';
import { startReadingAt } from '../../device/focus';
import { spellOut } from '../../grammar/numbers/index.js';
import { GAP_MARK } from '../../learning/questions/question.js';
import { GAP, TARGET, typography } from '../../theme.js';
import InLanguage from './InLanguage.js';
import { briefGloss } from './wording.js';

const SENTENCE_LENGTH = 18;
const SENTENCE_SIZE = 22;
// Below this the card gives up its spare room, so that four stacked choices stay in sight.
const SHORT_WINDOW = 700;

export const PROMPT_ID = 'question-prompt';

export default function PromptCard({ question, isCramped }) {
  const { prompt, promptLanguage, gloss, detail } = question;
  const cue = question.kind === 'type' && question.cue;
  const { fontScale, height } = useWindowDimensions();
  const width = useColumnWidth() - 2 * GAP;
  const start = useRef(null);
  useEffect(() => {
    startReadingAt(start.current);
  }, []);

  const isSmall = isCramped || prompt.length > SENTENCE_LENGTH;
  const largest = isSmall ? SENTENCE_SIZE : typography.prompt.fontSize;
  const hasSpeaker = promptLanguage === 'hu' && !isCramped;
  const hasNotes = Boolean(gloss || detail || cue);
  // The speaker sits in the corner: beside the notes if there are any, or else beside the prompt.
  const isBesidePrompt = hasSpeaker && !hasNotes;
  const room = isBesidePrompt ? width - 2 * TARGET : width;

  return (
    <Card
      id={PROMPT_ID}
      style={[styles.card, (isCramped || height < SHORT_WINDOW) && styles.tight]}
    >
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
        <View style={[!isCramped && styles.notes, hasSpeaker && styles.clearOfSpeaker]}>
          {Boolean(cue) && (
            <InLanguage testID="cue" language="hu" variant="heading" centred>
              {cue}
            </InLanguage>
          )}
          {Boolean(gloss) && (
            <AppText variant="strong" color="ending" centred>
              {isCramped ? briefGloss(question) : gloss}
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
          text={spellOut(prompt.replaceAll(GAP_MARK, '…'))}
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
