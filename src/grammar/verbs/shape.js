// What a verb's spelling predicts about its class. The lexicon stores only what this gets wrong.

import { decidingVowel, endsInVowel, harmonyOf, isVowel } from '../sounds.js';
import {
  dropVowel,
  endsInCluster,
  endsInLongVowelAndT,
  endsInSibilant,
  imperativeRuleFor,
  insertV,
  replaceSzWithD,
  restoreVowel,
} from './soundRules.js';

const SONORANT_END = /(?:[lrnj]|ny|ly)$/;

export function syllablesIn(word) {
  let count = 0;
  for (let at = 0; at < word.length; at += 1) if (isVowel(word[at])) count += 1;
  return count;
}

const endsInIk = (lemma) => lemma.endsWith('ik') && syllablesIn(lemma) > 1;

export const withoutIk = (lemma) => (endsInIk(lemma) ? lemma.slice(0, -2) : lemma);

/** A quick test that passes every verb whose spelling predicts a second stem, and a few more. */
export const mayChangeStem = (lemma) => /(?:[oeö]g|[^aáeéiíoóöőuúüű][lrz]ik|[íóőű])$/.test(lemma);

/** Which way the stem changes; see stems.js. */
function alternationOf(stem, isIk) {
  if (endsInVowel(stem)) return 'vStem';
  if (!isIk) return 'none';
  if (/[gkpr]sz$/.test(stem)) return 'szStem';
  const hidesVowel =
    /[lrz]$/.test(stem) && endsInCluster(stem) && !/(?:ll|rr|zz|sz|dz)$/.test(stem);
  return hidesVowel ? 'hiddenVowel' : 'none';
}

/** mozog, morog and mosolyog drop their last vowel; kopog and dadog cannot. */
const droppingOf = (stem) =>
  /[aáeéiíoóöőuúüű](?:[jlrz]|ly|zs)[oeö]g$/.test(stem) ? 'always' : 'never';

/** Of the stems with no vowel but i, í or é, those in -ír, -ív and -í are all back: bír, hív, rí. */
const stemHarmonyOf = (stem) =>
  /í[rv]?$/.test(stem) && !decidingVowel(stem) ? 'back' : harmonyOf(stem);

/** How readily a stem takes a linking vowel; see LINKING in stems.js. */
export function linkingOf(stem, isIk) {
  if (stem.endsWith('dz') && isIk) return /[óő]dz$/.test(stem) ? 'sometimes' : 'either';
  if (!endsInCluster(stem)) return endsInLongVowelAndT(stem) ? 'always' : 'never';
  if (stem.endsWith('t')) return 'always';
  // tetszeni and fekszenek, but tetszni and feksznek are heard too.
  if (stem.endsWith('sz')) return 'normally';
  if (isIk) return stem.endsWith('ll') ? 'normally' : 'always';
  if (stem.endsWith('rr')) return 'rarely';
  if (stem.endsWith('ll') && syllablesIn(stem) > 1) return 'sometimes';
  if (stem.endsWith('g')) return 'either';
  return /[^l]d$/.test(stem) ? 'usually' : 'normally';
}

/** Where the past takes -t and where -ott; see PAST_CLASSES in principalParts.js. */
function pastOf(stem, isIk, linking) {
  if (linking === 'always' || linking === 'normally') return 'long';
  if (linking === 'rarely') return 'short';
  if (stem.endsWith('dz')) return 'mixedOrLong';
  if (linking === 'sometimes') return 'shortOrLong';
  if (linking !== 'never') return 'mixed';
  if (SONORANT_END.test(stem)) return 'short';
  if (/[ae]d$/.test(stem) && !isIk && syllablesIn(stem) > 1) return 'short';
  return stem.endsWith('t') && syllablesIn(stem) === 1 ? 'long' : 'mixed';
}

/** dolgozom and lakom; hajlok or hajlom; bújok and tűnök. */
function firstPersonOf(stem, isIk) {
  if (!isIk) return 'k';
  if (!SONORANT_END.test(stem)) return 'm';
  return endsInCluster(stem) ? 'either' : 'k';
}

function secondStemOf(stem, harmony, alternation) {
  if (alternation === 'szStem') return replaceSzWithD(stem, harmony);
  if (alternation === 'hiddenVowel') return restoreVowel(stem, harmony);
  if (alternation === 'vStem') return insertV(stem);
  return alternation === 'dropping' ? dropVowel(stem) : null;
}

/** Which stem leads before a consonant: hiányozni, but haragszanak and ugrani. */
function clusterOf(stem, alternation) {
  if (alternation === 'szStem') return 'first';
  return stem.endsWith('z') ? 'second' : 'only';
}

/** -ik, -ul and -ad mostly make verbs that take no object. */
export const looksIntransitive = (lemma) =>
  syllablesIn(lemma) > 1 && /(?:ik|[uü]l|[ae]d)$/.test(lemma);

/**
 * The class of a verb without a prefix: each of its facts as given, or else as its shape predicts.
 * docs/grammar.md lists the facts and their values.
 */
export function classOf(lemma, facts = {}) {
  const isIk = endsInIk(lemma);
  const stem = facts.stem ?? (isIk ? lemma.slice(0, -2) : lemma);
  const harmony = facts.harmony ?? stemHarmonyOf(stem);
  const dropping = facts.dropping ?? (isIk ? 'never' : droppingOf(stem));
  const alternation =
    facts.alternation ?? (dropping === 'never' ? alternationOf(stem, isIk) : 'dropping');
  const secondStem = facts.secondStem ?? secondStemOf(stem, harmony, alternation);
  // Outside the present, an sz-stem verb is a regular verb on its second stem.
  const mainStem = alternation === 'szStem' ? secondStem : stem;
  const linking = facts.linking ?? linkingOf(mainStem, isIk);
  const fullStem = alternation === 'hiddenVowel' ? secondStem : mainStem;
  return {
    lemma,
    stem,
    isIk,
    isSibilant: endsInSibilant(stem),
    harmony,
    wavers: facts.wavers ?? false,
    alternation,
    secondStem,
    dropping,
    cluster: facts.cluster ?? clusterOf(stem, alternation),
    linking,
    past: facts.past ?? pastOf(mainStem, isIk, linking),
    imperative: facts.imperative ?? imperativeRuleFor(fullStem),
    firstPerson: facts.firstPerson ?? firstPersonOf(stem, isIk),
    mayLoseIk: facts.mayLoseIk ?? false,
    irregularStems: facts.irregularStems ?? null,
    participle: facts.participle ?? (dropping === 'rarely' ? 'full' : 'usual'),
    potentialStems: facts.potentialStems ?? null,
    forms: facts.forms ?? null,
    // The principal parts, once a form has needed them.
    parts: null,
  };
}
