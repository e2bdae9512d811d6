// The cells that an ending might be. This only has to miss nothing, as the generator confirms each.

import { CASES, FURTHER_CASES } from '../nouns/cases.js';
import { DERIVATIONS } from '../nouns/derivations.js';
import { withoutAccents } from '../text.js';

const LINK = '[aeoöő]?';
const MANY = '(?:j?[ae])?i';
const NUMBERED = [
  ['', 'sg', null],
  [`${LINK}k`, 'pl', null],
  [`${LINK}m`, 'sg', '1sg'],
  [`${LINK}d`, 'sg', '2sg'],
  ['(?:ő?j)?(?:[ae](?=k[éo]|$)|[áé](?!$))', 'sg', '3sg'],
  ['[uüő]?nk', 'sg', '1pl'],
  [`${LINK}t[oeö]k`, 'sg', '2pl'],
  ['(?:ő?j)?[uü]k', 'sg', '3pl'],
  [`${MANY}m`, 'pl', '1sg'],
  [`${MANY}d`, 'pl', '2sg'],
  [MANY, 'pl', '3sg'],
  [`${MANY}nk`, 'pl', '1pl'],
  [`${MANY}t[oe]k`, 'pl', '2pl'],
  [`${MANY}k`, 'pl', '3pl'],
];
// [text, family, possessee]
const STACKED = [
  [''],
  ['é', undefined, 'sg'],
  ['éi', undefined, 'pl'],
  ['ék', true],
  ['éké', true, 'sg'],
  ['ékéi', true, 'pl'],
];

const CONSONANT = '(?:dzs|cs|dz|[glnt]y|sz|zs|[b-df-hj-np-tvz])';
// The cases that have more shapes than their listed endings.
const SHAPES = {
  accusative: `${LINK}t`,
  superessive: `${LINK}n|[eoö]tt`,
  instrumental: `${CONSONANT}[ae]l`,
  translative: `${CONSONANT}[áé]`,
  modal: 'képp(?:en)?',
  distributive: `${LINK}nként`,
  recurring: `${LINK}nt[ae]`,
  sociative: `${LINK}st[uüóő]l`,
  adverb: '[aáeo]?n|[uü]?l|l[ae]g',
};
// The second shape is that of régebbi.
const COMPARATIVES = [/[aeo]?bb(ik)?/y, /ebbi/y];
const LONG_DIGRAPH = /(?:ccs|ddzs?|ggy|lly|nny|ssz|tty|zzs)(?=[ae]l?$|[áé]$)/;

const NONE = [];
const either = (patterns) => `(?:${patterns.join('|')})`;

/** A letter → the [{ text, derivation }] that begin with it. */
function suffixesByInitial(spelt) {
  const byInitial = new Map();
  for (const derivation of DERIVATIONS) {
    for (const text of new Set(derivation.begins.map(spelt))) {
      byInitial.set(text[0], [...(byInitial.get(text[0]) ?? NONE), { text, derivation }]);
    }
  }
  return byInitial;
}

/** `spelt` leaves a pattern as it is, or takes its accents off for text that has none. */
function buildTables(spelt) {
  const from = (pattern) => new RegExp(spelt(pattern), 'y');
  const shapeOf = ({ id, endings }) => SHAPES[id] ?? endings.join('|');
  const cases = [...CASES, ...FURTHER_CASES];
  const layers = [NUMBERED, STACKED].map((rows) => either(rows.map(([pattern]) => pattern)));
  return {
    numbered: NUMBERED.map(([pattern, number, owner]) => ({ start: from(pattern), number, owner })),
    stacked: STACKED.map(([text, ...features]) => [spelt(text), ...features]),
    cases: cases.map((each) => ({ id: each.id, shape: from(`(?:${shapeOf(each)})$`) })),
    anyEnding: from(`${layers.join('')}${either(cases.map(shapeOf))}$`),
    suffixes: suffixesByInitial(spelt),
    // Only endings that pass `anyEnding` are kept, and the grammar has just so many.
    cellsByEnding: new Map(),
    casesByEnding: new Map(),
  };
}

