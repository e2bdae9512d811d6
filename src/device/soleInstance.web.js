export const LOCK = 'ragozo';
const untilTabCloses = new Promise(() => {});
let holding;

// A reload overlaps the page that it replaces for a moment, which is no second tab.
const GRACE = 500;

/** Resolves once no other tab has the app open, calling `onWait` if one has. */
export function becomeSoleInstance(onWait) {
  if (!navigator.locks) {
    return Promise.reject(new Error('The page must be served over HTTPS or from localhost.'));
  }
  holding ??= new Promise((resolve, reject) => {
    const timer = setTimeout(onWait, GRACE);
    const hold = () => {
      clearTimeout(timer);
      resolve();
      return untilTabCloses;
    };
    navigator.locks.request(LOCK, hold).catch(reject);
  });
  return holding;
}
