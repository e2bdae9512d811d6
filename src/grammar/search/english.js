// Verbs by their English glosses, each of which reads "to read" or "to ask for; to request".

import { glossRows } from '../verbs/entries.js';
import { createLineIndex } from './lineIndex.js';

const SHORTEST_BEGINNING = 3;

let glosses;

export const glossIndex = () => (glosses ??= createLineIndex(glossRows().map((row) => row[1])));

const sensesOf = (gloss) => gloss.split('; ').map((sense) => sense.replace(/ ?\([^)]*\)/g, ''));

/**
 * { whole, begun }: the ids of the verbs that have this very sense, their first sense ahead of their
 * others; and of at most `limit` whose gloss has a word that begins so.
 */
export function englishMatches(text, limit) {
  const wanted = text.replace(/^to /, '');
  // A Hungarian accent rules out English, and saves the search.
  if (wanted.length < 2 || /[áíóöőúüű]/.test(wanted)) return { whole: [], begun: [] };
  const firstSense = [];
  const laterSense = [];
  const begun = [];
  const mayBegin = wanted.length >= SHORTEST_BEGINNING || wanted !== text;
  for (const rank of glossIndex().withWordBeginning(wanted)) {
    const [id, gloss] = glossRows()[rank];
    const sense = sensesOf(gloss.toLowerCase()).indexOf(`to ${wanted}`);
    if (sense === 0) firstSense.push(id);
    else if (sense > 0) laterSense.push(id);
    else if (mayBegin && begun.length < limit) begun.push(id);
  }
  return { whole: [...firstSense, ...laterSense], begun };
}
