import { StyleSheet, Text } from 'react-native';
import { colors, typography } from '../theme.js';

/** Text in one of the theme's variants. Inside it, nest a plain Text so that the style is inherited. */
export default function AppText({
  variant = 'body',
  color = colors.text,
  centred,
  style,
  ...props
}) {
  return (
    <Text
      style={[
        styles.text,
        typography[variant],
        { color },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // In a browser a long word would otherwise push its row off the screen instead of wrapping.
  text: { minWidth: 0 },
});
