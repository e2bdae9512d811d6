import { useNavigation } from '@react-navigation/native';
import MenuCard from '../../components/MenuCard.js';
import Stars from '../../components/Stars.js';
import { useDrillSetup } from '../../state/useDrillSetup.js';

/** A topic, with a bar for how well it is `known`. It leads to its setup. */
export default function TopicCard({ topic: { id, title }, known, subtitle }) {
  const navigation = useNavigation();
  const { levelOf } = useDrillSetup();
  return (
    <MenuCard
      title={title}
      subtitle={subtitle}
      progress={known && { done: known.right, total: known.asked }}
      onPress={() => navigation.navigate('DrillSetup', { topicId: id })}
    >
      <Stars level={levelOf(id)} />
    </MenuCard>
  );
}
