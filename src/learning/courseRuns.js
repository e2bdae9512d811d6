// Which questions a lesson or a unit's test asks this time.

import { canAsk } from './kinds/index.js';
import { lessonQuestions, unitById } from './lessons.js';
import { sample, shuffle } from './random.js';
import { selectQuestions } from './selection.js';

const LESSON_LENGTH = 10;
export const TEST_LENGTH = 20;

const isMade = ({ kind }) => kind === 'type' || kind === 'build';
const isHeard = (question) => !canAsk(question, { canHear: false });
const isChosen = (question) => !isMade(question) && !isHeard(question);

/** The fewest of each kind in a run of this length. */
const kindQuotas = (length) => [
  [isMade, length / 5],
  [isHeard, length / 10],
  [isChosen, length / 2],
];

/** Adds to the `first` until each `[suits, least]` is met, as far as there is room, and fills up. */
function draw({ pool, first = [], quotas, length, random }) {
  const drawn = [...quotas, [() => true, length]].reduce((soFar, [suits, least]) => {
    const wanted = Math.min(least - soFar.filter(suits).length, length - soFar.length);
    const left = pool.filter((question) => suits(question) && !soFar.includes(question));
    return [...soFar, ...sample(left, Math.max(0, wanted), random)];
  }, first);
  return shuffle(drawn, random);
}

const askable = (lessonId, canHear) =>
  lessonQuestions(lessonId).filter((question) => canAsk(question, { canHear }));

/** Up to half are the lesson's outstanding mistakes. */
export function drawLesson(lessonId, { weights, canHear, random }) {
  const length = LESSON_LENGTH;
  const pool = askable(lessonId, canHear);
  const wholeTopic = pool.map((question) => ({ key: question.id, question }));
  const missed = selectQuestions({ pool: [], wholeTopic, weights, length, random });
  const first = missed.map(({ question }) => question);
  return draw({ pool, first, quotas: kindQuotas(length), length, random });
}

/** Two or more from each lesson, so that no pass leaves one out. */
export function drawTest(unitId, { canHear, random }) {
  const pools = unitById(unitId).lessonIds.map((id) => askable(id, canHear));
  const [made, heard] = kindQuotas(TEST_LENGTH);
  const fromEach = pools.map((pool) => [(question) => pool.includes(question), 2]);
  const quotas = [...fromEach, heard, made];
  return draw({ pool: pools.flat(), quotas, length: TEST_LENGTH, random });
}
