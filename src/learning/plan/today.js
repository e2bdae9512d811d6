// A day's plan is a list of parts, each `{ kind, count, topicId?, isSkipped? }`, where `count` is in
// cards or questions. Once started it is stored with its `date` and `startedAt`, and what has been
// done of it is always worked out from the sessions and ratings since.

import { daysBetween } from '../calendar.js';
import { isLessonRun, isPlacement } from '../courseIds.js';

export const MOST_MISTAKES = 30;
export const MISTAKES_TOPIC = 'mistakes';
const INTERVIEW_TOPIC = 'interview';

const RUN_LENGTH = 10;
const MOST_LESSONS = 2;
const MISTAKES_SHARE = 0.4;
const LAST_DAYS = 14;
const MORE_IN_LAST_DAYS = 5;
const PLACEMENT = { kind: 'placement', count: RUN_LENGTH };

const isRun = (kind, topicId) => (session) => session.kind === kind && session.topicId === topicId;

// In the order in which they are done. `seconds` is for one card or question, and `isOf` finds the
// sessions that count as the part.
const KINDS = {
  cards: { seconds: 10 },
  mistakes: { seconds: 15, isOf: () => isRun('drill', MISTAKES_TOPIC) },
  interview: { seconds: 45, isOf: () => isRun('drill', INTERVIEW_TOPIC) },
  placement: { seconds: 24, isOf: () => isPlacement },
  lesson: { seconds: 36, isOf: () => isLessonRun },
  drill: { seconds: 12, isOf: ({ topicId }) => isRun('drill', topicId) },
};
export const PART_KINDS = Object.keys(KINDS);

const clamp = (value, least, most) => Math.min(most, Math.max(least, Math.round(value)));
const sizeOf = (parts) => parts.reduce((sum, { count }) => sum + count, 0);
const drillOn = (topicId) => ({ kind: 'drill', count: RUN_LENGTH, topicId });

/** A candidate's questions, and then placement, since few candidates start from nothing. */
function interviewParts({ aim: { start, interviewDate }, today, goal, hasPlace }) {
  const days = interviewDate ? daysBetween(today, interviewDate) : Infinity;
  if (start !== 'interview' || days < 0) return [];
  const count = clamp(goal / 2, 5, 25) + (days <= LAST_DAYS ? MORE_IN_LAST_DAYS : 0);
  return [{ kind: 'interview', count }, ...(hasPlace ? [] : [PLACEMENT])];
}

/** Cards and mistakes share the room, and either takes what the other leaves. */
function revisionParts({ due, missed }, room) {
  const share = Math.max(room - due, Math.round(room * MISTAKES_SHARE));
  const mistakes = Math.min(missed, share, MOST_MISTAKES);
  return [
    { kind: 'cards', count: Math.min(due, room - mistakes) },
    { kind: 'mistakes', count: mistakes },
  ].filter(({ count }) => count > 0);
}

/** The runs that could fill a day, the most wanted first. */
function runsOnOffer({ lessonsLeft, topics, lastTopicId }) {
  const lessons = Array(Math.min(lessonsLeft, MOST_LESSONS)).fill({
    kind: 'lesson',
    count: RUN_LENGTH,
  });
  // A topic goes past what its first lesson taught: after "I am", Irregular verbs asks for the past.
  const met = topics.filter(({ isDrilled }) => isDrilled || lessonsLeft === 0);
  const drills = (isWeak) =>
    met.filter((topic) => topic.isWeak === isWeak).map(({ id }) => drillOn(id));
  const runs = [...lessons.slice(0, 1), ...drills(true), ...lessons.slice(1), ...drills(false)];
  return runs.length > 0 ? runs : [drillOn(lastTopicId)];
}

/**
 * The parts for a learner with this `goal` and `aim`, `due` cards, `missed` questions, `lessonsLeft`,
 * and practised `topics`, the weakest first. There is always one whose pass makes the day active.
 */
export function planParts(facts) {
  const { goal, aim, hasPlace } = facts;
  const [main, ...spare] = [...interviewParts(facts), ...runsOnOffer(facts)];
  const parts = [main, ...revisionParts(facts, Math.max(goal - main.count, Math.ceil(goal / 2)))];
  if (aim.start === 'some' && !hasPlace) parts.push(PLACEMENT);
  for (const run of spare) if (goal - sizeOf(parts) > run.count / 2) parts.push(run);
  return PART_KINDS.flatMap((kind) => parts.filter((part) => part.kind === kind));
}

export const minutesFor = (parts) =>
  Math.ceil(parts.reduce((sum, { kind, count }) => sum + count * KINDS[kind].seconds, 0) / 60);

/** The topics under which a plan's parts may be stored as drills. */
export const drillTopicsOf = (parts) => [
  MISTAKES_TOPIC,
  INTERVIEW_TOPIC,
  ...parts.flatMap(({ topicId }) => topicId ?? []),
];

/** Like parts take a session each, in turn, and the last has the best of any retries. */
function sessionFor(part, at, parts, sessions) {
  const isAlike = (other) =>
    other.kind === part.kind && other.topicId === part.topicId && !other.isSkipped;
  const turn = parts.slice(0, at).filter(isAlike).length;
  const own = sessions.filter(KINDS[part.kind].isOf(part)).slice(turn);
  return parts.slice(at + 1).some(isAlike) ? own[0] : own.sort((a, b) => b.score - a.score)[0];
}

/**
 * The parts, each with a `status` of open, done or skipped, and the `session` or number of cards `done`.
 * One for which nothing is left, as when its mistakes were put right elsewhere, counts as skipped.
 */
export function withProgress(parts, { sessions, cards }, { due, missed, lessonsLeft }) {
  const available = { cards: due, mistakes: missed, lesson: lessonsLeft };
  return parts.map((part, at) => {
    const isOver = part.isSkipped || available[part.kind] === 0;
    const waiting = isOver ? 'skipped' : 'open';
    if (part.kind === 'cards') {
      const isDone = cards >= part.count || (isOver && cards > 0);
      return { ...part, done: cards, status: isDone ? 'done' : waiting };
    }
    const session = part.isSkipped ? undefined : sessionFor(part, at, parts, sessions);
    return { ...part, session, status: session ? 'done' : waiting };
  });
}
