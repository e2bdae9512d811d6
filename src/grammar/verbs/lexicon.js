// From a dictionary form to a Verb: listed, derived from a listed verb, or guessed from its shape.

import { PREFIXES, PREFIX_VARIANTS } from '../../content/verbs/prefixes.js';
import { withoutAccents } from '../text.js';
import { allEntries, glossedUsage, glossRows, isListed, rankOf } from './entries.js';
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

/** The ways to read a word as a prefix and something more, the longest prefix first. */
function splitsOf(id) {
  const doubled = /^([^-]+-)[^-]+$/.exec(id)?.[1].slice(0, -1);
  if (PREFIXES.includes(doubled)) return [[`${doubled}-`, id.slice(doubled.length + 1)]];
  return PREFIXES.filter((prefix) => id.startsWith(prefix) && id !== prefix)
    .sort((a, b) => b.length - a.length)
    .map((prefix) => [prefix, id.slice(prefix.length)]);
}

function prefixAndBase(id, findBase, usage) {
  for (const [prefix, rest] of splitsOf(id)) {
    const base = findBase(rest);
    if (base) return withPrefix(prefix, base, usage);
  }
  return undefined;
}

/** olvashat, megihat */
function potentialVerb(id, usage) {
  if (!/h[ae]t$/.test(id)) return undefined;
  for (const [prefix, rest] of [['', id], ...splitsOf(id)]) {
    const bases = idsByRoot(withoutAccents(rest)).sort((a, b) => rankOf(a) - rankOf(b) || 0);
    for (const base of bases) {
      const plain = derivedVerb(allEntries().get(base).prefix ? base : prefix + base);
      const potential = plain && potentialsOf(plain).find((verb) => verb.id === id);
      if (potential) return { ...potential, ...usage };
    }
  }
  return undefined;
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
    if (isListed(id)) return prefixAndBase(id, baseVerb, usage) ?? potentialVerb(id, usage);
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
  prefixAndBase(id, baseVerb, { byRule: true }) ??
  potentialVerb(id) ??
  prefixAndBase(id, derivedVerb, { byRule: true });

export const verbFor = (id) => derivedVerb(id) ?? guessVerb(id);

/** The glossed verbs, the most useful first. */
export const commonVerbs = () => (common ??= glossRows().flatMap(([id]) => knownVerb(id) ?? []));
