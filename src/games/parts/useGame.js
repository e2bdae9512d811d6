import { useCallback, useEffect, useEffectEvent, useReducer, useRef } from 'react';
import { DOUBLE_TAP_MS } from '../../theme.js';

// These come from a clock or a sliding finger, and not from a tap.
const CONTINUOUS = ['tick', 'steer'];
// A word can have the same letter twice running.
const KEYSTROKES = ['type', 'erase'];

/** `dispatch`, less the second half of a double tap: a move that at once repeats the one before. */
function useSingleTaps(dispatch) {
  const previous = useRef({});
  return useCallback(
    (move) => {
      if (CONTINUOUS.includes(move.type)) return dispatch(move);
      const tap = { name: JSON.stringify(move), time: performance.now() };
      const { name, time } = previous.current;
      const isRepeat = tap.name === name && tap.time - time < DOUBLE_TAP_MS;
      if (isRepeat && !KEYSTROKES.includes(move.type)) return;
      previous.current = tap;
      dispatch(move);
    },
    [dispatch],
  );
}

/**
 * Deals a game once and plays it by its rules: `[state, move, progress]`, the last for `Verdict`.
 * `onDecided` is given the final state as soon as only Finish is left, and `onFinish` follows that.
 */
export function useGame(start, play, { pool, onDecided, onFinish }) {
  const [state, dispatch] = useReducer(play, null, () => start(pool, Math.random));
  const afterNext = play(state, { type: 'next' });
  const isLast = afterNext.isOver;

  const decide = useEffectEvent(() => onDecided(afterNext));
  useEffect(() => {
    if (isLast) decide();
  }, [isLast]);

  const finish = useEffectEvent(() => onFinish());
  useEffect(() => {
    if (state.isOver) finish();
  }, [state.isOver]);

  return [state, useSingleTaps(dispatch), { answers: state.answers, isLast }];
}
