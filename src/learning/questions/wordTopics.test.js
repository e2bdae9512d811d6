import { seededRandom } from '../random.js';
import { WORD_TOPICS } from './wordTopics.js';

test.each([
  ['comparison', 'szép,comparative,sg', 'szebb', 'szépebb'],
  ['comparison', 'jó,superlative,pl', 'legjobbak', 'legjóbbak'],
  ['adverbs', 'szép,adverb', 'szépen', 'szépül'],
])('%s of %s sets %s against the learner’s %s', (id, cell, answer, mistake) => {
  const random = seededRandom(3);
  const { build } = WORD_TOPICS.find((topic) => topic.id === id)
    .pool(1)
    .find(({ key }) => key === `ask:${id}:${cell}`);
  const questions = Array.from({ length: 20 }, () => build(random));
  expect(questions[0].answer).toBe(answer);
  expect(questions.flatMap(({ choices }) => choices)).toContain(mistake);
});
