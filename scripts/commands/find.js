import { BY_RULE_MARK } from '../../src/grammar/verbs/index.js';
import { isByRule, isExact } from '../../src/learning/search/matches.js';
import { formsIn, meaningOf } from '../../src/learning/search/wording.js';
import { cellColumns } from './cellColumns.js';
import { matchesFor } from './matchesFor.js';

/** Neither a guess from the word's shape nor a verb that it merely begins. */
const WHOLE_ONLY = { verbs: 'only', wholeOnly: true };

/** lemma, tense, object, person. A verb's exact spelling hides its others. */
export function rows(input) {
  const table = [];
  for (const match of matchesFor(input, WHOLE_ONLY)) {
    const { lemma, readings } = match;
    if (readings.length === 0) table.push([lemma, ...cellColumns({})]);
    for (const reading of readings) {
      if (reading.isExact || !isExact(match)) table.push([lemma, ...cellColumns(reading.cell)]);
    }
  }
  return table;
}

function lineFor(match) {
  const forms = formsIn(match).map(({ text, description }) => `${text}: ${description}`);
  const facts = [meaningOf(match), ...forms, isByRule(match) && BY_RULE_MARK];
  return `  ${[match.lemma, ...facts.filter(Boolean)].join('  ·  ')}`;
}

export function describe(input) {
  const whole = matchesFor(input, WHOLE_ONLY);
  const shown = whole.length > 0 ? whole : matchesFor(input, { verbs: 'only' });
  return [input, ...(shown.length > 0 ? shown.map(lineFor) : ['  No verb found.'])].join('\n');
}
