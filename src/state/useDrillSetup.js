import { usePreference } from './usePreference.js';

/** The topic and length last drilled, and the level last used for each topic. */
export function useDrillSetup() {
  const [{ topicId, length, levels }, setSetup] = usePreference('drillSetup');
  const levelOf = (id) => levels[id] ?? 1;
  return {
    lastSetup: { topicId, length, level: levelOf(topicId) },
    levelOf,
    remember: ({ level, ...setup }) =>
      setSetup({ ...setup, levels: { ...levels, [setup.topicId]: level } }),
  };
}
