import { BY_RULE_MARK, describeCell } from '../../src/grammar/verbs/index.js';
import { verbGloss } from '../../src/learning/dictionary/glosses.js';
import { searchVerbs } from '../../src/learning/dictionary/verbSearch.js';
import { cellColumns } from './cellColumns.js';
import { InputError } from './InputError.js';

/** Neither a guess from the word's shape nor a verb that it merely begins. */
const WHOLE_ONLY = { wholeOnly: true };

function matchesFor(input, options) {
  const { problem, matches } = searchVerbs(input, options);
  if (problem) throw new InputError(problem);
  return matches;
}

const formsIn = (match) => [match, ...match.otherForms];

/** lemma, tense, object, person */
export function rows(input) {
  const table = [];
  for (const match of matchesFor(input, WHOLE_ONLY)) {
    if (match.cells.length === 0) table.push([match.verb.id, ...cellColumns({})]);
    for (const { cells } of formsIn(match)) {
      for (const cell of cells) table.push([match.verb.id, ...cellColumns(cell)]);
    }
  }
  return table;
}

function lineFor(match) {
  const { verb } = match;
  const readings = formsIn(match).map(
    ({ form, cells }) => cells.length > 0 && `${form}: ${cells.map(describeCell).join(' | ')}`,
  );
  const facts = [verbGloss(verb), ...readings, verb.byRule && BY_RULE_MARK];
  return `  ${[verb.id, ...facts.filter(Boolean)].join('  ·  ')}`;
}

export function describe(input) {
  const whole = matchesFor(input, WHOLE_ONLY);
  const shown = whole.length > 0 ? whole : matchesFor(input);
  return [input, ...(shown.length > 0 ? shown.map(lineFor) : ['  No verb found.'])].join('\n');
}
