// Verbs by their English glosses, each of which reads "to read" or "to ask for; to request".

import { glossRows } from '../verbs/entries.js';

const SHORTEST_BEGINNING = 3;

let glosses;

export const lowerCaseGlosses = () => (glosses ??= glossRows().map((row) => row[1].toLowerCase()));

const sensesOf = (gloss) => gloss.split('; ').map((sense) => sense.replace(/ ?\([^)]*\)/g, ''));

/**
 * { whole, begun }: the ids of the verbs that have this very sense, their first sense ahead of their
 * others; and of at most `limit` whose gloss has a word that begins so.
 */
export function englishMatches(text, limit) {
  const wanted = text.replace(/^to /, '');
  if (wanted.length < 2) return { whole: [], begun: [] };
  const needle = ` ${wanted}`;
  const firstSense = [];
  const laterSense = [];
  const begun = [];
  const mayBegin = wanted.length >= SHORTEST_BEGINNING || wanted !== text;
  const all = lowerCaseGlosses();
  for (let rank = 0; rank < all.length; rank += 1) {
    if (!all[rank].includes(needle)) continue;
    const sense = sensesOf(all[rank]).indexOf(`to ${wanted}`);
    const [id] = glossRows()[rank];
    if (sense === 0) firstSense.push(id);
    else if (sense > 0) laterSense.push(id);
    else if (mayBegin && begun.length < limit) begun.push(id);
  }
  return { whole: [...firstSense, ...laterSense], begun };
}
