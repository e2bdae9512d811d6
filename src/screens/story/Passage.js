import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Hungarian from '../../components/Hungarian.js';
import ListenButton from '../../components/ListenButton.js';
import Row from '../../components/Row.js';
import { spokenOf } from '../../learning/story/phrases.js';
import { useColors } from '../../theme.js';

const INFLECTED = ['place', 'number'];

const partsOf = ({ sentences, hu }) =>
  sentences?.flatMap(({ parts }, at) => (at > 0 ? [{ text: ' ' }, ...parts] : parts)) ?? [
    { text: hu },
  ];

/** Hungarian to say, with its numbers in words, its English and a speaker. It is never read for marks. */
export default function Passage({ passage, variant = 'strong', isBundled }) {
  const colors = useColors();
  const spoken = spokenOf(passage);
  return (
    <Row>
      <View style={styles.words}>
        <Hungarian variant={variant}>
          {partsOf(passage).map(({ text, kind }, at) =>
            INFLECTED.includes(kind) ? (
              <Hungarian key={at} style={{ color: colors.ending }}>
                {text}
              </Hungarian>
            ) : (
              text
            ),
          )}
        </Hungarian>
        {/\d/.test(passage.hu) && <Hungarian variant="small">{spoken}</Hungarian>}
        {Boolean(passage.en) && (
          <AppText variant="small" color="mutedText">
            {passage.en}
          </AppText>
        )}
      </View>
      <ListenButton text={spoken} isBundled={isBundled} />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
});
