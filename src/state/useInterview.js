import { useMemo } from 'react';
import { localDate } from '../learning/calendar.js';
import { countsOf, withStanding } from '../learning/interview/marks.js';
import { interviewQuestions } from '../learning/interview/questions.js';
import { understandingQuestions } from '../learning/interview/understanding.js';
import { storyFrom } from '../learning/story/paths.js';
import { readMarks } from '../storage/interviewMarks.js';
import { readStory, STORY_TYPES } from '../storage/story.js';
import { useStored } from './useStored.js';
import { useToday } from './useToday.js';

async function readAsked(tx) {
  const { values, rewrites } = await readStory(tx);
  return interviewQuestions({ story: storyFrom(values), rewrites }, tx.now());
}

/** The learner's questions, each with its standing. */
export const readInterview = async (tx) =>
  withStanding(await readAsked(tx), await readMarks(tx), localDate(tx.now()));

/** A run of Understanding, for the drill screen. */
export const planUnderstanding = async (tx, { topicId }, { random }) => ({
  title: 'Understanding',
  kind: 'drill',
  topicId: 'interview-understanding',
  weights: new Map(),
  questions: understandingQuestions(await readInterview(tx), { topicId }, random),
});

/** The learner's questions, whose answers read the clock again whenever `moment` changes. */
export const useAsked = (moment) => useStored(STORY_TYPES, readAsked, moment);

/** `{ questions, total, ready, due, unseen }`, or undefined until they are read. */
export function useInterview() {
  const today = useToday();
  const asked = useAsked(today);
  const marks = useStored(['interviewMark'], readMarks);
  return useMemo(() => {
    if (!asked || !marks) return undefined;
    const questions = withStanding(asked, marks, today);
    return { questions, ...countsOf(questions) };
  }, [asked, marks, today]);
}
