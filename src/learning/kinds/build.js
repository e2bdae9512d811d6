import { capitalise } from '../../grammar/text.js';
import { makeQuestion } from '../questions/question.js';
import { shuffle } from '../random.js';
import { ordersOf } from './orders.js';
import { comparable } from './typedText.js';

const SHUFFLES = 20;

const sentenceOf = (order) => capitalise(order.replaceAll('_', ' '));

const tilesOf = (order) =>
  order
    .replace(/[.,!?]/g, '')
    .split(' ')
    .map((tile) => tile.replaceAll('_', ' '));

/**
 * A sentence to build for an English `prompt`. `orders` has the patterns of every right one, ours first,
 * each with no opening capital but a name's, and with _ between the words of one tile.
 */
export function buildQuestion({ orders, wrong = [], ...fields }) {
  const [ours, ...others] = new Set(orders.flatMap(ordersOf));
  return makeQuestion({
    kind: 'build',
    instruction: 'Build the sentence',
    promptLanguage: 'en',
    ...fields,
    answer: sentenceOf(ours),
    accepted: others.map(sentenceOf),
    wrong: wrong.map((order) => ({ ...order, text: sentenceOf(order.text) })),
    tiles: tilesOf(ours),
  });
}

// A prefix has a tile of its own, and joins its verb in some orders: szeretném meg + nézni.
const letters = (text) => comparable(text).replaceAll(' ', '');

const orderAmong = (texts, tiles) =>
  texts.find((text) => letters(text) === letters(tiles.join('')));

const isAmong = (texts, tiles) => Boolean(orderAmong(texts, tiles));

const noteOn = (order, tiles) =>
  comparable(order) === comparable(tiles.join(' '))
    ? 'Your order is right too.'
    : `Your order is right too, with the prefix joined to its verb: *${order}*`;

/** The response is the tiles' texts, in the order in which they were laid. */
export const build = {
  suits: ({ tiles }) => Boolean(tiles),

  prepare(question, random) {
    const rights = [question.answer, ...question.accepted];
    const deals = Array.from({ length: SHUFFLES }, () => shuffle(question.tiles, random));
    return { ...question, tiles: deals.find((tiles) => !isAmong(rights, tiles)) ?? deals[0] };
  },

  grade({ answer, accepted, wrong }, tiles) {
    if (isAmong([answer], tiles)) return { correct: true };
    const other = orderAmong(accepted, tiles);
    if (other) return { correct: true, note: noteOn(other, tiles) };
    const { note, pageId } = wrong.find(({ text }) => isAmong([text], tiles)) ?? {};
    return { correct: false, mistakeKind: 'wordOrder', note, pageId };
  },
};
