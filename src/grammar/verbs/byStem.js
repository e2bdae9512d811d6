// The verbs that have a given stem: listed ones, and those that a prefix or a suffix makes of them.

import { KEY_BASE, keyOf } from '../keys.js';
import { isListed } from './entries.js';
import { entryVerb, knownVerb, plainVerb } from './lexicon.js';
import { potentialsOf } from './potential.js';
import { recentCache } from '../recentCache.js';
import { withoutIk } from './shape.js';
import { idsByStem } from './stemIndex.js';
import { SUFFIX_SPELLINGS, suffixedVerb, suffixesOn } from './suffixes.js';

const NONE = [];
const POTENTIAL_SPELLINGS = /.h[ae]t$/;
// Every suffix ends in one of these, accents aside.
const [AT, ET, OD] = ['at', 'et', 'od'].map((end) => keyOf(end));

const kept = recentCache(12000);

/** The verbs that a prefix ('' for none) makes of an entry. Kidolgoz is ki + dolgozik. */
function verbsOn(prefix, id) {
  const base = entryVerb(id);
  if (base.prefix || !prefix) return (base.prefix ?? '') === prefix && knownVerb(id) ? [base] : [];
  const twin = base.isIk && isListed(prefix + base.stem) ? [prefix + base.stem] : [];
  return [prefix + id, ...twin].map(plainVerb).filter((verb) => verb?.prefix === prefix);
}

function plainVerbsOn(prefix, stem) {
  const verbs = [];
  for (const id of idsByStem(stem) ?? NONE) verbs.push(...verbsOn(prefix, id));
  return verbs;
}

/** The lexicon's stems that may stand before a suffix: olvas·gat, olvasg·at. */
function stemsUnderSuffix(stem) {
  const longest = SUFFIX_SPELLINGS.exec(stem)?.index ?? stem.length;
  const stems = [];
  for (let cut = longest; cut <= stem.length - 2; cut += 1) {
    if (idsByStem(stem, cut)) stems.push(stem.slice(0, cut));
  }
  return stems;
}

/** olvasgat, megcsináltat, íródik, unless the lexicon has them as verbs of their own. */
function suffixedVerbsOn(prefix, stem) {
  const verbs = [];
  for (const under of stemsUnderSuffix(stem)) {
    for (const base of plainVerbsOn(prefix, under)) {
      for (const suffix of suffixesOn(base)) {
        const fits = keyOf(withoutIk(suffix.lemma)) === keyOf(stem);
        if (fits && !plainVerb(prefix + suffix.lemma)) verbs.push(suffixedVerb(base, suffix));
      }
    }
  }
  return verbs;
}

function findVerbs(prefix, stem) {
  const verbs = plainVerbsOn(prefix, stem).concat(suffixedVerbsOn(prefix, stem));
  if (POTENTIAL_SPELLINGS.test(stem)) {
    const before = stem.slice(0, -3);
    for (const base of verbsByStem(prefix, before)) {
      const fits = ({ inflection }) => keyOf(inflection.stem) === keyOf(stem);
      verbs.push(...potentialsOf(base).filter(fits));
    }
  }
  return verbs;
}

const mayHaveSuffix = (stem) => POTENTIAL_SPELLINGS.test(stem) || stemsUnderSuffix(stem).length > 0;

/**
 * The quick test that most guesses fail. The stem is the letters from a start to `end`,
 * and then whatever a tail has `lost` of it.
 */
export function mayBeStem(codes, { at, keys, stems }, end, lost) {
  if (end === at) return !!idsByStem(lost);
  if (stems.has(lost ? keyOf(lost, 0, lost.length, keys[end]) : keys[end])) return true;
  if (lost.length > 1 || end < 2) return false;
  const lastTwo = lost
    ? keyOf(lost, 0, 1, codes[end - 1])
    : codes[end - 2] * KEY_BASE + codes[end - 1];
  return lastTwo === AT || lastTwo === ET || lastTwo === OD;
}

/** The verbs with this prefix ('' for none) that may have a stem, accents aside. */
export function verbsByStem(prefix, stem) {
  if (!idsByStem(stem) && !mayHaveSuffix(stem)) return NONE;
  return kept(prefix ? `${prefix} ${stem}` : stem, () => findVerbs(prefix, stem));
}
