import { useNavigation } from '@react-navigation/native';
import { counted } from '../../components/counted.js';
import MenuCard from '../../components/MenuCard.js';
import { MOST_MISTAKES } from '../../learning/plan/today.js';
import { useDrillSetup } from '../../state/useDrillSetup.js';

/** Leads to a review of mistakes from every topic, while there are any. */
export default function MistakesCard({ count }) {
  const navigation = useNavigation();
  const { length, way } = useDrillSetup().lastSetup;
  if (!count) return null;
  const waiting =
    count > MOST_MISTAKES ? `Over ${MOST_MISTAKES} questions` : counted(count, 'question');
  return (
    <MenuCard
      tone="feature"
      icon="refresh"
      title="Review mistakes"
      subtitle={`${waiting} to put right`}
      onPress={() => navigation.navigate('Drill', { kind: 'mistakes', length, way })}
    />
  );
}
