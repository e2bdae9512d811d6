// A note walks along a form's own parts and rules, so it says only what the engine did.

import { formFrom, partsOf, textOf } from '../form.js';
import { finalConsonant, harmonise } from '../sounds.js';
import { assimilates, caseForms, endingsAfter, soundAtEnd } from './caseEndings.js';
import { caseNamed } from './cases.js';
import { isBare, OWNER_WORDS } from './cells.js';
import { basesOf, decline, isOnStem } from './decline.js';
import { stemAndEnding } from './endings.js';
import { harmonyReason } from './harmonyNote.js';
import { lengthen } from './stems.js';

const STEM_CHANGES = {
  shortening: 'shortens its vowel',
  dropping: 'drops its last vowel',
  'v-stem': 'changes to a stem in **v**',
};

const keptStemNote = (lemma) => `*${lemma}* keeps its full stem before this ending.`;

function lengtheningNote(word, form) {
  if (lengthen(word) === word || textOf(form).startsWith(`${word}-`)) return null;
  const change = textOf(form).startsWith(word)
    ? 'stays short here'
    : `lengthens to **${lengthen(word).slice(-1)}**`;
  return `The final **${word.slice(-1)}** of *${word}* ${change}.`;
}

/** What the stem does before the ending that follows it directly. */
function stemNote({ lemma, hyphen, stem, stemClass }, form) {
  if (hyphen) return `The end of *${lemma}* is not said as it is spelt, so a hyphen comes first.`;
  if (form.stem === `${lemma}-`) return `A hyphen keeps the spelling of *${lemma}* whole.`;
  if (form.rules.includes('irregular')) {
    return `*${lemma}* has an irregular stem here: **${form.stem}-**.`;
  }
  if (form.stem === stem) return `*${lemma}* ${STEM_CHANGES[stemClass]}: **${stem}-**.`;
  if (form.rules.includes('lowering') && /^[ae]/.test(form.after[0].text)) {
    return `*${lemma}* is a lowering stem, which links with **${form.after[0].text[0]}**.`;
  }
  return stem && form.stem === lemma ? keptStemNote(lemma) : lengtheningNote(lemma, form);
}

function assimilationNote(sound, form) {
  const consonant = finalConsonant(sound);
  if (form.rules.includes('silentH')) return 'Its **v** stays, as the **h** may be silent';
  return form.rules.includes('noTriple')
    ? `Its **v** is lost after the long **${consonant[0]}${consonant}**`
    : `Its **v** copies the final **${consonant}**`;
}

function joinNote(sound, caseId, form) {
  if (assimilates(sound, caseId)) return `. ${assimilationNote(sound, form)}`;
  if (form.rules.includes('zAssimilation')) return '. The **z** copies its first sound';
  return form.rules.includes('noTriple') ? '. No letter is written three times' : '';
}

const nameOf = (caseId) => `the ${caseId} (${caseNamed(caseId).meaning})`;

function caseNote(nominal, base, caseId, form) {
  const sound = soundAtEnd(nominal, base);
  const endings = endingsAfter(sound, caseId);
  const isShort = caseId === 'modal' && !textOf(form).endsWith('en');
  const ending = `*-${isShort ? 'képp' : harmonise(endings, base.harmony)}*`;
  const when = ['accusative', 'superessive'].includes(caseId) ? 'After a vowel' : 'On any word';
  const rule =
    endings.length === 1
      ? `${when}, ${nameOf(caseId)} is ${ending}`
      : `${harmonyReason(nominal, base, endings.length)}, so ${nameOf(caseId)} is ${ending}`;
  return `${rule}${joinNote(sound, caseId, form)}: *${textOf(form)}*.`;
}

function onStemNote(nominal, caseId, form) {
  const { ending } = stemAndEnding(form);
  if (caseId === 'accusative') {
    const link = ending === 't' ? 'needs no linking vowel' : `is linked by **${ending[0]}**`;
    return `Here the accusative *-t* ${link}: *${textOf(form)}*.`;
  }
  const base = formFrom(nominal.lemma, nominal.harmony, null);
  const byRule = harmonise(endingsAfter(nominal.sound, caseId), base.harmony);
  // tavon and tükrön: the ending follows the changed stem, which is no word on its own.
  return caseId === 'superessive' && ending === byRule && form.stem === lengthen(nominal.lemma)
    ? caseNote(nominal, base, caseId, form)
    : `Here ${nameOf(caseId)} adds *-${ending}*: *${textOf(form)}*.`;
}

function baseNote({ number, owner, family, possessee }, base) {
  if (family || possessee) return partsNote(base);
  const things = number === 'pl' ? 'several things' : 'one thing';
  const meaning = owner ? `“${OWNER_WORDS[owner]}” with ${things}` : 'the plural';
  return `The ending for ${meaning} is *-${stemAndEnding(base).ending}*: *${textOf(base)}*.`;
}

/** For a form that is no matter of one rule: each part with what it means. */
function partsNote(form) {
  const meanings = partsOf(form)
    .filter(({ meaning }) => meaning)
    .map(({ text, meaning }) => `**${text}** is “${meaning}”`);
  const steps =
    meanings.length > 0 ? `Here ${meanings.join(', and ')}` : 'This is a word of its own';
  return `${steps}: *${textOf(form)}*.`;
}

/** The base that this very form was built on, where a cell has several. */
function baseOf(nominal, cell, form) {
  const bases = basesOf(nominal, cell);
  const isUnder = (base) =>
    cell.case === 'nominative'
      ? textOf(base) === textOf(form)
      : caseForms(nominal, base, cell.case).some((each) => textOf(each) === textOf(form));
  return bases.find(isUnder);
}

function notesOn(nominal, cell, form) {
  if (nominal.facts.table) return [partsNote(form)];
  if (cell.degree) {
    const isChanged = form.stem !== nominal.lemma;
    return [isChanged && stemNote(nominal, { ...form, before: [] }), partsNote(form)];
  }
  if (isOnStem(nominal, cell))
    return [stemNote(nominal, form), onStemNote(nominal, cell.case, form)];
  const base = baseOf(nominal, cell, form);
  const baseNotes = isBare(cell) ? [] : [stemNote(nominal, base), baseNote(cell, base)];
  if (cell.case === 'nominative') {
    return isBare(cell) ? [`The singular has no ending: *${textOf(form)}*.`] : baseNotes;
  }
  return [
    ...baseNotes,
    isBare(cell) ? stemNote(nominal, form) : lengtheningNote(textOf(base), form),
    caseNote(nominal, base, cell.case, form),
  ];
}

/** Marked text on how a form of this cell is built, step by step: by default the one to learn. */
export const nounNote = (nominal, cell, form = decline(nominal, cell)[0]) =>
  notesOn(nominal, cell, form).filter(Boolean).join(' ');
