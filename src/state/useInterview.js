import { useMemo } from 'react';
import { countsOf, withStanding } from '../learning/interview/marks.js';
import { readMarks } from '../storage/interviewMarks.js';
import { STORY_TYPES } from '../storage/story.js';
import { readAsked, readReadiness } from './interviewPlans.js';
import { useStored } from './useStored.js';
import { useToday } from './useToday.js';

/** The learner's questions, whose answers read the clock again whenever `moment` changes. */
export const useAsked = (moment) => useStored(STORY_TYPES, readAsked, moment);

export const useReadiness = () =>
  useStored([...STORY_TYPES, 'interviewMark'], readReadiness, useToday());

/** `{ questions, total, ready, due, hasStory }`, or undefined until they are read. */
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
