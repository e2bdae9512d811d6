import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

// Shorter than the distance at which a scroll view takes a touch, so the drag always wins.
const DRAG_DISTANCE = 4;

/** Follows a finger. `onRelease(event, isComplete)` is also called when the system takes over. */
export default function DragArea({ isEnabled, onTouch, onMove, onRelease, ...props }) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(isEnabled)
    .minDistance(DRAG_DISTANCE)
    .onBegin((event) => onTouch?.(event))
    .onUpdate(onMove)
    .onEnd((event, isComplete) => onRelease?.(event, isComplete));
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} {...props} />
    </GestureDetector>
  );
}
