import { addCase } from './caseEndings.js';
import { possessedForms } from './possessives.js';
import { harmonyOfWord } from './stems.js';

/** What the case ending is added to: the noun, its plural or a possessed form. */
export function basesOf(noun, { number, owner }) {
  if (owner) return possessedForms(noun, number, owner);
  return number === 'pl' ? noun.plural : [noun.lemma];
}

/** A vacillating noun takes either set of endings: fotelben, fotelban. */
function harmoniesOf(noun, base) {
  const harmony = harmonyOfWord(noun, base);
  if (!noun.vacillates || base !== noun.lemma) return [harmony];
  return [harmony, harmony === 'back' ? 'front' : 'back'];
}

export const isBare = ({ number, owner }) => number !== 'pl' && !owner;

export const isStored = (cell) =>
  isBare(cell) && (cell.case === 'accusative' || cell.case === 'superessive');

/** The forms of one cell, the one to learn first. A place name has only the plain singular. */
export function nounForms(noun, cell) {
  if (isStored(cell)) return noun[cell.case];
  const forms = basesOf(noun, cell).flatMap((base) =>
    harmoniesOf(noun, base).map((harmony) => addCase(base, cell.case, harmony)),
  );
  return [...new Set(forms)];
}
