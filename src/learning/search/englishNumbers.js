// English numbers and dates, put in the digits that a Hungarian would write.

import { ENGLISH_MONTHS, MONTHS } from '../../grammar/numbers/dates.js';

const UNITS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const DAY = '(?:the )?(\\d{1,2})(?:st|nd|rd|th)?';
const DAY_FIRST = new RegExp(`^(?:on )?${DAY} (?:of )?([a-z]{3,})(?: (\\d{4}))?$`);
const MONTH_FIRST = new RegExp(`^(?:on )?([a-z]{3,}) ${DAY}(?: (\\d{4}))?$`);

function dateIn(text) {
  const [dayFirst, monthFirst] = [DAY_FIRST.exec(text), MONTH_FIRST.exec(text)];
  if (!dayFirst && !monthFirst) return null;
  const [day, name, year] = dayFirst?.slice(1) ?? [monthFirst[2], monthFirst[1], monthFirst[3]];
  const month = MONTHS[ENGLISH_MONTHS.findIndex((each) => each.toLowerCase().startsWith(name))];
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

/** "14.", "1848. március 15." or "39" for lower-case English; otherwise null. */
export function englishInDigits(text) {
  if (/^\d+(?:st|nd|rd|th)$/.test(text)) return `${parseInt(text, 10)}.`;
  const words = text.split(/[ -]/);
  // A number of one word has an entry.
  return words.length > 1
    ? (dateIn(text) ?? (words[0] !== 'and' && amountIn(words)) ?? null)
    : null;
}
