import { LESSONS } from '../content/lessons/index.js';
import { drawLesson, drawTest } from './courseRuns.js';
import { NEW_RUN, runReducer, tallyOf } from './drillRun.js';
import { grade, prepareQuestions } from './kinds/index.js';
import { allUnits, lessonQuestions } from './lessons.js';
import { seededRandom } from './random.js';

const IDS = LESSONS.map(({ id }) => id);
const contextOf = (seed, more) => ({
  weights: new Map(),
  canHear: true,
  random: seededRandom(seed),
  ...more,
});
const idsOf = (questions) => questions.map(({ id }) => id);
const countOf = (questions, ...kinds) =>
  questions.filter(({ kind }) => kinds.includes(kind)).length;

function responseTo({ kind, answer, correctIndex, written }, isRight) {
  if (kind === 'build') return isRight ? written.tiles : written.tiles.slice(1);
  if (kind === 'type' || kind === 'dictation') return isRight ? answer : 'xyz';
  return isRight ? correctIndex : (correctIndex + 1) % 2;
}

function play(written, isRight, context) {
  const questions = prepareQuestions(written, context);
  let run = runReducer(NEW_RUN, { type: 'start', plan: { questions, weights: context.weights } });
  for (const question of questions) {
    const answer = grade(question, responseTo(question, isRight));
    run = runReducer(runReducer(run, { type: 'answer', answer }), { type: 'next' });
  }
  return { ...tallyOf(run.answers), asked: run.index };
}

describe.each(IDS)('%s', (id) => {
  test('marks every right answer right, and every wrong one wrong', () => {
    const all = lessonQuestions(id);
    expect(play(all, true, contextOf(1))).toMatchObject({ right: all.length });
    expect(play(all, false, contextOf(1))).toMatchObject({ wrong: all.length });
  });

  test.each([true, false])(
    'plays ten questions of mixed kinds to a pass (voice: %s)',
    (canHear) => {
      const context = contextOf(2, { canHear });
      const drawn = drawLesson(id, context);
      expect(new Set(idsOf(drawn)).size).toBe(10);
      expect(countOf(drawn, undefined)).toBeGreaterThanOrEqual(5);
      expect(countOf(drawn, 'type', 'build')).toBeGreaterThanOrEqual(2);
      expect(countOf(drawn, 'listen', 'dictation') > 0).toBe(canHear);
      expect(play(drawn, true, context)).toMatchObject({ asked: 10, passed: true });
    },
  );
});

test('retakes differ, and between them ask everything', () => {
  const runs = Array.from({ length: 20 }, (_, seed) =>
    idsOf(drawLesson('to-be', contextOf(seed))).sort(),
  );
  expect(new Set(runs.map(String)).size).toBe(runs.length);
  expect(new Set(runs.flat()).size).toBe(lessonQuestions('to-be').length);
});

test('outstanding mistakes come back, up to half of a run', () => {
  const missed = idsOf(lessonQuestions('to-be')).slice(0, 5);
  const weights = new Map(missed.map((key) => [key, 3]));
  for (let seed = 0; seed < 20; seed++) {
    const drawn = drawLesson('to-be', contextOf(seed, { weights }));
    expect(idsOf(drawn)).toEqual(expect.arrayContaining(missed));
    expect(drawn).toHaveLength(10);
  }
});

test.each(allUnits())('the test of $id asks 20 questions, two or more of each lesson', (unit) => {
  for (const canHear of [true, false]) {
    const context = contextOf(3, { canHear });
    const drawn = drawTest(unit.id, context);
    const askedOf = (id) => drawn.filter(({ topicId }) => topicId === `lesson-${id}`).length;
    expect(unit.lessonIds.filter((id) => askedOf(id) < 2)).toEqual([]);
    expect(play(drawn, true, context)).toMatchObject({ asked: 20, passed: true });
  }
});
