import { useEffect } from 'react';
import { onForeground } from '../device/foreground.js';
import { mayRemind, setReminders } from '../device/reminders';
import { followTimeZone } from '../device/timeZone';
import { addDays } from '../learning/calendar.js';
import { remindersFor } from '../learning/plan/reminders.js';
import { DAYS_AHEAD } from '../learning/streak.js';
import { readActiveDates } from '../storage/progress.js';
import { takeTurns } from '../storage/turns.js';
import { useNotify } from './NoticeProvider.js';
import { usePreference } from './usePreference.js';
import { useStored } from './useStored.js';
import { useToday } from './useToday.js';

const inTurn = takeTurns();

const readQuietDates = async (tx, today) =>
  (await readActiveDates(tx, today, addDays(today, DAYS_AHEAD))).join(' ');

/** Keeps the phone's scheduled reminders in step with the setting and with the days that are active. */
export default function ReminderProvider({ children }) {
  const [{ isOn, hour }] = usePreference('reminder');
  // As text, so that a session that changes nothing schedules nothing.
  const quietDates = useStored(['session'], readQuietDates, useToday());
  const notify = useNotify();

  useEffect(() => {
    if (quietDates === undefined) return;
    async function schedule() {
      followTimeZone();
      const dates = quietDates.split(' ').filter(Boolean);
      await setReminders(isOn && (await mayRemind()) ? remindersFor(hour, dates) : []);
    }
    const update = () =>
      inTurn(schedule).catch(() => {
        if (isOn) notify({ isError: true, message: 'The daily reminder could not be set.' });
      });
    update();
    // The time zone or the permission may have changed meanwhile.
    return isOn ? onForeground(update) : undefined;
  }, [isOn, hour, quietDates, notify]);

  return children;
}
