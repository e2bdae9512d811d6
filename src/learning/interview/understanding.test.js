import { solversOver } from '../../../test/solvers.js';
import { TODAY, writtenStory } from '../../../test/stories.js';
import { seededRandom } from '../random.js';
import { readStoryFile } from '../story/file.js';
import { interviewQuestions } from './questions.js';
import { understandingQuestions } from './understanding.js';

const askedOf = (story, rewrites = {}) =>
  interviewQuestions({ story, rewrites }, Date.parse(TODAY));
const storyOf = (start) => readStoryFile(writtenStory(start), TODAY).story;
const drawn = (asked, topicId, seed = 1) =>
  understandingQuestions(asked, { topicId, length: Infinity }, seededRandom(seed));

test('it cannot be passed without Hungarian, and always has four choices', () => {
  const questions = [{}, storyOf('01'), storyOf('07')].flatMap((story, seed) =>
    drawn(askedOf(story), undefined, seed),
  );
  expect(questions.filter(({ choices }) => new Set(choices).size !== 4)).toEqual([]);
  expect(solversOver(33, questions)).toEqual([]);
  const topicIds = new Set(questions.map(({ topicId }) => topicId));
  for (const topicId of topicIds) {
    // A pass is 70%.
    const ofTopic = questions.filter((question) => question.topicId === topicId);
    expect([topicId, solversOver(65, ofTopic)]).toEqual([topicId, []]);
  }
});

test('no wrong choice would answer the question too', () => {
  const asked = askedOf(storyOf('01'));
  const reply = (id) => asked.find((each) => each.id === id).answer.short.hu;
  for (let seed = 0; seed < 15; seed++) {
    const { choices } = drawn(asked, 'home', seed).find(({ id }) => id === 'home');
    expect(choices).not.toContain(reply('address'));
    expect(choices).not.toContain(reply('homeSince'));
  }
  expect(drawn(asked, 'rescue')).toEqual([]);
  expect(drawn(asked, 'you').map(({ id }) => id)).not.toContain('introduction');
});

test('the right choice is the learner’s own wording, unless it is too long for a tile', () => {
  const answerWith = (text) =>
    drawn(askedOf({}, { job: { text, basis: '' } }), 'work').find(({ id }) => id === 'job').answer;
  expect(answerWith('Méhész vagyok.')).toBe('Méhész vagyok.');
  expect(answerWith('Méhész vagyok. '.repeat(20))).toBe('Tanár vagyok.');
});
