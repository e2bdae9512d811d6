// The lexicon's verbs by their stems, without prefix or accents: érez under erez and erz.

import { createKeyIndex } from '../keyIndex.js';
import { codeAt, keyOf } from '../keys.js';
import { allEntries } from './entries.js';
import { classOf, mayChangeStem } from './shape.js';

let index;

const lemmaOf = (id, { prefix }) => (prefix ? id.slice(prefix.length) : id);

function stemsOf(lemma, facts) {
  const { stem, secondStem, irregularStems, potentialStems } = classOf(lemma, facts);
  return [stem, secondStem, irregularStems?.beforeVowel, ...(potentialStems ?? [])].filter(Boolean);
}

function stemKeys(id) {
  const facts = allEntries().get(id);
  const lemma = lemmaOf(id, facts);
  // A prefixed verb is reached through its base, unless that never stands alone: eltökél.
  if (facts.prefix && allEntries().has(lemma)) return [];
  const { stem, secondStem, dropping, irregularStems } = facts;
  return stem || secondStem || dropping || irregularStems || mayChangeStem(lemma)
    ? stemsOf(lemma, facts).map((each) => keyOf(each))
    : [keyOf(lemma, 0, lemma.length - (lemma.endsWith('ik') ? 2 : 0))];
}

function buildIndex() {
  const { add, withInitial } = createKeyIndex(stemKeys);
  allEntries().forEach((facts, id) => {
    const lemma = lemmaOf(id, facts);
    // An irregular stem may begin otherwise: van, lehet.
    if (facts.irregularStems) stemsOf(lemma, facts).forEach((stem) => add(stem, id));
    else add(lemma, id);
  });
  return withInitial;
}

/** For a letter's code, a Map from the key of a stem to the ids of the verbs that may have it. */
export const stemsWith = (initial) => (index ??= buildIndex())(initial);

/** Those ids for the text, or its beginning; or undefined. */
export const idsByStem = (text, end = text.length) =>
  end > 0 ? stemsWith(codeAt(text, 0)).get(keyOf(text, 0, end)) : undefined;
