import { shuffle } from '../learning/random.js';

// The rest are other words, or a learner with one card due would meet it in every game.
const SHARE_OF_DUE = 0.6;

/** The words or verbs in random order, leaning towards those whose spelling is among the `due`. */
export function dueFirst(items, due, random) {
  const isDue = (item) => due.has(item.hu ?? item.id);
  const shuffled = shuffle(items, random);
  const favoured = shuffled.filter(isDue);
  const others = shuffled.filter((item) => !isDue(item));
  return shuffled.map(() => {
    const takesDue = others.length === 0 || (favoured.length > 0 && random() < SHARE_OF_DUE);
    return (takesDue ? favoured : others).pop();
  });
}
