// Three suffixes make new verbs so freely that no list holds them all. Their verbs are regular.

import { harmonise } from '../sounds.js';
import { MID_LINK } from './endings.js';
import { syllablesIn } from './shape.js';
import { endsInCluster } from './soundRules.js';

const suffixed = ({ stem, harmony }, ...suffixes) =>
  stem + suffixes.map((variants) => harmonise(variants, harmony)).join('');

/** "now and then": olvasgat, írogat */
const frequentative = (form) =>
  syllablesIn(form.stem) === 1 || endsInCluster(form.stem)
    ? suffixed(form, MID_LINK, ['gat', 'get'])
    : suffixed(form, ['gat', 'get']);

/** "have it done": csináltat, festet, mosat */
function causatives(form, takesObject) {
  const [short, long] = [suffixed(form, ['at', 'et']), suffixed(form, ['tat', 'tet'])];
  if (form.stem.endsWith('t') && endsInCluster(form.stem)) return [short];
  return syllablesIn(form.stem) === 1 && takesObject ? [short, long] : [long];
}

/** "get done": íródik, képződik */
const middle = (form) => suffixed(form, ['ódik', 'ődik']);

/** The dictionary forms that these suffixes can make of a verb, without any prefix. */
export function suffixedLemmas({ inflection, transitivity }) {
  if (inflection.irregularStems || inflection.alternation === 'vStem') return [];
  const { full, beforeVowel } = inflection.parts.other;
  const takesObject = transitivity === 'normal';
  return [
    ...full.map(frequentative),
    ...full.flatMap((form) => causatives(form, takesObject)),
    ...(takesObject ? beforeVowel.map(middle) : []),
  ];
}
