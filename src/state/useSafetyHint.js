import { useEffect, useState } from 'react';
import { hasMuchToLose, isLongAgo } from '../backup/reminder.js';
import { mayEraseUnlessInstalled } from '../device/browserStorage';
import { useSync } from './SyncProvider.js';
import { usePreference } from './usePreference.js';
import { useStored } from './useStored.js';
import { useToday } from './useToday.js';

/**
 * `{ hint, dismiss }`: what Home suggests to keep progress safe, which is `install`, `backUp` or
 * nothing. A backup is suggested for one visit in a month at most, and never while sync has a copy.
 */
export function useSafetyHint() {
  const today = useToday();
  const { status } = useSync();
  const [backedUpAt] = usePreference('backedUpAt');
  const [hints, setHints] = usePreference('safetyHints');
  const [earlierHintAt, setEarlierHintAt] = useState(hints.backUpShownAt);
  // Read once a visit, so that nothing moves on Home under the learner's thumb.
  const isWorthIt = useStored([], hasMuchToLose, backedUpAt);

  const shouldInstall = mayEraseUnlessInstalled() && isLongAgo(hints.installDismissedAt, today);
  const shouldBackUp =
    !shouldInstall &&
    isWorthIt &&
    !['on', 'checking'].includes(status) &&
    [backedUpAt, earlierHintAt].every((instant) => isLongAgo(instant, today));

  useEffect(() => {
    if (shouldBackUp) setHints((old) => ({ ...old, backUpShownAt: Date.now() }));
  }, [shouldBackUp, setHints]);

  function dismiss() {
    if (shouldInstall) setHints({ ...hints, installDismissedAt: Date.now() });
    setEarlierHintAt(Date.now());
  }

  return { hint: (shouldInstall && 'install') || (shouldBackUp && 'backUp'), dismiss };
}
