import { textOf } from '../../src/grammar/form.js';
import { shownForms, standsAlone } from '../../src/grammar/verbs/conjugate.js';
import {
  badgesOf,
  BY_RULE_MARK,
  cellsOf,
  describeCell,
  formsOf,
  objectNote,
  PERSONS,
  potentialOf,
  PRONOUNS,
  TENSE_NAMES,
  TENSES,
  WORD_CELLS,
} from '../../src/grammar/verbs/index.js';
import { verbGloss } from '../../src/learning/dictionary/glosses.js';
import { aligned, unmarked } from './plainText.js';
import { verbNamed } from './verbNamed.js';

const cellText = (verb, cell) =>
  shownForms(verb, cell)
    .filter(standsAlone)
    .map((form) => textOf(form) + (form.label ? ` (${form.label})` : ''))
    .join(', ') || '–';

function tableOf(verb, tense) {
  const cells = cellsOf(tense).filter((cell) => formsOf(verb, cell).length > 0);
  if (cells.length === 0) return [];
  if (tense === 'infinitive') return ['', `infinitive: ${cellText(verb, cells[0])}`];
  const objects = [...new Set(cells.map((cell) => cell.object))].filter((each) => each !== 'you');
  const you = cells.find((cell) => cell.object === 'you');
  const body = PERSONS.map((person) => [
    `  ${PRONOUNS[person]}`,
    ...objects.map((object) => cellText(verb, { tense, object, person })),
  ]);
  const heading = [TENSE_NAMES[tense], ...objects.filter(Boolean)];
  return [
    '',
    ...aligned([heading, ...body, ...(you ? [['  én → téged', cellText(verb, you)]] : [])], 3),
  ];
}

function wordsOf(verb) {
  const cells = WORD_CELLS.filter((cell) => formsOf(verb, cell).length > 0);
  const lines = cells.map((cell) => `${describeCell(cell)}: ${cellText(verb, cell)}`);
  return lines.length > 0 ? ['', ...lines] : [];
}

export function describe(input, options) {
  const verb = verbNamed(input, options);
  const potential = potentialOf(verb);
  const heading = [
    [verb.id, verbGloss(verb)].filter(Boolean).join(': '),
    badgesOf(verb).join(', '),
    verb.byRule && BY_RULE_MARK,
    unmarked(objectNote(verb)),
    unmarked(verb.note),
  ];
  return [
    ...heading.filter(Boolean),
    ...TENSES.flatMap((tense) => tableOf(verb, tense)),
    ...wordsOf(verb),
    ...(potential ? ['', `can, may: ${potential.id}`] : []),
  ].join('\n');
}
