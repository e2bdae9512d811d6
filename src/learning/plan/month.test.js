import { monthAfter, monthBefore, weeksOf } from './month.js';

test('a month is laid out in whole weeks from Monday', () => {
  const weeks = weeksOf('2028-02-01');
  expect(weeks[0].slice(0, 3)).toEqual([null, '2028-02-01', '2028-02-02']);
  expect(weeks.at(-1)).toEqual(['2028-02-28', '2028-02-29', null, null, null, null, null]);
  expect(weeksOf('2027-02-01')).toHaveLength(4);
  expect(weeksOf('2026-08-01')).toHaveLength(6);
});

test('months follow on across a short month and a new year', () => {
  expect(['2027-01-01', '2027-02-01'].map(monthAfter)).toEqual(['2027-02-01', '2027-03-01']);
  expect(monthBefore('2027-01-01')).toBe('2026-12-01');
});
