import { doubleFinalConsonant, endsInLongConsonant, endsInVowel, harmonise } from '../sounds.js';
import { caseNamed } from './cases.js';
import { lengthen } from './stems.js';

// Every plural and possessed form lowers: asztalt, but asztalokat and asztalomat.
const LOWERED_ACCUSATIVE = ['at', 'et'];

/** A final a or e stays short only before -ként: almában, but almaként. */
export const stemBefore = (word, caseId) =>
  caseId === 'nominative' || caseId === 'formal' ? word : lengthen(word);

/** The v of -val and -vá copies a final consonant: kézzel, busszal, tollal. */
export const assimilates = (word, caseId) =>
  (caseId === 'instrumental' || caseId === 'translative') && !endsInVowel(word);

/** No letter is written three times: orr + -ra is orra. */
const join = (stem, ending) =>
  endsInLongConsonant(stem) && stem.endsWith(ending[0]) ? stem + ending.slice(1) : stem + ending;

export function endingsAfter(word, caseId) {
  if (caseId === 'accusative' && !endsInVowel(word)) return LOWERED_ACCUSATIVE;
  if (caseId === 'superessive' && endsInVowel(word)) return ['n'];
  return caseNamed(caseId).endings;
}

/** Adds a case by rule. A bare noun's accusative and superessive are stored instead. */
export function addCase(word, caseId, harmony) {
  const ending = harmonise(endingsAfter(word, caseId), harmony);
  if (assimilates(word, caseId)) return doubleFinalConsonant(word) + ending.slice(1);
  return join(stemBefore(word, caseId), ending);
}
