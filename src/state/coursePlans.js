import { drawLesson, drawTest } from '../learning/courseRuns.js';
import { testTopicId } from '../learning/courseIds.js';
import { lessonById, unitById } from '../learning/lessons.js';
import { readWeights } from '../storage/attempts.js';
import { courseSession } from '../storage/sessions.js';

export const COURSE_PLANS = {
  async lesson(tx, { lessonId }, context) {
    const { title, level } = lessonById(lessonId);
    const weights = await readWeights(tx, `lesson:${lessonId}:`);
    const questions = drawLesson(lessonId, { ...context, weights });
    return { title, level, weights, questions, session: courseSession(tx, lessonId) };
  },

  async unit(tx, { unitId }, context) {
    const { number, level } = unitById(unitId);
    return {
      title: `Unit ${number} test`,
      level,
      weights: await readWeights(tx, 'lesson:'),
      questions: drawTest(unitId, context),
      session: courseSession(tx, testTopicId(unitId)),
    };
  },
};
