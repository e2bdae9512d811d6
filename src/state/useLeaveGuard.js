import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { askBeforeUnload } from '../device/addressBar';

/**
 * While `isGuarded`, every way out of the screen (header button, Back, iOS swipe) is held and
 * `isAsking` turns true, until the screen's dialog calls `stay` or `leave`.
 */
export function useLeaveGuard(isGuarded) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(isGuarded, ({ data }) => setHeldAction(data.action));
  useEffect(() => (isGuarded ? askBeforeUnload() : undefined), [isGuarded]);
  return {
    isAsking: heldAction !== null,
    stay: () => setHeldAction(null),
    leave() {
      setHeldAction(null);
      if (heldAction) navigation.dispatch(heldAction);
    },
  };
}
