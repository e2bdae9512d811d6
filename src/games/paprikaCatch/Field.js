import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { Animated, Easing, View } from 'react-native';
import { IN_HUNGARIAN } from '../../components/Hungarian.js';
import Icon from '../../components/Icon.js';
import { useColumnWidth } from '../../components/layout.js';
import Tap from '../../components/Tap.js';
import { useReduceMotion } from '../../state/DeviceProvider.js';
import { RADIUS, themedStyles } from '../../theme.js';
import { clamp } from '../parts/board.js';
import DragArea from '../parts/DragArea.js';
import { through, useNativeDriver } from '../parts/effects.js';
import Paprika, { PAPRIKA_HEIGHT } from './Paprika.js';
import { LANES } from './rules.js';

const BASKET_SIZE = 64;
const HANGING = 0.4;

function markOf({ last, lane }, { forms, answer }, place) {
  if (!last) return null;
  if (forms[place] === answer) return 'right';
  return place === lane ? 'wrong' : 'passed';
}

/** Three lanes of paprikas over the basket. Without the clock they hang still. */
export default function Field({ state, isTimed, isFalling, onMove }) {
  const styles = useStyles();
  const { index, lane, last } = state;
  const wave = state.waves[index];
  const reduceMotion = useReduceMotion();
  const laneWidth = useColumnWidth() / LANES;
  const [skyHeight, setSkyHeight] = useState(PAPRIKA_HEIGHT);
  const [fall] = useState(() => new Animated.Value(0));
  const [basket] = useState(() => new Animated.Value(lane));
  const isLanded = last !== null;

  // The rules keep the time; the picture takes up from there after each pause.
  const animateFall = useEffectEvent(() => {
    const timing = (duration, easing) =>
      Animated.timing(fall, { toValue: 1, duration, easing, useNativeDriver }).start();
    if (isLanded) return reduceMotion ? fall.stopAnimation() : timing(180, Easing.quad);
    fall.setValue(isTimed ? state.elapsed / wave.fallTime : HANGING);
    if (isFalling) timing(wave.fallTime - state.elapsed, Easing.linear);
  });
  useLayoutEffect(() => {
    animateFall();
  }, [index, isTimed, isFalling, isLanded]);

  useEffect(() => {
    const duration = reduceMotion ? 0 : 120;
    Animated.timing(basket, { toValue: lane, duration, useNativeDriver }).start();
  }, [basket, lane, reduceMotion]);

  const steer = ({ x }) =>
    onMove({ type: 'steer', lane: clamp(Math.floor(x / laneWidth), 0, LANES - 1) });
  const drop = { transform: [{ translateY: through(fall, 0, skyHeight - PAPRIKA_HEIGHT) }] };
  const slide = { transform: [{ translateX: through(basket, 0, laneWidth) }] };

  return (
    <View style={styles.field}>
      <View style={styles.sky} onLayout={(event) => setSkyHeight(event.nativeEvent.layout.height)}>
        {wave.forms.map((form, place) => (
          <Tap
            key={place}
            {...IN_HUNGARIAN}
            disabled={isLanded}
            style={[styles.lane, place > 0 && styles.divided]}
            onPress={() => onMove({ type: 'catch', lane: place })}
          >
            <Animated.View style={drop}>
              <Paprika
                form={form}
                mark={markOf(state, wave, place)}
                width={Math.min(laneWidth - 6, 130)}
              />
            </Animated.View>
          </Tap>
        ))}
      </View>
      <DragArea isEnabled={isTimed} onTouch={steer} onMove={steer} style={styles.ground}>
        <Animated.View style={[styles.basket, { width: laneWidth }, slide]}>
          <Icon name="basket" size={BASKET_SIZE} color="highlight" />
        </Animated.View>
      </DragArea>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { flexGrow: 1, overflow: 'hidden', borderRadius: RADIUS, backgroundColor: colors.tile },
  sky: { flexGrow: 1, minHeight: 1.25 * PAPRIKA_HEIGHT, flexDirection: 'row' },
  lane: { flex: 1, alignItems: 'center', justifyContent: 'flex-start' },
  divided: { borderLeftWidth: 1, borderColor: colors.taskPage },
  ground: { backgroundColor: colors.rightFill },
  basket: { alignItems: 'center', pointerEvents: 'none' },
}));
