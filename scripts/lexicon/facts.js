// What Magyar Ispell's flags say about a verb, less what the verb's shape already predicts.

import { looksLikeWord } from '../../src/grammar/verbs/guess.js';
import { classOf, looksIntransitive, withoutIk } from '../../src/grammar/verbs/shape.js';
import { tagOf } from './hunspell.js';

// Flags for the indefinite endings, one for each harmony. In lower case they allow definite ones.
const HARMONY_FLAGS = { O: 'back', E: 'front', P: 'rounded' };
const DROPS_VOWEL = 'd';

const isVerb = (entry) => tagOf(entry, 'po') === 'vrb' && !tagOf(entry, 'ds');
const isConjugated = ({ flags }) => /[OEP]/.test(flags);

function harmonyOf({ flags }, predicted) {
  const allowed = Object.keys(HARMONY_FLAGS)
    .filter((flag) => flags.includes(flag))
    .map((flag) => HARMONY_FLAGS[flag]);
  return allowed.includes(predicted) ? predicted : allowed[0];
}

/**
 * Hunspell allows definite endings wherever some prefix would. So they are rare on a verb of
 * intransitive shape, and need the prefix on a reflexive one: ügyeskedik, but elügyeskedi.
 */
function objectFacts({ word, flags }) {
  if (!/[oep]/.test(flags)) return { transitivity: 'none' };
  if (/(?:[óő]|k[oeö])dik$/.test(word)) return { transitivity: 'none', objectWithPrefix: true };
  return { transitivity: looksIntransitive(word) ? 'rare' : 'normal' };
}

/** Hunspell allows the full stem beside the short one, except in the verbs of the mozog kind. */
function droppingOf({ word, flags }) {
  if (!flags.includes(DROPS_VOWEL)) return 'never';
  return word.endsWith('g') ? 'always' : 'sometimes';
}

const unlike = (facts, predicted) =>
  Object.fromEntries(Object.entries(facts).filter(([name, value]) => value !== predicted[name]));

function regularFacts(entry, fullStems) {
  const shape = classOf(entry.word);
  const facts = {
    harmony: harmonyOf(entry, shape.harmony),
    dropping: droppingOf(entry),
    ...objectFacts(entry),
  };
  // Where Hunspell does not list the full stem, that of one in -l is unsettled (siklik), and one in -z avoids it.
  const { secondStem, isSibilant } = classOf(entry.word, facts);
  if (shape.alternation === 'hiddenVowel' && !fullStems.includes(secondStem)) {
    facts.cluster = isSibilant ? 'only' : 'unsettled';
  }
  const transitivity = looksIntransitive(entry.word) ? 'none' : 'normal';
  return unlike(facts, { ...shape, transitivity });
}

/** öregszik is listed as a form of öregedik, which gives its second stem. */
function szStemFacts(word, twin, twinFacts) {
  const facts = { alternation: 'szStem', secondStem: withoutIk(twin) };
  const { transitivity } = twinFacts;
  return { ...unlike(facts, classOf(word)), ...(transitivity && { transitivity }) };
}

/** lemma → facts */
export function deriveFacts(dictionary) {
  const entries = dictionary.filter((entry) => isVerb(entry) && looksLikeWord(entry.word));
  const formsByLemma = new Map();
  for (const entry of entries) {
    const lemma = tagOf(entry, 'st');
    if (lemma) formsByLemma.set(lemma, [...(formsByLemma.get(lemma) ?? []), entry.word]);
  }
  const dropping = entries
    .filter(({ flags }) => flags.includes(DROPS_VOWEL))
    .map(({ word }) => word);
  const fullStemsOf = (word) => [...dropping, ...(formsByLemma.get(word) ?? [])];
  const verbs = new Map(
    entries
      .filter((entry) => isConjugated(entry) && !tagOf(entry, 'st'))
      .map((entry) => [entry.word, regularFacts(entry, fullStemsOf(entry.word))]),
  );
  for (const [lemma, forms] of formsByLemma) {
    const twin = forms.find((form) => /(?:[gkp]|k[uü])szik$/.test(form));
    if (twin && verbs.has(lemma) && !verbs.has(twin)) {
      verbs.set(twin, szStemFacts(twin, lemma, verbs.get(lemma)));
    }
  }
  return verbs;
}
