// Numbers, dates and times to hear. Each sort gives its `values(level)`, and for a value its `words`,
// how it is `shown`, how else it may be `typed`, and two `slips`: changes that a learner mishears.

import { dateInEnglish } from '../../grammar/numbers/dates.js';
import { timeInDigits } from '../../grammar/numbers/clock.js';
import { dateInWords, numberInWords, timeInWords } from '../../grammar/numbers/index.js';
import { pick, sample } from '../random.js';

const range = (count, valueAt) => Array.from({ length: count }, (_, at) => valueAt(at));

// What each digit is most easily taken for: egy and négy, hat and hét, ötven and hetven.
const LIKE_DIGIT = [5, 4, 3, 2, 1, 7, 7, 6, 9, 8];

function withSlipAt(number, place) {
  const digits = [...String(number)];
  digits[place] = LIKE_DIGIT[digits[place]];
  return Number(digits.join(''));
}

const NUMBERS_AT = {
  1: () => range(90, (at) => 10 + at),
  2: () => range(120, (at) => 101 + ((at * 373) % 1930)),
  3: () => range(120, (at) => (21 + ((at * 617) % 979)) * (at % 3 === 0 ? 1000 : 100)),
};

export const NUMBERS = {
  digitsLike: '125',
  values: (level) => NUMBERS_AT[level](),
  key: String,
  words: (number) => numberInWords(number),
  shown: (number) => (number < 10000 ? `${number}` : `${number}`.replace(/\d{3}$/, '\u00a0$&')),
  typed: () => [],
  note: () => 'A number is said from its largest part down, as in English.',
  slips(number, random) {
    const places = range(Math.max(2, String(number).replace(/0+$/, '').length), (at) => at);
    return sample(places, 2, random).map((place) => (each) => withSlipAt(each, place));
  },
};

// Június and július, március and május.
const LIKE_MONTH = [null, 2, 1, 5, 8, 3, 7, 6, 4, 12, 11, 10, 9];

function otherDay(day, random) {
  return pick(
    [day - 20, day - 10, day + 10, day + 20].filter((each) => each >= 1 && each <= 28),
    random,
  );
}

export const DATES = {
  digitsLike: '15.3 or 15.3.1848',
  values: (level) =>
    range(84, (at) => ({
      year: level === 3 ? 1880 + ((at * 37) % 147) : undefined,
      month: 1 + (at % 12),
      day: 1 + ((at * 5 + level) % 28),
    })),
  key: ({ year = '', month, day }) => `${year}-${month}-${day}`,
  words: (date, level) => dateInWords(date, level === 1 ? 'nominative' : 'when'),
  shown: dateInEnglish,
  typed: ({ year = '', month, day }) =>
    [month, dateInEnglish({ month })].flatMap((name) => [
      `${year} ${name} ${day}`,
      `${name} ${day} ${year}`,
      `${day} ${name} ${year}`,
    ]),
  note: ({ year }) => `A date goes from the ${year ? 'year' : 'month'} down to the day.`,
  slips({ year, month, day }, random) {
    const changes = [
      { day: otherDay(day, random) },
      { month: LIKE_MONTH[month] },
      ...(year ? [{ year: withSlipAt(year, pick([2, 3], random)) }] : []),
    ];
    return sample(changes, 2, random).map((change) => (each) => ({ ...each, ...change }));
  },
};

const onTheDial = (minutes) =>
  minutes.flatMap((minute) => range(11, (at) => ({ hour: 1 + at, minute })));

const TIMES_AT = {
  1: () => onTheDial([0, 30]),
  2: () => onTheDial([15, 45]),
  3: () => range(99, (at) => ({ hour: 13 + (at % 11), minute: 10 + 5 * (at % 9) })),
};

const LIKE_MINUTE = {
  0: 30,
  30: 0,
  15: 45,
  45: 15,
  10: 20,
  20: 10,
  25: 35,
  35: 25,
  40: 50,
  50: 40,
};

const isOfficial = ({ hour }) => hour > 12;

function timeNote(time) {
  if (isOfficial(time)) return 'Timetables and offices count 24 hours.';
  if (time.minute === 0) return 'On the hour, the number comes before *óra*.';
  return '*Negyed*, *fél* and *háromnegyed* are a quarter, half and three quarters of the way **to** the hour named.';
}

export const TIMES = {
  digitsLike: '2.30',
  values: (level) => TIMES_AT[level](),
  key: timeInDigits,
  words: (time) => timeInWords(time, { official: isOfficial(time) }),
  shown: timeInDigits,
  typed({ hour, minute }) {
    const hours = [hour, (hour + 12) % 24];
    return [
      ...hours.map((each) => `${each}:${minute}`),
      ...(minute === 0 ? hours.map(String) : []),
    ];
  },
  note: timeNote,
  slips({ hour, minute }, random) {
    const [first, last] = isOfficial({ hour }) ? [13, 23] : [1, 11];
    const hours = [hour + 1, hour - 1].filter((each) => each >= first && each <= last);
    const changes = [{ hour: pick(hours, random) }, { minute: LIKE_MINUTE[minute] }];
    return changes.map((change) => (each) => ({ ...each, ...change }));
  },
};
