import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Hungarian from '../../components/Hungarian.js';
import ListenButton from '../../components/ListenButton.js';
import Row from '../../components/Row.js';
import TappableWords from '../../components/tappable/TappableWords.js';
import { PickContext } from '../../components/tappable/WordTaps.js';
import { piecesOf } from '../../learning/reader/layout.js';
import { spokenOf } from '../../learning/story/phrases.js';
import { useColors } from '../../theme.js';

const isInflected = ({ kind }) => ['place', 'number'].includes(kind);

const partsOf = ({ sentences, hu }) =>
  sentences?.flatMap(({ parts }, at) => (at > 0 ? [{ text: ' ' }, ...parts] : parts)) ?? [
    { text: hu },
  ];

/** Its places and numbers stand out. Inside WordTaps each word can be tapped. */
function Words({ passage, isBundled }) {
  const colors = useColors();
  const isTappable = useContext(PickContext) !== null;
  const parts = partsOf(passage);
  if (isTappable) {
    const stressed = parts
      .filter(isInflected)
      .flatMap(({ text }) => piecesOf(text).map(({ word }) => word));
    return <TappableWords hu={passage.hu} en={passage.en} isOwn={!isBundled} stressed={stressed} />;
  }
  return parts.map((part, at) =>
    isInflected(part) ? (
      <Hungarian key={at} style={{ color: colors.ending }}>
        {part.text}
      </Hungarian>
    ) : (
      part.text
    ),
  );
}

/** Hungarian to say, with its numbers in words, its English and a speaker. It is never read for marks. */
export default function Passage({ passage, variant = 'strong', isBundled }) {
  const spoken = spokenOf(passage);
  return (
    <Row>
      <View style={styles.words}>
        <Hungarian variant={variant}>
          <Words passage={passage} isBundled={isBundled} />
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
