import { interviewTopic } from '../../learning/interview/bank.js';

export const MARK_LABELS = {
  notUnderstood: 'Did not understand',
  couldNotSay: 'Could not say it',
  done: 'Understood and said it',
};

const TITLES = { mock: 'Mock interview', phone: 'Phone call' };

export const titleOf = ({ mode, topicId }) =>
  TITLES[mode] ?? interviewTopic(topicId)?.title ?? 'Rehearsal';

export const readyText = ({ ready, total }) => `${ready} of ${total} ready`;

export const UNDERSTANDING = { kind: 'interview', way: 'listen' };
