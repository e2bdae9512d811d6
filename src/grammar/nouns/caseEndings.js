import { because } from '../form.js';
import {
  doubleFinalConsonant,
  endsInLongConsonant,
  endsInVowel,
  finalConsonant,
  harmonise,
} from '../sounds.js';
import { caseNamed } from './cases.js';
import { append, lastPartOf, lengthened, rewriteEnd } from './endings.js';

// Every plural and possessed form lowers: asztalt, but asztalokat and asztalomat.
const LOWERED_ACCUSATIVE = ['at', 'et'];
// A final a or e stays short before these: almában, but almaként and órakor.
const KEEP_SHORT = ['formal', 'temporal', 'modal'];

/** How a form ends when it is spoken. */
export const soundAtEnd = (nominal, form) => lastPartOf(form)?.text ?? nominal.sound;

/** The v of -val and -vá copies a final consonant: kézzel, busszal, tollal. */
export const assimilates = (sound, caseId) =>
  (caseId === 'instrumental' || caseId === 'translative') && !endsInVowel(sound);

export function endingsAfter(sound, caseId) {
  if (caseId === 'accusative' && !endsInVowel(sound)) return LOWERED_ACCUSATIVE;
  if (caseId === 'superessive' && endsInVowel(sound)) return ['n'];
  return caseNamed(caseId).endings;
}

const hyphenated = (form) => rewriteEnd(form, (stem) => `${stem}-`, 'hyphen');

/** The form as it stands before an ending: almá-, EU-. */
export function beforeEnding(nominal, form, caseId) {
  if (nominal.hyphen && form.after.length === 0) return hyphenated(form);
  return KEEP_SHORT.includes(caseId) && /[ae]$/.test(soundAtEnd(nominal, form))
    ? form
    : lengthened(form);
}

/** A name keeps its spelling whole, so a third like letter follows a hyphen: Kiss-sel. */
const keepsSpelling = (nominal, form) => form.after.length === 0 && nominal.partOfSpeech === 'name';

function assimilated(nominal, form, vowelPart, meaning) {
  const sound = soundAtEnd(nominal, form);
  const consonant = finalConsonant(sound);
  const written = lastPartOf(form)?.text ?? form.stem;
  const copied = (base) => append(base, consonant + vowelPart, 'case', meaning, 'assimilation');
  if (nominal.hyphen && form.after.length === 0) return copied(hyphenated(form));
  // The ending spells a sound that the word spells otherwise: faxszal, Tóthtal.
  if (finalConsonant(written) !== consonant) return copied(form);
  if (endsInLongConsonant(written)) {
    return keepsSpelling(nominal, form)
      ? copied(hyphenated(form))
      : append(form, vowelPart, 'case', meaning, 'noTriple');
  }
  if (consonant.length === 1) return copied(form);
  // A long digraph is one letter, which the parts do not cut: bussz-al.
  return append(rewriteEnd(form, doubleFinalConsonant), vowelPart, 'case', meaning, 'assimilation');
}

/** The z of ez and az copies the ending's consonant: ebben, attól. */
const copyingZ = (form, ending) =>
  rewriteEnd(form, (stem) => stem.slice(0, -1) + ending[0], 'zAssimilation');

/** Adds a case by rule. A bare word's accusative and superessive are principal parts instead. */
export function addCase(nominal, form, caseId) {
  if (caseId === 'nominative') return form;
  const { meaning } = caseNamed(caseId);
  const sound = soundAtEnd(nominal, form);
  const ending = harmonise(endingsAfter(sound, caseId), form.harmony);
  if (assimilates(sound, caseId)) return assimilated(nominal, form, ending.slice(1), meaning);
  const base = beforeEnding(nominal, form, caseId);
  if (base.after.length > 0) return append(base, ending, 'case', meaning);
  if (nominal.facts.demonstrative && !endsInVowel(ending[0])) {
    return append(copyingZ(base, ending), ending, 'case', meaning);
  }
  if (!base.stem.endsWith(ending[0] + ending[0])) return append(base, ending, 'case', meaning);
  // No letter is written three times: orr + -ra is orra.
  return keepsSpelling(nominal, base)
    ? append(hyphenated(base), ending, 'case', meaning)
    : append(base, ending.slice(1), 'case', meaning, 'noTriple');
}

/** The forms of a case, with the second one that a few endings have. */
export function caseForms(nominal, form, caseId) {
  const usual = addCase(nominal, form, caseId);
  if (caseId === 'modal') return [usual, rewriteEnd(usual, (text) => text.slice(0, -2), null)];
  if (caseId === 'essive' && nominal.stemClass === 'dropping' && form.after.length === 0) {
    // jutalomul, jutalmul
    return [usual, because('dropping', { ...usual, stem: nominal.stem })];
  }
  const isSilent = nominal.facts.silentH && form.after.length === 0;
  if (!isSilent || !assimilates(nominal.sound, caseId)) return [usual];
  // The h may be said or not: méhhel, méhvel.
  const { endings, meaning } = caseNamed(caseId);
  return [
    usual,
    because('silentH', append(form, harmonise(endings, form.harmony), 'case', meaning)),
  ];
}
