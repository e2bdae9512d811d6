import { StyleSheet, View } from 'react-native';
import { GAP } from '../theme.js';
import AppText from './AppText.js';
import Hungarian from './Hungarian.js';
import Row from './Row.js';
import ListenButton from './ListenButton.js';

/** `examples` are `[hungarian, english]` pairs. Each gets a speaker button. */
export default function ExampleList({ examples }) {
  return (
    <View role="list" style={styles.list}>
      {examples.map(([hungarian, english]) => (
        <Row key={hungarian} role="listitem">
          <View style={styles.words}>
            <Hungarian variant="strong" color="ending">
              {hungarian}
            </Hungarian>
            <AppText variant="small">{english}</AppText>
          </View>
          <ListenButton isBundled text={hungarian} />
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: GAP },
  words: { flex: 1, gap: 2 },
});
