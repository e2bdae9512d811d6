import { randomUUID } from 'node:crypto';
import { playSession } from '../../test/history.js';
import { databaseOf } from '../../test/releases.js';
import { openSqlite, storeOn } from '../../test/sqlite.js';
import { syncAll, twoPhones } from '../../test/syncing.js';
import { placementTopicId } from '../learning/courseIds.js';
import { lessonsWithStatus, nextLesson, placedUnit, unitById } from '../learning/lessons.js';
import { seededRandom } from '../learning/random.js';
import { finishSession, readLessonScores, readStreak, savePlacement } from '../storage/sessions.js';
import { readAllLines } from '../sync/restore.js';
import { planRun } from './drillPlans.js';

async function pass(tx, request) {
  const { session, questions } = await planRun(tx, request, { random: seededRandom(1) });
  const answers = questions.map(({ id }) => ({ id: randomUUID(), questionKey: id, correct: true }));
  await finishSession(tx, session, answers);
}

async function statusesIn(store, ...ids) {
  const lessons = lessonsWithStatus(await store.read(readLessonScores));
  return ids.map((id) => lessons.find((lesson) => lesson.id === id).status);
}

test('a database of release 1.0 keeps its completed lesson, best score and answers', async () => {
  const db = databaseOf('1.0');
  const answers = () => db.sqlite.prepare('SELECT * FROM attempts ORDER BY id').all();
  const before = answers();
  const lessons = lessonsWithStatus(await storeOn(db).read(readLessonScores));
  expect(lessons.slice(0, 3)).toMatchObject([
    { id: 'vowels', status: 'completed', bestScore: 100 },
    { id: 'consonants', status: 'available' },
    { id: 'greetings', status: 'locked' },
  ]);
  expect(answers()).toEqual(before);
});

test('only a pass from release 1.0 opens a lesson beyond the next', async () => {
  const [old, current] = [openSqlite(), storeOn(openSqlite())];
  await playSession(old, { kind: 'lesson', topicId: 'greetings' });
  await storeOn(old).write(pass, { kind: 'lesson', lessonId: 'greetings' });
  await current.write(pass, { kind: 'lesson', lessonId: 'greetings' });
  const following = ['your-name', 'harmony', 'to-be'];
  expect(await statusesIn(storeOn(old), ...following)).toEqual([
    'available',
    'available',
    'locked',
  ]);
  expect(await statusesIn(current, ...following)).toEqual(['available', 'locked', 'locked']);
});

test('a lesson’s stored mistakes are asked again', async () => {
  const db = openSqlite();
  const missed = ['lesson:to-be:vagyok', 'lesson:to-be:q13', 'lesson:to-be:q17'];
  await playSession(db, {
    kind: 'lesson',
    topicId: 'to-be',
    answers: missed.map((key) => [key, false]),
  });
  const request = { kind: 'lesson', lessonId: 'to-be' };
  const { questions } = await storeOn(db).read(planRun, request, { random: seededRandom(1) });
  expect(questions.map(({ id }) => id)).toEqual(expect.arrayContaining(missed));
});

test('a placement earns no token and no day', async () => {
  const store = storeOn(openSqlite());
  await store.write(savePlacement, placementTopicId('people'));
  expect(await store.read(readStreak, '2027-01-01')).toMatchObject({
    lastActiveDate: null,
    gameTokens: 0,
  });
});

test('placement and unit tests reach another device, as sessions that release 1.0 reads', async () => {
  const { a, b } = await twoPhones();
  await a.write(savePlacement, placementTopicId('everyday-things'));
  await a.write(pass, { kind: 'lesson', lessonId: 'present' });
  await a.write(pass, { kind: 'unit', unitId: 'out-and-about' });
  await syncAll(a, b);
  const scores = await b.store.read(readLessonScores);
  expect(placedUnit(scores).id).toBe('everyday-things');
  expect(nextLesson(scores).id).toBe(unitById('people').lessonIds[0]);

  const sessions = (await b.store.read(readAllLines))
    .map((line) => JSON.parse(line))
    .filter(([, type]) => type === 'session');
  expect(sessions.map(([version, , , kind]) => [version, kind])).toEqual(
    Array(3).fill([1, 'lesson']),
  );
});
