import { AccessibilityInfo } from 'react-native';

/** Takes the screen reader to a view, which it then reads. */
export function startReadingAt(view) {
  // An effect can run before the native view exists, and an event sent then is dropped.
  setTimeout(() => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'));
}

/** On a phone the focus stays put: moving it would cut off what the screen reader is saying. */
export function moveKeyboardTo() {}
