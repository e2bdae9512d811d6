// Solvers that know no Hungarian. On fair questions each is right about one time in four.

import { recentCache } from '../src/grammar/recentCache.js';
import { isChosenByEye, looksOf, placesOf } from '../src/learning/questions/fairness.js';

const sumOver = (list, valueOf) => list.reduce((sum, each) => sum + valueOf(each), 0);

const most = (look) => (choices, prompt, looks) => looks[look];
const least = (look) => (choices, prompt, looks) => looks[look].map((score) => -score);

/** A solver from a score for one choice, given all the choices and the prompt. */
const byScore = (scoreOf) => (choices, prompt) =>
  choices.map((text) => scoreOf(text, choices, prompt));

const knownPairs = recentCache(1000);
const pairsIn = (text) =>
  knownPairs(text, () => [...` ${text}`].map((letter, at) => letter + (text[at] ?? ' ')));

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
  'most alike': most('likeness'),
  'most alike for its length': most('likenessForLength'),
  'odd one out': least('likeness'),
  'odd one out for its length': least('likenessForLength'),
  longest: most('length'),
  shortest: least('length'),
  'nearest the prompt': most('nearness'),
  'nearest the prompt for its length': most('nearnessForLength'),
  'commonest ending': most('rhyme'),
  'most pairs of letters shared': byScore((text, choices) =>
    sumOver(choices, (other) => sharedPairs(text, other)),
  ),
  'most pairs of letters in the prompt': byScore((text, _, prompt) => sharedPairs(text, prompt)),
  'majority letters': byScore(agreement),
  'majority letters from the end': byScore((text, choices) =>
    agreement(backwards(text), choices.map(backwards)),
  ),
};

const knownChances = recentCache(100_000);

/** Each solver's chance of being right, with ties broken at random. */
function chancesAt({ answer, choices, prompt }) {
  const answerFirst = [answer, ...choices.filter((text) => text !== answer)];
  return knownChances([prompt, ...answerFirst].join('\n'), () => {
    const looks = looksOf(answerFirst, prompt);
    return Object.values(SOLVERS).map((solver) => placesOf(solver(answerFirst, prompt, looks))[0]);
  });
}

/** The percentage of the four-choice questions that each solver gets right. */
export function solverScores(questions) {
  const asked = questions.filter(isChosenByEye).map(chancesAt);
  return Object.keys(SOLVERS).map((name, at) => ({
    name,
    percent: (100 * sumOver(asked, (chances) => chances[at])) / asked.length,
  }));
}

/** The solvers that score over `percent`: none, if the questions are fair. */
export const solversOver = (percent, questions) =>
  solverScores(questions)
    .filter((score) => score.percent > percent)
    .map((score) => `${score.name}: ${score.percent.toFixed(1)}%`);
