// Verbs that the lexicon does not list, but that are made from one it does.

import { OUTER_PREFIXES } from '../../content/verbs/prefixes.js';
import { withoutAccents } from '../text.js';
import { allEntries, allPrefixes } from './entries.js';
import { guessVerb } from './guess.js';
import { knownVerb, prefixedVerb } from './lexicon.js';
import { potentialsOf } from './potential.js';
import { splitsOf, withPrefix } from './prefix.js';
import { idsByRoot } from './roots.js';
import { suffixedLemmas } from './suffixes.js';
import { inflectionOf, makeVerb } from './verb.js';

const BY_RULE = { byRule: true };

/** újrabekapcsol, meg-megáll */
function doublyPrefixedVerb(id) {
  for (const [prefix, rest] of splitsOf(id)) {
    const isPair = rest.startsWith('-');
    const base = isPair
      ? derivedVerb(rest.slice(1))
      : OUTER_PREFIXES.includes(prefix) && knownVerb(rest);
    if (base?.prefix) return withPrefix(isPair ? `${prefix}-` : prefix, base, BY_RULE);
  }
  return undefined;
}

const plainVerb = (id) => knownVerb(id) ?? prefixedVerb(id, BY_RULE) ?? doublyPrefixedVerb(id);

/** The verbs that a word may be built on with a suffix: the known before the rest, the common first. */
function verbsUnder(word, stem) {
  const rooted = [['', word], ...splitsOf(word, allPrefixes())].flatMap(([prefix, rest]) =>
    idsByRoot(withoutAccents(rest)).map((id) => (allEntries().get(id).prefix ? id : prefix + id)),
  );
  return [...new Set([stem, `${stem}ik`, ...rooted])]
    .flatMap((id) => plainVerb(id) ?? [])
    .sort((a, b) => a.byRule - b.byRule || a.rank - b.rank || 0);
}

/** olvashat, megihat. Bízhat has definite forms, because it belongs to bíz as well as to bízik. */
function potentialVerb(id) {
  if (!/.h[ae]t$/.test(id)) return undefined;
  const stem = id.slice(0, -3);
  const own = (verbs) => verbs.flatMap(potentialsOf).filter((verb) => verb.id === id);
  const mayBeUnder = ({ prefix, inflection }) =>
    inflection.parts.potential.some((each) => (prefix ?? '') + each === stem);
  const [first, ...twins] = own(verbsUnder(stem, stem).filter(mayBeUnder));
  if (!first) return own([stem, `${stem}ik`].flatMap((each) => suffixedVerb(each) ?? []))[0];
  const gainsObject =
    first.transitivity === 'none' && twins.some((verb) => verb.transitivity !== 'none');
  return {
    ...first,
    transitivity: gainsObject ? 'rare' : first.transitivity,
    persons: twins.every((verb) => verb.persons) ? first.persons : null,
  };
}

/** olvasgat, megcsináltat, íródik */
function suffixedVerb(id) {
  if (!/(?:[ae]t|[óő]dik)$/.test(id)) return undefined;
  const lemmaUnder = ({ prefix }) => id.slice(prefix?.length ?? 0);
  const base = verbsUnder(id, id.slice(0, -3)).find(
    (verb) => id.startsWith(verb.prefix ?? '') && suffixedLemmas(verb).includes(lemmaUnder(verb)),
  );
  if (!base) return undefined;
  const { prefix, splits } = base;
  const transitivity = id.endsWith('ik') ? 'none' : 'normal';
  const usage = { prefix, splits, transitivity, suffixedFrom: base.id, ...BY_RULE };
  return makeVerb(inflectionOf(lemmaUnder(base)), usage);
}

/** A known verb, or one made from a known verb with a prefix or a suffix. */
export const derivedVerb = (id) => plainVerb(id) ?? potentialVerb(id) ?? suffixedVerb(id);

export const verbFor = (id) => derivedVerb(id) ?? guessVerb(id);
