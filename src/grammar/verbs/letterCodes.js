// Letters as numbers, accents aside. Most guesses at a stem are wrong, and a number tells so
// without a string being cut, folded and compared for each.

import { withoutAccents } from '../text.js';

const ACCENTED = 'áéíóöőúüű';
const SMALL_INTEGER = 2 ** 30 - 1;

const PLAIN_CODES = Uint16Array.from({ length: 'ű'.charCodeAt(0) + 1 }, (_, code) => code);
for (const letter of ACCENTED) {
  PLAIN_CODES[letter.charCodeAt(0)] = withoutAccents(letter).charCodeAt(0);
}

const BEFORE_A = 'a'.charCodeAt(0) - 1;
const LETTERS = 26;

/** A letter's place in the alphabet, from 1 for a to 26 for z, and 0 for anything else. */
export function codeAt(text, at) {
  const code = at >= 0 && at < text.length ? text.charCodeAt(at) : 0;
  const place = code < PLAIN_CODES.length ? PLAIN_CODES[code] - BEFORE_A : 0;
  return place > 0 && place <= LETTERS ? place : 0;
}

/** A number for a stretch of text, after any text that `key` stands for. Two may share one. */
export function keyOf(text, from = 0, to = text.length, key = 0) {
  for (let at = from; at < to; at += 1) {
    key = (Math.imul(key, 131) + PLAIN_CODES[text.charCodeAt(at)]) & SMALL_INTEGER;
  }
  return key;
}

/** A node of a tree of letters: what is filed at it, and the next letter's code → node. */
export const newNode = () => ({ filed: [], next: Array(LETTERS + 1).fill(null) });

export const nodeAfter = (node, code) => (node.next[code] ??= newNode());
