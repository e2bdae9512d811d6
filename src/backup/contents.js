import { isLessonRun } from '../learning/courseIds.js';

/** Counts what a learner knows a backup by, from its records. */
export function createTally() {
  const counts = { word: 0, flashcard: 0, attempt: 0, storyFact: 0, storyRewrite: 0 };
  const lessons = new Set();
  const days = new Set();
  return {
    add({ type, record }) {
      if (type in counts && !record.deleted) counts[type]++;
      if (type !== 'session' || !record.passed) return;
      days.add(record.activeDate);
      if (isLessonRun(record)) lessons.add(record.topicId);
    },
    totals: () => ({
      words: counts.word,
      cards: counts.flashcard,
      answers: counts.attempt,
      lessons: lessons.size,
      days: days.size,
      hasStory: counts.storyFact + counts.storyRewrite > 0,
    }),
  };
}
