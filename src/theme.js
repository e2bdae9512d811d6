import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES } from './palettes.js';

/** The theme in force: light or dark. */
export const SchemeContext = createContext('light');

/** The colours by role, for a component that paints with one itself. */
export const useColors = () => PALETTES[useContext(SchemeContext)];

/** A StyleSheet that follows the theme: gives the hook that reads it. */
export function themedStyles(stylesFor) {
  const sheets = {};
  const sheetOf = (scheme) => (sheets[scheme] ??= StyleSheet.create(stylesFor(PALETTES[scheme])));
  return function useStyles() {
    return sheetOf(useContext(SchemeContext));
  };
}

export const GAP = 10;
export const RADIUS = 10;
export const SHEET_RADIUS = 20;
export const TARGET = 44;
export const COLUMN_WIDTH = 640;
export const DOUBLE_TAP_MS = 350;

export const shadow = { boxShadow: '0 2px 3px rgba(0, 0, 0, 0.25)' };

export const fieldBox = (colors) => ({
  minHeight: 50,
  padding: GAP,
  borderWidth: 2,
  borderRadius: RADIUS,
  borderColor: colors.control,
  backgroundColor: colors.field,
});

export const typography = {
  prompt: { fontSize: 30, fontWeight: 'bold' },
  heading: { fontSize: 18, fontWeight: 'bold' },
  strong: { fontSize: 16, fontWeight: 'bold' },
  body: { fontSize: 16 },
  small: { fontSize: 14 },
  label: { fontSize: 12, fontWeight: 'bold', textTransform: 'uppercase' },
};
