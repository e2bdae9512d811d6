import { Text } from 'react-native';
import Hungarian from '../../../components/Hungarian.js';
import { themedStyles } from '../../../theme.js';

const OF_THE_WORD = ['stem', 'prefix', 'auxiliary'];

/** A form with what was added to its stem in colour. `joiner` goes between its parts. */
export default function FormText({ form, joiner = '', ...props }) {
  const styles = useStyles();
  const parts = joiner ? form.parts.filter((part) => part.role !== 'space') : form.parts;
  return (
    <Hungarian variant="strong" {...props}>
      {parts.map(({ role, text }, index) => (
        <Text key={index} style={!OF_THE_WORD.includes(role) && styles.added}>
          {index > 0 && joiner}
          {text}
        </Text>
      ))}
    </Hungarian>
  );
}

const useStyles = themedStyles((colors) => ({
  added: { color: colors.ending },
}));
