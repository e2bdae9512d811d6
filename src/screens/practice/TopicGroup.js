import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { counted } from '../../components/counted.js';
import MenuCard from '../../components/MenuCard.js';
import { GAP } from '../../theme.js';
import { describeRuns } from './describeRuns.js';
import TopicCard from './TopicCard.js';

/** One card for a group of topics, which opens in place. */
export default function TopicGroup({ group: { title, topics }, known, scores }) {
  const [isOpen, setIsOpen] = useState(false);
  const knownOf = (topic) => known.find(({ id }) => id === topic.id);
  const strong = topics.map(knownOf).filter((each) => each && !each.isWeak).length;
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
      {isOpen && (
        <View style={styles.topics}>
          {topics.map((topic) => (
            <TopicCard
              key={topic.id}
              topic={topic}
              known={knownOf(topic)}
              subtitle={describeRuns(scores?.[topic.id])}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  topics: { gap: GAP, paddingLeft: GAP },
});
