// Words are filed by the first letters of each of their stems, accents aside, so that reading a
// word opens one small shelf.

import { textOf } from '../form.js';
import { withoutAccents } from '../text.js';
import { BOUND_STEMS } from './stems.js';

export const SHELF_LETTERS = 3;

const DROPS_BY_RULE = /(?:alom|elem)$/;
const SPELT_OUT_STEM = /[^?*|+]+(?=\+)/g;

const stemsByFacts = new WeakMap();

/** The stems that facts spell out: lov- of ló, ap- of apja. Many words share their facts. */
function spelledStems(facts) {
  if (facts.table) return facts.table.map(({ form }) => textOf(form));
  if (!stemsByFacts.has(facts)) {
    const written = Object.values(facts).filter((value) => typeof value === 'string');
    const stems = written.join('|').match(SPELT_OUT_STEM) ?? [];
    stemsByFacts.set(facts, facts.stem ? [facts.stem, ...stems] : stems);
  }
  return stemsByFacts.get(facts);
}

/** The stems of a word that differ from it in more than accents. `lead` comes before its head. */
export function otherStems(lemma, { facts, lead }) {
  const spelled = spelledStems(facts);
  const stems = lead ? spelled.map((stem) => lead + stem) : spelled;
  const drops = facts.stemClass === 'dropping' || DROPS_BY_RULE.test(lemma);
  // The z of ez and az may become any consonant: ebben.
  if (facts.demonstrative) return [lemma.slice(0, -1), ...stems];
  return drops ? [BOUND_STEMS.dropping(lemma), ...stems] : stems;
}

export const keyOf = (stem) => withoutAccents(stem.toLowerCase());

export const shelvesOf = (lemma, behind) => [
  ...new Set(
    [lemma, ...otherStems(lemma, behind)].map((stem) => keyOf(stem).slice(0, SHELF_LETTERS)),
  ),
];
