import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Meter from '../../components/Meter.js';
import Row from '../../components/Row.js';
import TextLink from '../../components/TextLink.js';
import { LENGTHS } from '../../learning/questions/topics.js';
import { useDrillSetup } from '../../state/useDrillSetup.js';
import { GAP } from '../../theme.js';

/** A kind of mistake, one tap from its rule and from a drill. */
export default function WeakPointCard({ point }) {
  const { title, count, total, pageId, lessonId, topicId, way } = point;
  const navigation = useNavigation();
  const { levelOf, lastSetup } = useDrillSetup();

  function drill() {
    if (lessonId) return navigation.navigate('Drill', { kind: 'lesson', lessonId });
    if (!topicId) return navigation.navigate('VocabSetup');
    const setup = { topicId, level: levelOf(topicId), way: way ?? lastSetup.way };
    navigation.navigate('Drill', { kind: 'drill', ...setup, length: LENGTHS[0] });
  }

  return (
    <Card tone="menu" style={styles.card}>
      <AppText variant="strong" color="onFill">
        {title}
      </AppText>
      <AppText variant="small" color="onFill">
        {total === 1 ? 'Your last mistake' : `${count} of your last ${total} mistakes`}
      </AppText>
      <Meter onFill done={count} total={total} />
      <Row wrap style={styles.links}>
        {pageId && (
          <TextLink
            color="onFill"
            label="Read the rule"
            aria-label={`Read the rule: ${title}`}
            onPress={() => navigation.navigate('Topic', { pageId })}
          />
        )}
        <TextLink
          color="onFill"
          label="Drill it"
          aria-label={`Drill it: ${title}`}
          onPress={drill}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: GAP, paddingBottom: 0 },
  links: { columnGap: 2.4 * GAP },
});
