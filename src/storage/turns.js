/** Gives `inTurn(work)`, which runs each piece of work after the one before, even if that failed. */
export function takeTurns() {
  let last = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}

/**
 * Gives a function that settles after a run of `work` that began later than the call. Calls made
 * while that run waits for its turn share it.
 */
export function coalesced(work, inTurn = takeTurns()) {
  let waiting = null;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = null;
      return work();
    }));
}
