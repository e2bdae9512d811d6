import { lessonFaults } from '../../../test/course/faults.js';
import { untaughtBy } from '../../../test/course/taught.js';
import { solversOver } from '../../../test/solvers.js';
import { lessonQuestions } from '../../learning/lessons.js';
import { topicPage } from '../../learning/topicPages.js';
import { LESSONS, UNITS } from './index.js';

const questionsOf = (lessons) => lessons.flatMap(({ id }) => lessonQuestions(id));
const distinctIds = (items) => new Set(items.map(({ id }) => id)).size;

test('there are at least 60 lessons, in named units that rise from A1 to B1 and say their goal', () => {
  expect(LESSONS.length).toBeGreaterThanOrEqual(60);
  expect(distinctIds(LESSONS)).toBe(LESSONS.length);
  expect(distinctIds(UNITS)).toBe(UNITS.length);
  expect(UNITS.map(({ stage }) => stage).join(' ')).toMatch(/^(A1 )+(A2 )+(B1 ?)+$/);
  expect(UNITS.filter(({ title, goal }) => !title || !goal)).toEqual([]);
});

test('a beginner has phrases to say from the first lesson on', () => {
  for (const { phrases } of LESSONS.slice(0, 3)) expect(phrases.length).toBeGreaterThan(1);
});

test('every page that a lesson or a question names exists', () => {
  const pageIds = new Set([
    ...LESSONS.flatMap(({ topicIds }) => topicIds),
    ...questionsOf(LESSONS).map(({ pageId }) => pageId),
  ]);
  expect([...pageIds].filter((id) => id && !topicPage(id))).toEqual([]);
});

test('no blind solver gets over 33% of the course, or 45% of a unit', () => {
  expect(solversOver(33, questionsOf(LESSONS))).toEqual([]);
  expect(UNITS.flatMap(({ lessons }) => solversOver(45, questionsOf(lessons)))).toEqual([]);
});

test.each(LESSONS)(
  '$id is well formed, well spelt, fair, and uses nothing before it is taught',
  async (lesson) => expect(await lessonFaults(lesson)).toEqual([]),
);

test.each([
  ['to-be', 'Anna a boltba megy.', ['boltba needs bolt [illative]', 'megy needs megy']],
  ['to-be', 'Jó napot kívánok! Itt van Kovács úr?', []],
  ['inside', 'Anna a boltba ment.', ['ment needs [past]']],
  ['past', 'Elmentem volna.', ['elmentem volna needs [pastConditional]']],
  ['numbers', 'huszonhárom, harmadik', ['harmadik needs harmadik']],
])('by the lesson %s, the check finds what is untaught in “%s”', (id, text, faults) => {
  expect(untaughtBy(id)(text)).toEqual(faults);
});
