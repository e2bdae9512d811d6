import { normalise } from '../grammar/text.js';

/** A gloss's senses, without what only narrows or introduces one: "to know (a fact)" is "know". */
export const sensesOf = (gloss) =>
  normalise(gloss)
    .replace(/ ?\(.*?\)/g, '')
    .split(/[;,/]/)
    .map((sense) => sense.trim().replace(/^(to|an?|the) |[.!?…]+$/g, ''))
    .filter(Boolean);

export function shareMeaning(gloss, other) {
  const senses = sensesOf(gloss);
  return sensesOf(other).some((sense) => senses.includes(sense));
}
