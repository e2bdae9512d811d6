import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import TextLink from '../../components/TextLink.js';
import { isFreePlay } from '../../learning/streak.js';
import { useStreak } from '../../state/StreakProvider.js';
import { HOW_TO_EARN } from './TokenBanner.js';

// The last taps of a game must not land on Play again and spend a token.
const SETTLING_TIME = 600;

export default function PlayButtons({ isReplay, offersClock, onPlay }) {
  const navigation = useNavigation();
  const streak = useStreak();
  const [isSettling, setIsSettling] = useState(isReplay);
  const isFree = isFreePlay(streak);

  useEffect(() => {
    if (!isReplay) return;
    const timer = setTimeout(() => setIsSettling(false), SETTLING_TIME);
    return () => clearTimeout(timer);
  }, [isReplay]);

  if (!isFree && streak.gameTokens === 0) {
    return (
      <>
        <AppText centred>{HOW_TO_EARN}</AppText>
        <Button
          label="Choose a drill"
          disabled={isSettling}
          onPress={() => navigation.navigate('DrillSetup')}
        />
      </>
    );
  }

  const price = isFree ? 'free' : '1 token';
  const label = `${isReplay ? 'Play again' : 'Play'} · ${price}`;
  return (
    <>
      {offersClock && (
        <TextLink
          label={`Play without the clock · ${price}`}
          disabled={isSettling}
          style={styles.link}
          onPress={() => onPlay(false)}
        />
      )}
      <Button label={label} icon="play" disabled={isSettling} onPress={() => onPlay(true)} />
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center', marginVertical: -8 },
});
