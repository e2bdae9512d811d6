// Text as numbers, for which case and accents do not count. Most guesses at a stem are wrong, and a
// number tells so without a string being cut, folded and compared for each. Two texts may share a
// key, which does no harm, as each reading is confirmed.

import { withoutAccents } from './text.js';

/** Three letters in this base fill a small integer, so their key is no other text's. */
export const KEY_BASE = 1021;

const SMALL_INTEGER = 2 ** 30 - 1;

const plainCodes = new Uint16Array(KEY_BASE);

const plainCode = (code) =>
  code >= KEY_BASE
    ? KEY_BASE - 1
    : (plainCodes[code] ||= Math.min(
        withoutAccents(String.fromCharCode(code).toLowerCase()).charCodeAt(0),
        KEY_BASE - 1,
      ));

/** A letter's code, which is also its key. */
export function codeAt(text, at) {
  const code = text.charCodeAt(at);
  return plainCodes[code] || plainCode(code);
}

/** The key of a stretch of text, after any text that `key` stands for. */
export function keyOf(text, from = 0, to = text.length, key = 0) {
  for (let at = from; at < to; at += 1) {
    // `codeAt` written out, since a call for each letter would double the time to index a list.
    const code = text.charCodeAt(at);
    key = (Math.imul(key, KEY_BASE) + (plainCodes[code] || plainCode(code))) & SMALL_INTEGER;
  }
  return key;
}

/** By where it ends, the key of each stretch of the letters that starts at `from`. */
export function keysFrom(codes, from) {
  const keys = Array(codes.length + 1);
  keys[from] = 0;
  for (let at = from, key = 0; at < codes.length; at += 1) {
    key = (Math.imul(key, KEY_BASE) + codes[at]) & SMALL_INTEGER;
    keys[at + 1] = key;
  }
  return keys;
}

let latest = { word: null, codes: null, keys: null };

/** The `codes` of a word's letters and the `keys` of its beginnings. Each lexicon asks in turn. */
export function lettersOf(word) {
  if (word === latest.word) return latest;
  const codes = Array(word.length);
  for (let at = 0; at < word.length; at += 1) codes[at] = codeAt(word, at);
  return (latest = { word, codes, keys: keysFrom(codes, 0) });
}
