import { StyleSheet, Text } from 'react-native';
import { typography, useColors } from '../theme.js';

/** Text in a variant and a colour role of the theme. Nest a plain Text in it, to inherit the style. */
export default function AppText({ variant = 'body', color = 'text', centred, style, ...props }) {
  const colors = useColors();
  return (
    <Text
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] },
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
