import { View } from 'react-native';
import { IN_HUNGARIAN } from '../../components/Hungarian.js';
import ListenButton from '../../components/ListenButton.js';
import Tap from '../../components/Tap.js';
import { spellOut } from '../../grammar/numbers/index.js';
import { RADIUS, shadow, themedStyles } from '../../theme.js';
import { SPEAKER_ROOM, TILE_PADDING } from './choiceLayout.js';
import InLanguage from './InLanguage.js';
import Verdict from './Verdict.js';

/** The speaker lies on the tile but is its sibling, so listening never answers. */
export default function ChoiceTile({
  text,
  language,
  hasSpeaker,
  isBundled,
  verdict,
  columns,
  fontSize,
  ...tap
}) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, columns === 2 ? styles.half : styles.whole]}>
      <Tap
        {...tap}
        {...(language === 'hu' && IN_HUNGARIAN)}
        testID="choice"
        style={[styles.tile, hasSpeaker && styles.clearOfSpeaker, styles[verdict]]}
      >
        <InLanguage language={language} variant="heading" centred style={{ fontSize }}>
          {text}
        </InLanguage>
        {verdict && <Verdict verdict={verdict} />}
      </Tap>
      {hasSpeaker && (
        <ListenButton isBundled={isBundled} text={spellOut(text)} style={styles.speaker} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: { justifyContent: 'center' },
  half: { flexBasis: '40%', flexGrow: 1, minHeight: 72 },
  whole: { width: '100%', minHeight: 52 },
  tile: {
    ...shadow,
    flexGrow: 1,
    padding: TILE_PADDING,
    borderRadius: RADIUS,
    backgroundColor: colors.tile,
  },
  right: { backgroundColor: colors.rightTile },
  wrong: { backgroundColor: colors.wrongTile },
  clearOfSpeaker: { paddingRight: TILE_PADDING + SPEAKER_ROOM },
  speaker: { position: 'absolute', right: TILE_PADDING },
}));
