import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { vibrate } from '../device/haptics.js';
import { colors } from '../theme.js';
import AppText from './AppText.js';
import Figure from './artwork/Figure.js';
import Hungarian from './Hungarian.js';
import RichText from './RichText.js';
import Row from './Row.js';

const FIGURE_SIZE = 76;

/** What the Owl or Enthusiastic Mode makes of an event, over the children. With both off, only them. */
export default function Reaction({ presentation, children }) {
  const { voice, line, haptic } = presentation;

  useEffect(() => {
    if (haptic) vibrate(haptic);
  }, [haptic]);

  if (!voice) return children;
  return (
    <Row>
      <Figure presentation={presentation} size={FIGURE_SIZE} />
      <View style={styles.words}>
        {line && voice === 'owl' && (
          <RichText testID="owl-line" variant="strong">{`“${line.text}”`}</RichText>
        )}
        {line && voice === 'cheer' && (
          <View testID="cheer">
            <Hungarian variant="heading" color={colors.rust} style={styles.cheer}>
              {line.text}
            </Hungarian>
            <AppText variant="small" color={colors.mutedText}>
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
  words: { flex: 1, gap: 6 },
  cheer: { fontSize: 20 },
});
