import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

// npm's copy of the dictionary garbles these entries, which Debian's accepts.
const GARBLED =
  `te ők engem téged őt bennünket benneteket titeket őket nekem neked nekünk nektek nekik
  általa körülötte edzés észrevesz összevész vörösmarty`.split(/\s+/);

// Node's own require outlives Jest's sandbox, so a worker loads Hunspell once for all its suites.
const loadOnce = process.getBuiltinModule('module').createRequire(resolve('test/spelling.js'));

export const wordsIn = (texts) => [
  ...new Set(texts.flatMap((text) => text.match(/[\p{L}\d]+(?:-[\p{L}\d]+)*/gu) ?? [])),
];

/** The words in these Hungarian texts that Hunspell rejects. */
export async function misspelt(texts) {
  const { spell } = await loadOnce('./speller.cjs');
  return wordsIn(texts).filter((word) => !spell(word) && !GARBLED.includes(word.toLowerCase()));
}

/** The same, but for the right words that it is known to lack. */
export async function trulyMisspelt(texts) {
  const known = readFileSync('test/beyondHunspell.txt', 'utf8').split('\n');
  return (await misspelt(texts)).filter((word) => !known.includes(word));
}

/** The spans that marked text presents as correct Hungarian, without affixes such as -ban. */
export const hungarianIn = (markedText) =>
  [...markedText.replace(/\*\*.+?\*\*/g, '').matchAll(/\*([^*]+)\*/g)]
    .map(([, span]) => span)
    .filter((span) => !/^-|-$/.test(span));
