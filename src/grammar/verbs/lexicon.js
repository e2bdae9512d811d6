// From a dictionary form to a Verb: listed, derived from a listed verb, or guessed from its shape.

import { OUTER_PREFIXES, PREFIXES, PREFIX_VARIANTS } from '../../content/verbs/prefixes.js';
import { withoutAccents } from '../text.js';
import { allEntries, glossedUsage, glossRows, isListed } from './entries.js';
import { guessVerb } from './guess.js';
import { potentialsOf } from './potential.js';
import { idsByRoot } from './roots.js';
import { looksIntransitive } from './shape.js';
import { endsInSibilant } from './soundRules.js';
import { inflectionOf, makeVerb } from './verb.js';

const loaded = new Map();
let common;

/** A base that a prefix can join. With one, an -ik verb may lose its -ik: dolgozik, kidolgoz. */
function baseVerb(lemma) {
  if (allEntries().has(lemma)) return knownVerb(lemma);
  const facts = endsInSibilant(lemma) && allEntries().get(`${lemma}ik`);
  if (!facts || facts.prefix || facts.irregularStems) return undefined;
  const { harmony, alternation } = knownVerb(`${lemma}ik`).inflection;
  if (alternation !== 'none') return undefined;
  return makeVerb(inflectionOf(lemma, { harmony }), { transitivity: 'normal' });
}

/** A prefixed verb has its base's forms. A second prefix does not split off: újrafeldolgoz. */
function withPrefix(prefix, base, usage) {
  return makeVerb(base.inflection, {
    transitivity: base.transitivity,
    tenses: base.tenses,
    persons: base.persons,
    note: base.tenses || base.persons ? base.note : null,
    splits: !base.prefix,
    ...usage,
    prefix: prefix + (base.prefix ?? ''),
  });
}

/** [[prefix, rest]]: the ways to read a word as a prefix and something more, the longest first. */
const splitsOf = (id) =>
  PREFIXES.filter((prefix) => id.startsWith(prefix) && id !== prefix)
    .sort((a, b) => b.length - a.length)
    .map((prefix) => [prefix, id.slice(prefix.length)]);

function prefixedVerb(id, usage) {
  for (const [prefix, rest] of splitsOf(id)) {
    const base = baseVerb(rest);
    if (base && !base.prefix) return withPrefix(prefix, base, usage);
  }
  return undefined;
}

/** újrabekapcsol, meg-megáll */
function doublyPrefixedVerb(id) {
  for (const [prefix, rest] of splitsOf(id)) {
    const isRepeated = rest.startsWith('-');
    const base = isRepeated
      ? derivedVerb(rest.slice(1))
      : OUTER_PREFIXES.includes(prefix) && knownVerb(rest);
    if (base?.prefix) return withPrefix(isRepeated ? `${prefix}-` : prefix, base, { byRule: true });
  }
  return undefined;
}

/** The verbs whose -hat verb this is: the known before the derived, the common first. */
function plainVerbsOf(id) {
  const stem = id.slice(0, -'hat'.length);
  const plainIds = [['', stem], ...splitsOf(stem)].flatMap(([prefix, rest]) =>
    idsByRoot(withoutAccents(rest)).map((base) =>
      allEntries().get(base).prefix ? base : prefix + base,
    ),
  );
  const isPlainOf = (verb) =>
    verb &&
    !verb.tenses &&
    verb.inflection.parts.potential.some((each) => (verb.prefix ?? '') + each === stem);
  return [...new Set([stem, `${stem}ik`, ...plainIds])]
    .map(
      (plainId) =>
        knownVerb(plainId) ??
        prefixedVerb(plainId, { byRule: true }) ??
        doublyPrefixedVerb(plainId),
    )
    .filter(isPlainOf)
    .sort((a, b) => a.byRule - b.byRule || a.rank - b.rank || 0);
}

/** olvashat, megihat. Bízhat has definite forms, because it belongs to bíz as well as to bízik. */
function potentialVerb(id, usage) {
  if (!/.h[ae]t$/.test(id)) return undefined;
  const plainVerbs = plainVerbsOf(id);
  const potential = plainVerbs.flatMap(potentialsOf).find((verb) => verb.id === id);
  if (!potential) return undefined;
  const twinTakesObject =
    potential.transitivity === 'none' && plainVerbs.some((verb) => verb.transitivity !== 'none');
  const persons = plainVerbs.every((verb) => verb.persons) ? potential.persons : null;
  return { ...potential, persons, ...(twinTakesObject && { transitivity: 'rare' }), ...usage };
}

/** The usual spelling of a verb whose prefix has two: fölvesz → felvesz. */
function usualSpelling(id) {
  const variant = Object.keys(PREFIX_VARIANTS).find((prefix) => id.startsWith(prefix));
  return variant ? PREFIX_VARIANTS[variant] + id.slice(variant.length) : id;
}

function load(id) {
  const facts = allEntries().get(id);
  const usage = glossedUsage(id) ?? glossedUsage(usualSpelling(id));
  if (!facts) {
    if (isListed(id)) return prefixedVerb(id, usage) ?? potentialVerb(id, usage);
    const usual = knownVerb(usualSpelling(id));
    const prefix = usual?.prefix && id.slice(0, usual.prefix.length);
    return prefix ? makeVerb(usual.inflection, { ...usual, prefix }) : undefined;
  }
  const lemma = id.slice(facts.prefix?.length ?? 0);
  const base = facts.prefix && baseVerb(lemma);
  if (base && !facts.forms) return withPrefix(facts.prefix, base, { ...facts, ...usage });
  const transitivity = looksIntransitive(lemma) ? 'none' : 'normal';
  return makeVerb(inflectionOf(lemma, facts), { transitivity, ...facts, ...usage });
}

/** The lexicon's verb with this dictionary form, if it has one. */
export function knownVerb(id) {
  if (!loaded.has(id) && (isListed(id) || isListed(usualSpelling(id)))) loaded.set(id, load(id));
  return loaded.get(id);
}

/** A known verb, or one made from a known verb with a prefix or -hat. */
export const derivedVerb = (id) =>
  knownVerb(id) ??
  prefixedVerb(id, { byRule: true }) ??
  potentialVerb(id) ??
  doublyPrefixedVerb(id);

export const verbFor = (id) => derivedVerb(id) ?? guessVerb(id);

/** The glossed verbs, the most useful first. */
export const commonVerbs = () => (common ??= glossRows().flatMap(([id]) => knownVerb(id) ?? []));
