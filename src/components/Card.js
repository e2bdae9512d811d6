import { Platform, StyleSheet, View } from 'react-native';
import { colors, GAP, RADIUS, shadow } from '../theme.js';

/** `tone` names a theme colour: card, sheet, rust for a banner, header for a strip. */
export default function Card({ tone = 'card', style, tabIndex, ...props }) {
  return (
    <View
      // Android would make a focusable card one button, and read all its text in one go.
      tabIndex={Platform.select({ web: tabIndex })}
      style={[styles.card, { backgroundColor: colors[tone] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { ...shadow, borderRadius: RADIUS, padding: GAP + 2, gap: GAP },
});
