// What can be told about four choices without knowing Hungarian, and how to leave it no use.

import { distance } from 'fastest-levenshtein';
import { CHOICE_COUNT } from './question.js';

/** Whether a question shows its prompt and four choices. */
export const isChosenByEye = ({ choices, isByEar }) => choices.length === CHOICE_COUNT && !isByEar;

const share = (apart, text, other) => apart / Math.max(text.length, other.length);

function sharedEnding(text, other) {
  let count = 0;
  while (count < text.length && text[text.length - 1 - count] === other[other.length - 1 - count]) {
    count += 1;
  }
  return count;
}

/** Forms of one word differ in a few letters, and it is much quicker to compare only those. */
function distanceBetween(text, other, ending) {
  const shortest = Math.min(text.length, other.length) - ending;
  let start = 0;
  while (start < shortest && text[start] === other[start]) start += 1;
  return distance(
    text.slice(start, text.length - ending),
    other.slice(start, other.length - ending),
  );
}

/** For each way of looking at the choices, a score for each. A guesser takes the most or the least. */
export function looksOf(choices, prompt, fromPrompt = (text) => distance(text, prompt)) {
  const zeros = () => choices.map(() => 0);
  const [likeness, likenessForLength, rhyme] = [zeros(), zeros(), zeros()];
  const addTo = (scores, at, other, score) => {
    scores[at] += score;
    scores[other] += score;
  };
  choices.forEach((text, at) => {
    for (let other = 0; other < at; other++) {
      const ending = sharedEnding(text, choices[other]);
      const apart = distanceBetween(text, choices[other], ending);
      addTo(likeness, at, other, -apart);
      addTo(likenessForLength, at, other, -share(apart, text, choices[other]));
      addTo(rhyme, at, other, ending);
    }
  });
  const nearness = choices.map((text) => -fromPrompt(text));
  return {
    likeness,
    likenessForLength,
    rhyme,
    rhymeForLength: choices.map((text, at) => rhyme[at] / text.length),
    length: choices.map((text) => text.length),
    nearness,
    nearnessForLength: choices.map((text, at) => share(nearness[at], text, prompt)),
  };
}

const TIE = 1e-9;

/** The chance that the first score comes first, second, third or last, with ties broken at random. */
export function placesOf(scores) {
  let [above, level] = [0, 0];
  for (const score of scores) {
    if (score > scores[0] + TIE) above += 1;
    else if (score > scores[0] - TIE) level += 1;
  }
  return scores.map((_, place) => (place >= above && place < above + level ? 1 / level : 0));
}

/** How far the answer's chance of each place, by each look, is from one in four. */
function leanOf(looks) {
  const lean = [];
  for (const scores of Object.values(looks)) {
    for (const chance of placesOf(scores)) lean.push(chance - 1 / CHOICE_COUNT);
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
  const known = new Map();
  const fromPrompt = (text) => known.get(text) ?? known.set(text, distance(text, prompt)).get(text);
  const leans = sets.map(({ wrong }) =>
    leanOf(looksOf([answer, ...wrong.map(({ text }) => text)], prompt, fromPrompt)),
  );
  const total = leans[0].map(() => 0);
  let best;
  // The hand is only gathered as far as the place that is drawn.
  for (let place = Math.floor(random() * HAND); place >= 0; place--) {
    const costs = leans.map((lean, index) => {
      let cost = sets[index].cost ?? 0;
      for (let at = 0; at < lean.length; at++) cost += (total[at] + lean[at]) ** 2;
      return cost;
    });
    best = costs.indexOf(Math.min(...costs));
    leans[best].forEach((lean, at) => (total[at] += lean));
  }
  return sets[best].wrong;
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
