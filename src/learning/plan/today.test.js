import fc from 'fast-check';
import { minutesFor, planParts, withProgress } from './today.js';

const FACTS = {
  today: '2026-06-10',
  goal: 20,
  aim: { start: null, interviewDate: null },
  due: 0,
  missed: 0,
  lessonsLeft: 60,
  hasPlace: false,
  topics: [],
  lastTopicId: 'harmony',
};
const TOPICS = Array.from({ length: 12 }, (_, at) => ({
  id: `topic-${at}`,
  isWeak: at === 0,
  isDrilled: true,
}));
const FROM_A_LESSON = [{ id: 'verbs-irregular', isWeak: true, isDrilled: false }];

const plan = (facts) =>
  planParts({ ...FACTS, ...facts }).map(
    ({ kind, count, topicId }) => `${topicId ?? kind} ${count}`,
  );
const interviewOn = (interviewDate) => ({
  aim: { start: 'interview', interviewDate },
  hasPlace: true,
});

test.each([
  [
    'a beginner gets lessons, and no drill of what they have not met',
    {},
    ['lesson 10', 'lesson 10'],
  ],
  [
    'cards come first, then mistakes',
    { due: 50, missed: 50 },
    ['cards 6', 'mistakes 4', 'lesson 10'],
  ],
  [
    'cards take the room that mistakes leave',
    { due: 50, missed: 1 },
    ['cards 9', 'mistakes 1', 'lesson 10'],
  ],
  [
    'mistakes take the room that cards leave',
    { due: 2, missed: 50 },
    ['cards 2', 'mistakes 8', 'lesson 10'],
  ],
  ['a weak topic goes before a second lesson', { topics: TOPICS }, ['lesson 10', 'topic-0 10']],
  [
    'a topic met only in a lesson is not drilled',
    { topics: FROM_A_LESSON },
    ['lesson 10', 'lesson 10'],
  ],
  ['until the course is done', { topics: FROM_A_LESSON, lessonsLeft: 0 }, ['verbs-irregular 10']],
  ['after the course there is still a drill', { lessonsLeft: 0 }, ['harmony 10']],
  [
    'a candidate gets interview questions',
    { ...interviewOn(null), due: 50 },
    ['cards 10', 'interview 10'],
  ],
  ['and a lesson if there is room', interviewOn('2026-09-01'), ['interview 10', 'lesson 10']],
  [
    'which is placement at first',
    { ...interviewOn(null), hasPlace: false },
    ['interview 10', 'placement 10'],
  ],
  ['and more of them in the last two weeks', interviewOn('2026-06-24'), ['interview 15']],
  ['and none once the interview is over', interviewOn('2026-06-09'), ['lesson 10', 'lesson 10']],
  ['who knows some is placed first', { aim: { start: 'some' } }, ['placement 10', 'lesson 10']],
  ['but only once', { aim: { start: 'some' }, hasPlace: true }, ['lesson 10', 'lesson 10']],
])('%s', (_, facts, parts) => expect(plan(facts)).toEqual(parts));

test('a plan can always earn the day, asks only what there is, and is about the size of the goal', () => {
  const anyFacts = fc.record({
    goal: fc.constantFrom(10, 20, 30, 50, 100),
    aim: fc.record({
      start: fc.constantFrom(null, 'nothing', 'some', 'interview', 'skipped'),
      interviewDate: fc.constantFrom(null, '2026-01-01', '2026-06-10', '2027-01-01'),
    }),
    due: fc.nat(200),
    missed: fc.nat(31),
    lessonsLeft: fc.nat(3),
    hasPlace: fc.constant(true),
    topics: fc.constant(TOPICS),
  });
  fc.assert(
    fc.property(anyFacts, (facts) => {
      const parts = planParts({ ...FACTS, ...facts });
      const size = (...kinds) =>
        parts.reduce((sum, { kind, count }) => sum + (kinds.includes(kind) ? count : 0), 0);
      const earning = size('lesson', 'drill', 'interview');
      expect(earning).toBeGreaterThanOrEqual(5);
      expect(size('cards')).toBeLessThanOrEqual(facts.due);
      expect(size('mistakes')).toBeLessThanOrEqual(facts.missed);
      expect(size('lesson')).toBeLessThanOrEqual(10 * facts.lessonsLeft);
      expect(Math.abs(earning + size('cards', 'mistakes') - facts.goal)).toBeLessThanOrEqual(5);
      expect(minutesFor(parts)).toBeGreaterThan(1);
    }),
  );
});

describe('progress', () => {
  const LESSON = { kind: 'lesson', count: 10 };
  const CARDS = { kind: 'cards', count: 5 };
  const run = (kind, topicId, score = 100) => ({ kind, topicId, score });
  const progress = (parts, done, facts) =>
    withProgress(
      parts,
      { sessions: [], cards: 0, ...done },
      { ...FACTS, due: 9, missed: 9, ...facts },
    );
  const statuses = (...given) => progress(...given).map(({ status }) => status);

  test('each lesson takes a session, and the last shows the best retry', () => {
    const sessions = [run('lesson', 'a'), run('lesson', 'b', 40), run('lesson', 'b', 80)];
    expect(statuses([LESSON, LESSON], { sessions: sessions.slice(0, 1) })).toEqual([
      'done',
      'open',
    ]);
    const scores = progress([LESSON, LESSON], { sessions }).map(({ session }) => session.score);
    expect(scores).toEqual([100, 80]);
  });

  test('a skipped lesson leaves its session to the next', () => {
    const parts = [{ ...LESSON, isSkipped: true }, LESSON];
    expect(statuses(parts, { sessions: [run('lesson', 'a')] })).toEqual(['skipped', 'done']);
  });

  test('a placement, a unit’s test or another topic’s drill is not the part', () => {
    const sessions = [run('lesson', 'placement:x'), run('lesson', 'unit:x'), run('drill', 'other')];
    const parts = [LESSON, { kind: 'drill', count: 10, topicId: 'harmony' }];
    expect(statuses(parts, { sessions })).toEqual(['open', 'open']);
  });

  test('a part with nothing left in it holds nobody up', () => {
    const parts = [CARDS, { kind: 'mistakes', count: 3 }];
    expect(statuses(parts, { cards: 4 })).toEqual(['open', 'open']);
    expect(statuses(parts, { cards: 4 }, { due: 0, missed: 0 })).toEqual(['done', 'skipped']);
    expect(statuses([CARDS], {}, { due: 0 })).toEqual(['skipped']);
  });
});
