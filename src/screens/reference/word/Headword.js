import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Hungarian from '../../../components/Hungarian.js';
import { fittedFontSize, useColumnWidth } from '../../../components/layout.js';
import ListenButton from '../../../components/ListenButton.js';
import Row from '../../../components/Row.js';

const BESIDE_TITLE = 80;

/** A page's word in large type, with its `kind`, its speaker and the children under it. */
export default function Headword({ text, kind, spoken = text, isBundled, children }) {
  const { fontScale } = useWindowDimensions();
  const fontSize = fittedFontSize(text, useColumnWidth() - BESIDE_TITLE, 30, fontScale);
  return (
    <Row>
      <View style={styles.words}>
        <Row wrap style={styles.title}>
          <Hungarian
            role="heading"
            aria-level={2}
            variant="prompt"
            style={[styles.text, { fontSize }]}
          >
            {text}
          </Hungarian>
          {kind && (
            <AppText variant="small" color="mutedText" style={styles.kind}>
              {kind}
            </AppText>
          )}
        </Row>
        {children}
      </View>
      <ListenButton isBundled={isBundled} text={spoken} />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  title: { alignItems: 'baseline', rowGap: 0 },
  text: { flexShrink: 1 },
  kind: { fontStyle: 'italic' },
});
