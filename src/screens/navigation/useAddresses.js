import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { followAddressBar, openedAt, showTrail } from '../../device/addressBar';
import { addressOf, placeAt } from './addresses.js';
import { HOME, isKnown, stateOf, trailOf, trailOnTo } from './trail.js';

/** Where the browser or a link asks to go: a trail that was left earlier, or else an address. */
function trailFor({ trail, address }, current) {
  if (trail && isKnown(trail)) return trail;
  const place = placeAt(address);
  return addressOf(place) === addressOf(current.at(-1)) ? current : trailOnTo(place, current);
}

const show = (state) => showTrail(trailOf(state), addressOf);

/** Props for the NavigationContainer, which keep the screens and the address bar in step. */
export function useAddresses() {
  const ref = useNavigationContainerRef();
  const [opened] = useState(openedAt);
  const [initialState] = useState(() => stateOf(trailFor(opened, HOME)));

  useEffect(() => {
    function open(request) {
      const before = ref.getRootState();
      ref.resetRoot(stateOf(trailFor(request, trailOf(before)), before));
      // A reset gives the stack a new key, unless a leave guard holds it.
      return ref.getRootState().key !== before.key;
    }
    // A link may have been followed while the first screen was being drawn.
    const latest = openedAt();
    show(ref.getRootState());
    if (latest.address !== opened.address) open(latest);
    return followAddressBar(open);
  }, [ref, opened]);

  return { ref, initialState, onStateChange: show };
}
