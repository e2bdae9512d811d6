// Reads what is written in digits: an amount, an ordinal, a time or a date, with any ending.
// The result is an expression: { type, digits, english, ways, uses, … }. `type` is 'amount' or
// 'ordinal' (with `value`), 'time' (with `time`) or 'date' (with `date`), and `uses` are the
// readings of its ending, likeliest first. What cannot be right is { problem, mended }.

import { nounCell } from '../nouns/cells.js';
import { readAmount } from './amounts.js';
import { cardinal, isSpellable, LARGEST } from './cardinals.js';
import { isTime, timeInDigits, timeWays } from './clock.js';
import { dateInEnglish, dateProblem, monthNamed, MONTHS } from './dates.js';
import { englishOrdinal } from './numerals.js';
import { fromRoman } from './roman.js';
import { readEnding, wayFor, written } from './ways.js';

const YEAR = '(\\d{3,4})';
const DAY = '(\\d{1,2})(?!\\d)';

/** The patterns of a date, for finding one in a text. Each has a year, a month and a day. */
export const DATES = [
  `${YEAR}[./-] ?(\\d{1,2}|[IVX]{1,4})[./-] ?${DAY}`,
  `(?:${YEAR}\\.? ?)?(\\p{L}{3,10}\\.?) ?${DAY}`,
];

const WHOLE_DATES = DATES.map((pattern) => new RegExp(`^${pattern}\\.?$`, 'u'));
const YEAR_LAST = /^\d{1,2}[./] ?\d{1,2}[./] ?\d{4}\.?$/;
const WITH_ENDING = /^(.+)-(\p{L}+)$/u;
// A day may be written as a bare number before these: március 15-ig for 15-éig.
const SHORT_DAY_CASES = ['terminative', 'ablative', 'sublative'];
// Between them these take every shape that an ending has.
const MODELS = [6, 1, 5, 2, 3, 4, 8, 9, 10, 20, 0];

function readTime(digits) {
  const [, hour, mark, minute] = /^(\d{1,2})([:.])(\d\d)$/.exec(digits) ?? [];
  const time = { hour: Number(hour), minute: Number(minute) };
  if (!isTime(time)) return mark === ':' ? { problem: `No clock shows ${digits}.` } : null;
  return { type: 'time', time, english: timeInDigits(time), ways: timeWays(time) };
}

function readOrdinal(digits) {
  // With no dot this is the disc, and not the 400th.
  if (digits === 'CD') return null;
  const bare = digits.replace(/\.$/, '');
  const value = bare !== digits && /^\d+$/.test(bare) ? Number(bare) : fromRoman(bare);
  if (!isSpellable(value)) return null;
  const ways = [{ ...wayFor(value), kind: 'ordinal' }];
  return { type: 'ordinal', value, english: englishOrdinal(value), ways };
}

function readDate(digits) {
  if (YEAR_LAST.test(digits)) return { problem: 'A Hungarian date goes year, month, day.' };
  const match = WHOLE_DATES.map((pattern) => pattern.exec(digits)).find(Boolean);
  const month = match ? monthNamed(match[2]) : null;
  if (month === null) return null;
  const date = { year: match[1] ? Number(match[1]) : null, month, day: Number(match[3]) };
  const problem = dateProblem(date);
  if (problem) return { problem };
  const lead = `${date.year ? `${cardinal(date.year)} ` : ''}${MONTHS[month - 1]} `;
  const ways = [{ ...wayFor(date.day, lead), number: date.day }];
  return { type: 'date', date, english: dateInEnglish(date), ways };
}

function readQuantity(digits) {
  const amount = readAmount(digits);
  if (amount) return { type: 'amount', english: digits.replace(/,(?=\d+\D*$)/, '.'), ...amount };
  return /^[1-9]\d*\.?$/.test(digits)
    ? { problem: `Numbers are spelt out up to ${LARGEST.toLocaleString('en')}.` }
    : null;
}

/** In a date, only what a day can take. */
function asDay({ kind, reading }) {
  if (kind === 'day' || kind === 'dated') return [{ kind, cell: reading.cell }];
  const { cell } = reading;
  const isShort = kind === 'cardinal' && SHORT_DAY_CASES.includes(cell.case);
  return isShort && !cell.owner && !cell.possessee && cell.number === 'sg'
    ? [{ kind: 'day', cell }]
    : [];
}

function usesOf({ type, date, ways }, digits, ending, options) {
  if (type === 'date' && !ending) return [{ kind: 'day', cell: nounCell() }];
  if (type === 'date') {
    // A short ending may follow the sound of the number or of the day: 2-től, 2-tól.
    const either = [...ways, { ...ways[0], kind: 'day' }];
    return readEnding(String(date.day), ending, either, options).flatMap(asDay);
  }
  return readEnding(digits, ending, ways, options).map((use) => ({
    ...use,
    cell: use.reading.cell,
  }));
}

/** The ending that was meant, as these digits take it: 1921-ben for 1921-ban. */
function mend(expression, digits, ending) {
  const [way] = expression.ways;
  const bare = digits.replace(/\.$/, expression.type === 'date' ? '' : '.');
  for (const day of MODELS) {
    const model = { ...expression, date: { day }, ways: [{ ...wayFor(day), kind: way.kind }] };
    const [use] = usesOf(model, String(day), ending);
    const mended = use && written(bare, way, use);
    if (mended) return mended;
  }
  return null;
}

/** The expression that a tidy text is, a problem if it is a faulty one, or null. */
export function readDigits(text, options) {
  const [, digits = text, ending = ''] = WITH_ENDING.exec(text) ?? [];
  const expression =
    readTime(digits) ?? readOrdinal(digits) ?? readQuantity(digits) ?? readDate(digits);
  if (!expression || expression.problem) return expression;
  const uses = usesOf(expression, digits, ending.toLowerCase(), options);
  if (uses.length > 0) return { ...expression, digits, uses };
  return {
    problem: `The ending -${ending} does not suit the sound of ${digits}.`.replace('..', '.'),
    get mended() {
      return mend(expression, digits, ending.toLowerCase());
    },
  };
}
