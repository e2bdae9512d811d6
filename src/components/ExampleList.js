import { StyleSheet, View } from 'react-native';
import { colors, GAP } from '../theme.js';
import AppText from './AppText.js';
import Hungarian from './Hungarian.js';
import Row from './Row.js';
import SpeakerButton from './SpeakerButton.js';

/** `examples` are `[hungarian, english]` pairs. Each gets a speaker button. */
export default function ExampleList({ examples }) {
  return (
    <View role="list" style={styles.list}>
      {examples.map(([hungarian, english]) => (
        <Row key={hungarian} role="listitem">
          <View style={styles.words}>
            <Hungarian variant="strong" color={colors.ending}>
              {hungarian}
            </Hungarian>
            <AppText variant="small">{english}</AppText>
          </View>
          <SpeakerButton text={hungarian} />
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: GAP },
  words: { flex: 1, gap: 2 },
});
