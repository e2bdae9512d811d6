import AppText from '../../components/AppText.js';
import ChoiceCard from '../../components/ChoiceCard.js';
import { AIMS } from '../../learning/plan/aim.js';
import { useAim } from '../../state/useAim.js';
import InterviewDate from '../practice/InterviewDate.js';

export default function AimSection() {
  const [{ start }, change] = useAim();
  const aim = AIMS.find(({ value }) => value === start);
  return (
    <ChoiceCard
      label="Your aim"
      options={AIMS}
      value={start}
      onChange={(chosen) => change({ start: chosen })}
    >
      <AppText variant="small">{aim?.effect ?? 'It shapes Today, on the Practice tab.'}</AppText>
      {start === 'interview' && <InterviewDate />}
    </ChoiceCard>
  );
}
