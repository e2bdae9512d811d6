import { LESSONS } from '../content/lessons/index.js';
import { buildQuestion } from './kinds/build.js';
import { makeQuestion } from './questions/question.js';

const QUESTION_TYPES = {
  gap: { instruction: 'Fill the gap', promptLanguage: 'hu', choiceLanguage: 'hu' },
  reply: { instruction: 'Choose the reply', hearsPrompt: true },
  translate: { instruction: 'Choose the Hungarian', promptLanguage: 'en', choiceLanguage: 'hu' },
  meaning: { instruction: 'Choose the meaning', promptLanguage: 'hu', choiceLanguage: 'en' },
  // Each of these brings its own instruction, which says what to listen for.
  sound: { promptLanguage: 'hu', choiceLanguage: 'en' },
  heard: { kind: 'listen', instruction: 'Choose what you hear' },
};

const questionId = (lesson, question) =>
  `lesson:${lesson.id}:${question.answer ?? question.orders[0]}`;

/** A file gives a wrong choice its kind, or `[kind, note]`. */
function wrongChoice([text, mistake]) {
  const [kind, note] = [mistake].flat();
  return { text, kind, note };
}

function withOrder(lesson, index) {
  const { questions, ...fields } = lesson;
  return {
    ...fields,
    order: index + 1,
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
  return lesson.questions.map((question) => {
    const { type, wrong = {}, note, ...fields } = question;
    return (type === 'build' ? buildQuestion : makeQuestion)({
      id: questionId(lesson, question),
      topicId: `lesson-${lesson.id}`,
      level: lesson.level,
      pageId: lesson.topicIds[0],
      ruleNote: note,
      wrong: Object.entries(wrong).map(wrongChoice),
      ...QUESTION_TYPES[type],
      ...fields,
    });
  });
}
