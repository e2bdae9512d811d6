import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ListenButton from '../../components/ListenButton.js';
import Row from '../../components/Row.js';
import TappableText from '../../components/tappable/TappableText.js';
import TextLink from '../../components/TextLink.js';
import Title from '../../components/Title.js';
import { useReadAloud } from '../../state/useReadAloud.js';
import { RADIUS, themedStyles } from '../../theme.js';

/** Heard line by line or whole, with the line being said marked. */
export default function LessonDialogue({ scene, lines }) {
  const styles = useStyles();
  const turns = useMemo(() => lines.map(([speaker, hu, en]) => ({ speaker, hu, en })), [lines]);
  const { canSpeak, heard, start, stop } = useReadAloud(turns);
  const [showsEnglish, setShowsEnglish] = useState(true);
  useEffect(() => () => void stop(), [stop]);

  return (
    <>
      <Title>Dialogue</Title>
      <AppText>{scene}</AppText>
      <Button
        kind="secondary"
        icon={heard ? 'stop' : 'play'}
        label={heard ? 'Stop' : 'Play it all'}
        disabled={!canSpeak}
        onPress={() => (heard ? stop() : start())}
      />
      <View role="list">
        {turns.map((turn, at) => (
          <Row key={at} role="listitem" style={[styles.turn, turn === heard && styles.heard]}>
            <View style={styles.words}>
              <AppText variant="label" color="mutedText">
                {turn.speaker}
              </AppText>
              <TappableText en={turn.en} variant="strong" color="ending">
                {turn.hu}
              </TappableText>
              {showsEnglish && <AppText variant="small">{turn.en}</AppText>}
            </View>
            <ListenButton isBundled text={turn.hu} />
          </Row>
        ))}
      </View>
      <TextLink
        label={showsEnglish ? 'Hide the English' : 'Show the English'}
        style={styles.link}
        onPress={() => setShowsEnglish(!showsEnglish)}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  turn: { padding: 6, marginHorizontal: -6, borderRadius: RADIUS },
  heard: { backgroundColor: colors.hintTile },
  words: { flex: 1, gap: 2 },
  link: { alignSelf: 'center' },
}));
