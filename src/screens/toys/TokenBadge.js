import { View } from 'react-native';
import Badge from '../../components/Badge.js';
import { isFreePlay } from '../../learning/streak.js';
import { useStreak } from '../../state/StreakProvider.js';

export default function TokenBadge() {
  const streak = useStreak();
  if (isFreePlay(streak)) return null;
  return (
    <View accessible role="img" aria-label={`Game tokens: ${streak.gameTokens}`}>
      <Badge icon="ticket" tone="banner" label={String(streak.gameTokens)} />
    </View>
  );
}
