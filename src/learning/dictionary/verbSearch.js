// Verbs by any form, or by their English, which reads "to read" or "to ask for; to request".

import { findVerbs, warmUpSearch } from '../../grammar/search/index.js';
import { createLineIndex } from '../../grammar/search/lineIndex.js';
import { allLemmas, allLines, allMeanings } from './entries.js';

const SHORTEST_BEGINNING = 3;

let verbs;

function indexVerbs() {
  const isVerb = (_, rank) => allLines()[rank].includes('|v|');
  const meanings = allMeanings().filter(isVerb);
  return { ids: allLemmas().filter(isVerb), meanings, index: createLineIndex(meanings) };
}

const sensesOf = (gloss) => gloss.split('; ').map((sense) => sense.replace(/ ?\([^)]*\)/g, ''));

/**
 * { whole, begun }: the ids of the verbs that have this very sense, their first sense ahead of their
 * others; and of at most `limit` whose gloss has a word that begins so.
 */
function englishMatches(text, limit) {
  const wanted = text.replace(/^to /, '');
  // A Hungarian accent rules out English, and saves the search.
  if (wanted.length < 2 || /[áíóöőúüű]/.test(wanted)) return { whole: [], begun: [] };
  const { ids, meanings, index } = (verbs ??= indexVerbs());
  const firstSense = [];
  const laterSense = [];
  const begun = [];
  const mayBegin = wanted.length >= SHORTEST_BEGINNING || wanted !== text;
  for (const at of index.withWordBeginning(wanted)) {
    const sense = sensesOf(meanings[at].toLowerCase()).indexOf(`to ${wanted}`);
    if (sense === 0) firstSense.push(ids[at]);
    else if (sense > 0) laterSense.push(ids[at]);
    else if (mayBegin && begun.length < limit) begun.push(ids[at]);
  }
  return { whole: [...firstSense, ...laterSense], begun };
}

export const searchVerbs = (query) => findVerbs(query, englishMatches);

/** Builds the indexes, which the first search would otherwise wait for. */
export function warmUpVerbSearch() {
  warmUpSearch();
  searchVerbs('read');
}
