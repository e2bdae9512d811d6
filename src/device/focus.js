import { AccessibilityInfo } from 'react-native';

/** Takes the screen reader to a view, which it then reads. */
export const startReadingAt = (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus');

/** On a phone the focus stays put: moving it would cut off what the screen reader is saying. */
export function moveKeyboardTo() {}
