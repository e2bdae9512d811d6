// A Verb is an inflection (its base's class and principal parts) with a prefix and a way of use.

import { INFINITIVE } from './cells.js';
import { coreOf } from './form.js';
import { principalPartsOf } from './principalParts.js';
import { classOf } from './shape.js';
import { inflect } from './tenses.js';

export function withParts(verbClass) {
  verbClass.parts = principalPartsOf(verbClass);
  return verbClass;
}

export const inflectionOf = (lemma, facts) => withParts(classOf(lemma, facts));

export function makeVerb(inflection, usage) {
  const prefix = usage.prefix ?? null;
  const lead = prefix ?? '';
  const tenses = usage.tenses ?? null;
  const hasInfinitive = !tenses || tenses.includes('infinitive');
  return {
    id: lead + inflection.lemma,
    infinitive: hasInfinitive ? lead + coreOf(inflect(inflection, INFINITIVE)[0]) : null,
    stem: lead + inflection.stem,
    harmony: inflection.harmony,
    isIk: inflection.isIk,
    isSibilant: inflection.isSibilant,
    irregularForms: inflection.forms,
    gloss: usage.gloss ?? '',
    prefix,
    splits: prefix !== null && usage.splits !== false,
    transitivity: usage.transitivity,
    takesPerson: usage.takesPerson ?? false,
    impersonal: usage.impersonal ?? false,
    tenses,
    persons: usage.persons ?? null,
    note: usage.note ?? null,
    // The verb's place among the common verbs.
    rank: usage.rank ?? Infinity,
    byRule: usage.byRule ?? false,
    // For olvashat, the id of olvas.
    potentialOf: usage.potentialOf ?? null,
    // For olvasgat, the id of olvas.
    suffixedFrom: usage.suffixedFrom ?? null,
    inflection,
  };
}

export function badgesOf({ inflection, isIk, isSibilant, harmony, tenses }) {
  const { irregularStems, secondStem, dropping } = inflection;
  // A verb of one tense has no forms in which its class would show: nincs.
  if (tenses?.length === 1) return ['irregular', harmony];
  return [
    irregularStems && 'irregular',
    secondStem && dropping !== 'rarely' && 'stem-changing',
    isIk && '-ik',
    isSibilant && 'sibilant',
    harmony,
  ].filter(Boolean);
}
