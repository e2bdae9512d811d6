import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Finale from '../../components/artwork/Finale.js';
import Badge from '../../components/Badge.js';
import Card from '../../components/Card.js';
import Heading from '../../components/Heading.js';
import Hungarian from '../../components/Hungarian.js';
import Reaction from '../../components/Reaction.js';
import Row from '../../components/Row.js';
import Title from '../../components/Title.js';
import { useAnnouncement } from '../../games/parts/useAnnouncement.js';
import { usePresentation } from '../../state/usePresentation.js';
import { GAP, SHEET_RADIUS, themedStyles } from '../../theme.js';
import GameEmblem from './GameEmblem.js';

function headingOf(game, { timeLeft, lives }, isBest) {
  if (timeLeft === 0) return { title: 'Time’s up', icon: 'timer' };
  if (lives === 0) return { title: 'Three misses', icon: 'heart-dislike' };
  if (isBest) return { title: 'New best!', icon: 'trophy', tone: 'hintTile', ink: 'ending' };
  return { title: 'Finished', icon: game.icon };
}

/** `end` is the game's final state, and `best` the best before it. */
export default function GameResult({ game, end, best, isBest }) {
  const styles = useStyles();
  const { met } = end;
  const { title, ...emblem } = headingOf(game, end, isBest);
  const score = game.describeScore(end.score);
  const isKnown = isBest !== undefined;
  const presentation = usePresentation(
    isKnown ? [{ type: 'gameOver', score: end.score, isBest }] : [],
  );
  const bestNote = isBest ? 'A new best' : best > 0 && `Best: ${game.describeScore(best)}`;
  const spoken = `${end.timeLeft === 0 ? `${title}. ` : ''}Score: ${score}.${isBest ? ' A new best.' : ''}`;
  useAnnouncement(isKnown ? spoken : '', presentation?.line);
  return (
    <>
      {presentation && <Finale presentation={presentation} />}
      <Card tone="sheet" style={styles.sheet}>
        <GameEmblem {...emblem} />
        <Title centred>{title}</Title>
        <AppText variant="prompt" color="ending" centred style={styles.score}>
          {score}
        </AppText>
        {game.describeSum && (
          <AppText centred color="mutedText">
            {game.describeSum(end)}
          </AppText>
        )}
        {bestNote && emblem.icon !== 'trophy' && (
          <Row style={styles.best}>
            <Badge icon="trophy" label={bestNote} />
          </Row>
        )}
        {presentation && <Reaction presentation={presentation} />}
      </Card>
      {met.length > 0 && (
        <>
          <Heading>Words you met</Heading>
          <Card role="list" tabIndex={0} style={styles.words}>
            {met.map(({ hu, en, form }, index) => (
              <View
                key={index}
                accessible
                role="listitem"
                style={[styles.word, index > 0 && styles.ruled]}
              >
                <Hungarian variant="strong" style={styles.text}>
                  {form ? `${hu} → ${form}` : hu}
                </Hungarian>
                <AppText color="mutedText" style={styles.text}>
                  {en}
                </AppText>
              </View>
            ))}
          </Card>
        </>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: { gap: 6, padding: 1.6 * GAP, borderRadius: SHEET_RADIUS },
  score: { fontSize: 44 },
  best: { justifyContent: 'center' },
  words: { gap: 0, paddingVertical: 4 },
  word: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP, paddingVertical: 8 },
  ruled: { borderTopWidth: 1, borderColor: colors.disabled },
  text: { maxWidth: '100%' },
}));
