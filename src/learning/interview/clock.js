import { DateTime } from 'luxon';
import { SEASONS, WEEKDAYS } from '../../content/interview/index.js';
import { timeInDigits } from '../../grammar/numbers/clock.js';
import { dateInEnglish } from '../../grammar/numbers/dates.js';
import { dateInDigits, dateInWords, MONTHS, timeInWords } from '../../grammar/numbers/index.js';

const QUARTER = 15;

const pair = ([hu, en]) => ({ hu, en });
const weekdayOf = ({ weekday }) => pair(WEEKDAYS[weekday % 7]);
const yearOf = (year) => ({ hu: String(year), en: String(year) });
const dateOf = ({ year, month, day }) => ({
  hu: dateInDigits({ year, month, day }),
  en: dateInEnglish({ year, month, day }),
});
const timeOf = ({ hour, minute }, options) => ({
  hu: timeInWords({ hour, minute }, options),
  en: timeInDigits({ hour, minute }),
});

/** What fills the blanks of an answer about the date or the time, each as `{ hu, en }`. */
export function clockWords(instant, zone) {
  const now = DateTime.fromMillis(instant, { zone, locale: 'en' });
  const { year, month, day, minute } = now;
  const tomorrow = now.plus({ days: 1 });
  const nearestQuarter = now.plus({ minutes: Math.round(minute / QUARTER) * QUARTER - minute });
  return {
    day: { hu: dateInWords({ month, day }), en: dateInEnglish({ month, day }) },
    date: dateOf(now),
    nextDate: dateOf(tomorrow),
    weekday: weekdayOf(now),
    tomorrow: weekdayOf(tomorrow),
    yesterday: weekdayOf(now.minus({ days: 1 })),
    month: { hu: MONTHS[month - 1], en: dateInEnglish({ month }) },
    year: yearOf(year),
    lastYear: yearOf(year - 1),
    season: pair(SEASONS[Math.floor((month % 12) / 3)]),
    roughTime: timeOf(nearestQuarter),
    time: timeOf(now, { official: true }),
  };
}
