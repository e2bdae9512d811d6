// What happens where a verb's stem meets its ending.

import { add, because } from '../form.js';
import {
  doubleFinalConsonant,
  endsInLongConsonant,
  endsInVowel,
  finalConsonant,
  harmonise,
  isLongVowel,
  isVowel,
} from '../sounds.js';
import { MID_LINK } from './endings.js';

const SHORTENED = { ó: 'o', ő: 'ö', ű: 'ü' };

const withoutFinalConsonant = (stem) => stem.slice(0, stem.length - finalConsonant(stem).length);

/** olvas, mász, néz, edz */
export const endsInSibilant = (stem) => stem.endsWith('s') || stem.endsWith('z');

/** mond, hall, játsz; but not hagy or mász, whose last two letters are one sound. */
export const endsInCluster = (stem) => !endsInVowel(withoutFinalConsonant(stem));

/** tanít, fűt */
export const endsInLongVowelAndT = (stem) =>
  stem.endsWith('t') && isLongVowel(stem[stem.length - 2]);

/** érez → érz */
export const dropVowel = (stem) => withoutFinalConsonant(stem).slice(0, -1) + finalConsonant(stem);

/** ugr → ugor */
export const restoreVowel = (stem, harmony) =>
  withoutFinalConsonant(stem) + harmonise(MID_LINK, harmony) + finalConsonant(stem);

/** öregsz → öreged */
export const replaceSzWithD = (stem, harmony) =>
  `${stem.slice(0, -2)}${harmonise(MID_LINK, harmony)}d`;

/** alsz → alv */
export const replaceSzWithV = (stem) => `${stem.slice(0, -2)}v`;

/** lő → löv */
export function insertV(stem) {
  const vowel = stem[stem.length - 1];
  return `${stem.slice(0, -1)}${SHORTENED[vowel] ?? vowel}v`;
}

/** tanít + ni → tanítani. An e ends the rounding: küldenem, beside küldötök. */
export function addLinkingVowel(form, vowels, rule) {
  const linked = because(rule, add(form, 'link', vowels));
  if (linked.link === 'e') linked.harmony = 'front';
  return linked;
}

/** hall + lak → hallak */
export function avoidThreeLs(form) {
  if (form.link !== '' || form.ending[0] !== 'l' || !form.stem.endsWith('ll')) return form;
  const next = because('threeLs', form);
  next.stem = form.stem.slice(0, -1);
  return next;
}

/**
 * A sibilant swallows the j after it and grows long: olvas + j → olvas·s. A long digraph is written
 * as one letter, which no cut may part: mász + j → má·ssz.
 */
function lengthenSibilant(stem) {
  const long = doubleFinalConsonant(stem);
  const { length } = finalConsonant(stem);
  const cut = length === 1 ? -1 : -1 - length;
  return [long.slice(0, cut), long.slice(cut)];
}

/** olvas + ja → olvassa */
export function assimilateEnding(form) {
  const [stem, sibilant] = lengthenSibilant(form.stem);
  const next = because('assimilation', form);
  next.stem = stem;
  next.ending = sibilant + form.ending.slice(1);
  return next;
}

/** What becomes of the imperative's j, by the name of its rule: stem → [stem, mark]. */
export const IMPERATIVE_MARKS = {
  // kér → kérj
  plainJ: (stem) => [stem, 'j'],
  // olvas → olvass
  assimilation: lengthenSibilant,
  // szeret → szeress
  tBecomesSs: (stem) => lengthenSibilant(`${stem.slice(0, -1)}s`),
  // tanít → taníts
  tTakesS: (stem) => [stem, 's'],
  // fest → fess, választ → válassz
  tDrops: (stem) => lengthenSibilant(stem.slice(0, -1)),
};

export function imperativeRuleFor(stem) {
  if (endsInSibilant(stem)) return 'assimilation';
  if (!stem.endsWith('t')) return 'plainJ';
  if (endsInSibilant(stem.slice(0, -1))) return 'tDrops';
  const before = stem[stem.length - 2];
  return isVowel(before) && !isLongVowel(before) ? 'tBecomesSs' : 'tTakesS';
}

/** The short definite command: kérj → kérd, olvass → olvasd, taníts → tanítsd, lőj → lődd. */
export function addShortD(command) {
  const next = because('shortCommand', command);
  const marked = command.stem + command.mark;
  if (endsInSibilant(marked) && endsInLongConsonant(marked)) {
    next.stem = withoutFinalConsonant(marked).slice(0, -1) + finalConsonant(marked);
  }
  if (!marked.endsWith('ts')) next.mark = '';
  // No letter is written three times running: fedd meg, from fedd.
  if (next.stem.endsWith('dd')) next.stem = next.stem.slice(0, -1);
  next.ending = endsInVowel(next.stem) ? 'dd' : 'd';
  return next;
}
