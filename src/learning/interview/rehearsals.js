// Which questions a rehearsal asks. They are from withStanding.

import { daysBetween } from '../calendar.js';
import { shuffle } from '../random.js';
import { MARKS } from './marks.js';

/** The one key of every answer in the history, which syncs: a question's own would tell of the story. */
export const HISTORY_KEY = 'interview';

export const ROUND_LENGTH = 10;

export const HUNGARY_TOPICS = ['symbols', 'geography', 'history'];

// A part of a conversation is a question's id, or how many to take from which topics.
const MOCK_INTERVIEW = [
  'greeting',
  [1, 'small-talk'],
  [1, 'documents'],
  [2, 'you'],
  [1, 'home'],
  [1, 'family'],
  [1, 'parents'],
  [2, 'roots'],
  [1, 'work'],
  [1, 'language'],
  [1, 'free-time'],
  [1, 'motives'],
  'whyCitizen',
  [2, ...HUNGARY_TOPICS],
  [1, 'date'],
  [1, 'instructions'],
  'goodbye',
];

const PHONE_CALL = [
  'callHello',
  'callTime',
  [1, 'you'],
  [1, 'home', 'work'],
  [1, 'family', 'parents', 'roots'],
  [1, 'language', 'free-time', 'motives'],
  [1, 'date'],
  'callGoodbye',
];

function chanceOf({ isReady, isDue }) {
  if (isDue) return 3;
  return isReady ? 1 : 2;
}

/** A random order in which what needs work tends to come first. */
export const neediestFirst = (questions, random) =>
  questions
    .map((question) => [random() ** (1 / chanceOf(question)), question])
    .sort(([a], [b]) => b - a)
    .map(([, question]) => question);

function conversation(parts, questions, random) {
  return parts.flatMap((part) => {
    if (typeof part === 'string') return questions.find(({ id }) => id === part);
    const [count, ...topicIds] = part;
    const pool = questions.filter(
      ({ id, topicId }) => topicIds.includes(topicId) && !parts.includes(id),
    );
    const drawn = neediestFirst(pool, random).slice(0, count);
    return pool.filter((question) => drawn.includes(question));
  });
}

const byMark = (a, b) => MARKS.indexOf(a.mark) - MARKS.indexOf(b.mark);
const byWait = (a, b) => daysBetween(b.progress.markedOn, a.progress.markedOn);

/**
 * Those due, the worst marked and longest waiting first; then the unseen, the learner's own facts
 * first; then the rest. Up to `newPlaces` go to the unseen however many are due.
 */
function round(questions, length, random, newPlaces = 0) {
  const due = shuffle(
    questions.filter(({ isDue }) => isDue),
    random,
  );
  due.sort((a, b) => byMark(a, b) || byWait(a, b));
  const unseen = questions.filter(({ mark }) => mark === null);
  unseen.sort((a, b) => a.answer.isExample - b.answer.isExample);
  const rest = questions.filter(({ mark, isDue }) => mark !== null && !isDue);
  const sure = unseen.splice(0, newPlaces);
  const asked = [...sure, ...due, ...unseen, ...neediestFirst(rest, random)].slice(0, length);
  return shuffle(asked, random);
}

const MODES = {
  mock: (questions, _, random) => conversation(MOCK_INTERVIEW, questions, random),
  phone: (questions, _, random) => conversation(PHONE_CALL, questions, random),
  // Reviews alone would soon fill every day, and most topics would never be reached.
  today: (questions, { limit }, random) => round(questions, limit, random, Math.ceil(limit / 2)),
  due: (questions, _, random) =>
    round(
      questions.filter(({ isDue }) => isDue),
      ROUND_LENGTH,
      random,
    ),
  topic: (questions, { topicId }, random) =>
    round(
      questions.filter((question) => question.topicId === topicId),
      ROUND_LENGTH,
      random,
    ),
  again: (questions, { keys }, random) =>
    shuffle(
      questions.filter(({ key }) => keys.includes(key)),
      random,
    ),
};

/** The questions for a `{ mode, topicId?, limit?, keys? }`, each with its wordings in a new order. */
export const rehearsalOf = (questions, request, random) =>
  MODES[request.mode](questions, request, random).map((question) => ({
    ...question,
    historyKey: HISTORY_KEY,
    isInterview: true,
    wordings: shuffle(question.wordings, random),
  }));
