// A date is { year, month, day }, of which any part may be missing. It is said from the year down.

import { nounCell } from '../nouns/cells.js';
import { nounForms } from '../nouns/decline.js';
import { nominalFrom } from '../nouns/nominal.js';
import { fold } from '../text.js';
import { cardinal } from './cardinals.js';
import { englishOrdinal } from './numerals.js';
import { fromRoman } from './roman.js';
import { spoken, wayFor, written } from './ways.js';

export const MONTHS =
  'január február március április május június július augusztus szeptember október november december'.split(
    ' ',
  );
export const ENGLISH_MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const DAYS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const SHORTEST_ABBREVIATION = 3;

const isLeap = (year) => year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);

/** 1 to 12 for a month's name, abbreviation or number, Roman too; otherwise null. */
export function monthNamed(text) {
  const name = fold(text).replace(/\.$/, '');
  if (/^\d+$/.test(name)) return Number(name);
  if (/^[ivx]+$/.test(name)) return fromRoman(name.toUpperCase());
  if (name.length < SHORTEST_ABBREVIATION) return null;
  return MONTHS.findIndex((month) => fold(month).startsWith(name)) + 1 || null;
}

/** Why no calendar has the date, or null. */
export function dateProblem({ year, month, day }) {
  if (month == null) return null;
  if (!(month >= 1 && month <= MONTHS.length)) return `There is no month ${month}.`;
  const days = month === 2 && year && !isLeap(year) ? 28 : DAYS[month - 1];
  if (day == null || (day >= 1 && day <= days)) return null;
  return `${ENGLISH_MONTHS[month - 1]}${month === 2 && year ? ` ${year}` : ''} has ${days} days.`;
}

/** "On" a day, but "in" a month or a year. */
function formFor(date, use) {
  if (typeof use !== 'string') return use;
  const when = date.day ? 'superessive' : 'inessive';
  const cell = nounCell({ case: use === 'when' ? when : use });
  return { kind: date.day ? 'day' : 'cardinal', cell };
}

/** After a year, a month with an ending belongs to that year: 1990 márciusában. */
function monthForm({ year, month }, { cell }) {
  const name = MONTHS[month - 1];
  const nominal = nominalFrom(name, name.endsWith('ár') ? { his: '~ja' } : {});
  const isOwned = year && cell.case !== 'nominative';
  return nounForms(nominal, isOwned ? { ...cell, owner: '3sg' } : cell)[0];
}

function checked(date) {
  const problem = dateProblem(date);
  if (problem) throw new RangeError(problem);
  return date;
}

const joined = (...words) => words.filter(Boolean).join(' ');

/** `use` is a case, or 'when': március tizenötödikén, márciusban, ezerkilencszázban. */
export function dateInWords(date, use = 'nominative') {
  const { year, month, day } = checked(date);
  const form = formFor(date, use);
  if (!month) return spoken(wayFor(day ?? year), form);
  const last = day ? `${MONTHS[month - 1]} ${spoken(wayFor(day), form)}` : monthForm(date, form);
  return joined(year && cardinal(year), last);
}

/** The same as it is written: 1848. március 15., 1848. március 15-én, 1848 márciusában. */
export function dateInDigits(date, use = 'nominative') {
  const { year, month, day } = checked(date);
  const form = formFor(date, use);
  const isPlain = form.cell.case === 'nominative' && form.kind !== 'dated';
  const inDigits = (number) => written(String(number), wayFor(number), form);
  if (!month) return inDigits(day ?? year);
  if (!day) return joined(year && `${year}${isPlain ? '.' : ''}`, monthForm(date, form));
  return joined(year && `${year}.`, MONTHS[month - 1], isPlain ? `${day}.` : inDigits(day));
}

export const dateInEnglish = ({ year, month, day }) =>
  joined(day && (month ? day : englishOrdinal(day)), ENGLISH_MONTHS[month - 1], year);
