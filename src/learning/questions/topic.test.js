import { misspelt } from '../../../test/spelling.js';
import { WRITTEN_TOPICS } from '../../content/exercises/written/index.js';
import { grade } from '../kinds/index.js';
import { canType } from '../kinds/type.js';
import { LEVELS, writtenTopic } from './topic.js';

const topics = WRITTEN_TOPICS.map(writtenTopic);
const typedIn = (topic, level) =>
  topic
    .pool(level)
    .map(({ build }) => build())
    .filter(canType);
const typed = topics.flatMap((topic) => typedIn(topic, 3));
const isRight = (question, text) => grade({ ...question, kind: 'type' }, text).correct;

test.each(topics)(
  '$title has questions to type at every level, or says that it has none',
  (topic) => {
    for (const level of LEVELS)
      expect(typedIn(topic, level).length > 0).toBe(topic.typed !== 'none');
  },
);

test('nothing is both accepted and a wrong choice, and no cue is its own answer', () => {
  const faulty = typed.filter(
    ({ answer, accepted, cue, wrong }) =>
      cue === answer || wrong.some(({ text }) => accepted.includes(text)),
  );
  expect(faulty.map(({ id }) => id)).toEqual([]);
});

test('cues and accepted answers are spelt right', async () => {
  const texts = typed.flatMap(({ cue = '', accepted }) => [cue, ...accepted]);
  // Hunspell lacks the emphatic pronouns.
  expect(await misspelt(texts)).toEqual(['Énnekem', 'Őneki', 'Minekünk', 'Teneked']);
});

test.each([
  ['Anna ___ otthon.', 'nincsen', 'nem'],
  ['___ utazik?', 'hova', 'hol'],
  ['Félek a ___.', 'kutyától', 'kutyáról'],
])('“%s” takes %s, and not %s', (prompt, right, wrong) => {
  const question = typed.find((each) => each.prompt === prompt);
  expect([isRight(question, right), isRight(question, wrong)]).toEqual([true, false]);
});
