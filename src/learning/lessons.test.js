import fc from 'fast-check';
import { lessonById, lessonQuestions, lessonsWithStatus, nextLesson } from './lessons.js';

const IDS = lessonsWithStatus({}).map((lesson) => lesson.id);
const PASS = { bestScore: 70, passed: true };
const FAIL = { bestScore: 60, passed: false };

const passesOf = (ids) => Object.fromEntries(ids.map((id) => [id, PASS]));
const firstStatuses = (scores) =>
  lessonsWithStatus(scores)
    .slice(0, 3)
    .map((lesson) => lesson.status);

test('only the first lesson is available to a new learner', () => {
  expect(firstStatuses({})).toEqual(['available', 'locked', 'locked']);
  expect(nextLesson({})).toMatchObject({ id: 'vowels', order: 1, bestScore: 0 });
});

test('a pass completes a lesson and unlocks the next', () => {
  expect(firstStatuses({ vowels: PASS })).toEqual(['completed', 'available', 'locked']);
});

test('a failed run keeps its score and unlocks nothing', () => {
  expect(firstStatuses({ vowels: FAIL })).toEqual(['available', 'locked', 'locked']);
  expect(nextLesson({ vowels: FAIL })).toMatchObject({ id: 'vowels', bestScore: 60 });
});

test('a lesson stays completed when a new one is put before it', () => {
  expect(firstStatuses({ consonants: PASS })).toEqual(['available', 'completed', 'available']);
});

test('the next lesson is the first not completed, and is never locked', () => {
  fc.assert(
    fc.property(fc.subarray(IDS, { maxLength: IDS.length - 1 }), (passed) => {
      expect(nextLesson(passesOf(passed))).toMatchObject({
        id: IDS.find((id) => !passed.includes(id)),
        status: 'available',
      });
    }),
  );
});

test('there is no next lesson once all are completed', () => {
  expect(nextLesson(passesOf(IDS))).toBeUndefined();
});

test('an unknown id finds no lesson', () => {
  expect(lessonById('retired')).toBeUndefined();
});

test('a question is keyed by its lesson and answer, and links to the page for its rule', () => {
  const [first] = lessonQuestions('harmony');
  expect(first).toMatchObject({ id: 'lesson:harmony:városban', pageId: 'harmony', level: 1 });
  expect(first.choices[first.correctIndex]).toBe('városban');
  expect(lessonById('harmony').questionIds[0]).toBe(first.id);
});
