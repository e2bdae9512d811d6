import { addDays, weekdayOf } from '../calendar.js';

// A month is named by its first date.

export const monthOf = (date) => `${date.slice(0, 8)}01`;
export const monthAfter = (month) => monthOf(addDays(month, 31));
export const monthBefore = (month) => monthOf(addDays(month, -1));

/** A month's dates in weeks from Monday to Sunday, with null for the days of other months. */
export function weeksOf(month) {
  const days = Number(addDays(monthAfter(month), -1).slice(8));
  const lead = weekdayOf(month) - 1;
  const dateAt = (day) =>
    day < 1 || day > days ? null : month.slice(0, 8) + String(day).padStart(2, '0');
  return Array.from({ length: Math.ceil((lead + days) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (__, place) => dateAt(7 * week + place + 1 - lead)),
  );
}
