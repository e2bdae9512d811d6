import { useCallback, useMemo } from 'react';
import { usePreference } from './usePreference.js';

const DEFAULTS = {
  miniGames: true,
  enthusiastic: false,
  owl: false,
  speechRate: 1,
  dailyGoal: 20,
  contributorId: null,
  isCurator: false,
};

/** `[settings, change]`, where `change({ owl: true })` acts at once and is kept on this device. */
export function useSettings() {
  const [stored, setStored] = usePreference('settings', DEFAULTS);
  const settings = useMemo(() => ({ ...DEFAULTS, ...stored }), [stored]);
  const change = useCallback(
    (changes) => setStored((old) => ({ ...old, ...changes })),
    [setStored],
  );
  return [settings, change];
}
