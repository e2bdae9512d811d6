import { addDays, weekdayOf } from '../calendar.js';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
// iOS keeps 64 notifications, and up to three dates can be active from today on.
const WEEKS_AHEAD = 16;

/**
 * Reminders for every day from now on but the `activeDates`, with no need to open the app again. Each
 * is `{ hour }` for every day, with a `weekday` (1 is Monday) for every week, or with a `date` for once.
 */
export function remindersFor(hour, activeDates) {
  if (activeDates.length === 0) return [{ hour }];
  // A repeating reminder cannot miss a turn, so an active date's weekday is given date by date.
  const quiet = activeDates.map(weekdayOf);
  const laterWeeks = (date) =>
    Array.from({ length: WEEKS_AHEAD }, (_, week) => addDays(date, 7 * (week + 1)));
  return [
    ...WEEKDAYS.filter((weekday) => !quiet.includes(weekday)).map((weekday) => ({ hour, weekday })),
    ...activeDates.flatMap(laterWeeks).map((date) => ({ hour, date })),
  ];
}
