import { Text } from 'react-native';
import { themedStyles } from '../theme.js';
import Hungarian from './Hungarian.js';

/** A form shown as a mistake, inside other text. The cross is also what a screen reader says. */
export default function WrongForm({ children }) {
  const styles = useStyles();
  return (
    <Text style={styles.wrong}>
      {'✗\u2060'}
      <Hungarian style={styles.struck}>{children}</Hungarian>
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  wrong: { color: colors.wrong },
  struck: { textDecorationLine: 'line-through' },
}));
