// Any verb by its dictionary form: a listed one, one that is made from it, or else a guess.

import { verbsByStem } from './byStem.js';
import { guessVerb } from './guess.js';
import { plainVerb } from './lexicon.js';
import { prefixesStarting } from './prefixSpellings.js';
import { withoutIk } from './shape.js';
import { likeliestVerb } from './verb.js';

/** olvashat, megcsináltat. */
function verbWithSuffix(key) {
  const stem = withoutIk(key.split('#')[0]);
  const verbs = prefixesStarting(stem).flatMap((prefix) =>
    verbsByStem(prefix, stem.slice(prefix.length)),
  );
  return likeliestVerb(verbs.filter((verb) => verb.id === key || verb.key === key));
}

/** A known verb, or one made from a known verb with a prefix or a suffix, by its id or its key. */
export const derivedVerb = (key) => plainVerb(key) ?? verbWithSuffix(key);

export const verbFor = (key) => derivedVerb(key) ?? guessVerb(key.split('#')[0]);
