import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { partPageId } from '../learning/partPages.js';
import { RADIUS, themedStyles } from '../theme.js';
import AppText from './AppText.js';
import Hungarian from './Hungarian.js';
import Row from './Row.js';
import Tap from './Tap.js';

const WIDEST_MEANING = 110;

/** A part that has a page to open is underlined. */
function Part({ part: { text, role, meaning }, onOpen }) {
  const styles = useStyles();
  const maxWidth = WIDEST_MEANING * useWindowDimensions().fontScale;
  const words = (
    <>
      <Hungarian
        variant="heading"
        color={role === 'stem' ? 'text' : 'ending'}
        centred
        style={onOpen && styles.link}
      >
        {text}
      </Hungarian>
      {Boolean(meaning) && `${meaning}-` !== text && (
        <AppText centred style={[styles.meaning, { maxWidth }]}>
          {meaning}
        </AppText>
      )}
    </>
  );
  return onOpen ? (
    <Tap role="link" onPress={onOpen} style={styles.part}>
      {words}
    </Tap>
  ) : (
    <View style={styles.part}>{words}</View>
  );
}

/**
 * A form taken apart: each of a `reading`'s `parts` over its meaning, leading to its reference page.
 * A + joins those of one word. `onLeave` comes before a page opens.
 */
export default function ReadingParts({ parts, reading, onLeave }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isJoined = (at) => at > 0 && parts[at - 1].role !== 'space';

  function opener(part) {
    const pageId = partPageId(part, reading);
    if (!pageId) return undefined;
    return () => {
      onLeave?.();
      navigation.push('Topic', { pageId });
    };
  }

  return (
    <Row wrap role="list" aria-label="Parts" style={styles.parts}>
      {parts.map(
        (part, at) =>
          part.role !== 'space' && (
            <Row key={at} role="listitem" style={styles.item}>
              {isJoined(at) && <AppText aria-hidden>+</AppText>}
              <Part part={part} onOpen={opener(part)} />
            </Row>
          ),
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  parts: { justifyContent: 'center' },
  item: { flexGrow: 1, maxWidth: '100%', gap: 6 },
  part: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'flex-start',
    padding: 6,
    borderRadius: RADIUS,
    backgroundColor: colors.tile,
  },
  link: { textDecorationLine: 'underline' },
  meaning: { alignSelf: 'center', fontSize: 13 },
}));
