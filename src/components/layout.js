import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, GAP } from '../theme.js';

// The mean width of a bold letter, as a share of the font size, with some to spare.
const LETTER_WIDTH = 0.6;
const SMALLEST_FONT = 12;
const LOW_WINDOW = 500;
const NARROWEST_COLUMN = 320;

/** The centred column that content keeps to; also a list's `contentContainerStyle`. */
export const { column } = StyleSheet.create({
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', padding: GAP, gap: GAP },
});

/** For text that takes the focus only to be read. A browser's own ring ignores a width of 0. */
export const NO_FOCUS_RING = { outlineStyle: 'solid', outlineWidth: 0 };

function useSafeWidth() {
  const { left, right } = useSafeAreaInsets();
  return useWindowDimensions().width - left - right;
}

/** A phone on its side: too low for a task in one column, and wide enough for two. */
export function useIsSideways() {
  const width = useSafeWidth();
  return useWindowDimensions().height < LOW_WINDOW && width >= 2 * NARROWEST_COLUMN;
}

/** True inside a task that is laid out in two columns. A Page there has its header and footer at its side. */
export const TwoColumns = createContext(false);

/** The width inside the column's padding. */
export function useColumnWidth() {
  const columns = useContext(TwoColumns) ? 2 : 1;
  return Math.min(useSafeWidth() / columns, COLUMN_WIDTH) - 2 * GAP;
}

const countIn = (word, letters) => word.match(letters)?.length ?? 0;

/** In mean letters. An m is half as wide again, unless a narrow one makes up for it: megsütöm. */
const widthOf = (word) =>
  word.length + Math.max(0, countIn(word, /[mw]/gi) - countIn(word, /[fiíjlrt]/g)) / 2;

/**
 * The font size at which the longest word of a bold text fits a width, once the system has
 * enlarged it by `fontScale`. Past the smallest that can be read, it wraps.
 */
export function fittedFontSize(text, width, largest, fontScale) {
  const longest = Math.max(...text.split(' ').map(widthOf));
  const fitting = Math.floor(width / (longest * LETTER_WIDTH * fontScale));
  return Math.min(largest, Math.max(fitting, Math.ceil(SMALLEST_FONT / fontScale)));
}
