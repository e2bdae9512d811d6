import { formFrom, isShown, textOf, tolerated } from '../form.js';
import { beforeEnding, caseForms } from './caseEndings.js';
import { caseNamed } from './cases.js';
import { isBare } from './cells.js';
import { gradedForms } from './degrees.js';
import { append, fromEach } from './endings.js';
import { harmoniesOf } from './nominal.js';
import { possessedForms } from './possessives.js';
import { isPrincipalPart, principalPart, writtenPart } from './principalParts.js';
import { isInUse } from './usage.js';

const NONE = [];

const POSSESSEES = {
  sg: ['é', 'the one belonging to'],
  pl: ['éi', 'the ones belonging to'],
};

// These go on the stem or nowhere: there is no ~~házaimanként~~.
const ON_STEM_ONLY = ['distributive', 'recurring', 'sociative', 'adverb'];

const isGradable = (nominal) =>
  (nominal.partOfSpeech === 'adjective' || nominal.facts.comparative !== undefined) &&
  writtenPart(nominal, 'comparative', nominal.harmony) !== '';

const hasAdverb = ({ partOfSpeech, facts }) => partOfSpeech === 'adjective' || !!facts.adverb;

/** The word itself, its plural or a possessed form. */
function numberedForms(nominal, { number, owner }) {
  if (owner) return possessedForms(nominal, number, owner);
  if (number === 'pl') return principalPart(nominal, 'plural', 'plural', 'more than one');
  return harmoniesOf(nominal).map((harmony) => formFrom(nominal.lemma, harmony, null));
}

/** What the case ending is added to. The endings stack in this order: szüle-i-m-é-hez. */
export function basesOf(nominal, cell) {
  const adding = (text, role, meaning) => (form) =>
    append(beforeEnding(nominal, form), text, role, meaning);
  let forms = numberedForms(nominal, cell);
  if (cell.family) forms = forms.map(adding('ék', 'family', 'and family, and company'));
  if (cell.possessee) {
    const [text, meaning] = POSSESSEES[cell.possessee];
    forms = forms.map(adding(text, 'possessee', meaning));
  }
  return forms;
}

/** Whether the cell's ending varies from word to word, and so is no matter of `addCase`. */
export const isOnStem = (nominal, cell) =>
  isBare(cell) && (isPrincipalPart(cell.case) || nominal.facts[cell.case] !== undefined);

function plainForms(nominal, cell) {
  if (cell.case === 'adverb' && !hasAdverb(nominal)) return NONE;
  if (isOnStem(nominal, cell)) {
    return principalPart(nominal, cell.case, 'case', caseNamed(cell.case).meaning);
  }
  if (ON_STEM_ONLY.includes(cell.case) || (cell.family && cell.number === 'pl')) return NONE;
  return fromEach(basesOf(nominal, cell), (base) => caseForms(nominal, base, cell.case));
}

const tabledForms = (table, cell) =>
  table
    .filter(
      (row) =>
        isBare(cell) &&
        !cell.degree &&
        row.cell?.case === cell.case &&
        row.cell?.person === cell.person,
    )
    .map(({ form }) => form);

/** What the rules and the word's facts give, whether or not anyone uses it. */
export function builtForms(nominal, cell) {
  const { facts } = nominal;
  if (facts.onlyCases && (!isBare(cell) || !facts.onlyCases.includes(cell.case))) return NONE;
  if (facts.ownedOnly && !cell.owner) return NONE;
  if (cell.degree) return isGradable(nominal) ? gradedForms(nominal, cell, plainForms) : NONE;
  if (facts.singularOnly && (cell.number === 'pl' || cell.owner)) return NONE;
  if (facts.unowned && cell.owner) return NONE;
  return plainForms(nominal, cell);
}

/** Every form of a cell, the one to learn first and tolerated ones too. A text may come twice. */
export function allNounForms(nominal, cell) {
  if (nominal.facts.table) return tabledForms(nominal.facts.table, cell);
  const forms = builtForms(nominal, cell);
  return forms.length === 0 || isInUse(nominal, cell) ? forms : forms.map(tolerated);
}

/** The forms that a table shows in a cell, the one to learn first. */
export function decline(nominal, cell) {
  const forms = allNounForms(nominal, cell).filter(isShown);
  if (forms.length < 2) return forms;
  const seen = new Set();
  return forms.filter((form) => !seen.has(textOf(form)) && seen.add(textOf(form)));
}

/** The same as text. */
export const nounForms = (nominal, cell) => decline(nominal, cell).map(textOf);
