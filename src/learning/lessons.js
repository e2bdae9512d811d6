// The course, and how far a learner has come in it. `scores` is what readLessonScores gives.

import { FIRST_RELEASE_ORDER, LESSONS, UNITS } from '../content/lessons/index.js';
import { placementTopicId, testTopicId } from './courseIds.js';
import { writtenQuestion } from './questions/written.js';

const LEVELS = { A1: 1, A2: 2, B1: 3 };

const questionId = (lesson, question) => `lesson:${lesson.id}:${question.id}`;
const unitOf = (lesson) => UNITS.find(({ lessons }) => lessons.includes(lesson));
const placeOf = (id) => LESSONS.findIndex((lesson) => lesson.id === id);

function lessonAt(place) {
  const lesson = LESSONS[place];
  const { questions, ...fields } = lesson;
  const unit = unitOf(lesson);
  return {
    ...fields,
    order: place + 1,
    unitId: unit.id,
    level: LEVELS[unit.stage],
    questionIds: questions.map((question) => questionId(lesson, question)),
  };
}

export const lessonById = (id) => (placeOf(id) < 0 ? undefined : lessonAt(placeOf(id)));

export function lessonAfter(id) {
  const place = placeOf(id) + 1;
  return place < LESSONS.length ? lessonAt(place) : undefined;
}

let units;

export const allUnits = () =>
  (units ??= UNITS.map(({ lessons, ...unit }, at) => ({
    ...unit,
    number: at + 1,
    level: LEVELS[unit.stage],
    lessonIds: lessons.map(({ id }) => id),
  })));

export const unitById = (id) => allUnits().find((unit) => unit.id === id);

function readQuestions(id) {
  const lesson = LESSONS[placeOf(id)];
  const place = {
    topicId: `lesson-${id}`,
    level: LEVELS[unitOf(lesson).stage],
    pageId: lesson.topicIds[0],
  };
  return lesson.questions.map((question) =>
    writtenQuestion({ ...question, id: questionId(lesson, question) }, place),
  );
}

const questionsByLesson = {};

/** All of a lesson's questions. A run draws from them. */
export const lessonQuestions = (id) => (questionsByLesson[id] ??= readQuestions(id));

/** The furthest unit in which a placement has put the learner. */
export const placedUnit = (scores) => allUnits().findLast(({ id }) => scores[placementTopicId(id)]);

/** The place just past the furthest pass, or where placement starts if that is further. */
function frontOf(scores) {
  const tested = allUnits().findLast(({ id }) => scores[testTopicId(id)]?.passed);
  return Math.max(
    LESSONS.findLastIndex(({ id }) => scores[id]?.passed) + 1,
    placeOf(tested?.lessonIds.at(-1)) + 1,
    placeOf(placedUnit(scores)?.lessonIds[0]),
  );
}

/** A pass in release 1.0 opened the lesson that came next then, which new ones may now precede. */
function openedEarlier(scores) {
  const furthest = FIRST_RELEASE_ORDER.findLastIndex((id) => scores[id]?.passedInFirstRelease);
  return placeOf(FIRST_RELEASE_ORDER[furthest + 1]);
}

export function lessonsWithStatus(scores) {
  const lastOpen = Math.max(frontOf(scores), openedEarlier(scores));
  return LESSONS.map(({ id }, place) => ({
    ...lessonAt(place),
    status: (scores[id]?.passed && 'completed') || (place <= lastOpen ? 'available' : 'locked'),
    bestScore: scores[id]?.bestScore ?? 0,
  }));
}

export function unitsWithStatus(scores) {
  const all = lessonsWithStatus(scores);
  return allUnits().map((unit) => {
    const lessons = all.filter(({ unitId }) => unitId === unit.id);
    const completed = lessons.filter(({ status }) => status === 'completed').length;
    return { ...unit, lessons, completed, test: scores[testTopicId(unit.id)] };
  });
}

/** The lesson at the learner's front. Past the last one, the first that they skipped. */
export function nextLesson(scores) {
  const lessons = lessonsWithStatus(scores);
  return lessons[frontOf(scores)] ?? lessons.find(({ status }) => status !== 'completed');
}
