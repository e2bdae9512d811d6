import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import { counted } from '../../components/counted.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import { daysToFreePlay, FREE_PLAY_STREAK, isFreePlay } from '../../learning/streak.js';
import { useStreak } from '../../state/StreakProvider.js';

export const HOW_TO_EARN = 'Pass a drill or a lesson to earn a token.';

export default function TokenBanner() {
  const streak = useStreak();
  const isFree = isFreePlay(streak);
  return (
    <Card tone="banner" style={styles.banner}>
      <Row style={styles.figures}>
        <Row style={styles.tokens}>
          <Icon name={isFree ? 'infinite' : 'ticket'} size={24} color="onFill" />
          <AppText variant="strong" color="onFill" style={styles.count}>
            {isFree ? 'Free play' : counted(streak.gameTokens, 'game token')}
          </AppText>
        </Row>
        <View style={styles.streak}>
          <Row style={styles.flames}>
            {Array.from({ length: FREE_PLAY_STREAK }, (_, day) => (
              <Icon
                key={day}
                name={day < streak.current ? 'flame' : 'flame-outline'}
                size={18}
                color="onFill"
              />
            ))}
          </Row>
          <AppText variant="label" color="onFill">
            {isFree
              ? `${streak.current}-day streak`
              : `${counted(daysToFreePlay(streak), 'day')} to free play`}
          </AppText>
        </View>
      </Row>
      {!isFree && streak.gameTokens === 0 && (
        <AppText variant="small" color="onFill">
          {HOW_TO_EARN}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 6, paddingHorizontal: 10 },
  figures: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 2 },
  tokens: { flexShrink: 1, gap: 5 },
  count: { flexShrink: 1 },
  streak: { flexShrink: 1, alignItems: 'center', gap: 2 },
  flames: { gap: 0 },
});
