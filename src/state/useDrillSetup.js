import { usePreference } from './usePreference.js';

/** The topic, length and way of answering last drilled, and the level last used for each topic. */
export function useDrillSetup() {
  const [{ topicId, length, way, levels }, setSetup] = usePreference('drillSetup');
  const levelOf = (id) => levels[id] ?? 1;
  return {
    lastSetup: { topicId, length, way, level: levelOf(topicId) },
    levelOf,
    remember: ({ level, ...setup }) =>
      setSetup({ ...setup, levels: { ...levels, [setup.topicId]: level } }),
  };
}
