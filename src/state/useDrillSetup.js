import { usePreference } from './usePreference.js';

const FIRST_SETUP = { topicId: 'verbs-present', level: 1, length: 10 };

/** The setup last used, which Quick drill repeats. */
export const useDrillSetup = () => usePreference('drillSetup', FIRST_SETUP);
