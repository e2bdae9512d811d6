import { StyleSheet, Text } from 'react-native';
import { colors } from '../theme.js';
import Hungarian from './Hungarian.js';

/** A form shown as a mistake, inside other text. The cross is also what a screen reader says. */
export default function WrongForm({ children }) {
  return (
    <Text style={styles.wrong}>
      {'✗\u2060'}
      <Hungarian style={styles.struck}>{children}</Hungarian>
    </Text>
  );
}

const styles = StyleSheet.create({
  wrong: { color: colors.wrong },
  struck: { textDecorationLine: 'line-through' },
});
