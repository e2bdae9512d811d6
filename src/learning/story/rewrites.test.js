import { TODAY } from '../../../test/stories.js';
import { storyAnswers } from './answers/index.js';
import { basisOf, withRewrite } from './rewrites.js';

const answerTo = (key, story, today = TODAY) =>
  storyAnswers(story, today).find((answer) => answer.key === key);

function afterChange(key, before, after, laterDay) {
  const rewrites = { [key]: { text: 'Az enyém.', basis: basisOf(answerTo(key, before)) } };
  return withRewrite(answerTo(key, after, laterDay), rewrites).rewrite;
}

const NURSE = { work: { job: 'nurse' } };

test('a change of fact keeps the wording, and marks it', () => {
  const baker = { work: { job: 'baker' } };
  expect(afterChange('job', NURSE, baker)).toEqual({ text: 'Az enyém.', isStale: true });
  expect(afterChange('job', {}, NURSE).isStale).toBe(true);
  expect(afterChange('job', NURSE, {}).isStale).toBe(true);
});

test('a change of some other fact does not', () => {
  expect(afterChange('job', NURSE, { ...NURSE, me: { born: 1985 } }).isStale).toBe(false);
  expect(afterChange('name', {}, { me: { sex: 'man' } }).isStale).toBe(false);
});

test('a birthday marks a rewritten age', () => {
  const story = { me: { born: '1985-03-15' } };
  expect(afterChange('age', story, story, '2027-03-14').isStale).toBe(false);
  expect(afterChange('age', story, story, '2027-03-16').isStale).toBe(true);
});
