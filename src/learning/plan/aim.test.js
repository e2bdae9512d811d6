import { readInterviewDate } from './aim.js';

const read = (year, month, day) => readInterviewDate({ year, month, day }, '2027-01-06');

test('an interview date is today or later, however its digits are padded', () => {
  expect(read('2027', '3', ' 05')).toEqual({ date: '2027-03-05' });
  expect(read('2027', '01', '6')).toEqual({ date: '2027-01-06' });
  expect(read('', undefined, ' ')).toEqual({ date: null });
});

test.each([
  [['2027', '3'], 'Add the year, month and day.'],
  [['27', '3', '5'], 'Write the year in full.'],
  [['2027', 'ma', '5'], 'Write the date in digits.'],
  [['2027', '2', '29'], 'There is no such date.'],
  [['2027', '15', '3'], 'There is no such date.'],
  [['2027', '1', '5'], 'That date has passed.'],
  [['2072', '1', '5'], 'That is over five years away.'],
])('%j is refused: %s', (parts, problem) => {
  expect(read(...parts).problem).toBe(problem);
});
