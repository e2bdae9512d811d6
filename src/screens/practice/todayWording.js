import { counted } from '../../components/counted.js';
import { lessonById } from '../../learning/lessons.js';
import { minutesFor, PART_KINDS } from '../../learning/plan/today.js';
import { topicOrFirst } from '../../learning/questions/topics.js';

const total = (parts) => parts.reduce((sum, part) => sum + (part.done || part.count), 0);

// How parts of one kind are summed up.
const SUMS = {
  cards: (parts) => counted(total(parts), 'card'),
  mistakes: (parts) => counted(total(parts), 'mistake'),
  placement: () => 'placement test',
  interview: (parts) => counted(total(parts), 'interview question'),
  lesson: (parts) => counted(parts.length, 'lesson'),
  drill: (parts) => counted(parts.length, 'drill'),
};

/** "14 cards · 6 mistakes · 1 lesson" */
export function describeParts(parts) {
  const groups = PART_KINDS.map((kind) => parts.filter((part) => part.kind === kind));
  const sums = groups.flatMap((group) => (group.length > 0 ? SUMS[group[0].kind](group) : []));
  return sums.join(' · ').replace(/^p/, 'P');
}

/** The parts that are still to do, with the cards that are left of a batch. */
export const partsLeft = (parts) =>
  parts
    .filter(({ status }) => status === 'open')
    .map(({ done = 0, ...part }) => ({ ...part, count: part.count - done }));

export const timeLeft = (parts) => `about ${counted(minutesFor(partsLeft(parts)), 'minute')}`;

/** A part's name in the list. The `lesson` is the one that it would open, if that is known yet. */
export function titleOf(part, lesson) {
  if (part.kind === 'drill') return `Drill: ${topicOrFirst(part.topicId).title}`;
  if (part.kind !== 'lesson') return describeParts([{ ...part, done: 0 }]);
  const title = (part.session ? lessonById(part.session.topicId) : lesson)?.title;
  return title ? `Lesson: ${title}` : 'A lesson';
}

/** What came of a part, if anything has. */
export function outcomeOf({ kind, status, isSkipped, done, session }) {
  if (done > 0) return `${done} reviewed`;
  if (status === 'skipped') return isSkipped ? 'Skipped' : 'None left';
  if (!session) return null;
  if (kind === 'placement') return 'Done';
  return `${session.passed ? 'Passed' : 'Not passed'}, ${session.score}%`;
}

/** A plan keeps to the daily goal, and a lesson's words bring more cards than that leaves room for. */
export const cardsLeft = (due) =>
  `${counted(due, 'card')} still due, ${timeLeft([{ kind: 'cards', count: due, status: 'open' }])}. Cards that are left pile up.`;
