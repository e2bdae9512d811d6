import { usePreference } from './usePreference.js';

/** `{ start, interviewDate }`, and a way to change either. A new `start` has Today planned afresh. */
export function useAim() {
  const [aim, setAim] = usePreference('aim');
  const [, setPlan] = usePreference('today');

  function change(fields) {
    if (fields.start && ![aim.start, 'skipped'].includes(fields.start)) setPlan(null);
    return setAim((current) => ({ ...current, ...fields }));
  }

  return [aim, change];
}
