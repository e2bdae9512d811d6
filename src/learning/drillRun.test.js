import { NEW_RUN, rewardsOf, runReducer } from './drillRun.js';

const questions = ['a', 'b'].map((id) => ({ id }));
const start = { type: 'start', plan: { questions, weights: new Map([['b', 3]]) } };
const choose = (place) => ({
  type: 'answer',
  answer: place === 0 ? { correct: true } : { correct: false, mistakeKind: 'person' },
});
const next = { type: 'next' };
const play = (...actions) => [start, ...actions].reduce(runReducer, NEW_RUN);

test('a second tap neither answers again nor skips a question', () => {
  const run = play(next, choose(1), choose(0), next, next);
  expect(run.index).toBe(1);
  expect(run.answers).toMatchObject([{ questionKey: 'a', correct: false, mistakeKind: 'person' }]);
});

test('an answer knows whether its question was missed before', () => {
  const { answers } = play(choose(0), next, choose(0), next, choose(0));
  expect(answers.map((answer) => answer.missedBefore)).toEqual([false, true]);
});

test('a pass at the cap earns no token, and one after a lapse starts the streak again', () => {
  const before = { current: 0, lastActiveDate: '2026-06-01', gameTokens: 10 };
  const after = { current: 1, lastActiveDate: '2026-06-10', gameTokens: 10 };
  expect(rewardsOf({ before, after })).toMatchObject({
    tokenEarned: false,
    streakGrew: true,
    streakLost: true,
  });
});
