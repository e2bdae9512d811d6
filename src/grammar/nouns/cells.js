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

/** A whole cell from the part that differs from the dictionary form. */
export const nounCell = (part) => ({ case: 'nominative', number: 'sg', owner: null, ...part });

/** The plain cells first, then those of each owner. */
export const allNounCells = () =>
  [null, ...OWNERS].flatMap((owner) =>
    NUMBERS.flatMap((number) => CASES.map(({ id }) => ({ case: id, number, owner }))),
  );

/** "inessive, plural, my" */
export const describeNounCell = (cell) =>
  [cell.case, cell.number === 'pl' ? 'plural' : 'singular', OWNER_WORDS[cell.owner]]
    .filter(Boolean)
    .join(', ');
