import { allUnits } from './lessons.js';
import { MOST_QUESTIONS, nextPlacementQuestion, placementOf } from './placement.js';
import { seededRandom } from './random.js';

const STARTS = allUnits().map((_, at) => at);
const BLANK = { correct: false, mistakeKind: 'blank' };

/** `answer(question, random)` plays the learner. */
function place(answer, seed) {
  const random = seededRandom(seed);
  const answers = [];
  for (let next; (next = nextPlacementQuestion(answers, random));) {
    answers.push({ ...answer(next, random), question: next });
  }
  return { start: placementOf(answers).number - 1, asked: answers.map(({ question }) => question) };
}

test.each(STARTS)('a learner who knows just %i units starts at the next', (known) => {
  const { start, asked } = place(({ unitAt }) => (unitAt < known ? { correct: true } : BLANK), 1);
  expect(start).toBe(known);
  expect(asked.length).toBeLessThanOrEqual(MOST_QUESTIONS);
  expect(new Set(asked.map(({ id }) => id)).size).toBe(asked.length);
  expect(asked.filter(({ kind, choices }) => kind || choices.length < 4)).toEqual([]);
});

test('a beginner is let off after a few questions', () => {
  expect(place(() => BLANK, 1).asked.length).toBeLessThanOrEqual(10);
});

test('a learner who slips one time in seven and guesses the rest is nearly always within a unit', () => {
  const misses = STARTS.flatMap((known) =>
    Array.from({ length: 30 }, (_, seed) => {
      const answer = ({ unitAt }, random) => ({
        correct: random() < (unitAt < known ? 6 / 7 : 1 / 4),
      });
      return Math.abs(place(answer, 100 * known + seed).start - known);
    }),
  );
  const shareWithin = (most) => misses.filter((miss) => miss <= most).length / misses.length;
  expect(shareWithin(0)).toBeGreaterThan(0.8);
  expect(shareWithin(1)).toBeGreaterThan(0.95);
});
