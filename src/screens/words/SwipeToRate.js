import { useState } from 'react';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import AppText from '../../components/AppText.js';
import { RATINGS } from '../../learning/scheduling.js';
import { useReduceMotion } from '../../state/DeviceProvider.js';
import { GAP, RADIUS, themedStyles, useColors } from '../../theme.js';
import { RATING_LOOKS } from './ratingLooks.js';

const SWIPE_LENGTH = 80;
const SLACK = 12;
const AT_REST = { x: 0, y: 0 };

/** The rating that a drag gives if it ends here: none if it is short. */
function ratingFor({ x, y }) {
  const lengthTowards = (rating) => {
    const [across, down] = RATING_LOOKS[rating].way;
    return x * across + y * down;
  };
  const [nearest] = [...RATINGS].sort((a, b) => lengthTowards(b) - lengthTowards(a));
  return lengthTowards(nearest) >= SWIPE_LENGTH ? nearest : null;
}

/** Lets a card be dragged to a rating. With `sidewaysOnly`, up and down are left for scrolling. */
export default function SwipeToRate({ enabled, sidewaysOnly, onRate, children }) {
  const colors = useColors();
  const styles = useStyles();
  const reduceMotion = useReduceMotion();
  const [offset] = useState(() => new Animated.ValueXY(AT_REST));
  const [pending, setPending] = useState(null);
  const dragOf = (event) => ({ x: event.translationX, y: sidewaysOnly ? 0 : event.translationY });

  const pan = Gesture.Pan()
    .withTestId('swipe')
    .runOnJS(true)
    .enabled(enabled)
    .activeOffsetX([-SLACK, SLACK])
    .onUpdate((event) => {
      offset.setValue(dragOf(event));
      setPending(ratingFor(dragOf(event)));
    })
    .onEnd((event, isReleased) => {
      const rating = isReleased && ratingFor(dragOf(event));
      if (rating) onRate(rating);
    })
    .onFinalize(() => {
      setPending(null);
      if (reduceMotion) offset.setValue(AT_REST);
      else Animated.spring(offset, { toValue: AT_REST, useNativeDriver: false }).start();
    });
  if (!sidewaysOnly) pan.activeOffsetY([-SLACK, SLACK]);

  // A browser's detector reads `touchAction` only when it mounts.
  const touchAction = sidewaysOnly ? 'pan-y' : 'none';

  return (
    <GestureDetector key={touchAction} gesture={pan} touchAction={touchAction}>
      <Animated.View style={[styles.card, { transform: offset.getTranslateTransform() }]}>
        {children}
        {pending && (
          <View style={[styles.stamp, { backgroundColor: colors[RATING_LOOKS[pending].tone] }]}>
            <AppText variant="heading">{RATING_LOOKS[pending].label}</AppText>
          </View>
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexGrow: 1 },
  stamp: {
    position: 'absolute',
    top: 2 * GAP,
    alignSelf: 'center',
    paddingHorizontal: 2 * GAP,
    paddingVertical: GAP / 2,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: RADIUS,
    pointerEvents: 'none',
  },
}));
