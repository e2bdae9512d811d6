/** Gives `inTurn(work)`, which runs each piece of work after the one before, even if that failed. */
export function takeTurns() {
  let last = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}
