// Placement looks for the first unit that a learner does not know. It keeps a chance for each unit
// of being that one, and asks from the unit that splits those chances most evenly.

import { allUnits, lessonQuestions } from './lessons.js';
import { pick } from './random.js';

export const MOST_QUESTIONS = 20;
const FEWEST_QUESTIONS = 8;
const SURE_ENOUGH = 0.95;

// Most learners are near the start, and should not be met with a question from the middle.
const FEWER_IN_EACH_UNIT = 0.8;

// How likely each outcome is. Guessing among four is right a little more than one time in four.
const IF_KNOWN = { right: 0.86, wrong: 0.1, blank: 0.04 };
const IF_UNKNOWN = { right: 0.3, wrong: 0.35, blank: 0.35 };

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

function outcomeOf({ correct, mistakeKind }) {
  if (correct) return 'right';
  return mistakeKind === 'blank' ? 'blank' : 'wrong';
}

/** By unit, the chance that the learner knows those before it and no more. */
function chancesOf(answers) {
  const weights = allUnits().map((_, start) =>
    answers.reduce(
      (weight, answer) =>
        weight * (answer.question.unitAt < start ? IF_KNOWN : IF_UNKNOWN)[outcomeOf(answer)],
      FEWER_IN_EACH_UNIT ** start,
    ),
  );
  return weights.map((weight) => weight / sum(weights));
}

/** By unit, the chance that the learner does not know it. */
const runningTotals = (chances) => chances.map((_, at) => sum(chances.slice(0, at + 1)));

/** Four choices by eye are quickest, and need no voice and no Hungarian keyboard. */
const isQuick = ({ kind }) => !kind;

/** The question to follow these answers, from the unit's least asked lesson. Null at the end. */
export function nextPlacementQuestion(answers, random) {
  const chances = chancesOf(answers);
  const isSure = answers.length >= FEWEST_QUESTIONS && Math.max(...chances) >= SURE_ENOUGH;
  if (isSure || answers.length >= MOST_QUESTIONS) return null;

  const unevenness = runningTotals(chances)
    .slice(0, -1)
    .map((unknown) => Math.abs(unknown - 0.5));
  const unitAt = unevenness.indexOf(Math.min(...unevenness));
  const asked = answers.map(({ question }) => question);
  const timesAsked = (id) => asked.filter(({ lessonId }) => lessonId === id).length;
  const { lessonIds } = allUnits()[unitAt];
  const least = Math.min(...lessonIds.map(timesAsked));
  const lessonId = pick(
    lessonIds.filter((id) => timesAsked(id) === least),
    random,
  );
  const fresh = lessonQuestions(lessonId).filter(
    (question) => isQuick(question) && !asked.some(({ id }) => id === question.id),
  );
  return { ...pick(fresh, random), lessonId, unitAt };
}

/** The unit in which to start. */
export const placementOf = (answers) =>
  allUnits()[runningTotals(chancesOf(answers)).findIndex((unknown) => unknown >= 0.5)];
