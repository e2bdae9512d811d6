import { shuffle } from './random.js';

const PRIORITY_WEIGHT = 5;

/** Without repeats and in proportion to weight: the smallest exponential waiting times win. */
const draw = (items, count, weightOf, random) =>
  items
    .map((item) => ({ item, wait: -Math.log(1 - random()) / weightOf(item) }))
    .sort((a, b) => a.wait - b.wait)
    .slice(0, count)
    .map(({ item }) => item);

const distinct = (items) => [...new Map(items.map((item) => [item.key, item])).values()];

/**
 * A session's items, each with a `key`. Up to half come from the topic's often missed ones, whatever
 * their level, since a proportional draw alone would rarely bring them back; the rest from `pool`.
 */
export function selectQuestions({ pool, wholeTopic = pool, weights, length, random }) {
  const weightOf = (item) => weights.get(item.key) ?? 1;
  const missed = distinct(wholeTopic.filter((item) => weightOf(item) >= PRIORITY_WEIGHT));
  const first = draw(missed, Math.floor(length / 2), weightOf, random);
  const taken = new Set(first.map((item) => item.key));
  const remaining = distinct(pool).filter((item) => !taken.has(item.key));
  return shuffle([...first, ...draw(remaining, length - first.length, weightOf, random)], random);
}
