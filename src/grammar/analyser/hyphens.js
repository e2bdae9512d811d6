// Words joined by a hyphen that is no matter of spelling an ending: EU-tag, tudja-e, adó-.

import { withLead } from '../nouns/nominal.js';
import { confirm, membersOf } from './confirm.js';
import { cellsAt } from './propose.js';

const PARTICLES = {
  '-e': { text: '-e', role: 'particle', meaning: 'whether' },
  '-': { text: '-', role: 'hyphen', meaning: 'shares its end with a later word' },
};
const HYPHEN = { text: '-', role: 'hyphen', meaning: 'joins two words' };
// These are read out between their words: ki-be, nyolc-tíz.
const PAIR = { ...HYPHEN, meaning: 'and', isSaid: true };
const RANGE = { ...HYPHEN, meaning: 'to', isSaid: true };

const OPPOSITES = /^(?:ki-be|be-ki|le-f[eö]l|f[eö]l-le)$/;

const isPrefix = ({ partOfSpeech }) => partOfSpeech === 'prefix';

const followedBy = (part) => (reading) => ({
  ...reading,
  text: reading.text + part.text,
  parts: [...reading.parts, part],
});

const joined = (first, head, hyphen) => ({
  ...head,
  lemma: `${first.lemma}-${head.lemma}`,
  text: `${first.text}-${head.text}`,
  parts: [...first.parts, hyphen, ...head.parts],
  source: 'compound',
});

function readAround(search, typed, at, read) {
  const firsts = read(typed.slice(0, at));
  const particle = PARTICLES[search.word.slice(at)];
  if (particle) return search.found.push(...firsts.map(followedBy(particle)));
  const prefix = OPPOSITES.test(search.word) && firsts.find(isPrefix);
  const opposite = prefix && read(typed.slice(at + 1)).find(isPrefix);
  if (opposite) return search.found.push(joined(prefix, opposite, PAIR));
  // EU-ben is a misbuilt ending, and no compound.
  if (firsts.length === 0 || cellsAt(search.tables, search.spelt, at + 1).length > 0) return;
  const first = firsts.find(({ text }) => typed.startsWith(text)) ?? firsts[0];
  const heads = read(typed.slice(at + 1));
  const isCount = first.number && first.parts.length === 1;
  const hyphen = isCount && heads.some(({ number }) => number) ? RANGE : HYPHEN;
  for (const head of heads) {
    if (head.nominal && head.cell?.case && !head.nominal.facts.table) {
      const members = [...first.parts, hyphen, ...membersOf(head.nominal)];
      confirm(search, withLead(`${first.text}-`, head.nominal, 'compound', members), head.cell);
      continue;
    }
    // Twin verbs inflect twice, and alike: jön-megy, jött-ment.
    const twin = head.verb ? firsts.find(({ cell }) => cell === head.cell) : first;
    if (twin) search.found.push(joined(twin, head, hyphen));
  }
}

/** Adds the readings of a word around a hyphen. `read` gives those of either side. */
export function readHyphenated(search, typed, read) {
  const last = typed.lastIndexOf('-');
  // The last hyphen may belong to an ending: 10-15-ször.
  for (const at of [last, typed.lastIndexOf('-', last - 1)]) {
    if (at > 0 && search.found.length === 0) readAround(search, typed, at, read);
  }
}
