import { shuffle } from './random.js';

const PRIORITY_WEIGHT = 5;

/** In the order of a draw in proportion to weight: the smallest exponential waiting times win. */
const drawn = (items, weightOf, random) =>
  items
    .map((item) => ({ item, wait: -Math.log(1 - random()) / weightOf(item) }))
    .sort((a, b) => a.wait - b.wait)
    .map(({ item }) => item);

const distinct = (items) => [...new Map(items.map((item) => [item.key, item])).values()];

/** As many sentences as other items, as far as there are enough of each. */
function drawEvenly(items, count, taken, weightOf, random) {
  const order = drawn(items, weightOf, random);
  const sentences = order.filter((item) => item.isSentence);
  const others = order.filter((item) => !item.isSentence);
  const half = Math.floor((taken.length + count) / 2);
  const owed = half - taken.filter((item) => item.isSentence).length;
  const first = sentences.slice(0, Math.max(0, count - others.length, Math.min(owed, count)));
  return [...first, ...others.slice(0, count - first.length)];
}

/** The items that are outstanding mistakes, as they are drawn: the often missed, then the others. */
export function mistakesInTurn(items, weights, random) {
  const weightOf = (item) => weights.get(item.key) ?? 1;
  const byWeight = drawn(distinct(items.filter((item) => weightOf(item) > 1)), weightOf, random);
  const isOften = (item) => weightOf(item) >= PRIORITY_WEIGHT;
  return [...byWeight.filter(isOften), ...byWeight.filter((item) => !isOften(item))];
}

/**
 * A session's items, each with a `key`. Up to half are the topic's outstanding mistakes, whatever their
 * level and the often missed first, since a proportional draw alone would rarely bring them back.
 * The rest come from `pool`.
 */
export function selectQuestions({ pool, wholeTopic = pool, weights, length, random }) {
  const weightOf = (item) => weights.get(item.key) ?? 1;
  const first = mistakesInTurn(wholeTopic, weights, random).slice(0, Math.floor(length / 2));
  const taken = new Set(first.map((item) => item.key));
  const remaining = distinct(pool).filter((item) => !taken.has(item.key));
  const rest = drawEvenly(remaining, length - first.length, first, weightOf, random);
  return shuffle([...first, ...rest], random);
}
