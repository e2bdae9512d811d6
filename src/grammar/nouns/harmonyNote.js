import { textOf } from '../form.js';
import { decidingVowel, harmonyOf, vowelsOf } from '../sounds.js';
import { stemAndEnding } from './endings.js';
import { listedNominals } from './lexicon.js';

const SHORTEST_MEMBER = 3;
// nyugdíj is back because díj is, not because of its u.
const ENDS_IN_BACK_EXCEPTION = /..(díj|híd|cél)$/;

const kindOf = (harmony) => (harmony === 'back' ? 'back' : 'front');

/** The listed word that ends a compound and has its harmony: cím of lakcím, díj of nyugdíj. */
function lastMember({ lemma, harmony }) {
  for (let at = SHORTEST_MEMBER; at <= lemma.length - SHORTEST_MEMBER; at += 1) {
    const [head] = listedNominals(lemma.slice(at));
    const isMember = head?.partOfSpeech === 'noun' && head.harmony === harmony;
    if (isMember && listedNominals(lemma.slice(0, at)).length > 0) return head.lemma;
  }
  return null;
}

/** The reason where the word's own vowels do not give it; otherwise null. */
function unusualReason(nominal, form) {
  const { harmony } = form;
  const word = textOf(form);
  const kind = kindOf(harmony);
  const isStemDeciding = !decidingVowel(stemAndEnding(form).ending);
  const isSpeltAsSaid = !nominal.hyphen && nominal.lemma.toLowerCase().endsWith(nominal.sound);
  if (isStemDeciding && !isSpeltAsSaid) {
    return `Endings follow the sound, and *${word}* takes ${kind} ones`;
  }
  if (isStemDeciding && nominal.vacillates) {
    return `*${word}* takes either set of endings, and here the ${kind} one`;
  }
  const isAgainstRule = harmony !== harmonyOf(word.toLowerCase());
  const head = isAgainstRule ? lastMember(nominal) : ENDS_IN_BACK_EXCEPTION.exec(word)?.[1];
  if (head) return `*${word}* follows its last part, *${head}*, which takes ${kind} endings`;
  return isAgainstRule ? `*${word}* is an exception that takes ${kind} endings` : null;
}

/** Why a form takes the variant that it does, of an ending that has `choices` of them. */
export function harmonyReason(nominal, form, choices) {
  const word = textOf(form);
  const unusual = unusualReason(nominal, form);
  if (unusual) return unusual;
  const vowels = vowelsOf(word.toLowerCase());
  const last = vowels[vowels.length - 1];
  const deciding = decidingVowel(word.toLowerCase());
  if (form.harmony === 'back') {
    return deciding === last
      ? `The last vowel of *${word}* is the back **${last}**`
      : `In *${word}* the **${last}** is neutral and the back **${deciding}** decides`;
  }
  if (choices === 3) {
    const shape = form.harmony === 'rounded' ? 'rounded' : 'front, unrounded';
    return `The last vowel of *${word}* is the ${shape} **${last}**`;
  }
  return vowels.some((vowel) => harmonyOf(vowel) === 'back')
    ? `In *${word}* the front **${deciding}** comes later and decides`
    : `*${word}* has only front vowels`;
}
