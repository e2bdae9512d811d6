import { useHeaderHeight } from '@react-navigation/elements';
import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP } from '../../../theme.js';

/**
 * Scrolls a page so that a row clears its footer. Either may be laid out first, so `place` takes
 * { row } or { footer }, and acts once it has both.
 */
export function useRowInSight(scroll, hasFooter) {
  const layouts = useRef({});
  const room = useWindowDimensions().height - useHeaderHeight() - useSafeAreaInsets().bottom;

  return function place(layout) {
    const { row, footer } = Object.assign(layouts.current, layout);
    if (!row || (hasFooter && !footer)) return;
    // The footer has a gap above and below it, and the row keeps one more.
    const inSight = room - GAP - (hasFooter ? footer.height + 2 * GAP : 0);
    scroll.current.scrollTo({
      y: Math.max(0, Math.min(row.y, row.y + row.height - inSight)),
      animated: false,
    });
  };
}
