// A unit's test and a placement are stored as runs of a lesson, under these ids. They are apart from
// lessons.js so that Home can tell them without loading the course.

export const testTopicId = (unitId) => `unit:${unitId}`;
export const placementTopicId = (unitId) => `placement:${unitId}`;

export const isPlacement = ({ topicId }) => topicId.startsWith(placementTopicId(''));

/** Whether a session is a run of a lesson itself. */
export const isLessonRun = (session) =>
  session.kind === 'lesson' &&
  !isPlacement(session) &&
  !session.topicId.startsWith(testTopicId(''));
