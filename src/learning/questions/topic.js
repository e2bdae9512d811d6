import { writtenQuestion } from './written.js';

export const LEVELS = [1, 2, 3];

/**
 * A drill topic: `{ id, title, group, pageId, pool(level) }`. With no `group` it stays out of the
 * menus, and only its page leads to it. `itemsFor({ topicId, level })` runs once for each level, and
 * gives `[{ key, build(random), isSentence }]`: a question is only built when it is drawn.
 */
export function makeTopic(fields, itemsFor) {
  const pools = {};
  const pool = (level) => (pools[level] ??= itemsFor({ topicId: fields.id, level }));
  return { pageId: fields.id, ...fields, pool };
}

/**
 * Items for questions that are written out as a lesson's are. Each is asked from its `level` on. Its
 * key is its answer, or the `name` that it needs where two have the same.
 */
const writtenItems = (questions, { topicId, level }) =>
  questions.flatMap(({ level: from = 1, name, ...question }) => {
    if (from > level) return [];
    const key = `ask:${topicId}:${name ?? question.answer ?? question.orders[0]}`;
    const build = () => writtenQuestion(question, { id: key, topicId, level, pageId: topicId });
    return [{ key, build }];
  });

/** Only a question with `accepted` can be typed, so the topic says if `none`, `some` or `all` are. */
export function writtenTopic({ questions, ...fields }) {
  const { length } = questions.filter(({ accepted }) => accepted);
  const typed = { 0: 'none', [questions.length]: 'all' }[length] ?? 'some';
  return makeTopic({ ...fields, typed }, (place) => writtenItems(questions, place));
}
