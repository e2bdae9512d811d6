// The sound and spelling rules that verbs and nouns share. Words are lower case and NFC.

/** A test for one of these letters. A table is far quicker than a search, and every word comes here. */
function oneOf(letters) {
  const codes = new Uint8Array(2 ** 9);
  for (const letter of letters) codes[letter.charCodeAt(0)] = 1;
  return (letter) => letter?.length === 1 && codes[letter.charCodeAt(0)] === 1;
}

export const isVowel = oneOf('aáeéiíoóöőuúüű');
export const isLongVowel = oneOf('áéíóőúű');
const isBack = oneOf('aáoóuú');
const isRounded = oneOf('öőüű');
const isNeutral = oneOf('iíé');

const FINAL_CONSONANT = /(?:dzs|cs|dz|gy|ly|ny|sz|ty|zs|[^aáeéiíoóöőuúüű])$/;

export const HARMONIES = ['back', 'front', 'rounded'];

export const endsInVowel = (word) => isVowel(word[word.length - 1]);

export const vowelsOf = (word) => [...word].filter(isVowel);

/** The last vowel other than i, í and é, which let harmony through: the a of tanít. */
export function decidingVowel(word) {
  for (let at = word.length - 1; at >= 0; at -= 1) {
    if (isVowel(word[at]) && !isNeutral(word[at])) return word[at];
  }
  return null;
}

/**
 * Rounded if the last vowel is ö, ő, ü or ű; back if the deciding vowel is back; otherwise front.
 * Pass the word without its verbal prefix or -ik. Exceptions (ír, híd) are the caller's data.
 */
export function harmonyOf(word) {
  let last = word.length - 1;
  while (last > 0 && !isVowel(word[last])) last -= 1;
  if (isRounded(word[last])) return 'rounded';
  return isBack(decidingVowel(word)) ? 'back' : 'front';
}

/** Picks from [back, front, rounded], [back, front] or a single unchanging variant. */
export function harmonise(variants, harmony) {
  if (harmony === 'back' || variants.length === 1) return variants[0];
  return variants[harmony === 'front' ? 1 : variants.length - 1];
}

/** The last consonant, a digraph counting as one (kulcs → cs, meggy → gy); '' after a vowel. */
export const finalConsonant = (word) => FINAL_CONSONANT.exec(word)?.[0] ?? '';

/** True for toll and meggy. */
export function endsInLongConsonant(word) {
  const consonant = finalConsonant(word);
  return consonant !== '' && word.endsWith(consonant[0] + consonant);
}

/** A digraph doubles its first letter (busz → bussz), and nothing is written three times (toll). */
export function doubleFinalConsonant(word) {
  const consonant = finalConsonant(word);
  if (consonant === '' || endsInLongConsonant(word)) return word;
  return word.slice(0, -consonant.length) + consonant[0] + consonant;
}
