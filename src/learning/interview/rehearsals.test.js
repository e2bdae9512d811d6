import { randomStory, TODAY, writtenStory } from '../../../test/stories.js';
import { addDays } from '../calendar.js';
import { seededRandom } from '../random.js';
import { countsOf, marked, withStanding } from './marks.js';
import { interviewQuestions } from './questions.js';
import { rehearsalOf } from './rehearsals.js';

const askedOf = (story, progress = {}) =>
  withStanding(interviewQuestions({ story, rewrites: {} }, Date.parse(TODAY)), progress, TODAY);
const keysOf = (questions, request, seed = 1) =>
  rehearsalOf(questions, request, seededRandom(seed)).map(({ key }) => key);

function withMarks(marks) {
  const given = askedOf({}).filter(({ key }) => key in marks);
  const progress = given.map((each) => [each.key, marked(each, marks[each.key], '2027-01-05')]);
  return askedOf({}, Object.fromEntries(progress));
}

test.each([
  ['mock', 20, 'greeting', 'goodbye'],
  ['phone', 8, 'callHello', 'callGoodbye'],
])('for any story, %s has %i different questions from %s to %s', (mode, length, start, end) => {
  const random = seededRandom(7);
  const runs = Array.from({ length: 30 }, (_, seed) =>
    keysOf(askedOf(randomStory(random)), { mode }, seed),
  );
  for (const keys of runs)
    expect([new Set(keys).size, keys[0], keys.at(-1)]).toEqual([length, start, end]);
});

test('no two mock interviews are alike, in their questions or their wordings', () => {
  const questions = askedOf({});
  const runs = Array.from({ length: 50 }, (_, seed) =>
    rehearsalOf(questions, { mode: 'mock' }, seededRandom(seed)),
  );
  expect(new Set(runs.map((run) => run.map(({ key }) => key).join())).size).toBe(50);
  expect(new Set(runs.map(([greeting]) => greeting.wordings[0])).size).toBe(3);
});

test('what is due is asked the worst marked first, and in Today beside what is unseen', () => {
  const questions = withMarks({ name: 'done', lake: 'couldNotSay', wine: 'notUnderstood' });
  expect(keysOf(questions, { mode: 'due' }).sort()).toEqual(['lake', 'wine']);
  expect(keysOf(questions, { mode: 'today', limit: 2 }).sort()).toEqual(['askRepeat', 'wine']);
  const five = keysOf(questions, { mode: 'today', limit: 5 });
  expect(five).toEqual(expect.arrayContaining(['wine', 'lake']));
  expect([five.length, five.includes('name')]).toEqual([5, false]);
});

test('ten a day reach every question in six weeks, though none is ever learnt', () => {
  const all = askedOf(writtenStory('01'));
  const progress = {};
  for (let day = 0; day < 42; day++) {
    const date = addDays(TODAY, day);
    const run = rehearsalOf(
      withStanding(all, progress, date),
      { mode: 'today', limit: 10 },
      seededRandom(day),
    );
    for (const question of run) progress[question.key] = marked(question, 'couldNotSay', date);
  }
  expect(Object.keys(progress)).toHaveLength(all.length);
});

test('rounds of a long topic reach what has not been seen before they repeat', () => {
  const request = { mode: 'topic', topicId: 'history' };
  const firstRound = keysOf(askedOf({}), request);
  const next = keysOf(
    withMarks(Object.fromEntries(firstRound.map((key) => [key, 'done']))),
    request,
  );
  expect(new Set([...firstRound, ...next]).size).toBe(20);
});

test('a name alone is not yet a story', () => {
  const stories = [writtenStory('10'), writtenStory('01')];
  expect(stories.map((story) => countsOf(askedOf(story)).hasStory)).toEqual([false, true]);
});
