import {
  BY_RULE_MARK,
  cellsOf,
  formsOf,
  PERSONS,
  TENSE_NAMES,
  WORD_CELLS,
} from '../../../grammar/verbs/index.js';
import { POLITE_PRONOUNS } from '../../../grammar/verbs/cells.js';
import { capitalise } from '../../../grammar/text.js';

export const TABS = ['present', 'past', 'conditional', 'future', 'imperative'];

export const tenseTitle = (tense) => capitalise(TENSE_NAMES[tense]);

export const tensesUnder = (tab) => (tab === 'conditional' ? [tab, 'pastConditional'] : [tab]);

/** The tab that holds a cell. The infinitives show under every tab. */
export const tabOf = (cell) =>
  TABS.find((tab) => tensesUnder(tab).includes(cell?.tense)) ?? TABS[0];

const WORD_LABELS = {
  presentParticiple: '-ing, -er',
  pastParticiple: '-ed',
  futureParticiple: 'to be -ed',
  adverbialParticiple: 'while -ing, being -ed',
  possible: '-able',
  impossible: 'not -able',
  verbalNoun: 'the action',
};

/** What heads a row: its pronoun, or for a word made from the verb its English counterpart. */
const subjectOf = ({ tense, object, person }) =>
  object === 'you' ? 'én → téged' : (POLITE_PRONOUNS[person] ?? WORD_LABELS[tense]);

const headed = (cells) => ({ subject: subjectOf(cells[0]), cells });

export const isUnderMoreForms = (cell) => cell?.object === null && cell.tense !== 'infinitive';

/** The participles and other words that a verb makes, a row for each. */
export const wordTableOf = (verb) => ({
  title: 'Participles and other words',
  rows: WORD_CELLS.filter((cell) => formsOf(verb, cell).length > 0).map((cell) => headed([cell])),
});

/** A tense's rows, each a list of cells: a person's columns, and last the -lak/-lek form. */
function rowsOf(tense) {
  const cells = cellsOf(tense);
  const toYou = cells.filter((cell) => cell.object === 'you');
  const persons = PERSONS.map((person) =>
    cells.filter((cell) => cell.person === person && !toYou.includes(cell)),
  );
  return [...persons, toYou].filter((row) => row.length > 0);
}

export function tableOf(tense, title) {
  const rows = rowsOf(tense);
  const headings = rows[0].length > 1 ? rows[0].map(({ object }) => object) : undefined;
  return { title, headings, rows: rows.map(headed), hasPronouns: true };
}

/** A tab's tables with tabs between the columns, which notes and spreadsheets both take. */
export function tablesAsText(verb, tab) {
  const line = (row) => [
    subjectOf(row[0]),
    ...row.map((cell) => formsOf(verb, cell).join(' / ') || '–'),
  ];
  const table = (tense) => [
    [`${verb.id}: ${TENSE_NAMES[tense]}`, 'indefinite', 'definite'],
    ...rowsOf(tense).map(line),
  ];
  const text = tensesUnder(tab)
    .map((tense) =>
      table(tense)
        .map((columns) => columns.join('\t'))
        .join('\n'),
    )
    .join('\n\n');
  return verb.byRule ? `${text}\n${BY_RULE_MARK}` : text;
}
