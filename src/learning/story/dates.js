// A date is { year, month, day }, of which the day, or the month and the day, may be missing.

import { dateProblem, monthNamed } from '../../grammar/numbers/dates.js';
import { tidy } from '../../grammar/text.js';

const FIRST_YEAR = 1700;
const UNITS = ['year', 'month', 'day'];
const YEAR_FIRST = /^(\d{4})(?:[-./ ]+([\p{L}\d]+)(?:[-./ ]+(\d{1,2}))?)?\.?$/u;

export function dateOf(isoDate) {
  const [year, month, day] = isoDate.split('-').map(Number);
  return { year, month, day };
}

/** Below 0 if `a` is surely earlier, above 0 if surely later, and 0 if the two may be one day. */
export function compareDates(a, b) {
  for (const unit of UNITS) {
    if (!a[unit] || !b[unit]) return 0;
    if (a[unit] !== b[unit]) return a[unit] - b[unit];
  }
  return 0;
}

/** Whole months from one date to another, as [fewest, most] since either may be incomplete. */
function monthsBetween(from, to) {
  const bound = (date, month, day) => ({ month, day, ...date });
  const count = (a, b) => (b.year - a.year) * 12 + b.month - a.month - Number(b.day < a.day);
  return [count(bound(from, 12, 31), bound(to, 1, 1)), count(bound(from, 1, 1), bound(to, 12, 31))];
}

/** Whole units of `months` from one date to another, or null where the dates leave it open. */
export function elapsed(from, to, months = 12) {
  if (!from || !to) return null;
  const [fewest, most] = monthsBetween(from, to).map((n) => Math.max(0, Math.floor(n / months)));
  return fewest === most ? fewest : null;
}

function piecesOf(raw) {
  if (typeof raw === 'object') return UNITS.map((unit) => tidy(String(raw[unit] ?? '')));
  return YEAR_FIRST.exec(tidy(String(raw)))?.slice(1);
}

/** From the form's three boxes, or from 1985-03-15, 1985-03 or 1985. Gives { value } or { problem }. */
export function readDate(raw, today) {
  const pieces = piecesOf(raw);
  if (!pieces) return { problem: 'Write the date with its year first, as 1985-03-15 or 1985.' };
  const [year, month, day] = pieces;
  if (!/^\d{4}$/.test(year)) return { problem: 'Give the year, in four digits.' };
  if (day && !month) return { problem: 'A day needs its month.' };
  if (month && monthNamed(month) === null) return { problem: 'Give the month as a number.' };
  if (day && !/^\d+$/.test(day)) return { problem: 'Give the day as a number.' };
  const value = {
    year: Number(year),
    ...(month && { month: monthNamed(month) }),
    ...(day && { day: Number(day) }),
  };
  if (value.year < FIRST_YEAR) return { problem: `${year} is too long ago.` };
  const problem = dateProblem(value);
  if (problem) return { problem };
  return compareDates(value, today) > 0 ? { problem: 'That is in the future.' } : { value };
}
