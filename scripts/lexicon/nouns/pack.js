import { factsBehind } from '../../../src/grammar/nouns/corrections.js';
import { shelvesOf } from '../../../src/grammar/nouns/shelves.js';

/** The text of lexicon.json, in the format that src/grammar/nouns/lexicon.js describes. */
export function pack(words) {
  const counts = new Map();
  for (const [, facts] of words) {
    const key = JSON.stringify(facts);
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  // The commonest classes get the shortest numbers.
  const classes = [...counts.keys()].sort(
    (a, b) => counts.get(b) - counts.get(a) || (a < b ? -1 : 1),
  );
  const numbers = new Map(classes.map((key, number) => [key, number]));
  const shelves = {};
  for (const [lemma, facts] of words) {
    const number = numbers.get(JSON.stringify(facts));
    for (const shelf of shelvesOf(lemma, factsBehind(lemma, facts))) {
      (shelves[shelf] ??= []).push(number === 0 ? lemma : `${lemma}:${number}`);
    }
  }
  const lines = Object.keys(shelves)
    .sort()
    .map((shelf) => `${JSON.stringify(shelf)}:${JSON.stringify(shelves[shelf].sort().join(' '))}`);
  return `{"classes":[\n${classes.join(',\n')}\n],"shelves":{\n${lines.join(',\n')}\n}}\n`;
}
