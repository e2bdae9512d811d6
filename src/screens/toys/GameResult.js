import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Badge from '../../components/Badge.js';
import Card from '../../components/Card.js';
import Heading from '../../components/Heading.js';
import Hungarian from '../../components/Hungarian.js';
import Row from '../../components/Row.js';
import Title from '../../components/Title.js';
import { useAnnouncement } from '../../games/parts/useAnnouncement.js';
import { GAP, SHEET_RADIUS, themedStyles } from '../../theme.js';
import GameEmblem from './GameEmblem.js';

export default function GameResult({ game, result, best }) {
  const styles = useStyles();
  const { isBest, met } = result;
  const title = isBest ? 'New best!' : 'Finished';
  const score = game.describeScore(result.score);
  useAnnouncement(`Score: ${score}.${isBest ? ' A new best.' : ''}`);
  return (
    <>
      <Card tone="sheet" style={styles.sheet}>
        {isBest ? (
          <GameEmblem icon="trophy" tone="hintTile" ink="ending" />
        ) : (
          <GameEmblem icon={game.icon} />
        )}
        <Title centred>{title}</Title>
        <AppText variant="prompt" color="ending" centred style={styles.score}>
          {score}
        </AppText>
        {best > 0 && !isBest && (
          <Row style={styles.best}>
            <Badge icon="trophy" label={`Best: ${game.describeScore(best)}`} />
          </Row>
        )}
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
