import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge.js';
import Card from '../../components/Card.js';
import RichText from '../../components/RichText.js';
import Row from '../../components/Row.js';
import Title from '../../components/Title.js';
import { colors, GAP, SHEET_RADIUS } from '../../theme.js';
import GameEmblem from './GameEmblem.js';

export default function GameInstructions({ game, best, isUntimed }) {
  return (
    <Card style={styles.sheet}>
      <GameEmblem icon={game.icon} />
      <Title centred>{game.aim}</Title>
      {game.tips.map((tip) => (
        <Row key={tip} style={styles.tip}>
          <View style={styles.bullet} />
          <RichText style={styles.text}>{tip}</RichText>
        </Row>
      ))}
      {(best > 0 || isUntimed) && (
        <Row wrap style={styles.badges}>
          {best > 0 && <Badge icon="trophy" label={`Best: ${game.describeScore(best)}`} />}
          {isUntimed && <Badge icon="pause" tone="navy" label="Turn by turn, with no clock" />}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sheet: { marginVertical: 'auto', gap: 1.4 * GAP, padding: 2 * GAP, borderRadius: SHEET_RADIUS },
  tip: { alignItems: 'flex-start' },
  bullet: { width: 6, height: 6, marginTop: 7, borderRadius: 3, backgroundColor: colors.rust },
  text: { flex: 1 },
  badges: { justifyContent: 'center' },
});
