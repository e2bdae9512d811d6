// English numbers, dates and times, put in the digits that a Hungarian would write.

import { dateInDigits, ENGLISH_MONTHS, MONTHS } from '../../grammar/numbers/dates.js';

const UNITS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const DAY = '(?:the )?(\\d{1,2})(?:st|nd|rd|th)?';
const DAY_FIRST = new RegExp(`^(?:on )?${DAY} (?:of )?([a-z]{3,})(?: (\\d{4}))?$`);
const MONTH_FIRST = new RegExp(`^(?:on )?([a-z]{3,}) ${DAY}(?: (\\d{4}))?$`);
const MONTH_OF_YEAR = /^(?:in )?([a-z]{3,}) (?:of )?(\d{4})$/;

const monthFor = (name) =>
  MONTHS[ENGLISH_MONTHS.findIndex((each) => each.toLowerCase().startsWith(name))];

/** "May 1990". With its "in" it takes the ending: 1990 májusában. */
function monthIn(text) {
  const [, name, year] = MONTH_OF_YEAR.exec(text) ?? [];
  const month = name && MONTHS.indexOf(monthFor(name)) + 1;
  if (!month) return null;
  return dateInDigits({ year: Number(year), month }, text.startsWith('in ') ? 'when' : undefined);
}

function dateIn(text) {
  const [dayFirst, monthFirst] = [DAY_FIRST.exec(text), MONTH_FIRST.exec(text)];
  if (!dayFirst && !monthFirst) return null;
  const [day, name, year] = dayFirst?.slice(1) ?? [monthFirst[2], monthFirst[1], monthFirst[3]];
  const month = monthFor(name);
  return month && `${year ? `${year}. ` : ''}${month} ${day}.`;
}

/** "Two hundred and thirty-nine". Each word must be smaller than the place that the last left open. */
function amountIn(words) {
  let [total, group, room] = [0, 0, 100];
  for (const word of words.filter((each) => each !== 'and')) {
    const value = TENS.includes(word) ? 10 * (TENS.indexOf(word) + 2) : UNITS.indexOf(word);
    if (value >= 0 && value < room) [group, room] = [group + value, value < 20 ? 0 : 10];
    else if (word === 'hundred' && group < 100) [group, room] = [100 * (group || 1), 100];
    else if (word === 'thousand' && total === 0)
      [total, group, room] = [1000 * (group || 1), 0, 100];
    else return null;
  }
  return String(total + group);
}

const ODD_ORDINALS = {
  first: 'one',
  second: 'two',
  third: 'three',
  fifth: 'five',
  eighth: 'eight',
  ninth: 'nine',
  twelfth: 'twelve',
};
const ORDINAL = /\b(\w+ty[ -])?(first|second|third|[a-z]+th)\b/;

/** "The twenty-first of May" as "the 21th of May", whose letters no longer matter. */
const withOrdinalInDigits = (text) =>
  text.replace(ORDINAL, (whole, tens = '', last) => {
    const count = ODD_ORDINALS[last] ?? last.replace(/ieth$/, 'y').replace(/th$/, '');
    const amount = amountIn(`${tens}${count}`.split(/[ -]/));
    return amount ? `${amount}th` : whole;
  });

/** A year is said in two halves: "nineteen eighty-five". */
function yearIn([century, ...rest]) {
  const [hundreds, years] = [Number(amountIn([century])), Number(amountIn(rest))];
  const isYear = hundreds >= 11 && hundreds <= 20 && years >= 10 && years < 100;
  return isYear ? `${hundreds}${years}` : null;
}

const CLOCK =
  /^(?:at )?(?:(?:a )?(.+) (past|after|to) )?(\w+)(?::(\d\d))?(?: ?(o'?clock|[ap] ?m))?$/;
const PARTS_OF_HOUR = { quarter: 15, half: 30 };

const countIn = (text) => Number(/^\d+$/.test(text) ? text : (amountIn(text.split(/[ -]/)) ?? NaN));

/** "Half past six", "ten to 9", "5 pm", "seven o'clock". */
function timeIn(text) {
  const [, part, side, hourText, minutes = 0, dial = ''] =
    CLOCK.exec(text.replace(/(\d)([ap]m)$/, '$1 $2')) ?? [];
  if (!side && !dial) return null;
  const hour = countIn(hourText);
  const offset = part ? (PARTS_OF_HOUR[part] ?? countIn(part.replace(/ minutes?$/, ''))) : 0;
  // Any other count comes with its "minutes": one to one is no time.
  const isUsual = offset % 5 === 0 || / minutes?$/.test(part);
  if (!(hour >= 1 && hour <= 12 && offset <= 30 && isUsual)) return null;
  const start = { a: hour % 12, p: (hour % 12) + 12 }[dial[0]] ?? hour;
  const time = 60 * (24 + start) + Number(minutes) + (side === 'to' ? -offset : offset);
  return `${Math.floor(time / 60) % 24}:${String(time % 60).padStart(2, '0')}`;
}

/** "14.", "1848. március 15.", "6:30" or "39" for lower-case English; otherwise null. */
export function englishInDigits(typed) {
  const words = typed.split(/[ -]/);
  // A number of one word has an entry.
  if (words.length === 1 && !/\d/.test(typed)) return null;
  const text = withOrdinalInDigits(typed);
  if (/^\d+(?:st|nd|rd|th)$/.test(text)) return `${parseInt(text, 10)}.`;
  const amount = words[0] === 'and' ? null : (amountIn(words) ?? yearIn(words));
  return timeIn(text) ?? dateIn(text) ?? monthIn(text) ?? amount;
}
