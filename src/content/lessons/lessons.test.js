import { lessonFaults } from '../../../test/course/faults.js';
import { untaughtBy } from '../../../test/course/taught.js';
import { LESSONS } from './index.js';

test('there are at least 20 lessons, with distinct ids', () => {
  expect(LESSONS.length).toBeGreaterThanOrEqual(20);
  expect(new Set(LESSONS.map((lesson) => lesson.id)).size).toBe(LESSONS.length);
});

test.each(LESSONS.filter(({ dialogue }) => dialogue))(
  '$id is well formed, well spelt, fair, and uses nothing before it is taught',
  async (lesson) => expect(await lessonFaults(lesson)).toEqual([]),
);

test.each([
  [
    'to-be',
    'Anna a boltba megy.',
    ['a needs a', 'boltba needs bolt [illative]', 'megy needs megy'],
  ],
  ['to-be', 'Jó napot kívánok! Itt van Kovács úr?', []],
  ['inside', 'Anna a boltba ment.', ['ment needs [past]']],
  ['past', 'Elmentem volna.', ['elmentem volna needs [pastConditional]']],
  ['numbers', 'huszonhárom, harmadik', ['harmadik needs harmadik']],
])('by the lesson %s, the check finds what is untaught in “%s”', (id, text, faults) => {
  expect(untaughtBy(id)(text)).toEqual(faults);
});
