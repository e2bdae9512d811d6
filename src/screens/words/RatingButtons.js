import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import Tap from '../../components/Tap.js';
import { nextInterval, RATINGS } from '../../learning/scheduling.js';
import { colors, RADIUS, shadow } from '../../theme.js';
import { counted } from './counted.js';
import { RATING_LOOKS } from './ratingLooks.js';

export const RATING_HEIGHT = 72;

export default function RatingButtons({ card, onRate }) {
  return (
    <Row wrap style={styles.row}>
      {RATINGS.map((rating) => {
        const { label, color, arrow } = RATING_LOOKS[rating];
        const days = nextInterval(card, rating);
        const interval = days === 0 ? 'today' : counted(days, 'day');
        return (
          <Tap
            key={rating}
            aria-label={`${label}, ${interval}`}
            onPress={() => onRate(rating)}
            style={[styles.button, { backgroundColor: color }]}
          >
            <Icon name={arrow} size={14} color={colors.mutedText} />
            <AppText variant="strong">{label}</AppText>
            <AppText variant="small">{interval}</AppText>
          </Tap>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: {
    ...shadow,
    flexGrow: 1,
    minWidth: '22%',
    minHeight: RATING_HEIGHT,
    alignItems: 'center',
    padding: 4,
    borderRadius: RADIUS,
  },
});
