import { Text } from 'react-native';
import { lettersAgainst } from '../../learning/kinds/typedText.js';
import { themedStyles } from '../../theme.js';

/** A text inside other text, with the letters underlined that `against` lacks. */
export default function MarkedLetters({ text, against }) {
  const styles = useStyles();
  return lettersAgainst(text, against).map((part, at) => (
    <Text key={at} {...(part.differs && { testID: 'differs', style: styles.differs })}>
      {part.text}
    </Text>
  ));
}

const useStyles = themedStyles((colors) => ({
  differs: { color: colors.wrong, textDecorationLine: 'underline' },
}));
