import { Text, View } from 'react-native';
import { themedStyles } from '../../theme.js';
import AppText from '../AppText.js';
import Hungarian from '../Hungarian.js';
import Tap from '../Tap.js';

/** Another form of the word that is shown differs by its endings, and another word by its meaning. */
function difference({ id, meaning, parts }, shown) {
  const endings = parts.filter(
    ({ role, meaning: own }) => own && role !== 'stem' && role !== 'prefix',
  );
  const isOtherForm = id === shown.id && endings.length > 0;
  if (meaning === 'a name') return '';
  return isOtherForm ? endings.map((part) => part.meaning).join(' + ') : meaning.split('; ')[0];
}

/** What else the tapped word may be. */
export default function OtherLookUps({ tapped: { lookUp: shown, others, show } }) {
  const styles = useStyles();
  if (others.length === 0) return null;
  return (
    <View>
      {others.map((lookUp, at) => (
        <Tap key={at} onPress={() => show(lookUp)} style={styles.row}>
          <AppText variant="small">
            or <Hungarian style={styles.lemma}>{lookUp.lemma}</Hungarian>{' '}
            <Text style={styles.kind}>{lookUp.partOfSpeech}</Text> {difference(lookUp, shown)}
          </AppText>
        </Tap>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { borderTopWidth: 1, borderTopColor: colors.tile },
  lemma: { fontWeight: 'bold', color: colors.primary, textDecorationLine: 'underline' },
  kind: { fontStyle: 'italic', color: colors.mutedText },
}));
