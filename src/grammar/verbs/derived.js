// Any verb by its dictionary form: a listed one, one that is made from it, or else a guess.

import { verbsByStem } from './byStem.js';
import { guessVerb } from './guess.js';
import { plainVerb } from './lexicon.js';
import { prefixesStarting } from './prefixSpellings.js';
import { withoutIk } from './shape.js';

/** olvashat, megcsináltat. Of twins, the known comes before the rest, and the commoner first. */
function verbWithSuffix(key) {
  const stem = withoutIk(key.split('#')[0]);
  return prefixesStarting(stem)
    .flatMap((prefix) => verbsByStem(prefix, stem.slice(prefix.length)))
    .filter((verb) => verb.id === key || verb.key === key)
    .sort((a, b) => a.byRule - b.byRule || a.rank - b.rank || 0)[0];
}

/** A known verb, or one made from a known verb with a prefix or a suffix, by its id or its key. */
export const derivedVerb = (key) => plainVerb(key) ?? verbWithSuffix(key);

export const verbFor = (key) => derivedVerb(key) ?? guessVerb(key.split('#')[0]);
