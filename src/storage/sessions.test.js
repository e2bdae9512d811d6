import { passOnDaysAgo, playSession } from '../../test/history.js';
import { openSqlite, storeOn } from '../../test/sqlite.js';
import { localDate } from '../learning/calendar.js';
import { readWeights, resetHistory } from './attempts.js';
import {
  finishSession,
  payForPlay,
  readDrillScores,
  readLessonScores,
  readStreak,
  saveAnswers,
} from './sessions.js';

let db;
let store;

beforeEach(() => {
  db = openSqlite();
  store = storeOn(db);
});

const passIn = (zone, time) => playSession(db, { zone, at: Date.parse(time) });
const streakToday = () => store.read(readStreak, localDate(Date.now()));
const session = { id: 's', kind: 'drill', topicId: 'harmony', startedAt: 1 };

test('passes in Budapest on 28, 29 and 30 March 2026, across a 23-hour day, are a streak of 3', async () => {
  await passIn('Europe/Budapest', '2026-03-28T23:50+01:00');
  await passIn('Europe/Budapest', '2026-03-29T00:10+01:00');
  const { after } = await passIn('Europe/Budapest', '2026-03-30T00:05+02:00');
  expect(after).toEqual({ current: 3, lastActiveDate: '2026-03-30', gameTokens: 3 });
});

test('a pass on 10 June in Budapest, then one on 9 June in New York, loses nothing', async () => {
  await passIn('Europe/Budapest', '2026-06-09T12:00+02:00');
  await passIn('Europe/Budapest', '2026-06-10T00:30+02:00');
  const { after } = await passIn('America/New_York', '2026-06-09T22:00-04:00');
  expect(after).toEqual({ current: 2, lastActiveDate: '2026-06-10', gameTokens: 3 });
});

test('a session left midway keeps its answers and earns nothing', async () => {
  await store.write(saveAnswers, session, [{ id: 'a', questionKey: 'q', correct: false }]);
  expect(await store.read(readWeights)).toEqual(new Map([['q', 3]]));
  expect(await streakToday()).toEqual({ current: 0, lastActiveDate: null, gameTokens: 0 });
  expect(await store.read(readDrillScores)).toEqual({});
});

test('saving a finished session again doubles nothing', async () => {
  const answers = [true, true, true, false].map((correct, at) => ({
    id: `a${at}`,
    questionKey: 'q',
    correct,
  }));
  await store.write(finishSession, session, answers);
  await store.write(finishSession, session, answers);
  expect((await streakToday()).gameTokens).toBe(1);
  expect(await store.read(readWeights)).toEqual(new Map([['q', 3]]));
  expect(await store.read(readDrillScores)).toEqual({ harmony: { runs: 1, meanScore: 75 } });
});

test('a play costs one token however often it is paid for, and none is lent', async () => {
  await passOnDaysAgo(db, [1, 0]);
  const pay = (playId) => store.write(payForPlay, playId);
  expect(await Promise.all(['a', 'a', 'b', 'c'].map(pay))).toEqual([true, true, true, false]);
  expect((await streakToday()).gameTokens).toBe(0);
});

test('a token spent under a clock set back is still spent', async () => {
  await passOnDaysAgo(db, [0]);
  await storeOn(db, () => 1000).write(payForPlay, 'a');
  expect((await streakToday()).gameTokens).toBe(0);
});

test('play is free on a streak of 5', async () => {
  await passOnDaysAgo(db, [4, 3, 2, 1, 0]);
  expect(await store.write(payForPlay, 'a')).toBe(true);
  expect((await streakToday()).gameTokens).toBe(5);
});

test('a reset clears answers, weights and drill scores, and keeps lessons, streak and tokens', async () => {
  const at = Date.now() - 1000;
  await playSession(db, { at, kind: 'lesson', topicId: 'vowels' });
  await playSession(db, { at, answers: [['q', false]] });
  const streak = await streakToday();
  await store.write(resetHistory);
  expect(await store.read(readWeights)).toEqual(new Map());
  expect(await store.read(readDrillScores)).toEqual({});
  expect(await store.read(readLessonScores)).toMatchObject({
    vowels: { bestScore: 100, passed: true },
  });
  expect(await streakToday()).toEqual(streak);

  await playSession(db, { at, answers: [['later', false]] });
  expect(await storeOn(db).read(readWeights)).toEqual(new Map([['later', 3]]));
});
