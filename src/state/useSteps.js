import { useEffect } from 'react';

const BETWEEN_STEPS_MS = 30;

/** Runs each of a memoised list of steps in a turn of its own, with room for a key or a tap between. */
export function useSteps(steps) {
  useEffect(() => {
    let timer;
    function next(at) {
      if (at === steps.length) return;
      timer = setTimeout(() => {
        steps[at]();
        next(at + 1);
      }, BETWEEN_STEPS_MS);
    }
    next(0);
    return () => clearTimeout(timer);
  }, [steps]);
}
