import { useNavigation } from '@react-navigation/native';
import MenuCard from '../../components/MenuCard.js';
import { daysBetween } from '../../learning/calendar.js';
import { useAim } from '../../state/useAim.js';
import { useReadiness } from '../../state/useInterview.js';
import { useToday } from '../../state/useToday.js';

const whenIn = (days) => ['Today', 'Tomorrow'][days] ?? (days > 0 && `In ${days} days`);

export default function InterviewCard() {
  const navigation = useNavigation();
  const today = useToday();
  const [{ interviewDate }] = useAim();
  const { ready, total, hasStory = true } = useReadiness() ?? {};
  const when = interviewDate && whenIn(daysBetween(today, interviewDate));
  const learnt = ready ? `${ready} of ${total} answers ready` : 'Your story, and rehearsals';
  const standing = hasStory ? learnt : 'Fill in My story';
  return (
    <MenuCard
      tone="feature"
      icon="chatbubbles"
      title="Interview"
      subtitle={when ? `${when} · ${standing}` : standing}
      progress={ready > 0 && { done: ready, total }}
      onPress={() => navigation.navigate('Interview')}
    />
  );
}
