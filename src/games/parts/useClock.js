import { useEffect, useSyncExternalStore } from 'react';
import { isInForeground, onForegroundChange } from '../../device/foreground.js';
import { useReduceMotion, useScreenReader } from '../../state/DeviceProvider.js';

const TICK = 100;
// A longer gap is the device stalling, which must not cost the player any time.
const LONGEST_TICK = 500;

/** Games go turn by turn under reduced motion or a screen reader. */
export function useAllowsClock() {
  const reduceMotion = useReduceMotion();
  const screenReader = useScreenReader();
  return !reduceMotion && !screenReader;
}

/** Sends `tick` moves while wanted and the app is in front. Returns whether it is running. */
export function useClock(isWanted, move) {
  const isRunning = useSyncExternalStore(onForegroundChange, isInForeground) && isWanted;
  useEffect(() => {
    if (!isRunning) return;
    let previous = performance.now();
    const timer = setInterval(() => {
      const now = performance.now();
      move({ type: 'tick', elapsed: Math.min(now - previous, LONGEST_TICK) });
      previous = now;
    }, TICK);
    return () => clearInterval(timer);
  }, [isRunning, move]);
  return isRunning;
}
