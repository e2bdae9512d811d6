// Solvers that know no Hungarian. On fair questions each is right about one time in four.

import { LOOKS, placesOf, sumOver } from '../src/learning/questions/fairness.js';
import { CHOICE_COUNT } from '../src/learning/questions/question.js';

const least =
  (look) =>
  (...seen) =>
    -look(...seen);

const pairsIn = (text) => [...` ${text}`].map((letter, at) => letter + (text[at] ?? ' '));

function sharedPairs(text, other) {
  const [pairs, others] = [pairsIn(text), pairsIn(other)];
  return pairs.filter((pair) => others.includes(pair)).length / (pairs.length + others.length);
}

/** The share of its letters that the other choices have in the same place. */
const agreement = (text, choices) =>
  sumOver(choices, (other) => [...text].filter((letter, at) => letter === other[at]).length) /
  text.length;

const backwards = (text) => [...text].reverse().join('');

// Each takes the choice with the highest score. Questions are not balanced against the last four.
const SOLVERS = {
  'most alike': LOOKS.likeness,
  'most alike for its length': LOOKS.likenessForLength,
  'odd one out': least(LOOKS.likeness),
  'odd one out for its length': least(LOOKS.likenessForLength),
  longest: LOOKS.length,
  shortest: least(LOOKS.length),
  'nearest the prompt': LOOKS.nearness,
  'nearest the prompt for its length': LOOKS.nearnessForLength,
  'most pairs of letters shared': (text, choices) =>
    sumOver(choices, (other) => sharedPairs(text, other)),
  'most pairs of letters in the prompt': (text, choices, prompt) => sharedPairs(text, prompt),
  'majority letters': agreement,
  'majority letters from the end': (text, choices) =>
    agreement(backwards(text), choices.map(backwards)),
};

/** The percentage of the four-choice questions that each solver gets right, ties broken at random. */
export function solverScores(questions, solvers = SOLVERS) {
  const asked = questions.filter(({ choices }) => choices.length === CHOICE_COUNT);
  const scoreOf = (solver) =>
    sumOver(asked, ({ answer, choices, prompt }) => {
      const answerFirst = [answer, ...choices.filter((text) => text !== answer)];
      return placesOf(answerFirst.map((text) => solver(text, answerFirst, prompt)))[0];
    });
  return Object.entries(solvers).map(([name, solver]) => ({
    name,
    percent: (100 * scoreOf(solver)) / asked.length,
  }));
}

/** The solvers that score over `percent`: none, if the questions are fair. */
export const solversOver = (percent, questions, solvers) =>
  solverScores(questions, solvers)
    .filter((score) => score.percent > percent)
    .map((score) => `${score.name}: ${score.percent.toFixed(1)}%`);
