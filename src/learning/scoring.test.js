import fc from 'fast-check';
import { isPass, PASS_MARK, percent, statOf } from './scoring.js';

test.each([
  [[true], { wrongCount: 0, rightStreak: 1, weight: 1 }],
  [[false, false], { wrongCount: 2, rightStreak: 0, weight: 5 }],
  [[false, true, false, true], { wrongCount: 2, rightStreak: 1, weight: 4 }],
  [[false, true, true, true], { wrongCount: 1, rightStreak: 3, weight: 1 }],
])('answers %j give %j', (answers, stat) => {
  expect(statOf(answers)).toEqual(stat);
});

test('a score shows as 70% or more exactly when it is a pass', () => {
  expect([isPass(7, 10), isPass(16, 23)]).toEqual([true, false]);
  fc.assert(
    fc.property(fc.nat(300), fc.nat(300), (right, wrong) => {
      expect(percent(right, right + wrong) >= PASS_MARK).toBe(isPass(right, right + wrong));
    }),
  );
});
