import { useEffect, useEffectEvent, useRef } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Hungarian from '../../components/Hungarian.js';
import { fittedFontSize, NO_FOCUS_RING, useColumnWidth } from '../../components/layout.js';
import ListenButton from '../../components/ListenButton.js';
import Row from '../../components/Row.js';
import { startReadingAt } from '../../device/focus';
import { clueTo } from '../../learning/meanings.js';
import { useSpeech } from '../../state/SpeechProvider.js';
import { useSettings } from '../../state/useSettings.js';
import { GAP, shadow, SHEET_RADIUS, themedStyles, typography } from '../../theme.js';

const PADDING = 2 * GAP;

/**
 * The `front` is the Hungarian, the English or only the sound. The back has both languages, the
 * notes and the example, over the children.
 */
export default function Flashcard({ face, front, isFlipped, onFlip, children }) {
  const styles = useStyles();
  const width = useColumnWidth() - 2 * PADDING;
  const { fontScale } = useWindowDimensions();
  const { speak } = useSpeech();
  const [{ speaksCards }] = useSettings();
  const fontSize = fittedFontSize(face.hu, width, typography.prompt.fontSize, fontScale);
  const isBundled = !face.source;
  const mayBeHeard = isFlipped || front !== 'en';
  const side = useRef(null);
  const answer = front === 'hu' ? 'en' : 'hu';
  const upperSide = { ref: side, tabIndex: -1 };
  const first = isFlipped ? answer : front;

  // The button that brought this side up has gone, so a screen reader or keyboard goes on from here.
  useEffect(() => {
    startReadingAt(side.current);
  }, [isFlipped]);

  const say = useEffectEvent(() => speak(face.hu, { isBundled }));
  const speaksNow = mayBeHeard && (speaksCards || front === 'ear');
  useEffect(() => {
    if (speaksNow) say();
  }, [speaksNow]);

  return (
    <View style={[styles.card, isFlipped && styles.back]}>
      {/* Not one control: a screen reader reads each side in its language, and has Show answer. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={isFlipped ? null : onFlip}
        style={styles.face}
      >
        {front === 'ear' && !isFlipped && (
          <AppText variant="heading" centred style={NO_FOCUS_RING} {...upperSide}>
            What do you hear?
          </AppText>
        )}
        {(isFlipped || front === 'hu') && (
          <Hungarian
            variant="prompt"
            centred
            style={[NO_FOCUS_RING, { fontSize }]}
            {...(first === 'hu' && upperSide)}
          >
            {face.hu}
          </Hungarian>
        )}
        {(isFlipped || front === 'en') && (
          <AppText
            variant="heading"
            color="ending"
            centred
            style={[NO_FOCUS_RING, styles.english]}
            {...(first === 'en' && upperSide)}
          >
            {isFlipped ? face.en : clueTo(face)}
          </AppText>
        )}
        {isFlipped && face.notes !== '' && <AppText centred>{face.notes}</AppText>}
        {isFlipped && face.example && (
          <View>
            <Hungarian variant="strong" centred>
              {face.example.hu}
            </Hungarian>
            <AppText variant="small" color="mutedText" centred>
              {face.example.en}
            </AppText>
          </View>
        )}
        <AppText aria-hidden variant="small" color="mutedText" centred>
          {isFlipped ? 'Swipe to rate, or choose below' : 'Tap to flip'}
        </AppText>
      </Pressable>
      <Row style={styles.foot}>
        <Row wrap style={styles.links}>
          {isFlipped && children}
        </Row>
        {mayBeHeard && (
          <ListenButton
            text={face.hu}
            isBundled={isBundled}
            label={front === 'ear' && !isFlipped ? 'Hear it again' : undefined}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...shadow, flexGrow: 1, borderRadius: SHEET_RADIUS, backgroundColor: colors.card },
  back: { backgroundColor: colors.sheet },
  face: { flexGrow: 1, justifyContent: 'center', gap: GAP, padding: PADDING, paddingBottom: 0 },
  english: { fontSize: 22 },
  foot: { padding: GAP, paddingLeft: 1.5 * GAP },
  links: { flex: 1, rowGap: 0, columnGap: 1.5 * GAP },
}));
