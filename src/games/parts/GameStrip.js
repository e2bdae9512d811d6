import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import { GAP, themedStyles } from '../../theme.js';
import { pop } from './effects.js';
import Motion from './Motion.js';

/** How far the game is, with its score. `lives` is `{ left, total }`; it and `seconds` are optional. */
export default function GameStrip({ stage, score, lives, seconds }) {
  const styles = useStyles();
  return (
    <Card tone="header" style={styles.strip}>
      <AppText variant="label" color="onFill" style={styles.stage}>
        {stage}
      </AppText>
      {lives && (
        <Row accessible role="img" aria-label={`Lives: ${lives.left}`} style={styles.lives}>
          {Array.from({ length: lives.total }, (_, life) => (
            <Icon
              key={life}
              name={life < lives.left ? 'heart' : 'heart-outline'}
              size={18}
              color="heart"
            />
          ))}
        </Row>
      )}
      {seconds !== undefined && (
        <Row accessible role="img" aria-label={`Seconds left: ${seconds}`} style={styles.pill}>
          <Icon name="timer-outline" size={16} color="onFill" />
          <AppText variant="strong" color="onFill" style={styles.figure}>
            {seconds}
          </AppText>
        </Row>
      )}
      <View accessible role="img" aria-label={`Score: ${score}`}>
        <Motion effect={score > 0 ? pop : null} cue={score} style={styles.pill}>
          <Icon name="star" size={16} color="highlight" />
          <AppText variant="strong" color="onFill" style={styles.figure}>
            {score}
          </AppText>
        </Motion>
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, padding: 6 },
  stage: { flexGrow: 1, marginLeft: GAP - 4 },
  lives: { gap: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 8,
    backgroundColor: colors.pill,
  },
  figure: { fontVariant: ['tabular-nums'] },
}));
