import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { vibrate } from '../device/haptics.js';
import AppText from './AppText.js';
import Figure from './artwork/Figure.js';
import Hungarian from './Hungarian.js';
import RichText from './RichText.js';
import Row from './Row.js';

const FIGURE_SIZE = 76;
const COMPACT_SIZE = 54;
const LARGE_TEXT = 1.5;
const COMPACT_TEXT = { variant: 'small', maxFontSizeMultiplier: 1.3 };

/** What the Owl or Enthusiastic Mode makes of an event, over the children. With both off, only them. */
export default function Reaction({ presentation, isCompact, children }) {
  const { voice, line, haptic } = presentation;
  // Large text needs the whole width for a long word.
  const isStacked = useWindowDimensions().fontScale >= LARGE_TEXT && !isCompact;
  const fit = isCompact ? COMPACT_TEXT : {};

  useEffect(() => {
    if (haptic) vibrate(haptic);
  }, [haptic]);

  if (!voice) return children;
  return (
    <Row style={isStacked && styles.stacked}>
      <Figure presentation={presentation} size={isCompact ? COMPACT_SIZE : FIGURE_SIZE} />
      <View style={[styles.words, isStacked ? styles.below : styles.beside]}>
        {line && voice === 'owl' && (
          <RichText testID="owl-line" variant="strong" {...fit}>{`“${line.text}”`}</RichText>
        )}
        {line && voice === 'cheer' && (
          <View testID="cheer">
            <Hungarian
              variant="heading"
              color="accent"
              {...fit}
              style={isCompact ? styles.bold : styles.cheer}
            >
              {line.text}
            </Hungarian>
            <AppText variant="small" color="mutedText" {...fit}>
              {line.meaning}
            </AppText>
          </View>
        )}
        {children}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column' },
  words: { gap: 6 },
  beside: { flex: 1 },
  below: { alignSelf: 'stretch' },
  bold: { fontWeight: 'bold' },
  cheer: { fontSize: 20 },
});
