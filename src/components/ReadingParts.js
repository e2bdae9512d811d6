import { View } from 'react-native';
import { RADIUS, themedStyles } from '../theme.js';
import AppText from './AppText.js';
import Hungarian from './Hungarian.js';
import Row from './Row.js';

/** A form taken apart: each of a reading's `parts` over its meaning. A + joins those of one word. */
export default function ReadingParts({ parts }) {
  const styles = useStyles();
  const isJoined = (at) => at > 0 && parts[at - 1].role !== 'space';
  return (
    <Row wrap role="list" aria-label="Parts" style={styles.parts}>
      {parts.map(
        ({ text, role, meaning }, at) =>
          role !== 'space' && (
            <Row key={at} role="listitem" style={styles.item}>
              {isJoined(at) && <AppText aria-hidden>+</AppText>}
              <View style={styles.part}>
                <Hungarian variant="heading" color={role === 'stem' ? 'text' : 'ending'} centred>
                  {text}
                </Hungarian>
                {Boolean(meaning) && `${meaning}-` !== text && (
                  <AppText centred style={styles.meaning}>
                    {meaning}
                  </AppText>
                )}
              </View>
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
    padding: 6,
    borderRadius: RADIUS,
    backgroundColor: colors.tile,
  },
  meaning: { alignSelf: 'center', maxWidth: 110, fontSize: 13 },
}));
