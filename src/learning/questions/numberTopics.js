import { dateInEnglish } from '../../grammar/numbers/dates.js';
import {
  dateInDigits,
  dateInWords,
  dateProblem,
  numberInWords,
  sayNumber,
  timeInWords,
} from '../../grammar/numbers/index.js';
import { timeInDigits } from '../../grammar/numbers/clock.js';
import { englishFor } from '../../grammar/numbers/numerals.js';
import { cellsOn, gridTopic, movesOn } from './grids.js';

const range = (from, to) => Array.from({ length: to - from + 1 }, (_, at) => from + at);
const around = (value, from, to) => range(Math.max(from, value - 2), Math.min(to, value + 2));

/** The usual words first, then every other way of saying these digits. */
const withOtherWays = (words, digits) => [...new Set([words, ...(sayNumber(digits)?.words ?? [])])];

const valueOf = ({ hundreds, tens, units }) => hundreds * 100 + tens * 10 + units;

const NUMBER_SIDES = {
  1: { hundreds: [0], tens: range(0, 3), kind: ['cardinal'] },
  2: { hundreds: [0], tens: range(0, 9), kind: ['cardinal', 'ordinal'] },
  3: { hundreds: [1, 2, 3, 7, 9], tens: [0, 1, 2, 4, 7], kind: ['cardinal'] },
};

const NUMBERS = {
  cells: (level) => cellsOn({ ...NUMBER_SIDES[level], units: range(0, 9) }).filter(valueOf),
  forms(cell) {
    const [number, { kind }] = [valueOf(cell), cell];
    if (number === 0) return [];
    const words = numberInWords(number, { kind });
    return kind === 'cardinal' ? withOtherWays(words, String(number)) : [words];
  },
  says: (cell) => englishFor(String(valueOf(cell)), cell.kind),
  changes: (cell) =>
    movesOn({ tens: around(cell.tens, 0, 9), units: around(cell.units, 0, 9) }, cell),
  rule: ({ kind }) =>
    kind === 'ordinal'
      ? 'Only the last part of a number takes the ordinal’s ending.'
      : 'A number is read from left to right, as one word.',
};

const QUARTERS = [0, 15, 30, 45];

const TIMES = {
  cells: (level) =>
    cellsOn({
      hour: range(1, 11),
      minute: level === 1 ? [0, 30] : QUARTERS,
      case: [level === 3 ? 'temporal' : 'nominative'],
    }),
  forms: (cell) =>
    withOtherWays(
      timeInWords(cell, { case: cell.case }),
      timeInDigits(cell) + (cell.case === 'temporal' ? '-kor' : ''),
    ),
  says: (cell) => (cell.case === 'temporal' ? 'at ' : '') + timeInDigits(cell),
  changes: (cell) =>
    movesOn(
      { hour: [cell.hour - 1, cell.hour + 1].filter((hour) => hour % 12), minute: QUARTERS },
      cell,
    ),
  rule: ({ minute }) =>
    minute ? 'Quarters and halves look ahead to the next hour.' : 'A whole hour is named as it is.',
};

const DAYS = { 1: range(1, 10), 2: range(11, 20), 3: range(21, 31) };
const daysBeside = (day) => Object.values(DAYS).find((days) => days.includes(day));

const DATE_USES = ['nominative', 'when'];

const DATES = {
  cells: (level) =>
    cellsOn({
      month: range(1, 12),
      day: DAYS[level],
      case: DATE_USES,
    }).filter((date) => !dateProblem(date)),
  forms: (cell) =>
    dateProblem(cell)
      ? []
      : withOtherWays(dateInWords(cell, cell.case), dateInDigits(cell, cell.case)),
  says: (cell) => (cell.case === 'when' ? 'on ' : '') + dateInEnglish(cell),
  // The months are so like the English ones that a wrong one would fool nobody.
  changes: (cell) => movesOn({ day: daysBeside(cell.day), case: DATE_USES }, cell),
  rule: () => 'The month comes first, and the day is its ordinal with the ending for “its”.',
};

const topic = (id, title, grid, [first, second, third]) =>
  gridTopic(
    { id, title, group: 'Numbers and time', captions: { 1: first, 2: second, 3: third } },
    grid,
  );

export const NUMBER_TOPICS = [
  topic('numbers', 'Numbers', NUMBERS, ['Up to 39.', 'Up to 99, and ordinals.', 'Hundreds.']),
  topic('clock', 'The clock', TIMES, ['Hours and half hours.', 'Quarters.', '“At” a time.']),
  topic('dates', 'Dates', DATES, [
    'The 1st to the 10th.',
    'The 11th to the 20th.',
    'The 21st to the 31st.',
  ]),
];
