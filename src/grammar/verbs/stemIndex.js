// The lexicon's verbs by their stems, without prefix or accents: érez under erez and erz.

import { withoutAccents } from '../text.js';
import { allEntries } from './entries.js';
import { classOf, mayChangeStem } from './shape.js';

const NONE = [];

let index;

function stemsOf(lemma, facts) {
  const { stem, secondStem, irregularStems, potentialStems } = classOf(lemma, facts);
  return [stem, secondStem, irregularStems?.beforeVowel, ...(potentialStems ?? [])];
}

function buildIndex() {
  const entries = allEntries();
  const [stems, ids] = [[], []];
  const file = (stem, id) => stem && stems.push(stem) && ids.push(id);
  entries.forEach((facts, id) => {
    const lemma = facts.prefix ? id.slice(facts.prefix.length) : id;
    // A prefixed verb is reached through its base, unless that never stands alone: eltökél.
    if (facts.prefix && entries.has(lemma)) return;
    const { stem, secondStem, dropping, irregularStems } = facts;
    if (stem || secondStem || dropping || irregularStems || mayChangeStem(lemma)) {
      for (const each of stemsOf(lemma, facts)) file(each, id);
    } else file(lemma.endsWith('ik') ? lemma.slice(0, -2) : lemma, id);
  });
  const byStem = new Map();
  // One long text loses its accents much faster than ten thousand short ones.
  withoutAccents(stems.join(' '))
    .split(' ')
    .forEach((stem, at) => {
      const filed = byStem.get(stem);
      if (!filed) byStem.set(stem, [ids[at]]);
      else if (!filed.includes(ids[at])) filed.push(ids[at]);
    });
  return byStem;
}

export const idsByStem = (stem) => (index ??= buildIndex()).get(stem) ?? NONE;
