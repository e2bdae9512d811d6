// The browser's history has an entry for each place on the trail, which holds the trail up to it.
// An address is the URL's hash, so that any static server and any folder will do.
// React Navigation's own linking reads no hash, and puts no entry for Home under a link.

let shown = [];
let shownUrl = null;
let isTravelling = false;

const urlOf = (address) =>
  location.origin + location.pathname + (address === '/' ? '' : `#${address}`);
const depthNow = () => history.state?.depth ?? 1;

/** The current entry: its `address`, and its `trail` unless it is a link that has just been opened. */
export const openedAt = () => ({
  address: location.hash.slice(1) || '/',
  trail: history.state?.trail,
});

function travel(steps) {
  isTravelling = true;
  history.go(steps);
}

function write(method, depth) {
  const trail = shown.slice(0, depth).map(({ place }) => place);
  history[method]({ depth, trail }, '', urlOf(shown[depth - 1].address));
  shownUrl = location.href;
}

function catchUp() {
  if (isTravelling) return;
  const surplus = depthNow() - shown.length;
  // A browser forgets its oldest entries, and ignores a journey to one of them.
  if (surplus > 0 && surplus < history.length) return travel(-surplus);
  write('replaceState', Math.min(depthNow(), shown.length));
  while (depthNow() < shown.length) write('pushState', depthNow() + 1);
}

export function showTrail(trail, addressOf) {
  shown = trail.map((place) => ({ place, address: addressOf(place) }));
  catchUp();
}

/** Back closes a dialog first, as Android's button does. Says whether there was one. */
function closeDialog() {
  if (!document.querySelector('[aria-modal="true"]')) return false;
  document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
  return true;
}

/**
 * Calls `open({ address, trail })` on Back, Forward or a changed address. If it answers false, the
 * screen has stayed, and the browser returns to it.
 */
export function followAddressBar(open) {
  function onMove() {
    if (isTravelling) {
      isTravelling = false;
      return catchUp();
    }
    // A new address adds an entry, and the same one again replaces its own.
    if (!history.state)
      history.replaceState({ depth: shown.length + Number(location.href !== shownUrl) }, '');
    const steps = shown.length - depthNow();
    const earlier = shown.slice(0, depthNow()).map(({ place }) => place);
    const hasMoved = !closeDialog() && open(steps > 0 ? { trail: earlier } : openedAt());
    if (!hasMoved && steps !== 0) travel(steps);
  }
  addEventListener('popstate', onMove);
  return () => removeEventListener('popstate', onMove);
}

/** Has the browser ask before a reload or a closed tab, until the function that it gives is called. */
export function askBeforeUnload() {
  const ask = (event) => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}

/** Opens the share sheet, or with none copies the link. Resolves to whether it was copied. */
export async function shareLink(address) {
  const url = urlOf(address);
  await (navigator.share ? navigator.share({ url }) : navigator.clipboard.writeText(url));
  return !navigator.share;
}
