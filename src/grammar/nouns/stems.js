import { decidingVowel, endsInVowel, harmonyOf } from '../sounds.js';
import { withoutAccents } from '../text.js';

export const STEM_CLASSES = [
  'regular',
  'lengthening',
  'lowering',
  'shortening',
  'dropping',
  'v-stem',
];

const LONG = new Map(Object.entries({ a: 'á', e: 'é', o: 'ó', ö: 'ő' }));
const SHORT = { á: 'a', é: 'e', í: 'i', ú: 'u', ű: 'ü' };

/** alma → almá-, háza → házá-, Chicago → Chicagó-. Other words are left as they are. */
export function lengthen(word) {
  const long = LONG.get(word[word.length - 1]);
  // Two letters for one vowel stay as they are: Waterloo, vitae.
  return long && !/(?:[ae]e|oo)$/.test(word) ? word.slice(0, -1) + long : word;
}

/** The stem before a linking vowel, for each class that makes it by rule. */
export const BOUND_STEMS = {
  // madár → madar-
  shortening: (word) => word.replace(/[áéíúű](?=[^aáeéiíoóöőuúüű]+$)/, (vowel) => SHORT[vowel]),
  // bokor → bokr-, borjú → borj-
  dropping: (word) => word.replace(/[aeoöuúű](?=[^aáeéiíoóöőuúüű]*$)/, ''),
};

/** The class that a bound stem shows: lov- of ló, kez- of kéz, terh- of teher. */
export function classOfStem(lemma, stem) {
  if (endsInVowel(lemma) && stem.endsWith('v')) return 'v-stem';
  return withoutAccents(stem) === withoutAccents(lemma) ? 'shortening' : 'dropping';
}

/** The harmony after an ending, whose own vowel decides: könyvhöz, but könyvekhez. */
export function harmonyAfter(harmony, ending) {
  if (decidingVowel(ending)) return harmonyOf(ending);
  return harmony === 'rounded' && /[ié]/.test(ending) ? 'front' : harmony;
}
