// The verbs that the lexicon lists, loaded one at a time.

import {
  OBJECT_PREFIXES,
  OUTER_PREFIXES,
  POSTPOSITION_PREFIXES,
  PREFIX_VARIANTS,
} from '../../content/verbs/prefixes.js';
import { allEntries, commonIds, commonUsage, rankOf } from './entries.js';
import { potentialOf } from './potential.js';
import { splitsOf, withPrefix } from './prefix.js';
import { recentCache } from '../recentCache.js';
import { classOf, looksIntransitive } from './shape.js';
import { endsInSibilant } from './soundRules.js';
import { makeVerb } from './verb.js';

const BY_RULE = { byRule: true };
const VARIANTS = Object.keys(PREFIX_VARIANTS);

const commonKept = recentCache(Infinity);
// Loading a verb again costs less than keeping thousands from the garbage collector.
const rareKept = recentCache(200);

/** What the entry says about objects, before the list of common verbs has its say. */
const listedTransitivity = (lemma, facts) =>
  facts.transitivity ?? (looksIntransitive(lemma) ? 'none' : 'normal');

/** A prefix can change the usual form along with the meaning: tévedett, but eltévedt. */
function refined(base, { past, dropping }) {
  if (!past && !dropping) return base;
  const facts = {
    ...allEntries().get(base.id),
    ...(past && { past }),
    ...(dropping && { dropping }),
  };
  return { ...base, inflection: classOf(base.id, facts) };
}

function loadEntry(id) {
  const facts = allEntries().get(id);
  const common = commonUsage(id);
  const usage = common ? { ...facts, ...common } : facts;
  if (facts.potentialOf) {
    // Lehet is a word of its own, and opens by its plain name.
    const potential = potentialOf(knownVerb(facts.potentialOf));
    const own = makeVerb(potential.inflection, { ...potential, ...usage, derivation: null });
    return Object.assign(own, { key: id });
  }
  const lemma = id.slice(facts.prefix?.length ?? 0);
  const base = facts.prefix && baseVerb(lemma);
  if (base) return withPrefix(facts.prefix, refined(base, facts), usage);
  const verb = makeVerb(classOf(lemma, facts), usage);
  verb.transitivity ??= listedTransitivity(lemma, facts);
  return verb;
}

const kept = (id, load) => (rankOf(id) === Infinity ? rareKept : commonKept)(id, load);

/** The verb of an entry, even one that is only a base for prefixes. */
export const entryVerb = (id) => kept(id, loadEntry);

/** A base that a prefix can join. With one, an -ik verb may lose its -ik: úszik, megúsz. */
function baseVerb(lemma) {
  const facts = allEntries().get(lemma);
  if (facts?.formsAlone)
    return makeVerb(classOf(lemma, { ...facts, forms: null }), entryVerb(lemma));
  if (facts) return entryVerb(lemma);
  if (!endsInSibilant(lemma) || !allEntries().has(`${lemma}ik`)) return undefined;
  const { prefix, harmony, inflection } = entryVerb(`${lemma}ik`);
  if (prefix || inflection.secondStem || inflection.irregularStems) return undefined;
  return makeVerb(classOf(lemma, { harmony }), { transitivity: 'normal' });
}

/** Not megy, nor a verb of what merely happens to one: gyógyul, szárad, záródik, romlik. */
const isActivity = ({ id, inflection }) =>
  !inflection.irregularStems && !/.{2}(?:[uü]l|[ae]d|[óő]dik|[^l]lik)$/.test(id);

/** A prefix can give a verb an object that it lacks alone: elszórakozza, végigkocogja. */
function transitivityWithPrefix(prefix, base) {
  const { id, transitivity } = base;
  if (transitivity !== 'none') return transitivity;
  if (OBJECT_PREFIXES.includes(prefix) && isActivity(base)) return 'rare';
  const facts = allEntries().get(id);
  return facts.objectWithPrefix || listedTransitivity(id, facts) !== 'none' ? 'rare' : 'none';
}

/** The verb that reads as a prefix and a listed base, if there is one. */
function prefixedVerb(id, usage, prefixes) {
  for (const [prefix, rest] of splitsOf(id, prefixes)) {
    const base = baseVerb(rest);
    if (base && !base.prefix && !base.tenses) {
      return withPrefix(prefix, base, {
        transitivity: transitivityWithPrefix(prefix, base),
        ...usage,
      });
    }
  }
  return undefined;
}

/** fölvesz is felvesz in its other spelling. */
function variantVerb(id) {
  const variant = VARIANTS.find((prefix) => id.startsWith(prefix));
  const usual = variant && knownVerb(PREFIX_VARIANTS[variant] + id.slice(variant.length));
  if (!usual?.prefix) return undefined;
  return kept(id, () =>
    makeVerb(usual.inflection, { ...usual, prefix: id.slice(0, usual.prefix.length) }),
  );
}

// Being common is all that a prefixed verb needs to be an entry.
const loadCommon = (id) =>
  allEntries().has(id) ? loadEntry(id) : prefixedVerb(id, commonUsage(id));

/** The lexicon's verb with this dictionary form, if it has one. */
export function knownVerb(id) {
  if (rankOf(id) !== Infinity) return commonKept(id, loadCommon);
  const facts = allEntries().get(id);
  return facts && !facts.bound ? rareKept(id, loadEntry) : variantVerb(id);
}

/** újrabekapcsol, meg-megáll */
function doublyPrefixedVerb(id) {
  for (const [prefix, rest] of splitsOf(id)) {
    const isPair = rest.startsWith('-');
    const base = isPair
      ? singlyPrefixedVerb(rest.slice(1))
      : OUTER_PREFIXES.includes(prefix) && knownVerb(rest);
    if (base?.prefix) return withPrefix(isPair ? `${prefix}-` : prefix, base, BY_RULE);
  }
  return undefined;
}

const singlyPrefixedVerb = (id) =>
  knownVerb(id) ?? prefixedVerb(id, BY_RULE) ?? prefixedVerb(id, BY_RULE, POSTPOSITION_PREFIXES);

/** A known verb, or one that prefixes make of it. */
export const plainVerb = (id) => singlyPrefixedVerb(id) ?? doublyPrefixedVerb(id);

/** The verbs that drills and games draw on, the most useful first. Only `count` are loaded. */
export const commonVerbs = (count = Infinity) =>
  commonIds().slice(0, count).map(knownVerb).filter(Boolean);
