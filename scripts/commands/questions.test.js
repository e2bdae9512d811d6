import { allInputs, rows } from './questions.js';

test('with no words, every topic and lesson is printed, and the vocabulary', () => {
  expect(allInputs()).toEqual(expect.arrayContaining(['verbs-past', 'vocab', 'lesson-present']));
});

test('a row is the level, the whole prompt, the right answer and three wrong choices', () => {
  const row = rows('case-inessive').find(([, prompt]) => prompt.endsWith('I am in the office.'));
  const wrong = expect.stringMatching(/^irod/);
  expect(row).toEqual([2, 'Az ___ vagyok. | I am in the office.', 'irodában', wrong, wrong, wrong]);
});

test('an unknown topic is refused', () => {
  expect(() => rows('astronomy')).toThrow('no such topic');
});
