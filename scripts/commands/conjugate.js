import { readQuery } from '../../src/grammar/search/query.js';
import { looksLikeWord } from '../../src/grammar/verbs/guess.js';
import {
  ALL_CELLS,
  badgesOf,
  BY_RULE_MARK,
  cellsOf,
  formsOf,
  guessVerb,
  PERSONS,
  potentialOf,
  PRONOUNS,
  tableForms,
  TENSE_NAMES,
  TENSES,
} from '../../src/grammar/verbs/index.js';
import { derivedVerb } from '../../src/grammar/verbs/derived.js';
import { verbGloss } from '../../src/learning/dictionary/glosses.js';
import { cellColumns, matchesFor } from './find.js';
import { InputError } from './InputError.js';

// The tenses of an answer key, and the future.
const TSV_TENSES = ['present', 'past', 'conditional', 'future', 'imperative', 'infinitive'];
const TSV_CELLS = ALL_CELLS.filter((cell) => TSV_TENSES.includes(cell.tense));

/**
 * The verb that the input names: a dictionary form, or else an exact form of a known verb (olvasni,
 * írd meg), or else a guess. A word in -ik is always taken for a dictionary form.
 */
export function verbNamed(input, { byRule } = {}) {
  const { text, problem } = readQuery(input);
  if (problem) throw new InputError(problem);
  const verb = !byRule && (derivedVerb(text) ?? (!text.endsWith('ik') && verbBehind(text)));
  if (verb) return verb;
  if (!looksLikeWord(text)) throw new InputError('That does not look like a Hungarian verb.');
  return guessVerb(text);
}

function verbBehind(text) {
  const spells = ({ verb, form, via, isPartial }) =>
    !isPartial && via !== 'english' && (form === text || verb.stem === text || text.includes(' '));
  return matchesFor(text).find(spells)?.verb;
}

/** tense, object, person, form */
export function rows(input, options) {
  const verb = verbNamed(input, options);
  const table = [];
  for (const cell of TSV_CELLS) {
    const [tense, object, person] = cellColumns(cell);
    for (const form of formsOf(verb, cell)) table.push([tense, object, person, form]);
  }
  return table;
}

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

const OBJECT_NOTES = { none: 'Takes no object.', rare: 'Rarely takes an object.' };

export function describe(input, options) {
  const verb = verbNamed(input, options);
  const potential = potentialOf(verb);
  const heading = [
    [verb.id, verbGloss(verb)].filter(Boolean).join(': '),
    badgesOf(verb).join(', '),
    verb.byRule && BY_RULE_MARK,
    OBJECT_NOTES[verb.transitivity],
    verb.note?.replaceAll('*', ''),
  ];
  return [
    ...heading.filter(Boolean),
    ...TENSES.flatMap((tense) => tableOf(verb, tense)),
    ...(potential ? ['', `can, may: ${potential.id}`] : []),
  ].join('\n');
}
