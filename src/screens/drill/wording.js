import { spokenLine, spokenText } from '../../components/markedText.js';
import { daysToFreePlay } from '../../learning/streak.js';

export const VERDICTS = {
  right: { word: 'Right', icon: 'checkmark-circle' },
  wrong: { word: 'Wrong', icon: 'close-circle' },
};

export const rightChoice = (question) => question.answer;

/** The words on either side of the right answer. "It is" reads well only before a Hungarian form. */
export function aroundAnswer(question) {
  const isSentence = /[.!?…]$/.test(rightChoice(question));
  const isForm = question.choiceLanguage === 'hu' && !isSentence;
  return { before: isForm ? ' It is ' : ' Answer: ', after: isSentence ? '' : '.' };
}

/** The Hungarian side of a question once it is solved. */
export const hungarianOf = (question) =>
  question.choiceLanguage === 'hu' ? rightChoice(question) : question.prompt;

/** All the feedback in one announcement, with what matters first. An English voice reads it. */
export function spokenFeedback({ question, correct }, line) {
  const { before, after } = aroundAnswer(question);
  return [
    `${VERDICTS[correct ? 'right' : 'wrong'].word}.${before}${rightChoice(question)}${after}`,
    spokenText(question.ruleNote),
    spokenLine(line),
  ]
    .filter(Boolean)
    .join(' ');
}

export function freePlayNote(streak) {
  const days = daysToFreePlay(streak);
  if (days === 0) return 'Every game is free while your streak lasts.';
  return `${days === 1 ? 'One more day' : `${days} more days`} and every game is free.`;
}
