// Verbs by any form, or by their English, which reads "to read" or "to ask for; to request".

import { findVerbs, warmUpSearch } from '../../grammar/search/index.js';
import { createLineIndex } from '../../grammar/search/lineIndex.js';
import { allLemmas, allLines, allMeanings } from './entries.js';

const SHORTEST_BEGINNING = 3;

let verbs;

const sensesOf = (gloss) =>
  gloss
    .toLowerCase()
    .replace(/ ?\([^)]*\)/g, '')
    .split('; ');

/** Sense → the ids of the verbs that have it, those whose first sense it is ahead of the others. */
function idsBySense(ids, meanings) {
  const bySense = new Map();
  const file = (sense, at) => bySense.set(sense, [...(bySense.get(sense) ?? []), ids[at]]);
  const senses = meanings.map(sensesOf);
  senses.forEach(([first], at) => file(first, at));
  senses.forEach(([, ...later], at) => later.forEach((sense) => file(sense, at)));
  return bySense;
}

function indexVerbs() {
  const isVerb = (_, rank) => allLines()[rank].includes('|v|');
  const [ids, meanings] = [allLemmas().filter(isVerb), allMeanings().filter(isVerb)];
  return { ids, bySense: idsBySense(ids, meanings), index: createLineIndex(meanings) };
}

/**
 * { whole, begun }: the ids of the verbs that have this very sense, and of at most `limit` whose
 * gloss has a word that begins so.
 */
function englishMatches(text, limit) {
  const wanted = text.replace(/^to /, '');
  // A Hungarian accent rules out English, and saves the search.
  if (wanted.length < 2 || /[áíóöőúüű]/.test(wanted)) return { whole: [], begun: [] };
  const { ids, bySense, index } = (verbs ??= indexVerbs());
  const mayBegin = limit > 0 && (wanted.length >= SHORTEST_BEGINNING || wanted !== text);
  const begun = mayBegin ? index.withWordBeginning(wanted, limit).map((at) => ids[at]) : [];
  return { whole: bySense.get(`to ${wanted}`) ?? [], begun };
}

export const searchVerbs = (query, { wholeOnly } = {}) =>
  findVerbs(query, { wholeOnly, byMeaning: englishMatches });

/** Builds the indexes, which the first search would otherwise wait for. */
export function warmUpVerbSearch() {
  warmUpSearch();
  searchVerbs('read');
}
