import fc from 'fast-check';
import FIRST_RELEASE_IDS from '../../test/course/firstReleaseIds.json' with { type: 'json' };
import { placementTopicId, testTopicId } from './courseIds.js';
import {
  allUnits,
  lessonAfter,
  lessonById,
  lessonQuestions,
  lessonsWithStatus,
  nextLesson,
} from './lessons.js';

const IDS = lessonsWithStatus({}).map((lesson) => lesson.id);
const OLD_IDS = Object.keys(FIRST_RELEASE_IDS);
const UNITS = allUnits();
const PASS = { bestScore: 70, passed: true };
const FAIL = { bestScore: 60, passed: false };

const passesOf = (ids, pass = PASS) => Object.fromEntries(ids.map((id) => [id, pass]));
const statusesOf = (scores) => lessonsWithStatus(scores).map((lesson) => lesson.status);
const firstStatuses = (scores) => statusesOf(scores).slice(0, 3);
const idsThatAre = (status, scores) =>
  lessonsWithStatus(scores).flatMap((lesson) => (lesson.status === status ? [lesson.id] : []));
const upTo = (id) => IDS.slice(0, IDS.indexOf(id) + 1);

test('only the first lesson is available to a new learner', () => {
  expect(idsThatAre('available', {})).toEqual(['vowels']);
  expect(nextLesson({})).toMatchObject({ id: 'vowels', order: 1, bestScore: 0 });
});

test('a pass completes a lesson and unlocks the next, and no other', () => {
  for (const [at, id] of IDS.slice(1).entries()) {
    const statuses = statusesOf(passesOf(IDS.slice(0, at + 1)));
    expect(IDS.filter((_, place) => statuses[place] === 'available')).toEqual([id]);
    expect(lessonAfter(IDS[at]).id).toBe(id);
  }
});

test('a failed run keeps its score and unlocks nothing', () => {
  expect(firstStatuses({ vowels: FAIL })).toEqual(['available', 'locked', 'locked']);
  expect(nextLesson({ vowels: FAIL })).toMatchObject({ id: 'vowels', bestScore: 60 });
  expect(idsThatAre('available', { [testTopicId(UNITS[1].id)]: FAIL })).toEqual(['vowels']);
});

test('a lesson before the furthest pass is available', () => {
  expect(firstStatuses({ consonants: PASS })).toEqual(['available', 'completed', 'available']);
});

test.each([
  ['passing the test of the unit before it', { [testTopicId(UNITS[1].id)]: PASS }],
  ['being placed in it', { [placementTopicId(UNITS[2].id)]: FAIL }],
])('a unit is reached by %s, which completes nothing', (_, scores) => {
  const [first] = UNITS[2].lessonIds;
  expect(idsThatAre('available', scores)).toEqual(upTo(first));
  expect(idsThatAre('completed', scores)).toEqual([]);
  expect(nextLesson(scores).id).toBe(first);
});

test('a lower placement takes nothing away', () => {
  const scores = { ...passesOf(upTo('inside')), [placementTopicId(UNITS[0].id)]: FAIL };
  expect(nextLesson(scores)).toEqual(nextLesson(passesOf(upTo('inside'))));
});

test('the next lesson follows the furthest pass, and after the last is the first one skipped', () => {
  fc.assert(
    fc.property(fc.subarray(IDS, { maxLength: IDS.length - 1 }), (passed) => {
      const following = IDS[IDS.indexOf(passed.at(-1)) + 1];
      expect(nextLesson(passesOf(passed))).toMatchObject({
        id: following ?? IDS.find((id) => !passed.includes(id)),
        status: 'available',
      });
    }),
  );
});

test('there is no next lesson once all are completed', () => {
  expect(nextLesson(passesOf(IDS))).toBeUndefined();
  expect(lessonAfter(IDS.at(-1))).toBeUndefined();
});

test('whatever was completed or open in release 1.0 still is', () => {
  fc.assert(
    fc.property(fc.subarray(OLD_IDS), (passed) => {
      const scores = passesOf(passed, { ...PASS, passedInFirstRelease: true });
      const wasOpen = OLD_IDS.filter((_, at) => at === 0 || passed.includes(OLD_IDS[at - 1]));
      const statuses = statusesOf(scores);
      const statusOf = (id) => statuses[IDS.indexOf(id)];
      expect(passed.map(statusOf)).toEqual(passed.map(() => 'completed'));
      expect(wasOpen.filter((id) => statusOf(id) === 'locked')).toEqual([]);
    }),
  );
});

test('every question of release 1.0 keeps its key', () => {
  for (const [id, answers] of Object.entries(FIRST_RELEASE_IDS)) {
    const keys = answers.map((answer) => `lesson:${id}:${answer}`);
    expect(lessonById(id).questionIds).toEqual(expect.arrayContaining(keys));
  }
});

test('an unknown id finds no lesson', () => {
  expect(lessonById('retired')).toBeUndefined();
});

test('a question is keyed by its lesson and its own id, and links to the page for its rule', () => {
  const question = lessonQuestions('to-be').find(({ answer }) => answer === 'nincsenek');
  expect(question).toMatchObject({ id: 'lesson:to-be:q13', pageId: 'verbs-irregular', level: 1 });
});
