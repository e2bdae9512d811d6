import { useEffect, useRef, useState } from 'react';
import { useReduceMotion } from '../../state/DeviceProvider.js';
import { GAP } from '../../theme.js';

/**
 * Scrolls just far enough to show a child of a ScrollView; one too tall for it is shown from its top.
 * Spread `scroller` on the ScrollView and give `onLayout` to the child. While it `staysAtTop`, a change of
 * height, as a keyboard makes, brings its top back into sight.
 */
export function useRevealed(staysAtTop) {
  const ref = useRef(null);
  const reduceMotion = useReduceMotion();
  const [visibleHeight, setVisibleHeight] = useState(0);
  const [child, setChild] = useState(null);

  useEffect(() => {
    if (!child || !visibleHeight) return;
    const y = Math.min(child.y, child.y + child.height + GAP - visibleHeight);
    if (y > 0) ref.current.scrollTo({ y, animated: !reduceMotion });
  }, [child, visibleHeight, reduceMotion]);

  useEffect(() => {
    if (staysAtTop) ref.current.scrollTo({ y: 0, animated: false });
  }, [staysAtTop, visibleHeight]);

  return {
    scroller: { ref, onLayout: (event) => setVisibleHeight(event.nativeEvent.layout.height) },
    onLayout: (event) => setChild(event.nativeEvent.layout),
  };
}
