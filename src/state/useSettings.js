import { useCallback } from 'react';
import { usePreference } from './usePreference.js';

/** `[settings, change]`, where `change({ owl: true })` acts at once and is kept on this device. */
export function useSettings() {
  const [settings, setStored] = usePreference('settings');
  const change = useCallback(
    (changes) => setStored((old) => ({ ...old, ...changes })),
    [setStored],
  );
  return [settings, change];
}
