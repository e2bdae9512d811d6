import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText.js';
import Badge from '../../../components/Badge.js';
import Card from '../../../components/Card.js';
import Hungarian from '../../../components/Hungarian.js';
import RichText from '../../../components/RichText.js';
import Row from '../../../components/Row.js';
import TextLink from '../../../components/TextLink.js';
import { badgesOf } from '../../../grammar/verbs/index.js';
import { verbGloss } from '../../../learning/dictionary/glosses.js';
import { GAP } from '../../../theme.js';
import Headword from '../word/Headword.js';

export default function VerbSummary({ verb }) {
  const navigation = useNavigation();
  const gloss = verbGloss(verb);
  const openEntry = () => navigation.push('Word', { text: verb.id, wordId: `verb:${verb.key}` });
  return (
    <Card>
      <Headword isBundled text={verb.id}>
        <AppText>
          {gloss}
          {Boolean(gloss && verb.infinitive) && ' · '}
          <Hungarian style={styles.infinitive}>{verb.infinitive}</Hungarian>
        </AppText>
      </Headword>
      <Row wrap>
        {badgesOf(verb).map((badge) => (
          <Badge key={badge} label={badge} />
        ))}
        {gloss !== '' && !verb.byRule && (
          <TextLink role="link" label="Full entry" onPress={openEntry} style={styles.link} />
        )}
      </Row>
      {verb.note && <RichText variant="small">{verb.note}</RichText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  infinitive: { fontStyle: 'italic' },
  link: { marginLeft: 'auto', marginVertical: -GAP },
});
