// What a verb's spelling predicts about its class. The lexicon stores only what this gets wrong.

import { endsInVowel, harmonyOf, isVowel } from '../sounds.js';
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

/** Which way the stem changes; see stems.js. */
function alternationOf(stem, isIk) {
  if (endsInVowel(stem)) return 'vStem';
  if (!isIk) return 'none';
  if (/[gkp]sz$/.test(stem)) return 'szStem';
  const hidesVowel = /[lrz]$/.test(stem) && endsInCluster(stem) && !/(?:ll|rr|zz|sz)$/.test(stem);
  return hidesVowel ? 'hiddenVowel' : 'none';
}

/** mozog, morog and mosolyog drop their last vowel; kopog and dadog cannot. */
const droppingOf = (stem) =>
  /[aáeéiíoóöőuúüű](?:[jlrz]|ly|zs)[oeö]g$/.test(stem) ? 'always' : 'never';

/** How readily a stem takes a linking vowel; see LINKING in stems.js. */
export function linkingOf(stem, isIk) {
  if (!endsInCluster(stem)) return endsInLongVowelAndT(stem) ? 'always' : 'never';
  if (stem.endsWith('rr') || (stem.endsWith('ll') && !isIk && syllablesIn(stem) > 1)) {
    return 'rarely';
  }
  return /[dg]$/.test(stem) && !isIk ? 'usually' : 'always';
}

/** short: always -t. long: always -ott. mixed: -ott in the indefinite third singular alone. */
function pastOf(stem, isIk, linking) {
  if (linking === 'rarely') return 'short';
  if (linking === 'always' || stem.endsWith('ld')) return 'long';
  if (linking === 'usually') return 'mixed';
  if (SONORANT_END.test(stem)) return 'short';
  if (/[ae]d$/.test(stem) && !isIk && syllablesIn(stem) > 1) return 'short';
  return stem.endsWith('t') && syllablesIn(stem) === 1 ? 'long' : 'mixed';
}

/** dolgozom and lakom, but bújok and tűnök. */
const firstPersonOf = (stem, isIk) => (isIk && !SONORANT_END.test(stem) ? 'm' : 'k');

function secondStemOf(stem, harmony, alternation) {
  if (alternation === 'szStem') return replaceSzWithD(stem, harmony);
  if (alternation === 'hiddenVowel') return restoreVowel(stem, harmony);
  if (alternation === 'vStem') return insertV(stem);
  return alternation === 'dropping' ? dropVowel(stem) : null;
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
  const harmony = facts.harmony ?? harmonyOf(stem);
  const dropping = facts.dropping ?? (isIk ? 'never' : droppingOf(stem));
  const alternation =
    facts.alternation ?? (dropping === 'never' ? alternationOf(stem, isIk) : 'dropping');
  const secondStem =
    facts.secondStem === undefined ? secondStemOf(stem, harmony, alternation) : facts.secondStem;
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
    alternation,
    secondStem,
    dropping,
    keepsCluster: facts.keepsCluster ?? !stem.endsWith('z'),
    linking,
    past: facts.past ?? pastOf(mainStem, isIk, linking),
    imperative: facts.imperative ?? imperativeRuleFor(fullStem ?? stem),
    firstPerson: facts.firstPerson ?? firstPersonOf(stem, isIk),
    irregularStems: facts.irregularStems ?? null,
    potentialStems: facts.potentialStems ?? null,
    forms: facts.forms ?? null,
  };
}
