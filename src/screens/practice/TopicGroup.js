import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { counted } from '../../components/counted.js';
import MenuCard from '../../components/MenuCard.js';
import { isKnownWell } from '../../learning/plan/knowledge.js';
import { useStored } from '../../state/useStored.js';
import { readDrillScores } from '../../storage/sessions.js';
import { GAP } from '../../theme.js';
import TopicCard from './TopicCard.js';

function Topics({ topics, knownOf }) {
  const scores = useStored(['session', 'historyReset'], readDrillScores);
  return (
    <View style={styles.topics}>
      {scores &&
        topics.map((topic) => (
          <TopicCard
            key={topic.id}
            topic={topic}
            known={knownOf(topic)}
            scores={scores[topic.id]}
          />
        ))}
    </View>
  );
}

/** One card for a group of topics, which opens in place. */
export default function TopicGroup({ group: { title, topics }, known }) {
  const [isOpen, setIsOpen] = useState(false);
  const knownOf = (topic) => known.find(({ id }) => id === topic.id);
  const strong = topics.map(knownOf).filter((each) => each && isKnownWell(each)).length;
  return (
    <>
      <MenuCard
        tone="header"
        title={title}
        subtitle={counted(topics.length, 'topic') + (strong > 0 ? ` · ${strong} known well` : '')}
        chevron={isOpen ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <Topics topics={topics} knownOf={knownOf} />}
    </>
  );
}

const styles = StyleSheet.create({
  topics: { gap: GAP, paddingLeft: GAP },
});
