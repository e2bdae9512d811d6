import { isPass, percent } from './scoring.js';
import { hasLapsed } from './streak.js';

export const NEW_RUN = { questions: [], index: 0, answers: [] };

/** One pass through a list of questions. An action out of turn, such as a double tap, does nothing. */
export function runReducer(run, action) {
  const isAnswered = run.answers.length > run.index;
  switch (action.type) {
    case 'start':
      return { ...NEW_RUN, ...action.plan };
    case 'choose': {
      const question = run.questions[run.index];
      if (isAnswered || !question) return run;
      const answer = {
        id: action.id,
        question,
        questionKey: question.id,
        chosenIndex: action.index,
        correct: action.index === question.correctIndex,
        mistakeKind: question.mistakeKinds?.[action.index],
        isChoice: true,
        missedBefore: run.weights.has(question.id),
      };
      return { ...run, answers: [...run.answers, answer] };
    }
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
