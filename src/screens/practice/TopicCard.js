import { useNavigation } from '@react-navigation/native';
import MenuCard from '../../components/MenuCard.js';
import Stars from '../../components/Stars.js';
import { useDrillSetup } from '../../state/useDrillSetup.js';
import { describeRuns } from './describeRuns.js';

const describeKnown = ({ right, asked, isCovered }) =>
  `${isCovered ? '' : 'Begun: '}${right} of your last ${asked} answers right`;

/** A topic, with a bar for how well it is `known`, and its drills' `scores` if they are given. */
export default function TopicCard({ topic: { id, title }, known, scores }) {
  const navigation = useNavigation();
  const { levelOf } = useDrillSetup();
  return (
    <MenuCard
      title={title}
      subtitle={known && !scores ? describeKnown(known) : describeRuns(scores)}
      progress={known && { done: known.right, total: known.asked }}
      onPress={() => navigation.navigate('DrillSetup', { topicId: id })}
    >
      <Stars level={levelOf(id)} />
    </MenuCard>
  );
}
