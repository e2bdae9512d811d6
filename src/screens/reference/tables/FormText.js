import { Text } from 'react-native';
import Hungarian from '../../../components/Hungarian.js';
import { themedStyles } from '../../../theme.js';

const OF_THE_WORD = ['stem', 'prefix', 'auxiliary'];
// A word this long may not fit its tile, and then wraps where its ending starts.
const LONG_WORD = /\S{15}/;
const BREAK = '\u200b';

const isAdded = ({ role }) => !OF_THE_WORD.includes(role);

/** A form with what was added to its stem in colour. `joiner` goes between its parts. */
export default function FormText({ form, joiner = '', ...props }) {
  const styles = useStyles();
  const parts = joiner ? form.parts.filter((part) => part.role !== 'space') : form.parts;
  const breakAt = !joiner && LONG_WORD.test(form.text) && parts.findIndex(isAdded);
  return (
    <Hungarian variant="strong" {...props}>
      {parts.map((part, index) => (
        <Text key={index} style={isAdded(part) && styles.added}>
          {index > 0 && (index === breakAt ? BREAK : joiner)}
          {part.text}
        </Text>
      ))}
    </Hungarian>
  );
}

const useStyles = themedStyles((colors) => ({
  added: { color: colors.ending },
}));
