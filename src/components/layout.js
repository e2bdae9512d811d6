import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, GAP } from '../theme.js';

// The mean width of a bold letter, as a share of the font size, with some to spare.
const LETTER_WIDTH = 0.6;
const SMALLEST_FONT = 12;

/** The centred column that content keeps to; also a list's `contentContainerStyle`. */
export const { column } = StyleSheet.create({
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', padding: GAP, gap: GAP },
});

/** The width inside that column's padding. */
export function useColumnWidth() {
  const { left, right } = useSafeAreaInsets();
  return Math.min(useWindowDimensions().width - left - right, COLUMN_WIDTH) - 2 * GAP;
}

/** The font size at which the longest word of a bold text fits a width. Past that, it wraps. */
export function fittedFontSize(text, width, largest) {
  const longest = Math.max(...text.split(' ').map((word) => word.length));
  return Math.max(SMALLEST_FONT, Math.min(largest, Math.floor(width / (longest * LETTER_WIDTH))));
}
