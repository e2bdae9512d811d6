import { randomUUID } from 'node:crypto';
import { openSqlite, storeOn } from '../../../test/sqlite.js';
import { resetHistory } from '../../storage/attempts.js';
import { readRecentAnswers, readRecentMistakes } from '../../storage/progress.js';
import { finishSession, saveAnswers } from '../../storage/sessions.js';
import { lessonsWithStatus } from '../lessons.js';
import { drillTopic } from '../questions/topics.js';
import { topicPage } from '../topicPages.js';
import { allSources, isKnownWell, knownTopics } from './knowledge.js';
import { MISTAKE_KINDS, weakPoints } from './weakPoints.js';

const HOUR = 3_600_000;

function history() {
  let now = Date.parse('2026-06-10T12:00:00Z');
  const store = storeOn(openSqlite(), () => now);
  return {
    store,
    /** `results` has true for a right answer, and otherwise the kind of mistake. */
    play(topicId, results, { kind = 'drill', save = finishSession } = {}) {
      const session = { id: randomUUID(), kind, topicId, startedAt: (now += HOUR) };
      const answers = results.map((result, at) => ({
        id: randomUUID(),
        questionKey: `${topicId}:${at}`,
        ...(result === true ? { correct: true } : { correct: false, mistakeKind: result }),
      }));
      return store.write(save, session, answers);
    },
    topics: async () => knownTopics(await store.read(readRecentAnswers, allSources())),
    points: async (from = '2026-06-01') =>
      weakPoints(await store.read(readRecentMistakes, from, 50)),
  };
}

const times = (count, result) => Array(count).fill(result);

test('a topic is known by its last 20 answers, from drills that were left too', async () => {
  const { play, topics } = history();
  await play('harmony', times(10, 'harmony'));
  await play('harmony', times(10, true));
  await play('verbs-past', [...times(4, true), ...times(6, 'person')]);
  await play('prefixes', times(4, true));
  await play('mistakes', times(10, true));
  expect(await topics()).toMatchObject([
    { id: 'verbs-past', right: 4, asked: 10, isWeak: true },
    { id: 'harmony', right: 10, asked: 20, isWeak: true },
  ]);
  await play('harmony', times(8, true), { save: saveAnswers });
  expect((await topics())[1]).toMatchObject({
    id: 'harmony',
    right: 18,
    isWeak: false,
    isDrilled: true,
  });
});

test('a lesson’s answers count for its topic', async () => {
  const { play, topics } = history();
  const lesson = lessonsWithStatus({}).find(({ topicIds }) => drillTopic(topicIds[0]));
  await play(lesson.id, times(10, true), { kind: 'lesson' });
  expect(await topics()).toMatchObject([{ id: lesson.topicIds[0], right: 10, isDrilled: false }]);
});

test.each([
  ['to-be', 'lesson', false],
  ['past-irregular', 'lesson', true],
  ['verbs-irregular', 'drill', true],
])('a topic is known well only after its last lesson or a drill: %s', async (id, kind, isKnown) => {
  const { play, topics } = history();
  await play(id, times(10, true), { kind });
  expect((await topics()).map(isKnownWell)).toEqual([isKnown]);
});

test('the commonest kind of mistake comes first, and is drilled where it was made', async () => {
  const { play, points } = history();
  await play('verbs-past', ['definiteness', 'person', 'person', 'person', 'blank', true]);
  await play('verbs-future', ['person']);
  await play('mistakes', ['case', 'case', 'of a later release']);
  expect(await points()).toMatchObject([
    { kind: 'person', count: 4, total: 8, topicId: 'verbs-past', pageId: 'verbs-past' },
    { kind: 'case', count: 2, topicId: 'cases-all' },
    { kind: 'definiteness', count: 1, topicId: 'verbs-definite', pageId: 'verbs-definite' },
  ]);
  expect(await points('2026-06-12')).toEqual([]);
});

test('mistakes made in a lesson are drilled with its questions, however often a review repeats them', async () => {
  const { play, points } = history();
  await play('to-be', ['person', 'meaning'], { kind: 'lesson' });
  await play('mistakes', ['person', 'person', 'meaning']);
  expect(await points()).toEqual([
    expect.objectContaining({ kind: 'person', lessonId: 'to-be', pageId: 'verbs-irregular' }),
    expect.objectContaining({ kind: 'meaning', lessonId: 'to-be', pageId: undefined }),
  ]);
});

test('meanings missed most in vocabulary drills have no rule, lesson or topic', async () => {
  const { play, points } = history();
  await play('animals', ['meaning'], { kind: 'vocab' });
  await play('food', ['meaning'], { kind: 'vocab' });
  await play('to-be', ['meaning'], { kind: 'lesson' });
  expect(await points()).toEqual([
    { kind: 'meaning', title: 'What words mean', count: 3, total: 3 },
  ]);
});

test('a reset clears both', async () => {
  const { store, play, topics, points } = history();
  await play('harmony', times(10, 'harmony'));
  await store.write(resetHistory);
  expect([await topics(), await points()]).toEqual([[], []]);
});

test.each(Object.keys(MISTAKE_KINDS).filter((kind) => kind !== 'meaning'))(
  'a mistake of %s has a rule and a drill',
  (mistakeKind) => {
    const [{ pageId, topicId }] = weakPoints([{ mistakeKind, kind: 'vocab', topicId: 'my-words' }]);
    expect(topicPage(pageId)).toBeDefined();
    expect(drillTopic(topicId)).toBeDefined();
  },
);
