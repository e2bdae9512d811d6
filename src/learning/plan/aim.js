import { addDays, dateFrom } from '../calendar.js';

const FURTHEST_DAYS = 5 * 365;

/** The answers to the first launch's question, and what each does to Today. */
export const AIMS = [
  {
    value: 'nothing',
    label: 'Starting from nothing',
    effect: 'Today, on the Practice tab, plans each day: the next lesson, and what to revise.',
    firstStep: 'Start the first lesson',
  },
  {
    value: 'some',
    label: 'I know some already',
    effect: 'A short placement test finds your first lesson.',
    firstStep: 'Take the placement test',
  },
  {
    value: 'interview',
    label: 'Preparing for the interview',
    effect:
      'Today, on the Practice tab, has interview questions, and more of them in the last two weeks.',
    firstStep: 'Try the first questions',
  },
];

/** A typed `{ year, month, day }` as `{ date }`, which is null if nothing is typed, or `{ problem }`. */
export function readInterviewDate({ year = '', month = '', day = '' }, today) {
  const texts = [year, month, day].map((text) => String(text).trim());
  if (texts.some((text) => /\D/.test(text))) return { problem: 'Write the date in digits.' };
  if (texts.every((text) => text === '')) return { date: null };
  if (texts.includes('')) return { problem: 'Add the year, month and day.', isPartial: true };
  const [y, m, d] = texts.map(Number);
  const date = dateFrom({ year: y, month: m, day: d });
  if (texts[0].length !== 4) return { problem: 'Write the year in full.' };
  if (!date) return { problem: 'There is no such date.' };
  if (date < today) return { problem: 'That date has passed.' };
  if (date > addDays(today, FURTHEST_DAYS)) return { problem: 'That is over five years away.' };
  return { date };
}
