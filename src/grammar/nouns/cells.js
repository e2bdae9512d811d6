import { PERSONS } from '../verbs/cells.js';
import { CASES } from './cases.js';

export const NUMBERS = ['sg', 'pl'];

export const OWNERS = PERSONS;

/** The English for each owner. Ön and Önök take the third-person endings. */
export const OWNER_WORDS = {
  '1sg': 'my',
  '2sg': 'your',
  '3sg': 'his or her',
  '1pl': 'our',
  '2pl': 'your (plural)',
  '3pl': 'their',
};

export const OWNER_MEANINGS = {
  ...OWNER_WORDS,
  '3sg': 'his, her or your (Ön)',
  '3pl': 'their or your (Önök)',
};

/**
 * A whole cell from the part that differs from the dictionary form. Beside its case, number and
 * owner, a cell may have `degree` ('comparative', 'superlative' or 'utmost'), `selective` (the -ik
 * of nagyobbik), `family` (the -ék of Kovácsék) and `possessee` ('sg' for -é, 'pl' for -éi).
 */
export const nounCell = (part) => ({ case: 'nominative', number: 'sg', owner: null, ...part });

/** The plain cells first, then those of each owner. */
export const allNounCells = () =>
  [null, ...OWNERS].flatMap((owner) =>
    NUMBERS.flatMap((number) => CASES.map(({ id }) => ({ case: id, number, owner }))),
  );

/** "inessive, plural, my" */
export const describeNounCell = (cell) =>
  [
    cell.degree,
    cell.case,
    cell.case !== 'adverb' && (cell.number === 'pl' ? 'plural' : 'singular'),
    OWNER_WORDS[cell.owner],
    cell.selective && 'with -ik',
    cell.family && 'with -ék',
    cell.possessee && (cell.possessee === 'pl' ? 'with -éi' : 'with -é'),
  ]
    .filter(Boolean)
    .join(', ');

/** Whether a case ending would touch the stem itself. */
export const isBare = ({ number, owner, family, possessee }) =>
  number !== 'pl' && !owner && !family && !possessee;
