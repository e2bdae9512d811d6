import { createContext, useContext, useEffect } from 'react';
import { streakOf } from '../learning/streak.js';
import { readStreak } from '../storage/sessions.js';
import { usePreferences } from './storage.js';
import { usePreference } from './usePreference.js';
import { useStored } from './useStored.js';
import { useToday } from './useToday.js';

const StreakContext = createContext(null);

/** `{ current, lastActiveDate, gameTokens }`. */
export const useStreak = () => useContext(StreakContext);

export default function StreakProvider({ children }) {
  const today = useToday();
  const stored = useStored(['session', 'tokenSpend'], readStreak, today);
  // The last known streak stands in while the database opens.
  const [cached] = usePreference('streak');
  const preferences = usePreferences();

  useEffect(() => {
    // It is only a copy, so whether it was saved is no news for the learner.
    if (stored) preferences.set('streak', stored).catch(() => {});
  }, [stored, preferences]);

  const hasLapsed = cached.lastActiveDate && streakOf([cached.lastActiveDate], today).current === 0;
  const streak = stored ?? (hasLapsed ? { ...cached, current: 0 } : cached);
  return <StreakContext value={streak}>{children}</StreakContext>;
}
