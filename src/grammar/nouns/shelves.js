// Words are filed under the key of each of their stems, on a shelf for its first three letters.

import { textOf } from '../form.js';
import { KEY_BASE, keyOf } from '../keys.js';
import { BOUND_STEMS } from './stems.js';

export const SHELF_LETTERS = 3;

const DROPS_BY_RULE = /(?:alom|elem)$/;
const SPELT_OUT_STEM = /[^?*|+]+(?=\+)/g;

export const shelfKeyOf = (stem) => keyOf(stem, 0, Math.min(stem.length, SHELF_LETTERS));

export const shelfName = (key) =>
  key === 0 ? '' : shelfName(Math.floor(key / KEY_BASE)) + String.fromCharCode(key % KEY_BASE);

/** The stems that facts spell out: lov- of ló, ap- of apja. */
function spelledStems(facts) {
  if (facts.table) return facts.table.map(({ form }) => textOf(form));
  const stems = facts.stem ? [facts.stem] : [];
  for (const name in facts) {
    if (facts[name]?.includes?.('+')) stems.push(...facts[name].match(SPELT_OUT_STEM));
  }
  return stems;
}

/** A word's stems other than its dictionary form. `lead` is what stands before its last member. */
export function otherStems(lemma, { facts, lead }) {
  const stems = spelledStems(facts).map((stem) => lead + stem);
  // The z of ez and az may become any consonant: ebben.
  if (facts.demonstrative) stems.push(lemma.slice(0, -1));
  if (facts.stemClass === 'dropping' || DROPS_BY_RULE.test(lemma)) {
    stems.push(BOUND_STEMS.dropping(lemma));
  }
  return stems;
}

/** Those of a word's stems that have a key of their own, its dictionary form first. */
export function filedStems(lemma, behind) {
  const stems = [lemma, ...otherStems(lemma, behind)];
  if (stems.length === 1) return stems;
  const keys = stems.map((stem) => keyOf(stem));
  return stems.filter((_, at) => keys.indexOf(keys[at]) === at);
}
