import { useEffect, useEffectEvent, useReducer } from 'react';

/** Deals a game once and plays it by its rules: `[state, move]`. Its end is reported once. */
export function useGame(start, play, { pool, onFinish }) {
  const [state, move] = useReducer(play, null, () => start(pool, Math.random));
  const finish = useEffectEvent(() => onFinish({ score: state.score, met: state.met }));
  useEffect(() => {
    if (state.isOver) finish();
  }, [state.isOver]);
  return [state, move];
}
