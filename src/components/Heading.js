import { StyleSheet } from 'react-native';
import { colors } from '../theme.js';
import AppText from './AppText.js';

/** The centred capitals over a part of a page. */
export default function Heading({ children }) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="heading"
      color={colors.navy}
      centred
      style={styles.heading}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { textTransform: 'uppercase', marginTop: 4 },
});
