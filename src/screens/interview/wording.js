import { counted } from '../../components/counted.js';
import { interviewTopic } from '../../learning/interview/bank.js';
import { ROUND_LENGTH } from '../../learning/interview/rehearsals.js';

export const MARK_LABELS = {
  notUnderstood: 'Did not understand',
  couldNotSay: 'Could not say it',
  done: 'Understood and said it',
};

const TITLES = { mock: 'Mock interview', phone: 'Phone call' };

export const titleOf = ({ mode, topicId }) =>
  TITLES[mode] ?? interviewTopic(topicId)?.title ?? 'Rehearsal';

export const readyText = ({ ready, total }) => `${ready} of ${total} ready`;

/** Near the interview nearly every ready answer is due. They are no debt, so only a round is named. */
export const dueText = ({ due, toLearn }) =>
  toLearn > 0
    ? `${counted(toLearn, 'question')} to work on`
    : `${counted(Math.min(due, ROUND_LENGTH), 'ready answer')} to keep fresh`;

export const UNDERSTANDING = { kind: 'interview', way: 'listen' };

/** The learner's own wording or else the short answer, and whether any voice may say it. */
export const shortestOf = ({ rewrite, short, isBundled }) => ({
  passage: rewrite ? { hu: rewrite.text } : short,
  isBundled: Boolean(isBundled) && !rewrite,
});
