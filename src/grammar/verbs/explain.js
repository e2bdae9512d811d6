// A cell's forms with their parts and rules, all read from the forms as they were built.

import { harmonise, harmonyOf } from '../sounds.js';
import { PRONOUNS } from './cells.js';
import { shownForms } from './conjugate.js';
import { partsOf, textOf } from '../form.js';
import { affix, COMMONPLACE, LABELLING, noteOn, plainStemOf } from './notes.js';

const OBJECTS = {
  indefinite: 'with no definite object',
  definite: 'with a definite object',
  you: 'when the object is "you"',
};

const HARMONY_NAMES = { back: 'back-vowel', front: 'front-vowel', rounded: 'rounded' };

function subjectOf({ object, person }) {
  const who = `For *${PRONOUNS[person]}*`;
  return object ? `${who}, ${OBJECTS[object]},` : `${who},`;
}

const endingOf = ({ cell, form }) =>
  `${subjectOf(cell)} ${form.ending ? `the ending is ${affix(form.ending)}` : 'no ending is added'}`;

const plainEnding = (context) => `${endingOf(context)}: ${context.word}.`;

function future(context) {
  const { word, form } = context;
  const auxiliary = [...form.before, ...form.after].find((part) => part.role === 'ending');
  return auxiliary
    ? `The future is the infinitive with *fog*, which takes the ending. ${subjectOf(context.cell)} that is *fog${auxiliary.text}*: ${word}.`
    : `The future of this verb is made with *lesz*, not *fog*: ${word}.`;
}

/** Tense → [reference page, how the cell is made]. */
const TENSE_NOTES = {
  present: [null, plainEnding],
  past: ['verbs-past', plainEnding],
  conditional: [
    'verbs-conditional',
    (context) =>
      context.form.mark === 'né' && context.form.harmony === 'back'
        ? `This conditional ends in *-nék* even after back vowels: ${context.word}.`
        : `The conditional is marked by ${affix(context.form.mark)}. ${plainEnding(context)}`,
  ],
  pastConditional: [
    'verbs-conditional',
    ({ word }) => `"Would have" is the past tense with *volna*, which never changes: ${word}.`,
  ],
  future: ['verbs-future', future],
  imperative: ['verbs-imperative', plainEnding],
  infinitive: ['verbs-infinitive', ({ word }) => `The infinitive ends in *-ni*: ${word}.`],
  personalInfinitive: [
    'verbs-infinitive',
    (context) =>
      `After words such as *kell*, the infinitive shows who acts. ${plainEnding(context)}`,
  ],
};

// These notes name the ending themselves.
const ABOUT_THE_ENDING = ['ik', 'ikWithM', 'ikWithK', 'ikLiterary', 'sibilantL', 'shortCommand'];

function tenseRule(context) {
  const { form, cell } = context;
  const isListed = form.rules.includes('irregularForm') && cell.tense !== 'future';
  if (isListed || form.rules.some((rule) => ABOUT_THE_ENDING.includes(rule))) return [];
  const [page, note] = TENSE_NOTES[cell.tense];
  const pageId = page ?? (cell.object === 'indefinite' ? 'verbs-present' : 'verbs-definite');
  return [{ id: cell.tense, note: note(context), pageId }];
}

function harmonyRule({ form, base }) {
  const { choices, harmony } = form;
  const chosen = choices && harmonise(choices, harmony);
  // An assimilated ending (olvas·sa) is no longer the variant that harmony chose.
  if (!choices || ![form.ending, form.mark, form.link].includes(chosen)) return [];
  const others = choices.filter((variant) => variant !== chosen).map((variant) => `**${variant}**`);
  const choice = `so the form has **${chosen}**, not ${others.join(' or ')}.`;
  const rule = (id, note) => [{ id, note, pageId: 'harmony' }];
  if (harmony === 'back' && harmonyOf(base.stem) === 'back' && harmonyOf(form.stem) !== 'back') {
    return rule('harmony', `The dropped vowel of **${base.stem}** still counts as back, ${choice}`);
  }
  if (harmony === 'back' && harmonyOf(base.stem) !== 'back') {
    return rule(
      'backException',
      `**${base.stem}** has no back vowel but counts as back, ${choice}`,
    );
  }
  if (form.link === 'e' && base.harmony === 'rounded') {
    const reason =
      choices.length === 3
        ? 'The linking **e** ends the rounding'
        : `**${base.stem}** has front vowels`;
    return rule('harmony', `${reason}, ${choice}`);
  }
  const stem = form.rules.includes('irregularStem') ? form.stem : plainStemOf(form, base);
  return rule('harmony', `**${stem}** is a ${HARMONY_NAMES[harmony]} stem, ${choice}`);
}

function rulesOf(form, verb, cell) {
  const context = { word: `*${textOf(form)}*`, form, verb, base: verb.inflection, cell };
  const applied = [...form.rules].reverse().flatMap((rule) => noteOn(rule, context));
  const isCommonplace = ({ id }) => COMMONPLACE.includes(id);
  const isLabelling = ({ id }) => LABELLING.includes(id);
  const harmony = harmonyRule(context);
  return [
    ...applied.filter(isLabelling),
    ...applied.filter((rule) => !isLabelling(rule) && !isCommonplace(rule)),
    ...harmony.filter(({ id }) => id === 'backException'),
    ...tenseRule(context),
    ...harmony.filter(({ id }) => id === 'harmony'),
    ...applied.filter(isCommonplace),
  ];
}

/** [{ text, label, parts, rules }] for the shown forms; the most particular rule comes first. */
export const explain = (verb, cell) =>
  shownForms(verb, cell).map((form) => ({
    text: textOf(form),
    label: form.label,
    parts: partsOf(form),
    rules: rulesOf(form, verb, cell),
  }));

/** The same without a prefixed verb's one-word commands, which make sense only after hogy. */
export const tableForms = (verb, cell) =>
  explain(verb, cell).filter(({ label }) => !label?.includes('one word'));
