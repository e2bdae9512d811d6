import { AccessibilityInfo } from 'react-native';

export const isScreenReaderOn = () => AccessibilityInfo.isScreenReaderEnabled();

/** Said after whatever the screen reader is saying now. */
export const announce = (message) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
