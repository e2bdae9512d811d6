// A learner's own marks. The progress of a question is `{ id, mark, markedOn, intervalDays, basis }`.

import { daysBetween } from '../calendar.js';
import { isOwn } from '../story/rewrites.js';

export const MARKS = ['notUnderstood', 'couldNotSay', 'done'];

const DAYS_AFTER = { notUnderstood: 0, couldNotSay: 1 };
const FIRST_INTERVAL = 3;
const LONGEST_INTERVAL = 30;

/** What was learnt. It is empty for an answer that is the same for everyone or follows the clock. */
const basisOf = ({ answer }) => answer.rewrite?.text ?? (answer.isBundled ? '' : answer.short.hu);

/** `isDue` and `isReady`. An answer that has changed since it was marked must be learnt again. */
function standingOf(question, progress, today) {
  if (!progress) return { mark: null, isDue: false, isReady: false };
  const isSame = progress.basis === basisOf(question);
  const waited = daysBetween(progress.markedOn, today);
  return {
    mark: progress.mark,
    // A mark from the future was made under a wrong clock.
    isDue: !isSame || waited >= progress.intervalDays || waited < 0,
    isReady: isSame && progress.mark === 'done',
  };
}

/** The questions, each with its standing and its `progress`, from the progress by key. */
export const withStanding = (questions, progressByKey, today) =>
  questions.map((question) => {
    const progress = progressByKey[question.key];
    return { ...question, progress, ...standingOf(question, progress, today) };
  });

function intervalAfter({ progress, isReady, isDue }, today, interviewDate) {
  const grown = isReady ? progress.intervalDays * (isDue ? 2 : 1) : FIRST_INTERVAL;
  const daysLeft = interviewDate ? daysBetween(today, interviewDate) : 0;
  // Whatever is ready still comes back before the day.
  const longest = daysLeft > 0 ? Math.ceil(daysLeft / 2) : Infinity;
  return Math.min(grown, longest, LONGEST_INTERVAL);
}

/** The progress of a question from withStanding, once it is given this mark. */
export const marked = (question, mark, today, interviewDate) => ({
  id: question.key,
  mark,
  markedOn: today,
  intervalDays: DAYS_AFTER[mark] ?? intervalAfter(question, today, interviewDate),
  basis: basisOf(question),
});

/** Whether at least half of the answers about the learner are their own. */
function hasStory(questions) {
  const answers = questions.map(({ answer }) => answer).filter(({ isBundled }) => !isBundled);
  return 2 * answers.filter(isOwn).length >= answers.length;
}

export const countsOf = (questions) => ({
  total: questions.length,
  ready: questions.filter(({ isReady }) => isReady).length,
  due: questions.filter(({ isDue }) => isDue).length,
  toLearn: questions.filter(({ isDue, isReady }) => isDue && !isReady).length,
  hasStory: hasStory(questions),
});
