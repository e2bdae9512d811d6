// How each cell is made, told to a beginner in marked text.

import { harmonise } from '../sounds.js';
import { ONE_WORD_CELLS, PRONOUNS } from './cells.js';
import { affix } from './notes.js';

const OBJECTS = {
  indefinite: 'with no definite object',
  definite: 'with a definite object',
  you: 'when the object is "you"',
};

function subjectOf({ object, person }) {
  const who = `For *${PRONOUNS[person]}*`;
  return object ? `${who}, ${OBJECTS[object]},` : `${who},`;
}

function plainEnding({ cell, form, word }) {
  const who = subjectOf(cell);
  if (!form.ending) return `${who} no ending is added: ${word}.`;
  if (cell.tense !== 'present' || !form.rules.includes('assimilation')) {
    return `${who} the ending is ${affix(form.ending)}: ${word}.`;
  }
  const ending = harmonise(form.choices, form.harmony);
  return `${who} the ending is ${affix(ending)}, whose **j** changes here: ${word}.`;
}

/** For a word that a verb makes, from what it says. */
const wordNote = (says, pageId = 'participles') => [
  pageId,
  ({ form, word }) => `${affix(form.link + form.mark + form.ending)} ${says}: ${word}.`,
];

function future(context) {
  const { word, form } = context;
  const auxiliary = [...form.before, ...form.after].find((part) => part.role === 'ending');
  return auxiliary
    ? `The future is the infinitive with *fog*, which takes the ending. ${subjectOf(context.cell)} that is *fog${auxiliary.text}*: ${word}.`
    : `The future of this verb is made with *lesz*, not *fog*: ${word}.`;
}

/** Tense → [reference page, how the cell is made]. */
const TENSE_NOTES = {
  present: ['verbs-present', plainEnding],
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
  presentParticiple: wordNote('says who or what does it, like English "-ing" and "-er"'),
  pastParticiple: wordNote('makes an adjective for what has been done or has happened'),
  futureParticiple: wordNote('makes an adjective for what is to be done'),
  adverbialParticiple: wordNote('says in what state something is, or how something is done'),
  possible: wordNote('says that it can be done, like English "-able"'),
  impossible: wordNote('says that it cannot be done'),
  undone: wordNote('says that it has not been done', 'word-building'),
  verbalNoun: wordNote('makes a noun for the action', 'word-building'),
};

export const tensePageId = (tense) => TENSE_NOTES[tense]?.[0];

// These notes name the ending themselves.
const ABOUT_THE_ENDING = ['ik', 'ikWithM', 'ikWithK', 'ikLiterary', 'sibilantL', 'shortCommand'];

export function tenseRule(context) {
  const { form, cell } = context;
  // What is learnt by heart has no ending to tell of, but volna and a participle still have a use.
  const isListed =
    form.rules.includes('irregularForm') &&
    cell.object &&
    ONE_WORD_CELLS.some(({ tense }) => tense === cell.tense);
  if (isListed || form.rules.some((rule) => ABOUT_THE_ENDING.includes(rule))) return [];
  const [page, note] = TENSE_NOTES[cell.tense];
  const pageId = cell.tense === 'present' && cell.object !== 'indefinite' ? 'verbs-definite' : page;
  return [{ id: cell.tense, note: note(context), pageId }];
}
