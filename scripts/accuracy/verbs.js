import { withoutAccents } from '../../src/grammar/text.js';
import { cellKey } from '../../src/grammar/verbs/cells.js';
import { gapIn } from '../../src/grammar/verbs/gaps.js';
import { formsOf, guessVerb, verbFor } from '../../src/grammar/verbs/index.js';
import { search } from '../../src/learning/search/index.js';
import { measure } from './measure.js';

/** A key gives a prefixed command as one word. */
function shownFor(verb, { cell, accepted }) {
  const forms = formsOf(verb, cell);
  const wantsOneWord = cell.tense === 'imperative' && !accepted[0].includes(' ');
  return wantsOneWord ? forms.filter((form) => !form.includes(' ')) : forms;
}

const finds = (form, lemma) =>
  search(form, { verbs: 'only', wholeOnly: true }).matches.some((match) => match.lemma === lemma);

/** Measure → (row) → whether the engine gets it right. */
const MEASURES = {
  'Right form shown': ({ shown, accepted }) => shown.some((form) => accepted.includes(form)),
  'Right form first': ({ shown, accepted }) => accepted.includes(shown[0]),
  'Right form shown, by rule alone': ({ byRule, accepted }) =>
    byRule.some((form) => accepted.includes(form)),
  'Right form first, by rule alone': ({ byRule, accepted }) => accepted.includes(byRule[0]),
  'Form finds its verb': ({ lemma, accepted }) => finds(accepted[0], lemma),
  'Form finds its verb, without accents': ({ lemma, accepted }) =>
    finds(withoutAccents(accepted[0]), lemma),
};

/**
 * { cells, apart, measures }. The definite cells of a verb that takes no object
 * are set `apart`: a key's tables list them mechanically.
 */
export function scoreVerbs(key) {
  const rows = key.map((row) => {
    const verb = verbFor(row.lemma);
    const isApart = gapIn(verb, row.cell) === 'object';
    return {
      ...row,
      isApart,
      shown: shownFor(verb, row),
      byRule: shownFor(guessVerb(row.lemma), row),
    };
  });
  const cells = rows.filter((row) => !row.isApart);
  const measures = Object.entries(MEASURES).map(([name, isRight]) => measure(name, cells, isRight));
  return { cells, apart: rows.filter((row) => row.isApart), measures };
}

export const describeVerbMiss = ({ lemma, cell, accepted, shown, byRule }) =>
  [
    lemma,
    cellKey(cell),
    `key: ${accepted.join('|')}`,
    `shown: ${shown.join('|')}`,
    `by rule: ${byRule.join('|')}`,
  ].join('\t');
