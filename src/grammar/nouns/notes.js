import {
  decidingVowel,
  finalConsonant,
  endsInLongConsonant,
  harmonise,
  harmonyOf,
  vowelsOf,
} from '../sounds.js';
import { assimilates, endingsAfter } from './caseEndings.js';
import { caseNamed } from './cases.js';
import { OWNER_WORDS } from './cells.js';
import { basesOf, isBare, isStored, nounForms } from './decline.js';
import { changesStem, harmonyOfWord, lengthen, splitEnding } from './stems.js';

const STEM_CHANGES = {
  shortening: 'shortens its vowel',
  dropping: 'drops its last vowel',
  'v-stem': 'changes to a stem in **v**',
};

// nyugdíj is back because díj is, not because of its u.
const ENDS_IN_BACK_EXCEPTION = /.(?:díj|híd|cél)$/;

function lengtheningNote(word, caseId) {
  if (lengthen(word) === word || caseId === 'nominative') return null;
  const change =
    caseId === 'formal' ? 'stays short here' : `lengthens to **${lengthen(word).slice(-1)}**`;
  return `The final **${word.slice(-1)}** of *${word}* ${change}.`;
}

/** What the stem does before the ending that follows it directly. */
function stemNote({ lemma, stemClass }, { stem, ending }) {
  if (stemClass === 'lengthening') return lengtheningNote(lemma);
  if (stem !== lemma) return `*${lemma}* ${STEM_CHANGES[stemClass]}: **${stem}-**.`;
  const isLowered = stemClass === 'lowering' && /^[ae][kmdt]/.test(ending);
  return isLowered ? `*${lemma}* is a lowering stem, which links with **${ending[0]}**.` : null;
}

const keptStemNote = (noun) =>
  changesStem(noun) ? `*${noun.lemma}* keeps its full stem before this ending.` : null;

function harmonyReason(noun, word, endings) {
  const harmony = harmonyOfWord(noun, word);
  const lowerCase = word.toLowerCase();
  const vowels = vowelsOf(lowerCase);
  const last = vowels[vowels.length - 1];
  const deciding = decidingVowel(lowerCase);
  if (harmony !== harmonyOf(lowerCase)) {
    return harmony === 'back'
      ? `*${word}* is an exception that takes back endings`
      : `*${word}* is a compound whose last part is front`;
  }
  if (ENDS_IN_BACK_EXCEPTION.test(word)) {
    return `*${word}* is a compound whose last part takes back endings`;
  }
  if (harmony === 'back') {
    return deciding === last
      ? `The last vowel of *${word}* is the back **${last}**`
      : `In *${word}* the **${last}** is neutral and the back **${deciding}** decides`;
  }
  if (endings.length === 3) {
    const shape = harmony === 'rounded' ? 'rounded' : 'front, unrounded';
    return `The last vowel of *${word}* is the ${shape} **${last}**`;
  }
  return vowels.some((vowel) => harmonyOf(vowel) === 'back')
    ? `In *${word}* the front **${deciding}** comes later and decides`
    : `*${word}* has only front vowels`;
}

function assimilationNote(word, form) {
  const consonant = finalConsonant(word);
  return endsInLongConsonant(word)
    ? `Its **v** is lost after the long **${consonant[0]}${consonant}**: *${form}*.`
    : `Its **v** copies the final **${consonant}**: *${form}*.`;
}

function caseNote(noun, word, caseId, form) {
  const name = `the ${caseId} (${caseNamed(caseId).meaning})`;
  const endings = endingsAfter(word, caseId);
  const ending = `*-${harmonise(endings, harmonyOfWord(noun, word))}*`;
  if (endings.length === 1) {
    const when = ['accusative', 'superessive'].includes(caseId) ? 'After a vowel' : 'On any noun';
    return `${when}, ${name} is ${ending}: *${form}*.`;
  }
  const rule = `${harmonyReason(noun, word, endings)}, so ${name} is ${ending}`;
  if (assimilates(word, caseId)) return `${rule}. ${assimilationNote(word, form)}`;
  return `${rule}: *${form}*.`;
}

function accusativeNote({ stem, ending }) {
  const link = ending === 't' ? 'needs no linking vowel' : `is linked by **${ending[0]}**`;
  return `Here the accusative *-t* ${link}: *${stem}${ending}*.`;
}

function storedCaseNotes(noun, caseId, form) {
  const parts = splitEnding(noun, form);
  if (caseId === 'accusative') return [stemNote(noun, parts), accusativeNote(parts)];
  const stem = stemNote(noun, parts) ?? keptStemNote(noun);
  // tavon and tükrön: the ending follows the changed stem, which is no word on its own.
  if (parts.stem !== lengthen(noun.lemma)) {
    return [stem, `The superessive (on) adds *-${parts.ending}*: *${form}*.`];
  }
  return [stem, caseNote(noun, noun.lemma, caseId, form)];
}

function baseNotes(noun, { number, owner }, base) {
  const things = number === 'pl' ? 'several things' : 'one thing';
  const meaning = owner ? `“${OWNER_WORDS[owner]}” with ${things}` : 'the plural';
  const parts = splitEnding(noun, base);
  if (!parts) return [`*${noun.lemma}* has an irregular form for ${meaning}: *${base}*.`];
  return [stemNote(noun, parts), `The ending for ${meaning} is *-${parts.ending}*: *${base}*.`];
}

function notesOn(noun, cell) {
  const [form] = nounForms(noun, cell);
  if (isStored(cell)) return storedCaseNotes(noun, cell.case, form);
  const [base] = basesOf(noun, cell);
  if (cell.case === 'nominative') {
    return isBare(cell) ? [`The singular has no ending: *${form}*.`] : baseNotes(noun, cell, base);
  }
  return [
    ...(isBare(cell) ? [keptStemNote(noun)] : baseNotes(noun, cell, base)),
    lengtheningNote(base, cell.case),
    caseNote(noun, base, cell.case, form),
  ];
}

/** Marked text on how the form to learn in this cell is built, step by step. */
export const nounNote = (noun, cell) => notesOn(noun, cell).filter(Boolean).join(' ');
