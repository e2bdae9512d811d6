import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Badge from '../../components/Badge.js';
import Card from '../../components/Card.js';
import Hungarian from '../../components/Hungarian.js';
import Row from '../../components/Row.js';
import { describeCell, PRONOUNS, TENSE_NAMES } from '../../grammar/verbs/index.js';
import { verbGloss } from '../../learning/dictionary/glosses.js';
import { GAP } from '../../theme.js';
import { briefly } from '../clues.js';
import { pop } from './effects.js';
import Motion from './Motion.js';

export const describeOrder = ({ verb, cell }) =>
  `*${verb.id}*, ${briefly(verbGloss(verb))}: ${describeCell(cell)}.`;

/** The verb and the form of it that is wanted. */
export default function VerbOrder({ verb, cell }) {
  return (
    <Card style={styles.card}>
      <AppText role="heading" aria-level={2} centred color="ending">
        <Hungarian variant="heading" style={styles.verb}>
          {verb.id}
        </Hungarian>
        {'  '}
        {briefly(verbGloss(verb))}
      </AppText>
      <Motion effect={pop} cue={cell}>
        <Row wrap accessible role="img" aria-label={describeCell(cell)} style={styles.cell}>
          <Badge tone="banner" icon="person" label={PRONOUNS[cell.person]} />
          <Badge tone="menu" label={TENSE_NAMES[cell.tense]} />
          <Badge label={cell.object} />
        </Row>
      </Motion>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: GAP, gap: 6 },
  verb: { fontSize: 24 },
  cell: { justifyContent: 'center' },
});
