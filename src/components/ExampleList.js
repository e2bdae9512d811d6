import { StyleSheet, View } from 'react-native';
import { GAP } from '../theme.js';
import AppText from './AppText.js';
import Row from './Row.js';
import ListenButton from './ListenButton.js';
import TappableText from './tappable/TappableText.js';

/** `examples` are `[hungarian, english]` pairs. Each can be heard, and its words tapped. */
export default function ExampleList({ examples }) {
  return (
    <View role="list" style={styles.list}>
      {examples.map(([hungarian, english]) => (
        <Row key={hungarian} role="listitem">
          <View style={styles.words}>
            <TappableText en={english} variant="strong" color="ending">
              {hungarian}
            </TappableText>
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
