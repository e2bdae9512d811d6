import { useEffect, useRef } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Hungarian from '../../components/Hungarian.js';
import { fittedFontSize, NO_FOCUS_RING, useColumnWidth } from '../../components/layout.js';
import ListenButton from '../../components/ListenButton.js';
import { startReadingAt } from '../../device/focus';
import { GAP, shadow, SHEET_RADIUS, TARGET, themedStyles, typography } from '../../theme.js';

const PADDING = 2 * GAP;

/** The Hungarian on the front; on the back, the English and the notes under it. */
export default function Flashcard({ word, isFlipped, onFlip }) {
  const styles = useStyles();
  const width = useColumnWidth() - 2 * PADDING;
  const { fontScale } = useWindowDimensions();
  const fontSize = fittedFontSize(word.hu, width, typography.prompt.fontSize, fontScale);
  const side = useRef(null);
  const upperSide = { ref: side, tabIndex: -1 };

  // The button that brought this side up has gone, so a screen reader or keyboard goes on from here.
  useEffect(() => {
    startReadingAt(side.current);
  }, [isFlipped]);

  return (
    <View style={[styles.card, isFlipped && styles.back]}>
      {/* Not one control: a screen reader reads each side in its language, and has Show answer. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={isFlipped ? null : onFlip}
        style={styles.face}
      >
        <Hungarian
          variant="prompt"
          centred
          style={[NO_FOCUS_RING, { fontSize }]}
          {...(!isFlipped && upperSide)}
        >
          {word.hu}
        </Hungarian>
        {isFlipped && (
          <AppText
            variant="heading"
            color="ending"
            centred
            style={[NO_FOCUS_RING, styles.english]}
            {...upperSide}
          >
            {word.en}
          </AppText>
        )}
        {isFlipped && Boolean(word.notes) && <AppText centred>{word.notes}</AppText>}
        <AppText aria-hidden variant="small" color="mutedText" centred>
          {isFlipped ? 'Swipe to rate, or choose below' : 'Tap to flip'}
        </AppText>
      </Pressable>
      <ListenButton text={word.hu} isBundled={!word.source} style={styles.speaker} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...shadow, flexGrow: 1, borderRadius: SHEET_RADIUS, backgroundColor: colors.card },
  back: { backgroundColor: colors.sheet },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: GAP,
    paddingHorizontal: PADDING,
    paddingVertical: TARGET + GAP,
  },
  english: { fontSize: 22 },
  speaker: { position: 'absolute', right: GAP, bottom: GAP },
}));
