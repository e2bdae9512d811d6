import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import { VERDICTS } from './wording.js';

/** Right or wrong on an answer itself, in a sign and a word as well as a colour. */
export default function Verdict({ verdict }) {
  return (
    <Row style={styles.mark}>
      <Icon name={VERDICTS[verdict].icon} size={16} color={verdict} />
      <AppText lang="en" variant="label" color={verdict}>
        {VERDICTS[verdict].word}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: { justifyContent: 'center', gap: 2 },
});
