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
  tableForms,
  TENSE_NAMES,
  TENSES,
  WORD_CELLS,
} from '../../src/grammar/verbs/index.js';
import { verbGloss } from '../../src/learning/dictionary/glosses.js';
import { verbNamed } from './verbNamed.js';

const cellText = (verb, cell) =>
  tableForms(verb, cell)
    .map(({ text, label }) => (label ? `${text} (${label})` : text))
    .join(', ') || '–';

function aligned(table) {
  const width = (column) => Math.max(...table.map((row) => row[column]?.length ?? 0));
  return table.map((row) =>
    row
      .map((text, column) => text.padEnd(width(column)))
      .join('   ')
      .trimEnd(),
  );
}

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
    ...aligned([heading, ...body, ...(you ? [['  én → téged', cellText(verb, you)]] : [])]),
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
    objectNote(verb)?.replaceAll('*', ''),
    verb.note?.replaceAll('*', ''),
  ];
  return [
    ...heading.filter(Boolean),
    ...TENSES.flatMap((tense) => tableOf(verb, tense)),
    ...wordsOf(verb),
    ...(potential ? ['', `can, may: ${potential.id}`] : []),
  ].join('\n');
}
