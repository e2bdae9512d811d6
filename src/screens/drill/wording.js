import { spokenLine, spokenText } from '../../components/markedText.js';
import { spellOut } from '../../grammar/numbers/index.js';
import { solvedText } from '../../learning/questions/question.js';
import { daysToFreePlay } from '../../learning/streak.js';

export const VERDICTS = {
  right: { word: 'Right', icon: 'checkmark-circle' },
  wrong: { word: 'Wrong', icon: 'close-circle' },
};

/** The right answer, or the right one nearest to what was typed. */
export const rightAnswer = ({ question, expected }) => expected ?? question.answer;

/** Marks help with a near miss, and are noise in another word or in digits. */
export const hasLettersToMark = ({ question, response, correct, mistakeKind }) =>
  !correct &&
  typeof response === 'string' &&
  !question.digitsLike &&
  ![undefined, 'meaning', 'blank'].includes(mistakeKind);

/** An order that we did not foresee may still be Hungarian, so it is not called wrong. */
export function verdictOf({ question, correct, mistakeKind }) {
  if (!correct && question.kind === 'build') return 'Not the order we expected.';
  if (mistakeKind === 'blank') return 'Not known yet.';
  return `${VERDICTS[correct ? 'right' : 'wrong'].word}.`;
}

/** The words on either side of the right answer. "It is" reads well only before a Hungarian form. */
export function aroundAnswer({ question: { answer, choiceLanguage, kind }, correct }) {
  const isSentence = /[.!?…]$/.test(answer);
  const isForm = choiceLanguage === 'hu' && !isSentence;
  const before = kind === 'build' && !correct ? ' Ours: ' : ' Answer: ';
  return { before: isForm ? ' It is ' : before, after: isSentence ? '' : '.' };
}

/** The Hungarian side of a question once it is solved, for the voice. */
export const hungarianOf = (question) => spellOut(solvedText(question.written ?? question));

export const englishOf = ({ prompt, promptLanguage, gloss }) =>
  promptLanguage === 'en' ? prompt : gloss;

/** A word's first sense, for where there is little room. A sentence's English stays whole. */
export const briefGloss = ({ prompt, gloss }) =>
  prompt.includes(' ') ? gloss : gloss.split('; ')[0];

/** All the feedback in one announcement, with what matters first. An English voice reads it. */
export function spokenFeedback(answer, line) {
  const { before, after } = aroundAnswer(answer);
  return [
    `${verdictOf(answer)}${before}${rightAnswer(answer)}${after}`,
    spokenText(answer.note ?? ''),
    spokenText(answer.question.ruleNote),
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
