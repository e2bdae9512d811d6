import { Text, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import RichText from '../../../components/RichText.js';
import { takesText } from '../../../learning/dictionary/takes.js';
import { themedStyles } from '../../../theme.js';

/** An entry's senses, each with its label and the endings that it takes. */
export default function Senses({ senses }) {
  const styles = useStyles();
  const isList = senses.some(({ takes }) => takes.length > 0);
  const line = ({ meaning, label }, at) => (
    <Text key={at}>
      {senses.length > 1 && (
        <Text style={styles.number}>{`${at > 0 && !isList ? '  ' : ''}${at + 1}.\u00a0`}</Text>
      )}
      {meaning}
      {label && <Text style={styles.label}>{` ${label}`}</Text>}
    </Text>
  );
  if (!isList) return <AppText>{senses.map(line)}</AppText>;
  return (
    <View style={styles.list}>
      {senses.map((sense, at) => (
        <View key={at}>
          <AppText>{line(sense, at)}</AppText>
          {sense.takes.length > 0 && (
            <RichText variant="small" color="mutedText" style={senses.length > 1 && styles.takes}>
              {`+ ${takesText(sense.takes)}`}
            </RichText>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: 4 },
  number: { color: colors.mutedText },
  label: { fontSize: 14, fontStyle: 'italic', color: colors.ending },
  takes: { marginLeft: 18 },
}));
