import { useCallback, useSyncExternalStore } from 'react';
import { useReportedWrite } from './NoticeProvider.js';
import { usePreferences } from './storage.js';

/**
 * Like useState, but kept on this device under a name from storage/preferenceSchema.js. The setter
 * takes a value or a function of the current one, and resolves to whether it was saved.
 */
export function usePreference(name) {
  const preferences = usePreferences();
  const reported = useReportedWrite();
  const value = useSyncExternalStore(preferences.subscribe, () => preferences.get(name));

  const setValue = useCallback(
    async (next) => {
      const updated = typeof next === 'function' ? next(preferences.get(name)) : next;
      return (await reported(preferences.set(name, updated))).ok;
    },
    [preferences, reported, name],
  );

  return [value, setValue];
}
