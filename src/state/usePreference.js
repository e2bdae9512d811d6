import { useCallback, useSyncExternalStore } from 'react';
import { useReportedWrite } from './NoticeProvider.js';
import { usePreferences } from './storage.js';

/**
 * Like useState, but kept on this device. `fallback` must be a constant. The setter takes a value
 * or a function of the current one, and resolves to whether it was saved.
 */
export function usePreference(name, fallback) {
  const preferences = usePreferences();
  const reported = useReportedWrite();
  const value = useSyncExternalStore(preferences.subscribe, () => preferences.get(name));

  const setValue = useCallback(
    async (next) => {
      const updated = typeof next === 'function' ? next(preferences.get(name) ?? fallback) : next;
      return (await reported(preferences.set(name, updated))).ok;
    },
    [preferences, reported, name, fallback],
  );

  return [value ?? fallback, setValue];
}
