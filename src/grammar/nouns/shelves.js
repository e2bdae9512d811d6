// Words are filed under the key of each of their stems, on a shelf for its first three letters. A
// key is a number made a letter at a time, so that every beginning of a word can be looked up
// without cutting it. Case and accents do not count. Two stems may share a key, which does no
// harm, as each reading is confirmed.

import { textOf } from '../form.js';
import { withoutAccents } from '../text.js';
import { BOUND_STEMS } from './stems.js';

export const SHELF_LETTERS = 3;

// Three letters in this base fill a small integer, so a shelf's key is its name and no other's.
const BASE = 1021;
const SMALL_INTEGER = 2 ** 30 - 1;

const DROPS_BY_RULE = /(?:alom|elem)$/;
const SPELT_OUT_STEM = /[^?*|+]+(?=\+)/g;

const plainCodes = new Uint16Array(BASE);

const plainCode = (code) =>
  code >= BASE
    ? BASE - 1
    : (plainCodes[code] ||= Math.min(
        withoutAccents(String.fromCharCode(code).toLowerCase()).charCodeAt(0),
        BASE - 1,
      ));

/** The key of a stem that is one character longer. That of no letters is 0. */
export const keyWith = (key, code) =>
  (Math.imul(key, BASE) + (plainCodes[code] || plainCode(code))) & SMALL_INTEGER;

export function keyOf(text, from = 0, to = text.length) {
  let key = 0;
  for (let at = from; at < to; at += 1) {
    // `keyWith` written out, since a call for each letter would double the time to index a list.
    const code = text.charCodeAt(at);
    key = (Math.imul(key, BASE) + (plainCodes[code] || plainCode(code))) & SMALL_INTEGER;
  }
  return key;
}

export const shelfKeyOf = (stem) => keyOf(stem, 0, Math.min(stem.length, SHELF_LETTERS));

export const shelfName = (key) =>
  key === 0 ? '' : shelfName(Math.floor(key / BASE)) + String.fromCharCode(key % BASE);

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
