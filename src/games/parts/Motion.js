import { useLayoutEffect, useMemo, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReduceMotion } from '../../state/DeviceProvider.js';
import { useNativeDriver } from './effects.js';

/** Plays `effect`, if there is one, on appearing and whenever it or `cue` changes. */
export default function Motion({ effect, cue, duration = 260, delay = 0, style, ...props }) {
  const reduceMotion = useReduceMotion();
  const [progress] = useState(() => new Animated.Value(1));
  const isStill = reduceMotion || !effect;
  const moving = useMemo(() => effect?.(progress), [effect, progress]);

  useLayoutEffect(() => {
    if (isStill) return;
    progress.setValue(0);
    const easing = Easing.inOut(Easing.quad);
    Animated.timing(progress, { toValue: 1, duration, delay, easing, useNativeDriver }).start();
    return () => progress.setValue(1);
  }, [progress, isStill, effect, cue, duration, delay]);

  return <Animated.View style={[style, moving]} {...props} />;
}