let exactTables;
let blindTables;

export const tablesFor = (blind) =>
  blind
    ? (blindTables ??= buildTables(withoutAccents))
    : (exactTables ??= buildTables((pattern) => pattern));

function matchesAt(pattern, text, at) {
  pattern.lastIndex = at;
  return pattern.test(text);
}

function casesSpelt({ cases, casesByEnding }, ending) {
  if (!casesByEnding.has(ending)) {
    const ids = cases.filter(({ shape }) => matchesAt(shape, ending, 0)).map(({ id }) => id);
    casesByEnding.set(ending, ids);
  }
  return casesByEnding.get(ending);
}

/** Every cell has all its fields, as code runs much faster on objects of one shape. */
const cellOf = (id, { number, owner, family, possessee }, degree, selective) => ({
  case: id,
  number,
  owner,
  family,
  possessee,
  degree,
  selective,
});

function cellsSpelt(tables, ending) {
  const cells = [];
  for (const { start, number, owner } of tables.numbered) {
    if (!matchesAt(start, ending, 0)) continue;
    const rest = ending.slice(start.lastIndex);
    for (const [text, family, possessee] of tables.stacked) {
      if (!rest.startsWith(text)) continue;
      for (const id of casesSpelt(tables, rest.slice(text.length))) {
        cells.push(cellOf(id, { number, owner, family, possessee }));
      }
    }
  }
  return cells;
}

/** The cells that the text from this place on may be the whole ending of. */
export function cellsAt(tables, text, at) {
  if (!matchesAt(tables.anyEnding, text, at)) return NONE;
  const ending = text.slice(at);
  let cells = tables.cellsByEnding.get(ending);
  if (!cells) tables.cellsByEnding.set(ending, (cells = cellsSpelt(tables, ending)));
  return cells;
}

const both = (a, b) => (b.length === 0 ? a : a.concat(b));

const pastHyphen = (text, at) => (at < text.length && text[at] === '-' ? at + 1 : at);

/** A long consonant may hide one more, which begins the ending: toll-al, meggy-el, nagyobb-an. */
function plainCellsAfter(tables, text, end) {
  const cells = cellsAt(tables, text, pastHyphen(text, end));
  if (end < 2 || end === text.length) return cells;
  if (text[end - 1] === text[end - 2]) return both(cells, cellsAt(tables, text, end - 1));
  const isLongDigraph = end > 2 && text[end - 2] === text[end - 3];
  return isLongDigraph ? both(cells, cellsAt(tables, text, end - 2)) : cells;
}

/** The cells that a word may be in, if its stem ends at `end`. */
export function cellsAfter(tables, text, end) {
  const cells = plainCellsAfter(tables, text, end);
  if (end + 1 >= text.length || text[end + 1] !== 'b') return cells;
  const graded = COMPARATIVES.flatMap((pattern) => {
    pattern.lastIndex = end;
    const [marker, ik] = pattern.exec(text) ?? NONE;
    const after = marker ? plainCellsAfter(tables, text, end + marker.length) : NONE;
    return after.map((cell) => cellOf(cell.case, cell, 'comparative', ik ? true : undefined));
  });
  return cells.concat(graded);
}

/** The suffixes that may follow a stem that ends at `end`. */
export function derivationsAfter(tables, text, end) {
  const at = pastHyphen(text, end);
  const suffixes = (at < text.length && tables.suffixes.get(text[at])) || NONE;
  let found = NONE;
  for (let each = 0; each < suffixes.length; each += 1) {
    if (text.startsWith(suffixes[each].text, at)) found = [...found, suffixes[each].derivation];
  }
  return found;
}

/** busszal as buszszal, in which its stem can be seen; null for most words. */
export function withDigraphsApart(text) {
  const match = LONG_DIGRAPH.exec(text);
  return match && text.slice(0, match.index) + match[0].slice(1) + text.slice(match.index + 1);
}
