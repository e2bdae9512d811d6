// A verb from its spelling alone, with no help from the lexicon.

import { PREFIXES } from '../../content/verbs/prefixes.js';
import { harmonyOf } from '../sounds.js';
import { looksIntransitive, syllablesIn, withoutIk } from './shape.js';
import { inflectionOf, makeVerb } from './verb.js';

// How a Hungarian word or a loan can begin: a vowel, one consonant, or a cluster such as pr or szt.
const ONSET = /^(?:(?:sz|s)?[ptk]r?|[bfgkp]l|[bdfg]r|cs|dzs|[glnt]y|sz|zs|[a-z])?[aáeéiíoóöőuúüű]/;

/**
 * Many verbs merely start like be-, le- or el- (beszél, lehel), so a short prefix is believed only
 * before a stem of two syllables, or one whose harmony differs from its own (bead).
 */
function looksPrefixed(lemma, prefix) {
  const stem = withoutIk(lemma.slice(prefix.length));
  if (!lemma.startsWith(prefix) || stem.length < 2 || !ONSET.test(stem)) return false;
  return prefix.length > 2 || syllablesIn(stem) > 1 || harmonyOf(stem) !== harmonyOf(prefix);
}

/** Letters, perhaps with hyphens inside (e-mailezik), and a vowel among them. */
export const looksLikeWord = (text) =>
  /^[a-záéíóöőúüű]+(?:-[a-záéíóöőúüű]+)*$/.test(text) && text.length > 1 && syllablesIn(text) > 0;

export function guessVerb(lemma) {
  const [prefix] = PREFIXES.filter((candidate) => looksPrefixed(lemma, candidate)).sort(
    (a, b) => b.length - a.length,
  );
  const base = lemma.slice(prefix?.length ?? 0);
  const transitivity = looksIntransitive(base) ? 'rare' : 'normal';
  const isPotential = /.{2}h[ae]t$/.test(base);
  return makeVerb(inflectionOf(base), { prefix, splits: !isPotential, transitivity, byRule: true });
}
