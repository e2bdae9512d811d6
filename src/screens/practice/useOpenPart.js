import { useNavigation } from '@react-navigation/native';
import { useDrillSetup } from '../../state/useDrillSetup.js';

const ROUTES = {
  cards: ({ count, done }) => ['Flashcards', { limit: count - done }],
  mistakes: ({ count }, { lastSetup: { way } }) => [
    'Drill',
    { kind: 'mistakes', length: count, way },
  ],
  placement: () => ['Placement'],
  interview: ({ count }) => ['Rehearsal', { mode: 'today', limit: count }],
  lesson: () => ['Lesson'],
  drill: ({ topicId, count }, { levelOf, lastSetup: { way } }) => [
    'Drill',
    { kind: 'drill', topicId, level: levelOf(topicId), length: count, way },
  ],
};

/** Gives a function that starts the plan and opens its current part. */
export function useOpenPart(plan) {
  const navigation = useNavigation();
  const setup = useDrillSetup();
  return () => {
    plan.start();
    const [name, params] = ROUTES[plan.current.kind](plan.current, setup);
    navigation.navigate(name, { ...params, inToday: true });
  };
}
