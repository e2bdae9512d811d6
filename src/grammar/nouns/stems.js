import { endsInVowel, harmonyOf } from '../sounds.js';
import { withoutAccents } from '../text.js';

export const STEM_CLASSES = [
  'regular',
  'lengthening',
  'lowering',
  'shortening',
  'dropping',
  'v-stem',
];

const LONG = { a: 'á', e: 'é' };
const TAKES_BARE_T = /[aáeéiíoóöőuúüű](?:[jlnrsz]|ly|ny|sz|zs)$/;

/** alma → almá-, háza → házá-. Other words are left as they are. */
export const lengthen = (word) => word.replace(/[ae]$/, (vowel) => LONG[vowel]);

/** A noun's own final vowel is long before an ending, so a short one is a link: keze- → kez-. */
export const withoutLink = (stem) => stem.replace(/[aeoö]$/, '');

/** The stem that the plural shows: kez- for kéz, bokr- for bokor, lov- for ló. */
export const stemInPlural = (plural) => withoutLink(plural.slice(0, -1));

/** "His" ends in a or e by harmony, so it settles the exceptions: hídja, célja, lakcíme. */
export function harmonyFrom(lemma, possessive) {
  const byRule = harmonyOf(lemma.toLowerCase());
  if (!possessive) return byRule;
  if (possessive.endsWith('a')) return 'back';
  return byRule === 'back' ? 'front' : byRule;
}

/** Links with a for o (házak) or e for ö (könyvek), or where no link is due (tejet). */
function isLowering({ lemma, harmony, plural, accusative }) {
  if (harmony === 'front') return TAKES_BARE_T.test(lemma) && accusative[0] === `${lemma}et`;
  return plural[0] === `${lemma}${harmony === 'back' ? 'a' : 'e'}k`;
}

export function stemClassOf(noun) {
  const { lemma, plural } = noun;
  if (lengthen(lemma) !== lemma) return 'lengthening';
  if (plural.length === 0) return 'regular';
  const stem = stemInPlural(plural[0]);
  if (endsInVowel(lemma) && stem.endsWith('v')) return 'v-stem';
  if (stem.startsWith(lemma)) return isLowering(noun) ? 'lowering' : 'regular';
  return withoutAccents(stem) === withoutAccents(lemma) ? 'shortening' : 'dropping';
}

export const changesStem = ({ stemClass }) =>
  stemClass === 'shortening' || stemClass === 'dropping' || stemClass === 'v-stem';

/** The harmony of a noun with or without endings. The last vowel decides rounding: könyvekhez. */
export function harmonyOfWord(noun, word) {
  if (noun.harmony === 'back') return 'back';
  const byRule = harmonyOf(word.toLowerCase());
  // Only a vacillating noun has back forms beside its front ones: fotelokban, fotelekben.
  return byRule === 'back' && !noun.vacillates ? 'front' : byRule;
}

const FIRST_ENDING =
  /^(?:[aeoö]?(?:[ktnmd]|t[oeö]k)|[uü]?nk|j?(?:[ae]|[uü]k)|(?:j?[ae])?i(?:[mdk]|nk|t[oe]k)?)$/;

/**
 * Splits a plural, a possessed form or a stored case into { stem, ending }: kez + ek, almá + m.
 * An irregular form (apja, öcsém) gives null.
 */
export function splitEnding(noun, word) {
  const stems = [lengthen(noun.lemma), ...(changesStem(noun) ? noun.plural.map(stemInPlural) : [])];
  const stem = stems.find(
    (each) => word.startsWith(each) && FIRST_ENDING.test(word.slice(each.length)),
  );
  return stem ? { stem, ending: word.slice(stem.length) } : null;
}
