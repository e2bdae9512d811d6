import {
  BY_RULE_MARK,
  cellsOf,
  formsOf,
  PERSONS,
  PRONOUNS,
  TENSE_NAMES,
  WORD_CELLS,
} from '../../../grammar/verbs/index.js';
import { capitalise } from '../../../grammar/text.js';

export const TABS = ['present', 'past', 'conditional', 'future', 'imperative'];

export const tenseTitle = (tense) => capitalise(TENSE_NAMES[tense]);

export const tensesUnder = (tab) => (tab === 'conditional' ? [tab, 'pastConditional'] : [tab]);

/** The tab that holds a cell. The infinitives show under every tab. */
export const tabOf = (cell) =>
  TABS.find((tab) => tensesUnder(tab).includes(cell?.tense)) ?? TABS[0];

export const isSameCell = (a, b) =>
  a.tense === b?.tense && a.object === b.object && a.person === b.person;

// The polite "you" takes the third person.
const SUBJECTS = { ...PRONOUNS, '3sg': 'ő, Ön', '3pl': 'ők, Önök' };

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
export const subjectOf = ({ tense, object, person }) =>
  object === 'you' ? 'én → téged' : (SUBJECTS[person] ?? WORD_LABELS[tense]);

export const isUnderMoreForms = (cell) => cell?.object === null && cell.tense !== 'infinitive';

/** The participles and other words that a verb makes, a row for each. */
export const wordRowsOf = (verb) =>
  WORD_CELLS.filter((cell) => formsOf(verb, cell).length > 0).map((cell) => [cell]);

/** A tense's rows, each a list of cells: a person's columns, and last the -lak/-lek form. */
export function rowsOf(tense) {
  const cells = cellsOf(tense);
  const toYou = cells.filter((cell) => cell.object === 'you');
  const persons = PERSONS.map((person) =>
    cells.filter((cell) => cell.person === person && !toYou.includes(cell)),
  );
  return [...persons, toYou].filter((row) => row.length > 0);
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
