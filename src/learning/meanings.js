import { normalise } from '../grammar/text.js';

/** Jó napot! is listed as jó napot. */
export const withoutClosingMarks = (text) => text.replace(/[\s.!?…]+$/, '');

/** A gloss's senses, without what only narrows or introduces one: "to know (a fact)" is "know". */
export const sensesOf = (gloss) =>
  normalise(gloss)
    .replace(/ ?\(.*?\)/g, '')
    .split(/[;,/]/)
    .map((sense) => sense.trim().replace(/^(to|an?|the) |[.!?…]+$/g, ''))
    .filter(Boolean);

/** A word's English with no note that spells the word: "to do with (mit kezd)". */
export const clueTo = ({ hu, en }) =>
  en.replace(/ \(.*?\)/g, (note) =>
    hu.length > 1 && note.replace('(', ' ').includes(` ${hu}`) ? '' : note,
  );

const FILLERS =
  /^(some(one|body|thing|where)|oneself|with|from|into|that|down|over|away|make|take)$/;

/** What tells a meaning: its senses, and the "cherry" of "sweet cherry". */
function signsOf(gloss) {
  const senses = sensesOf(gloss);
  const words = senses.join(' ').match(/\p{L}{4,}/gu) ?? [];
  return [normalise(gloss), ...senses, ...words.filter((word) => !FILLERS.test(word))];
}

/** Words of one spelling, grouped in their order by the meanings that their `en` share. */
export function groupsOfOneMeaning(words) {
  const parents = words.map((_, index) => index);
  const rootOf = (index) => (parents[index] === index ? index : rootOf(parents[index]));
  const firstWith = new Map();
  words.forEach(({ en }, index) => {
    for (const sense of signsOf(en)) {
      if (!firstWith.has(sense)) firstWith.set(sense, index);
      const roots = [rootOf(index), rootOf(firstWith.get(sense))];
      parents[Math.max(...roots)] = Math.min(...roots);
    }
  });
  const groups = words.map(() => []);
  words.forEach((word, index) => groups[rootOf(index)].push(word));
  return groups.filter((group) => group.length > 0);
}

export function shareMeaning(gloss, other) {
  const senses = sensesOf(gloss);
  return sensesOf(other).some((sense) => senses.includes(sense));
}
