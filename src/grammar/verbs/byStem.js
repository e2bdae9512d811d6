// The verbs that have a given stem: listed ones, and those that a prefix or a suffix makes of them.

import { withoutAccents } from '../text.js';
import { isListed } from './entries.js';
import { entryVerb, knownVerb, plainVerb } from './lexicon.js';
import { potentialsOf } from './potential.js';
import { recentCache } from './recentCache.js';
import { withoutIk } from './shape.js';
import { idsByStem } from './stemIndex.js';
import { SUFFIX_SPELLINGS, suffixedVerb, suffixesOn } from './suffixes.js';

const NONE = [];
const POTENTIAL_SPELLINGS = /.h[ae]t$/;

const kept = recentCache(6000);

/** The verbs that a prefix ('' for none) makes of an entry. Kidolgoz is ki + dolgozik. */
function verbsOn(prefix, id) {
  const base = entryVerb(id);
  if (base.prefix || !prefix) return (base.prefix ?? '') === prefix && knownVerb(id) ? [base] : [];
  const twin = base.isIk && isListed(prefix + base.stem) ? [prefix + base.stem] : [];
  return [prefix + id, ...twin].map(plainVerb).filter((verb) => verb?.prefix === prefix);
}

const plainVerbsOn = (prefix, stem) => idsByStem(stem).flatMap((id) => verbsOn(prefix, id));

/** The stems that may stand before a suffix: olvas·gat, olvasg·at. */
function stemsUnderSuffix(stem) {
  const longest = SUFFIX_SPELLINGS.exec(stem)?.index ?? stem.length;
  const stems = [];
  for (let cut = longest; cut <= stem.length - 2; cut += 1) {
    if (idsByStem(stem.slice(0, cut)).length > 0) stems.push(stem.slice(0, cut));
  }
  return stems;
}

/** olvasgat, megcsináltat, íródik, unless the lexicon has them as verbs of their own. */
const suffixedVerbsOn = (prefix, stem) =>
  stemsUnderSuffix(stem)
    .flatMap((under) => plainVerbsOn(prefix, under))
    .flatMap((base) =>
      suffixesOn(base)
        .filter(({ lemma }) => withoutAccents(withoutIk(lemma)) === stem)
        .filter(({ lemma }) => !plainVerb(prefix + lemma))
        .map((suffix) => suffixedVerb(base, suffix)),
    );

function findVerbs(prefix, stem) {
  const before = POTENTIAL_SPELLINGS.test(stem) && stem.slice(0, -3);
  const bases = before ? [...plainVerbsOn(prefix, before), ...suffixedVerbsOn(prefix, before)] : [];
  const potentials = bases
    .flatMap(potentialsOf)
    .filter(({ inflection }) => withoutAccents(inflection.stem) === stem);
  const verbs = [...plainVerbsOn(prefix, stem), ...potentials, ...suffixedVerbsOn(prefix, stem)];
  return verbs.filter(({ key }, at) => verbs.findIndex((other) => other.key === key) === at);
}

// Most of the stems that are asked for are none, and must cost no more than a look in the index.
function mayBeStem(stem) {
  if (idsByStem(stem).length > 0) return true;
  if (!stem.endsWith('t') && !stem.endsWith('od')) return false;
  return POTENTIAL_SPELLINGS.test(stem)
    ? mayBeStem(stem.slice(0, -3))
    : stemsUnderSuffix(stem).length > 0;
}

/** The verbs with this prefix ('' for none) that have this stem, which has no accents. */
export const verbsByStem = (prefix, stem) =>
  mayBeStem(stem) ? kept(prefix ? `${prefix} ${stem}` : stem, () => findVerbs(prefix, stem)) : NONE;
