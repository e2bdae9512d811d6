// The nouns that drills and games may use: those whose forms and meanings have been read.

import rows from '../../content/nouns/drilled.json' with { type: 'json' };
import { knownNoun } from '../../grammar/nouns/index.js';
import { knownPlace } from '../../grammar/places/index.js';
import { glossFor } from '../dictionary/glosses.js';

const nouns = new Map();
let rowsByLemma;

/**
 * A nominal with its `tags`, which say what forms make sense for it, and `tolerated`, the
 * beginnings of forms that some speakers use and so are never a wrong choice.
 */
export function drillNoun(lemma) {
  if (!nouns.has(lemma)) {
    rowsByLemma ??= new Map(rows.map((row) => [row[0], row]));
    const [, tags, tolerated] = rowsByLemma.get(lemma) ?? [];
    if (tags === undefined) return undefined;
    nouns.set(lemma, {
      ...knownNoun(lemma),
      tags: tags ? tags.split(' ') : [],
      tolerated: tolerated ? tolerated.split('|') : [],
    });
  }
  return nouns.get(lemma);
}

/** By theme. */
export const drillNouns = () => rows.map(([lemma]) => drillNoun(lemma));

export const nounGloss = ({ lemma }) =>
  glossFor(lemma, 'noun') || (knownPlace(lemma)?.english ?? '');

export const isCountable = ({ tags }) =>
  !['name', 'mass', 'language'].some((tag) => tags.includes(tag));
