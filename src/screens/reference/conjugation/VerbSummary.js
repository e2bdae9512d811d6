import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Badge from '../../../components/Badge.js';
import Card from '../../../components/Card.js';
import Hungarian from '../../../components/Hungarian.js';
import { fittedFontSize, useColumnWidth } from '../../../components/layout.js';
import RichText from '../../../components/RichText.js';
import Row from '../../../components/Row.js';
import ListenButton from '../../../components/ListenButton.js';
import { badgesOf } from '../../../grammar/verbs/index.js';
import { verbGloss } from '../../../learning/dictionary/glosses.js';

const BESIDE_TITLE = 80;

export default function VerbSummary({ verb }) {
  const { fontScale } = useWindowDimensions();
  const gloss = verbGloss(verb);
  const fontSize = fittedFontSize(verb.id, useColumnWidth() - BESIDE_TITLE, 30, fontScale);
  return (
    <Card>
      <Row>
        <View style={styles.words}>
          <Hungarian role="heading" aria-level={2} variant="prompt" style={{ fontSize }}>
            {verb.id}
          </Hungarian>
          <AppText>
            {gloss}
            {Boolean(gloss && verb.infinitive) && ' · '}
            <Hungarian style={styles.infinitive}>{verb.infinitive}</Hungarian>
          </AppText>
        </View>
        <ListenButton isBundled text={verb.id} />
      </Row>
      <Row wrap>
        {badgesOf(verb).map((badge) => (
          <Badge key={badge} label={badge} />
        ))}
      </Row>
      {verb.note && <RichText variant="small">{verb.note}</RichText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  infinitive: { fontStyle: 'italic' },
});
