import { LESSONS, UNITS } from '../content/lessons/index.js';
import { writtenQuestion } from './questions/written.js';

const LEVELS = { A1: 1, A2: 2, B1: 3 };

const questionId = (lesson, question) => `lesson:${lesson.id}:${question.id}`;
const levelOf = (lesson) => LEVELS[UNITS.find(({ lessons }) => lessons.includes(lesson)).stage];

function withOrder(lesson, index) {
  const { questions, ...fields } = lesson;
  return {
    ...fields,
    order: index + 1,
    level: levelOf(lesson),
    questionIds: questions.map((question) => questionId(lesson, question)),
  };
}

export function lessonById(id) {
  const index = LESSONS.findIndex((lesson) => lesson.id === id);
  return index < 0 ? undefined : withOrder(LESSONS[index], index);
}

/** `bestScores` maps a lesson's id to `{ bestScore, passed }`. */
export function lessonsWithStatus(bestScores) {
  const isPassed = (lesson) => Boolean(bestScores[lesson.id]?.passed);
  const statusOf = (lesson, previous) => {
    if (isPassed(lesson)) return 'completed';
    return !previous || isPassed(previous) ? 'available' : 'locked';
  };
  return LESSONS.map((lesson, index) => ({
    ...withOrder(lesson, index),
    status: statusOf(lesson, LESSONS[index - 1]),
    bestScore: bestScores[lesson.id]?.bestScore ?? 0,
  }));
}

export function nextLesson(bestScores) {
  return lessonsWithStatus(bestScores).find((lesson) => lesson.status !== 'completed');
}

export function lessonQuestions(id) {
  const lesson = LESSONS.find((candidate) => candidate.id === id);
  return lesson.questions.map((question) =>
    writtenQuestion(
      { ...question, id: questionId(lesson, question) },
      {
        topicId: `lesson-${lesson.id}`,
        level: levelOf(lesson),
        pageId: lesson.topicIds[0],
      },
    ),
  );
}
