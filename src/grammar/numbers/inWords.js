// From a number, a date or a time in words to its digits. The words propose, and saying confirms.

import { readAs } from '../analyser/readAs.js';
import { nounCell } from '../nouns/cells.js';
import { fold, withoutAccents } from '../text.js';
import { readAmount } from './amounts.js';
import { isTime, timeInDigits, timeWays } from './clock.js';
import { dateInDigits, dateInWords, dateProblem, MONTHS } from './dates.js';
import { numbersHinted, readNumberWord } from './fromWords.js';
import { numeral } from './numerals.js';
import { wayFor, written } from './ways.js';

const MOST_WORDS = 8;
const CLOCK_WORD = /^(?:ora|perc|fel$|negyed$|haromnegyed$|del|ejfel|ejjel|hajnali|reggel|este)/;
const MONTH_USES = ['nominative', 'when', 'ablative', 'terminative', 'sublative', 'accusative'];
const SIGNS = new Map([
  ['minusz', '-'],
  ['plusz', '+'],
]);
// From the hour that is named to the one that is meant: fél három is 2:30 or 14:30.
const HOUR_SHIFTS = [0, -1, 11, 12, -12];
const QUARTERS = [0, 15, 30, 45, 60];

const isSame = (a, b, options) =>
  options?.blind ? withoutAccents(a) === withoutAccents(b) : a === b;

const plainNumber = (word, options) =>
  readNumberWord(word, options).find(
    ({ kind, reading }) => kind === 'cardinal' && reading.cell.case === 'nominative',
  )?.number;

/** A number word as it is written in digits: 1921-ben, 14., 2/3. */
export function digitsOf({ number, numerator, kind, reading: { cell } }) {
  if (kind === 'ordinal') {
    return written(`${number}.`, { ...wayFor(number), kind }, { kind: 'cardinal', cell });
  }
  if (kind !== 'fraction') return written(String(number), wayFor(number), { kind, cell });
  const way = { ...wayFor(number), kind };
  return written(`${numerator ?? 1}/${number}`, way, { kind: 'cardinal', cell });
}

/** A month with a year before it, a day after it, or both. */
function dateDigits(words, options) {
  const monthOf = (word) => MONTHS.findIndex((name) => fold(word).startsWith(fold(name))) + 1;
  const at = words.findIndex(monthOf);
  if (at < 0 || at > 1 || words.length === 1 || words.length - at > 2) return null;
  const year = at === 1 ? plainNumber(words[0], options) : null;
  const isDay = ({ kind }) => kind === 'day' || kind === 'dated';
  const day = readNumberWord(words[at + 1] ?? '', options).find(isDay);
  const date = { year, month: monthOf(words[at]), day: day?.number };
  if (year === undefined || dateProblem(date)) return null;
  const uses = day ? [{ kind: day.kind, cell: day.reading.cell }] : MONTH_USES;
  const use = uses.find((each) => isSame(dateInWords(date, each), words.join(' '), options));
  return use ? dateInDigits(date, use) : null;
}

/** The cell in which a way of saying is this text, if there is one. */
function cellOf(way, text, options) {
  if (way.fixed) {
    const caseId = Object.keys(way.fixed).find((each) => isSame(way.fixed[each], text, options));
    return caseId && nounCell({ case: caseId });
  }
  if (!isSame(way.lead, text.slice(0, way.lead.length), options)) return null;
  const { nominal } = numeral(way.last, way.kind ?? 'cardinal', way.number);
  return readAs(text.slice(way.lead.length), nominal, options)[0]?.cell;
}

/** The times that the numbers in a phrase could stand for, those of the morning first. */
function timesHinted(words) {
  const numbers = [...new Set(words.flatMap(numbersHinted))].filter((number) => number < 60);
  const hours = [...numbers, 12].flatMap((hour) => HOUR_SHIFTS.map((shift) => hour + shift));
  const isNear = words.some((word) => /^(?:perccel|mulva)$/.test(fold(word)));
  const offsets = isNear ? numbers.flatMap((number) => [number, -number]) : [0];
  const minutes = QUARTERS.flatMap((quarter) => offsets.map((offset) => quarter + offset));
  return [...new Set(hours)]
    .filter((hour) => hour < 24)
    .sort((a, b) => (a || 24) - (b || 24))
    .flatMap((hour) => [...new Set([...numbers, ...minutes])].map((minute) => ({ hour, minute })))
    .filter(isTime);
}

/** Every time that the words may mean, as { time, cell }: fél három is 2:30, and then 14:30. */
export function* readTimeWords(text, options) {
  const words = text.split(' ');
  if (!words.some((word) => CLOCK_WORD.test(withoutAccents(word)))) return;
  for (const time of timesHinted(words)) {
    const cell = timeWays(time).reduce((found, way) => found || cellOf(way, text, options), null);
    if (cell) yield { time, cell };
  }
}

function timeDigits(text, options) {
  const [found] = readTimeWords(text, options);
  if (!found) return null;
  const use = { kind: 'cardinal', cell: found.cell };
  // The ending follows the digits as they are read: 2:30-tól, 2:00-tól.
  const way = timeWays(found.time)[found.time.minute > 0 ? 1 : 0];
  return written(timeInDigits(found.time), way, use);
}

/** The amounts in digits that the words could stand for. */
function amountsHinted(words) {
  const sign = SIGNS.get(fold(words[0])) ?? '';
  const unit = fold(words.at(-1)).startsWith('szazalek') ? '%' : '';
  const [whole, ...parts] = words
    .slice(0, unit ? -1 : undefined)
    .flatMap((word) => numbersHinted(word).slice(0, 1));
  // öt század is 05, and so is nulla öt.
  const places = String(parts.at(-1)).length - 1;
  const decimals = [String(parts[0]).padStart(places, '0'), parts.join(''), '5'];
  const numbers =
    whole === undefined ? ['0,5', '1,5'] : [whole, ...decimals.map((each) => `${whole},${each}`)];
  return numbers.map((number) => sign + number + unit);
}

/** mínusz öt, három egész tizennégy század, két és fél, húsz százalékkal */
function amountDigits(words, options) {
  for (const digits of amountsHinted(words)) {
    for (const way of readAmount(digits)?.ways ?? []) {
      const cell = cellOf(way, words.join(' '), options);
      if (cell) return written(digits, way, { kind: 'cardinal', cell });
    }
  }
  return null;
}

/** The digits for a number, date or time in lower-case words, with its ending; or null. */
export function wordsToDigits(text, options) {
  const words = text.split(' ');
  if (words.length > MOST_WORDS) return null;
  const [number] = words.length === 1 ? readNumberWord(text, options) : [];
  if (number) return digitsOf(number);
  return dateDigits(words, options) ?? timeDigits(text, options) ?? amountDigits(words, options);
}
