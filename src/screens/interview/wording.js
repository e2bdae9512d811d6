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

export const dueText = (due) =>
  `${counted(due, 'question')}${due > ROUND_LENGTH ? `, ${ROUND_LENGTH} at a time` : ''}`;

export const UNDERSTANDING = { kind: 'interview', way: 'listen' };

/** The learner's own wording or else the short answer, and whether any voice may say it. */
export const shortestOf = ({ rewrite, short, isBundled }) => ({
  passage: rewrite ? { hu: rewrite.text } : short,
  isBundled: Boolean(isBundled) && !rewrite,
});
