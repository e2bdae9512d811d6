// The lexicon's verbs by their stems, without prefix or accents: érez under erez and erz.

import { createKeyIndex } from '../keyIndex.js';
import { keyOf } from '../keys.js';
import { allEntries } from './entries.js';
import { classOf, mayChangeStem } from './shape.js';

let index;

function stemsOf(lemma, facts) {
  const { stem, secondStem, irregularStems, potentialStems } = classOf(lemma, facts);
  return [stem, secondStem, irregularStems?.beforeVowel, ...(potentialStems ?? [])];
}

function buildIndex() {
  const entries = allEntries();
  const [keys, ids] = [[], []];
  const file = (key, id) => {
    keys.push(key);
    ids.push(id);
  };
  entries.forEach((facts, id) => {
    const lemma = facts.prefix ? id.slice(facts.prefix.length) : id;
    // A prefixed verb is reached through its base, unless that never stands alone: eltökél.
    if (facts.prefix && entries.has(lemma)) return;
    const { stem, secondStem, dropping, irregularStems } = facts;
    if (stem || secondStem || dropping || irregularStems || mayChangeStem(lemma)) {
      for (const each of stemsOf(lemma, facts)) if (each) file(keyOf(each), id);
    } else file(keyOf(lemma, 0, lemma.length - (lemma.endsWith('ik') ? 2 : 0)), id);
  });
  return { ...createKeyIndex(keys), ids };
}

/** Whether any verb may have the stem with this key. */
export const isStem = (key) => (index ??= buildIndex()).first(key) >= 0;

/** The ids of those verbs. */
export const idsByStem = (key) =>
  (index ??= buildIndex())
    .all(key)
    .map((at) => index.ids[at])
    .filter((id, at, ids) => at === 0 || id !== ids[at - 1]);
