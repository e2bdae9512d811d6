import { keyOf } from '../../../src/grammar/keys.js';
import { factsBehind } from '../../../src/grammar/nouns/corrections.js';
import { filedStems, shelfKeyOf, shelfName } from '../../../src/grammar/nouns/shelves.js';
import { withoutAccents } from '../../../src/grammar/text.js';

const inOrder = (a, b) => (a < b ? -1 : +(a > b));

/** The distinct sets of facts as JSON. The commonest come first, and get the shortest numbers. */
function classesOf(words) {
  const counts = new Map();
  for (const [, facts] of words) {
    const json = JSON.stringify(facts);
    counts.set(json, (counts.get(json) ?? 0) + 1);
  }
  return [...counts.keys()].sort((a, b) => counts.get(b) - counts.get(a) || inOrder(a, b));
}

/** In alphabetical order, but with the rows of one key together. */
function shelfText(rows) {
  const plain = ({ stem }) => withoutAccents(stem.toLowerCase());
  const sorted = rows.sort((a, b) => inOrder(plain(a), plain(b)) || inOrder(a.text, b.text));
  const byKey = new Map();
  for (const { stem, text } of sorted)
    byKey.set(keyOf(stem), [...(byKey.get(keyOf(stem)) ?? []), text]);
  return [...byKey.values()].flat().join(' ');
}

/** The text of lexicon.json, in the format that src/grammar/nouns/lexicon.js describes. */
export function pack(words) {
  const classes = classesOf(words);
  const numbers = new Map(classes.map((json, number) => [json, number]));
  const shelves = new Map();
  for (const [lemma, facts] of words) {
    const number = numbers.get(JSON.stringify(facts));
    const row = number === 0 ? lemma : `${lemma}:${number}`;
    for (const stem of filedStems(lemma, factsBehind(lemma, facts))) {
      const name = shelfName(shelfKeyOf(stem));
      if (!shelves.has(name)) shelves.set(name, []);
      shelves.get(name).push({ stem, text: stem === lemma ? row : `${stem}=${row}` });
    }
  }
  const lines = [...shelves.keys()]
    .sort()
    .map((name) => `${JSON.stringify(name)}:${JSON.stringify(shelfText(shelves.get(name)))}`);
  return `{"classes":[\n${classes.join(',\n')}\n],"shelves":{\n${lines.join(',\n')}\n}}\n`;
}
