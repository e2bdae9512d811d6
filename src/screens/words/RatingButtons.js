import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import { counted } from '../../components/counted.js';
import DoubleTapShield, { useShield } from '../../components/DoubleTapShield.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import Tap from '../../components/Tap.js';
import { nextInterval, RATINGS } from '../../learning/scheduling.js';
import { useToday } from '../../state/useToday.js';
import { RADIUS, shadow, useColors } from '../../theme.js';
import { RATING_LOOKS } from './ratingLooks.js';

export const RATING_HEIGHT = 72;

// In pairs, so that large text wraps them into two even rows.
const PAIRS = [RATINGS.slice(0, 2), RATINGS.slice(2)];

export default function RatingButtons({ card, onRate }) {
  const colors = useColors();
  const today = useToday();
  const raiseShield = useShield();

  function rate(rating) {
    // The next card's Show answer comes up under the finger.
    raiseShield();
    onRate(rating);
  }

  function buttonFor(rating) {
    const { label, tone, arrow } = RATING_LOOKS[rating];
    const days = nextInterval(card, rating, today);
    const interval = days === 0 ? 'today' : counted(days, 'day');
    return (
      <Tap
        key={rating}
        aria-label={`${label}, ${interval}`}
        onPress={() => rate(rating)}
        style={[styles.button, { backgroundColor: colors[tone] }]}
      >
        <Icon name={arrow} size={14} color="mutedText" />
        <AppText variant="strong">{label}</AppText>
        <AppText variant="small">{interval}</AppText>
      </Tap>
    );
  }

  return (
    <Row wrap>
      {PAIRS.map((pair) => (
        <Row key={pair[0]} wrap style={styles.pair}>
          {pair.map(buttonFor)}
        </Row>
      ))}
      <DoubleTapShield />
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { flexGrow: 1, maxWidth: '100%' },
  button: {
    ...shadow,
    flexGrow: 1,
    minWidth: 68,
    minHeight: RATING_HEIGHT,
    alignItems: 'center',
    padding: 4,
    borderRadius: RADIUS,
  },
});
