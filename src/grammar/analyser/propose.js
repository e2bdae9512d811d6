// The cells that an ending might be. This only has to miss nothing, as the generator confirms each.
// All text here is lower case and without accents.

import { CASES, FURTHER_CASES } from '../nouns/cases.js';
import { withoutAccents } from '../text.js';

const LINK = '[aeo]?';
const MANY = '(?:j?[ae])?i';
const NUMBERED = [
  ['', 'sg', null],
  [`${LINK}k`, 'pl', null],
  [`${LINK}m`, 'sg', '1sg'],
  [`${LINK}d`, 'sg', '2sg'],
  ['(?:o?j)?[ae]', 'sg', '3sg'],
  ['u?nk', 'sg', '1pl'],
  [`${LINK}t[oe]k`, 'sg', '2pl'],
  ['(?:o?j)?uk', 'sg', '3pl'],
  [`${MANY}m`, 'pl', '1sg'],
  [`${MANY}d`, 'pl', '2sg'],
  [MANY, 'pl', '3sg'],
  [`${MANY}nk`, 'pl', '1pl'],
  [`${MANY}t[oe]k`, 'pl', '2pl'],
  [`${MANY}k`, 'pl', '3pl'],
];
const STACKED = [
  ['', {}],
  ['e', { possessee: 'sg' }],
  ['ei', { possessee: 'pl' }],
  ['ek', { family: true }],
  ['eke', { family: true, possessee: 'sg' }],
  ['ekei', { family: true, possessee: 'pl' }],
];

const CONSONANT = '(?:dzs|cs|dz|[glnt]y|sz|zs|[^aeiou])';
// The cases that have more shapes than their listed endings.
const SHAPES = {
  accusative: `${LINK}t`,
  superessive: `${LINK}n|[eo]tt`,
  instrumental: `${CONSONANT}[ae]l`,
  translative: `${CONSONANT}[ae]`,
  modal: 'kepp(?:en)?',
  distributive: `${LINK}nkent`,
  recurring: `${LINK}nt[ae]`,
  sociative: `${LINK}st[uo]l`,
  adverb: `${LINK}n|u?l|l[ae]g`,
};
const COMPARATIVE = /^[aeo]?bb(ik)?/;

const NONE = [];
const whole = (pattern) => new RegExp(`^(?:${pattern})$`);

let tables;

function buildTables() {
  const shapeOf = ({ id, endings }) => SHAPES[id] ?? withoutAccents(endings.join('|'));
  const cases = [...CASES, ...FURTHER_CASES];
  const either = (patterns) => `(?:${patterns.join('|')})`;
  const layers = [NUMBERED, STACKED].map((rows) => either(rows.map(([pattern]) => pattern)));
  return {
    numbered: NUMBERED.map(([pattern, number, owner]) => ({
      start: new RegExp(`^(?:${pattern})`),
      number,
      owner,
    })),
    cases: cases.map((each) => ({ id: each.id, shape: whole(shapeOf(each)) })),
    anyEnding: whole(layers.join('') + either(cases.map(shapeOf))),
    // Only endings that pass `anyEnding` are kept, and the grammar has just so many.
    known: new Map(),
    casesByEnding: new Map(),
  };
}

function casesSpelt(ending) {
  const { cases, casesByEnding } = tables;
  if (!casesByEnding.has(ending)) {
    casesByEnding.set(
      ending,
      cases.filter(({ shape }) => shape.test(ending)).map(({ id }) => id),
    );
  }
  return casesByEnding.get(ending);
}

function cellsSpelt(ending) {
  const cells = [];
  for (const { start, number, owner } of tables.numbered) {
    const marker = start.exec(ending);
    if (!marker) continue;
    const rest = ending.slice(marker[0].length);
    for (const [stacked, features] of STACKED) {
      if (!rest.startsWith(stacked)) continue;
      for (const id of casesSpelt(rest.slice(stacked.length))) {
        cells.push({ case: id, number, owner, ...features });
      }
    }
  }
  return cells;
}

/** The cells that this may be the whole ending of. */
export function cellsFor(ending) {
  tables ??= buildTables();
  let cells = tables.known.get(ending);
  if (cells) return cells;
  if (!tables.anyEnding.test(ending)) return NONE;
  cells = cellsSpelt(ending);
  tables.known.set(ending, cells);
  return cells;
}

/** The cells after a stem that ends at `end`. A long consonant may hide one more: toll-al. */
function cellsFrom(plain, end) {
  const cells = cellsFor(plain.slice(plain[end] === '-' ? end + 1 : end));
  if (plain[end - 1] !== plain[end - 2] || end === plain.length) return cells;
  return [...cells, ...cellsFor(plain.slice(end - 1))];
}

function comparativeCells(plain, end) {
  const marker = COMPARATIVE.exec(plain.slice(end));
  if (!marker) return NONE;
  const degree = { degree: 'comparative', ...(marker[1] && { selective: true }) };
  return cellsFrom(plain, end + marker[0].length).map((cell) => ({ ...cell, ...degree }));
}

/** The cells that a word may be in, if its stem ends at `end`. */
export function cellsAfter(plain, end) {
  const cells = cellsFrom(plain, end);
  return plain[end + 1] === 'b' ? [...cells, ...comparativeCells(plain, end)] : cells;
}

const LONG_DIGRAPH = /(?:ccs|ddzs?|ggy|lly|nny|ssz|tty|zzs)(?=[ae]l?$)/;

/** busszal as buszszal, in which its stem can be seen; null for most words. */
export function withDigraphsApart(plain) {
  const match = LONG_DIGRAPH.exec(plain);
  if (!match) return null;
  const digraph = match[0].slice(1);
  return plain.slice(0, match.index) + digraph + plain.slice(match.index + 1);
}
