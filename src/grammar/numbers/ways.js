// A way of saying something is { lead, last, number }: the word that takes the endings, all that
// comes before it, and the whole number that they make, if they make one. A way with `fixed` in
// their place is a phrase that has only the cases listed there.

import { readAs } from '../analyser/readAs.js';
import { nounCell } from '../nouns/cells.js';
import { nounForms } from '../nouns/decline.js';
import { nominalFrom } from '../nouns/nominal.js';
import { splitCardinal, usualLeads, VALUES } from './cardinals.js';
import { KIND_NAMES, numeral } from './numerals.js';

const PLAIN = { kind: 'cardinal', cell: nounCell() };

export const wayFor = (number, before = '') => {
  const { lead, last } = splitCardinal(number);
  return { lead: before + lead, last, number: before ? null : number };
};

export const waysFor = (number) => usualLeads(number).map((lead) => ({ ...wayFor(number), lead }));

/** The way as a kind of numeral in a cell, or null if it has no such form. */
export function spoken(way, { kind, cell } = PLAIN) {
  if (way.fixed) return (kind === 'cardinal' && way.fixed[cell.case]) || null;
  const last = numeral(way.last, way.kind && kind === 'cardinal' ? way.kind : kind, way.number);
  if (!last || (way.kind && kind !== 'cardinal')) return null;
  const [form] = nounForms(last.nominal, cell);
  if (!form) return null;
  // A number of one word joins a measure: százszázalékos.
  const joins = kind === 'label' && way.lead.endsWith(' ') && VALUES.has(way.lead.trim());
  return (joins && !VALUES.has(way.last) ? way.lead.trim() : way.lead) + form;
}

export const allSpoken = (ways, use) => [
  ...new Set(ways.map((way) => spoken(way, use)).filter(Boolean)),
];

/** Digits as a word that sounds like the numeral: 3 takes -mal and 3-as takes -sal. */
function inDigits(digits, last) {
  const facts = { ...last.facts, sound: last.word };
  if (last.kind === 'cardinal') return nominalFrom(digits, { ...facts, hyphen: true });
  return nominalFrom(`${digits}-${last.ending}`, { ...facts, hyphen: false });
}

// The shorter 15-i is the usual spelling of 15-ei, except in 1-jei.
const shortDated = (last) =>
  last.kind === 'dated' && last.ending !== 'jei' && { ...last, ending: 'i' };

/** What follows the digits in writing. A day drops the ordinal's ending: tizenöt-ödike, 15-e. */
function writtenForms(last) {
  // Older texts have 3-dik and 3-ik for 3.
  if (last.kind === 'ordinal' && last.ending.endsWith('dik')) {
    return [...new Set([last.ending, 'dik', 'ik'])].map((ending) => ({ ...last, ending }));
  }
  if (last.kind !== 'day' && last.kind !== 'dated') return [last];
  const full = { ...last, ending: last.ending.replace(/^.*dik/, '') };
  return [shortDated(full), full].filter(Boolean);
}

/** Digits with the ending of a kind and a cell, or null: 1921-ben, 15-én, 3.-at. */
export function written(digits, way, { kind, cell }) {
  const last = numeral(way.last, way.kind ?? kind, way.number);
  if (!last) return null;
  return nounForms(inDigits(digits, { ...writtenForms(last)[0], kind }), cell)[0] ?? null;
}

// A final a or e of the ending may be long in the word: 2-a, 2-án.
const mayBegin = (ending, begun) => ending.startsWith(begun.slice(0, -1));

/** Read as "its two" or "the one of 32", a wrong day such as ~~2-én~~ would pass. */
const isFarFetched = (way, kind, { cell }) =>
  (kind === 'dated' || (kind === 'cardinal' && !way.kind && way.number !== null)) &&
  (cell.owner === '3sg' || !!cell.possessee || !!cell.family);

function readKind(way, kind, digits, ending, options) {
  const last = numeral(way.last, way.kind ?? kind, way.number);
  const mayFit = (shape) => kind === 'cardinal' || options?.blind || mayBegin(ending, shape.ending);
  const shapes = kind === 'cardinal' ? [last] : writtenForms(last);
  return shapes.filter(mayFit).flatMap((shape) =>
    readAs(ending ? `${digits}-${ending}` : digits, inDigits(digits, { ...shape, kind }), options)
      .filter((reading) => !isFarFetched(way, kind, reading))
      .map((reading) => ({ kind, numeral: shape, reading })),
  );
}

/**
 * The readings of digits with an ending after a hyphen, as { kind, numeral, reading }. The ending
 * must suit the sound of one of the ways, which is what refuses ~~1921-ban~~.
 */
export function readEnding(digits, ending, ways, options) {
  for (const way of ways.filter(({ fixed }) => !fixed)) {
    const kinds = way.kind || !ending ? ['cardinal'] : KIND_NAMES;
    const found = kinds
      .filter((kind) => numeral(way.last, way.kind ?? kind, way.number))
      .flatMap((kind) => readKind(way, kind, digits, ending, options));
    if (found.length > 0) return likeliestFirst(found);
  }
  return [];
}

const stacking = ({ reading: { cell } }) => (cell.owner ? 1 : 0) + (cell.possessee ? 2 : 0);

/** 15-én is "on the 15th" long before it is "on its fifteen", and 5-en is five people. */
export function likeliestFirst(found) {
  const rank = (each) => stacking(each) * 2 + (each.reading.cell.case === 'nominative' ? 0 : 1);
  return found.length < 2 ? found : [...found].sort((a, b) => rank(a) - rank(b));
}
