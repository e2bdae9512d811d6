import { useState } from 'react';
import { Animated, View } from 'react-native';
import { useReduceMotion } from '../../state/DeviceProvider.js';
import { shadow, SHEET_RADIUS, themedStyles } from '../../theme.js';
import DragArea from '../parts/DragArea.js';
import { pop, shake } from '../parts/effects.js';
import Motion from '../parts/Motion.js';
import { basketFlickedAt } from './rules.js';
import WordCard from './WordCard.js';

// A flick is aimed where the card would be this many seconds after it is let go.
const FOLLOW_THROUGH = 0.08;

/** The top card of the deck, which follows the finger. */
export default function FlickCard({ word, isMissed, onAim, onFlick }) {
  const styles = useStyles();
  const reduceMotion = useReduceMotion();
  const [offset] = useState(() => new Animated.ValueXY());
  const rotate = offset.x.interpolate({
    inputRange: [-200, 200],
    outputRange: ['-14deg', '14deg'],
  });

  function follow({ translationX: x, translationY: y }) {
    offset.setValue({ x, y });
    onAim(basketFlickedAt(x, y));
  }

  function release({ translationX: x, translationY: y, velocityX, velocityY }, isComplete) {
    const basket = basketFlickedAt(x + velocityX * FOLLOW_THROUGH, y + velocityY * FOLLOW_THROUGH);
    onAim(null);
    if (basket && isComplete) onFlick(basket, { x, y });
    const duration = reduceMotion ? 0 : 150;
    Animated.timing(offset, { toValue: { x: 0, y: 0 }, duration, useNativeDriver: false }).start();
  }

  return (
    <DragArea isEnabled={!isMissed} onMove={follow} onRelease={release}>
      <View style={[styles.under, styles.lowest]} />
      <View style={styles.under} />
      <Animated.View style={{ transform: [...offset.getTranslateTransform(), { rotate }] }}>
        <Motion effect={isMissed ? shake : pop}>
          <WordCard word={word} />
        </Motion>
      </Animated.View>
    </DragArea>
  );
}

const useStyles = themedStyles((colors) => ({
  under: {
    ...shadow,
    position: 'absolute',
    inset: 0,
    borderRadius: SHEET_RADIUS,
    backgroundColor: colors.sheet,
    transform: [{ rotate: '3deg' }],
  },
  lowest: { backgroundColor: colors.tile, transform: [{ rotate: '-4deg' }] },
}));
