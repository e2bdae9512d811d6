import { DateTime } from 'luxon';

const DAY = 24 * 60 * 60 * 1000;

// Naming a locale keeps Luxon from asking the system for one, which is slow on first use.
const options = (zone) => ({ zone, locale: 'en' });

/** The local calendar date of an instant, as 2026-03-29. `zone` defaults to the device's. */
export const localDate = (instant, zone) => DateTime.fromMillis(instant, options(zone)).toISODate();

/** "29 Mar 2026 at 14:05", in the device's zone. */
export const timeOf = (instant) =>
  DateTime.fromMillis(instant, options()).toFormat("d LLL yyyy 'at' HH:mm");

export const addDays = (date, days) => localDate(Date.parse(date) + days * DAY, 'utc');

/** The instants at which a local day starts and the next one does: 23 to 25 hours apart. */
export const dayBounds = (date, zone) =>
  [date, addDays(date, 1)].map((day) => DateTime.fromISO(day, options(zone)).toMillis());

/** The instant at which a local day's clocks show an hour. */
export const instantAt = (date, hour) => DateTime.fromISO(date, options()).set({ hour }).toMillis();

/** 1 for a Monday, 7 for a Sunday. */
export const weekdayOf = (date) => DateTime.fromISO(date, options('utc')).weekday;

/** A date in a Luxon format: "29 March 2026". */
export const dateText = (date, format = 'd LLLL yyyy') =>
  DateTime.fromISO(date, options('utc')).toFormat(format);

/** The date with this year, month and day, or null if there is none. */
export const dateFrom = (parts) => DateTime.fromObject(parts, options('utc')).toISODate();

/** Dates parse as UTC midnights, so clock changes cannot shorten the distance. */
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;
