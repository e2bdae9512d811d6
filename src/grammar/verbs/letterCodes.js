// Letters as numbers, accents aside. Most guesses at a stem are wrong, and a number tells so
// without a string being cut, folded and compared for each.

import { withoutAccents } from '../text.js';

const ACCENTED = 'áéíóöőúüű';
const SMALL_INTEGER = 2 ** 30 - 1;

const PLAIN_CODES = Uint16Array.from({ length: 'ű'.charCodeAt(0) + 1 }, (_, code) => code);
for (const letter of ACCENTED) {
  PLAIN_CODES[letter.charCodeAt(0)] = withoutAccents(letter).charCodeAt(0);
}

/** 0 for what is no letter of Hungarian's. */
export function codeAt(text, at) {
  const code = at >= 0 && at < text.length ? text.charCodeAt(at) : 0;
  return code < PLAIN_CODES.length ? PLAIN_CODES[code] : 0;
}

/** A number for a stretch of text, after any text that `key` stands for. Two may share one. */
export function keyOf(text, from = 0, to = text.length, key = 0) {
  for (let at = from; at < to; at += 1) {
    key = (Math.imul(key, 131) + PLAIN_CODES[text.charCodeAt(at)]) & SMALL_INTEGER;
  }
  return key;
}

/** A node of a tree of letters: what is filed at it, and the next letter's code → node. */
export const newNode = () => ({ filed: [], next: new Map() });

export function nodeAfter(node, code) {
  if (!node.next.has(code)) node.next.set(code, newNode());
  return node.next.get(code);
}
