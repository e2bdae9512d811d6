import { localDate } from '../learning/calendar.js';
import { countsOf, withStanding } from '../learning/interview/marks.js';
import { interviewQuestions } from '../learning/interview/questions.js';
import { rehearsalOf } from '../learning/interview/rehearsals.js';
import { understandingQuestions } from '../learning/interview/understanding.js';
import { storyFrom } from '../learning/story/paths.js';
import { readMarks } from '../storage/interviewMarks.js';
import { readStory } from '../storage/story.js';

export async function readAsked(tx) {
  const { values, rewrites } = await readStory(tx);
  return interviewQuestions({ story: storyFrom(values), rewrites }, tx.now());
}

const readWithStanding = async (tx) =>
  withStanding(await readAsked(tx), await readMarks(tx), localDate(tx.now()));

/** `{ ready, total, hasStory }`. Wording the answers is slow, and none is ready before one is marked. */
export async function readReadiness(tx) {
  if (Object.keys(await readMarks(tx)).length > 0) return countsOf(await readWithStanding(tx));
  const { values, rewrites } = await readStory(tx);
  return { ready: 0, hasStory: Object.keys({ ...values, ...rewrites }).length > 0 };
}

// Both are stored as drills, a kind of session that every release counts towards the streak.

export const planRehearsal = async (tx, request, random) => ({
  session: { id: tx.newId(), kind: 'drill', topicId: 'interview', startedAt: tx.now() },
  weights: new Map(),
  questions: rehearsalOf(await readWithStanding(tx), request, random),
});

export const planUnderstanding = async (tx, { topicId }, { random }) => ({
  title: 'Understanding',
  kind: 'drill',
  topicId: 'interview-understanding',
  weights: new Map(),
  questions: understandingQuestions(await readWithStanding(tx), { topicId }, random),
});
