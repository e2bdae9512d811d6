import { isInForeground, onForegroundChange } from '../device/foreground.js';
import { hasChanges, isPushDue } from '../storage/outbox.js';

const PULL_EVERY = 30_000;
// Long enough for the screen to answer a tap first, and for a burst of changes to go together.
const PUSH_AFTER = 1000;
// A review of cards, or a drill left midway, has no end but this.
const PRACTICE_OVER_AFTER = 120_000;

/** Runs the syncer's rounds while the app lives. Returns how to stop. */
export function keepInSync(store, syncStore, { check, sync }) {
  let timers = [];
  const clearTimers = () => timers.forEach(clearTimeout);
  // A database that cannot be read is for the round to report.
  const syncIf = (query) => () => store.read(query).then((isSo) => isSo && sync(), sync);
  const pullTimer = setInterval(() => isInForeground() && check(), PULL_EVERY);
  const stops = [
    store.subscribe(() => {
      clearTimers();
      if (!isInForeground()) return sync();
      timers = [
        setTimeout(syncIf(isPushDue), PUSH_AFTER),
        setTimeout(syncIf(hasChanges), PRACTICE_OVER_AFTER),
      ];
    }),
    onForegroundChange(sync),
    syncStore.subscribe(check),
  ];
  sync();
  return () => {
    clearTimers();
    clearInterval(pullTimer);
    stops.forEach((stop) => stop());
  };
}
