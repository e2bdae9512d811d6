import { View } from 'react-native';
import Badge from '../../components/Badge.js';
import Card from '../../components/Card.js';
import RichText from '../../components/RichText.js';
import Row from '../../components/Row.js';
import Title from '../../components/Title.js';
import { GAP, SHEET_RADIUS, themedStyles } from '../../theme.js';
import GameEmblem from './GameEmblem.js';

export default function GameInstructions({ game, best, isTimed }) {
  const styles = useStyles();
  const isUntimed = Boolean(game.clockTips) && !isTimed;
  const tips = game.tips.concat(game.clockTips?.[isTimed ? 'timed' : 'untimed'] ?? []);
  return (
    <Card style={styles.sheet}>
      <GameEmblem icon={game.icon} />
      <Title centred>{game.aim}</Title>
      {tips.map((tip) => (
        <Row key={tip} style={styles.tip}>
          <View style={styles.bullet} />
          <RichText style={styles.text}>{tip}</RichText>
        </Row>
      ))}
      {(best > 0 || isUntimed) && (
        <Row wrap style={styles.badges}>
          {best > 0 && <Badge icon="trophy" label={`Best: ${game.describeScore(best)}`} />}
          {isUntimed && <Badge icon="pause" tone="menu" label="Turn by turn, with no clock" />}
        </Row>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: { marginVertical: 'auto', gap: 1.4 * GAP, padding: 2 * GAP, borderRadius: SHEET_RADIUS },
  tip: { alignItems: 'flex-start' },
  bullet: { width: 6, height: 6, marginTop: 7, borderRadius: 3, backgroundColor: colors.accent },
  text: { flex: 1 },
  badges: { justifyContent: 'center' },
}));
