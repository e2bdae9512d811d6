// A verb from its spelling alone, with no help from the lexicon.

import IRREGULAR from '../../content/verbs/irregular.js';
import { harmonyOf } from '../sounds.js';
import { splitsOf } from './prefix.js';
import { classOf, looksIntransitive, syllablesIn, withoutIk } from './shape.js';
import { makeVerb } from './verb.js';

// How a Hungarian word or a loan can begin: a vowel, one consonant, or a cluster such as pr or szt.
const ONSET = /^(?:(?:sz|s)?[ptk]r?|[bfgkp]l|[bdfg]r|cs|dzs|[glnt]y|sz|zs|[a-z])?[aáeéiíoóöőuúüű]/;

// Whatever ends in one of these is a compound of it: véghezvisz. Not so for van, eszik or iszik.
const IRREGULAR_END = /(?:[tv]esz|[hv]isz|megy|jön)$/;

/**
 * Many verbs merely start like be-, le- or el- (beszél, lehel), so a short prefix is believed only
 * before a stem of two syllables, or one whose harmony differs from its own (bead).
 */
function looksPrefixed([prefix, rest]) {
  const stem = withoutIk(rest);
  if (stem.length < 2 || !ONSET.test(stem)) return false;
  return prefix.length > 2 || syllablesIn(stem) > 1 || harmonyOf(stem) !== harmonyOf(prefix);
}

/** Letters, perhaps with hyphens inside (e-mailezik), and a vowel among them. */
export const looksLikeWord = (text) =>
  /^[a-záéíóöőúüű]+(?:-[a-záéíóöőúüű]+)*$/.test(text) && text.length > 1 && syllablesIn(text) > 0;

export function guessVerb(lemma) {
  const irregular = IRREGULAR_END.exec(lemma);
  const [prefix, base] = irregular
    ? [lemma.slice(0, irregular.index), irregular[0]]
    : (splitsOf(lemma).find(looksPrefixed) ?? ['', lemma]);
  const facts = irregular ? IRREGULAR[base] : {};
  return makeVerb(classOf(base, facts), {
    prefix: prefix || null,
    splits: !/.{2}h[ae]t$/.test(base),
    transitivity: facts.transitivity ?? (looksIntransitive(base) ? 'rare' : 'normal'),
    byRule: true,
  });
}
