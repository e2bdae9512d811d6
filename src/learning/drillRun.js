import { isPass, percent } from './scoring.js';
import { hasLapsed } from './streak.js';

export const NEW_RUN = { questions: [], index: 0, answers: [] };

/**
 * One pass through a list of questions. An answer arrives graded, as `{ id, response, correct, … }`.
 * An action out of turn, such as a double tap, does nothing.
 */
export function runReducer(run, action) {
  const isAnswered = run.answers.length > run.index;
  switch (action.type) {
    case 'start':
      return { ...NEW_RUN, ...action.plan };
    case 'answer': {
      const question = run.questions[run.index];
      if (isAnswered || !question) return run;
      const missedBefore = run.weights.has(question.id);
      const questionKey = question.historyKey ?? question.id;
      const answer = { ...action.answer, question, questionKey, missedBefore };
      return { ...run, answers: [...run.answers, answer] };
    }
    case 'replaceRest':
      if (isAnswered) return run;
      return { ...run, questions: [...run.questions.slice(0, run.index), ...action.questions] };
    case 'next':
      return isAnswered ? { ...run, index: run.index + 1 } : run;
  }
}

export function tallyOf(answers) {
  const right = answers.filter((answer) => answer.correct).length;
  return {
    right,
    wrong: answers.length - right,
    score: percent(right, answers.length),
    passed: isPass(right, answers.length),
  };
}

/** What a finished session did to the streak and the tokens. */
export const rewardsOf = ({ before, after }) => ({
  streak: after,
  tokenEarned: after.gameTokens > before.gameTokens,
  streakGrew: after.current > before.current,
  streakLost: hasLapsed(before),
});
