import { allUnits, lessonById } from '../lessons.js';
import { DRILL_TOPICS, drillTopic } from '../questions/topics.js';
import { isPass, percent } from '../scoring.js';

const RECENT_ANSWERS = 20;
// Fewer answers than this say nothing about a topic.
const FEWEST_ANSWERS = 5;

/** The topic that a session practised: a drill's own, or that of a lesson's first page. */
export function topicPractised({ kind, topicId }) {
  if (kind === 'drill') return drillTopic(topicId);
  return kind === 'lesson' ? drillTopic(lessonById(topicId)?.topicIds[0]) : undefined;
}

/** Every drill and lesson, as its sessions name it. */
export const allSources = () => [
  ...DRILL_TOPICS.map(({ id }) => ({ kind: 'drill', topicId: id })),
  ...allUnits().flatMap(({ lessonIds }) =>
    lessonIds.map((id) => ({ kind: 'lesson', topicId: id })),
  ),
];

/** Lessons teach a topic in parts: the first on irregular verbs has only *van*. */
const lastLessons = () =>
  new Map(
    allSources()
      .filter(({ kind }) => kind === 'lesson')
      .map((source) => [topicPractised(source)?.id, source.topicId]),
  );

export const isKnownWell = ({ isWeak, isCovered }) => isCovered && !isWeak;

/**
 * How well each practised topic is known by its latest answers, the weakest first, as
 * `{ id, title, isByEar, right, asked, isWeak, isDrilled, isCovered }`.
 * The `sources` are what readRecentAnswers gives.
 */
export function knownTopics(sources) {
  const answersByTopic = new Map();
  for (const source of sources) {
    const topic = topicPractised(source);
    if (topic) answersByTopic.set(topic, [...(answersByTopic.get(topic) ?? []), ...source.answers]);
  }
  const hasDone = (kind, topicId) =>
    sources.some((source) => source.kind === kind && source.topicId === topicId);
  const lastLessonOn = lastLessons();
  return [...answersByTopic]
    .filter(([, answers]) => answers.length >= FEWEST_ANSWERS)
    .map(([{ id, title, isByEar }, answers]) => {
      const recent = answers.sort(([a], [b]) => b - a).slice(0, RECENT_ANSWERS);
      const right = recent.filter(([, correct]) => correct).length;
      const asked = recent.length;
      return {
        id,
        title,
        isByEar,
        right,
        asked,
        isWeak: !isPass(right, asked),
        isDrilled: hasDone('drill', id),
        isCovered: hasDone('drill', id) || hasDone('lesson', lastLessonOn.get(id)),
      };
    })
    .sort((a, b) => percent(a.right, a.asked) - percent(b.right, b.asked));
}
