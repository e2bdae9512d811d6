import { BY_RULE_MARK, describeCell } from '../../src/grammar/verbs/index.js';
import { verbGloss } from '../../src/learning/dictionary/glosses.js';
import { searchVerbs } from '../../src/learning/dictionary/verbSearch.js';
import { InputError } from './InputError.js';

const NO_CELL = { tense: null, object: null, person: null };

export const cellColumns = ({ tense, object, person }) => [
  tense ?? '-',
  object ?? '-',
  person ?? '-',
];

export function matchesFor(input) {
  const { problem, matches } = searchVerbs(input);
  if (problem) throw new InputError(problem);
  return matches;
}

/** Whole matches only: neither a guess from the word's shape nor a verb that it merely begins. */
export const isAnalysis = ({ via, isPartial }) => via !== 'guess' && !isPartial;

const formsIn = (match) => [match, ...match.otherForms];

/** lemma, tense, object, person */
export const rows = (input) =>
  matchesFor(input)
    .filter(isAnalysis)
    .flatMap((match) => {
      const cells = formsIn(match).flatMap((each) => each.cells);
      return (cells.length > 0 ? cells : [NO_CELL]).map((cell) => [
        match.verb.id,
        ...cellColumns(cell),
      ]);
    });

function lineFor(match) {
  const { verb } = match;
  const readings = formsIn(match).map(
    ({ form, cells }) => cells.length > 0 && `${form}: ${cells.map(describeCell).join(' | ')}`,
  );
  const facts = [verbGloss(verb), ...readings, verb.byRule && BY_RULE_MARK];
  return `  ${[verb.id, ...facts.filter(Boolean)].join('  ·  ')}`;
}

export function describe(input) {
  const matches = matchesFor(input);
  const shown = matches.some(isAnalysis) ? matches.filter(isAnalysis) : matches;
  return [input, ...(shown.length > 0 ? shown.map(lineFor) : ['  No verb found.'])].join('\n');
}
