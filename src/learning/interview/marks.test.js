import { addDays } from '../calendar.js';
import { countsOf, marked, withStanding } from './marks.js';

const DAY = '2027-01-06';
const questionWith = (hu) => ({ key: 'job', answer: { short: { hu }, rewrite: null } });
const JOB = questionWith('Tanár vagyok.');

const after = (progress, days, question = JOB) =>
  withStanding([question], { job: progress }, addDays(DAY, days))[0];
const first = (mark, interviewDate) => marked(after(undefined, 0), mark, DAY, interviewDate);

test.each([
  ['notUnderstood', 0, false],
  ['couldNotSay', 1, false],
  ['done', 3, true],
])('%s comes back after %i days', (mark, days, isReady) => {
  const isDueAfter = [0, 1, 2, 3].map((waited) => after(first(mark), waited).isDue);
  expect(isDueAfter.indexOf(true)).toBe(days);
  expect(after(first(mark), 0).isReady).toBe(isReady);
});

test('the wait doubles each time that it is done when due, up to 30 days', () => {
  let [progress, day] = [first('done'), 0];
  const waits = Array.from({ length: 5 }, () => {
    day += progress.intervalDays;
    progress = marked(after(progress, day), 'done', addDays(DAY, day));
    return progress.intervalDays;
  });
  expect(waits).toEqual([6, 12, 24, 30, 30]);
});

test('doing it again at once does not lengthen the wait', () => {
  expect(marked(after(first('done'), 0), 'done', DAY).intervalDays).toBe(3);
});

test('what is ready comes back before the interview, and a past interview changes nothing', () => {
  expect(first('done', addDays(DAY, 2)).intervalDays).toBe(1);
  expect(first('done', addDays(DAY, -2)).intervalDays).toBe(3);
});

test('an answer that has changed since it was learnt is due, and not ready', () => {
  const changed = after(first('done'), 0, questionWith('Ápoló vagyok.'));
  expect(countsOf([changed])).toEqual({ total: 1, ready: 0, due: 1, toLearn: 1, hasStory: true });
});

test('a ready answer that is due is not counted as one to learn', () => {
  expect(countsOf([after(first('done'), 3)])).toMatchObject({ ready: 1, due: 1, toLearn: 0 });
});

test('a mark made under a clock that was ahead is due', () => {
  expect(after(first('done'), -400).isDue).toBe(true);
});
