import { StyleSheet } from 'react-native';
import Badge from '../../../components/Badge.js';
import Row from '../../../components/Row.js';
import TextLink from '../../../components/TextLink.js';
import { BY_RULE_MARK } from '../../../grammar/verbs/index.js';

/** What must stay in sight however far the tables scroll. */
export default function Cautions({ isByRule, isVoiceMissing, onAskAboutVoice }) {
  if (!isByRule && !isVoiceMissing) return null;
  return (
    <Row wrap>
      {isByRule && <Badge tone="banner" icon="warning" label={BY_RULE_MARK} />}
      {isVoiceMissing && (
        <TextLink
          label="No Hungarian voice: add one"
          onPress={onAskAboutVoice}
          style={styles.link}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { flexShrink: 1 },
});
