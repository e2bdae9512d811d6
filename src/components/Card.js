import { Platform, StyleSheet, View } from 'react-native';
import { GAP, RADIUS, shadow, useColors } from '../theme.js';

/** `tone` names a colour role: card, sheet, banner, or header for a strip. */
export default function Card({ tone = 'card', style, tabIndex, ...props }) {
  const colors = useColors();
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
