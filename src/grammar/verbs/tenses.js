// The one-word forms of a verb without its prefix. Here a verb is its class.

import {
  add,
  because,
  formFrom,
  labelled,
  mapped,
  parseForm,
  TOLERATED,
  tolerated,
} from '../form.js';
import { harmonise, isVowel } from '../sounds.js';
import { cellKey } from './cells.js';
import {
  CONDITIONAL,
  CONDITIONAL_IK,
  DATED_CONDITIONAL_1PL,
  IMPERATIVE,
  IMPERATIVE_IK,
  INFINITIVE_NI,
  PAST,
  PERSONAL_INFINITIVE,
  PRESENT,
  PRESENT_IK,
  PRESENT_L,
} from './endings.js';
import { WORD_RULES } from './participles.js';
import { imperativeStems, pastStems, presentStems, stemsBeforeN } from './principalParts.js';
import { addShortD, assimilateEnding, avoidThreeLs, endsInSibilant } from './soundRules.js';
import { ended, stemsBefore } from './stems.js';

const N = ['n'];

const allBecause = (rule, forms, label) => mapped(forms, (form) => because(rule, form, label));

/** The first sound of a present ending chooses the stem. */
function presentWith(ending, verb) {
  const stems = presentStems(verb);
  const letter = harmonise(ending, verb.harmony)[0];
  if (isVowel(letter)) return ended(stems.beforeVowel, ending);
  if (letter !== 'j') return mapped(ended(stemsBefore(letter, stems), ending), avoidThreeLs);
  const assimilates = (form) => verb.isSibilant && endsInSibilant(form.stem);
  return mapped(ended(stems.full, ending), (form) =>
    assimilates(form) ? assimilateEnding(form) : form,
  );
}

/** By the verb's `firstPerson`: (forms in -m, forms in -k) → the forms for én. */
const IK_FIRST_PERSON = {
  // dolgozom, and informally dolgozok
  m: (m, k) => [...allBecause('ikWithM', m), ...allBecause('ikInformalK', k, 'informal')],
  // hajlok, and in writing hajlom
  either: (m, k) => [...allBecause('ikWithK', k), ...allBecause('ikLiterary', m, 'literary')],
  // születek
  k: (m, k) => [...allBecause('ikWithK', k), ...mapped(m, tolerated)],
};

const firstPersonOfIkVerb = (verb) =>
  IK_FIRST_PERSON[verb.firstPerson](
    presentWith(PRESENT_IK['1sg'], verb),
    presentWith(PRESENT.indefinite['1sg'], verb),
  );

/** olvasol, kérsz; lakol for laksz is dated. */
function secondPerson(verb) {
  if (verb.isSibilant) return allBecause('sibilantL', presentWith(PRESENT_L, verb));
  const withSz = presentWith(PRESENT.indefinite['2sg'], verb);
  return verb.isIk ? [...withSz, ...mapped(presentWith(PRESENT_L, verb), tolerated)] : withSz;
}

/** lakik; and zongoráz, which older books have for zongorázik. */
function thirdPersonOfIkVerb(verb) {
  const forms = allBecause('ik', presentWith(PRESENT_IK['3sg'], verb));
  return verb.mayLoseIk ? [...forms, tolerated(formFrom(verb.stem, verb.harmony))] : forms;
}

function present(verb, { object, person }) {
  if (object === 'indefinite') {
    if (person === '1sg' && verb.isIk) return firstPersonOfIkVerb(verb);
    if (person === '2sg') return secondPerson(verb);
    if (person === '3sg' && verb.isIk) return thirdPersonOfIkVerb(verb);
    if (person === '3sg') return [formFrom(verb.lemma, verb.harmony)];
  }
  const forms = presentWith(PRESENT[object][person], verb);
  return object === 'definite' && verb.dropping === 'withObject' ? forms.reverse() : forms;
}

function past(verb, { object, person }) {
  const { third, others } = pastStems(verb);
  const isBare = object === 'indefinite' && person === '3sg';
  return isBare ? third : ended(others, PAST[object][person]);
}

/** laknám, lakjék: still written, by those verbs that also say lakom. */
const literary = (forms, verb) =>
  allBecause('ikLiterary', forms, verb.firstPerson === 'm' ? 'literary' : TOLERATED);

const hasIkEnding = (verb, { object, person }) =>
  verb.isIk && object === 'indefinite' && (person === '1sg' || person === '3sg');

const conditionalWith = ({ mark, ending }, verb) =>
  mapped(stemsBeforeN(verb), (form) => add(add(form, 'mark', mark), 'ending', ending));

function conditional(verb, cell) {
  const { object, person } = cell;
  const forms = conditionalWith(CONDITIONAL[object][person], verb);
  if (hasIkEnding(verb, cell)) {
    const older = conditionalWith(CONDITIONAL_IK[person], verb);
    // Today laknék is heard only as "I would live", so it is not shown for ő.
    return [...forms, ...(person === '3sg' ? mapped(older, tolerated) : literary(older, verb))];
  }
  if (object !== 'definite' || person !== '1pl') return forms;
  return [...forms, ...mapped(conditionalWith(DATED_CONDITIONAL_1PL, verb), tolerated)];
}

function imperative(verb, cell) {
  const { object, person } = cell;
  const stems = imperativeStems(verb);
  const forms = ended(stems, IMPERATIVE[object][person]);
  if (hasIkEnding(verb, cell)) {
    return [...forms, ...literary(ended(stems, IMPERATIVE_IK[person]), verb)];
  }
  if (person !== '2sg') return forms;
  const short = object === 'definite' ? mapped(stems, addShortD) : stems;
  return [...short, ...allBecause('longCommand', forms, 'long')];
}

const infinitive = (verb) => ended(stemsBeforeN(verb), INFINITIVE_NI);

const personalInfinitive = (verb, { person }) =>
  mapped(stemsBeforeN(verb), (form) =>
    add(add(form, 'mark', N), 'ending', PERSONAL_INFINITIVE[person]),
  );

const TENSE_RULES = {
  present,
  past,
  conditional,
  imperative,
  infinitive,
  personalInfinitive,
  ...WORD_RULES,
};

const regularForms = (verb, cell) => TENSE_RULES[cell.tense](verb, cell);

/** The forms that the verb lists for this cell, if it does. "…" stands for the regular ones. */
export function listedForms(verb, cell) {
  return verb.forms?.[cellKey(cell)]?.flatMap((written) => {
    if (!written.startsWith('…')) return parseForm(written, verb.harmony, 'irregularForm');
    const { label } = parseForm(written);
    return mapped(regularForms(verb, cell), (form) => labelled(label, form));
  });
}

export const inflect = (verb, cell) => listedForms(verb, cell) ?? regularForms(verb, cell);
