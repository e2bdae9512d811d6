// What can be told about four choices without knowing Hungarian, and how to leave it no use.

import { distance } from 'fastest-levenshtein';
import { pick } from '../random.js';
import { CHOICE_COUNT } from './question.js';

const similarity = (text, other) => 1 - distance(text, other) / Math.max(text.length, other.length);

export const sumOver = (list, valueOf) => list.reduce((sum, each) => sum + valueOf(each), 0);

/** Each scores a choice, given all the choices and the prompt. A guesser takes the most or the least. */
export const LOOKS = {
  likeness: (text, choices) => -sumOver(choices, (other) => distance(text, other)),
  likenessForLength: (text, choices) => sumOver(choices, (other) => similarity(text, other)),
  length: (text) => text.length,
  nearness: (text, choices, prompt) => -distance(text, prompt),
  nearnessForLength: (text, choices, prompt) => similarity(text, prompt),
};

const TIE = 1e-9;

/** The chance that the first score comes first, second, third or last, with ties broken at random. */
export function placesOf(scores) {
  const above = scores.filter((score) => score > scores[0] + TIE).length;
  const level = scores.filter((score) => Math.abs(score - scores[0]) <= TIE).length;
  return scores.map((_, place) => (place >= above && place < above + level ? 1 / level : 0));
}

/** How far the answer's chance of each place, by each look, is from one in four. */
function leanOf(choices, prompt) {
  const lean = [];
  for (const look of Object.values(LOOKS)) {
    const places = placesOf(choices.map((text) => look(text, choices, prompt)));
    for (const chance of places) lean.push(chance - 1 / CHOICE_COUNT);
  }
  return lean;
}

const HAND = 4;

/**
 * One of the `sets` of three wrong choices. A set in which the answer is long is as good as any, if
 * another time it is short: so a hand is gathered whose leans cancel out, and one is drawn from that.
 * A set's `cost` makes it a second choice.
 */
export function fairestOf(sets, { answer, prompt }, random) {
  if (sets.length === 1) return sets[0].wrong;
  const leans = sets.map(({ wrong }) => leanOf([answer, ...wrong.map(({ text }) => text)], prompt));
  const total = leans[0].map(() => 0);
  const hand = [];
  while (hand.length < HAND) {
    const costs = leans.map((lean, index) => {
      let cost = sets[index].cost ?? 0;
      for (let at = 0; at < lean.length; at++) cost += (total[at] + lean[at]) ** 2;
      return cost;
    });
    const best = costs.indexOf(Math.min(...costs));
    leans[best].forEach((lean, at) => (total[at] += lean));
    hand.push(sets[best].wrong);
  }
  return pick(hand, random);
}

/** Every way to take three, as sets for `fairestOf`. */
export const threesOf = (list) =>
  list.flatMap((first, i) =>
    list
      .slice(i + 1)
      .flatMap((second, j) =>
        list.slice(i + j + 2).map((third) => ({ wrong: [first, second, third] })),
      ),
  );
