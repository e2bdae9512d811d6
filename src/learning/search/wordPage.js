// What a word's address leads to.

import { membersOfReading } from '../readings/index.js';
import { partMeaning } from '../readings/meanings.js';
import { isSameCell } from '../wordTables/cells.js';
import { search } from './index.js';
import { lemmaIn } from './wordIds.js';

const MOST_OTHERS = 5;

function foundBy(text) {
  const { matches, lastResorts } = search(text);
  return [...matches.filter(({ via }) => via !== 'partial'), ...lastResorts];
}

/** A form's parts, or the members of a dictionary form that has any: barát + ság. */
function partsOf(reading) {
  if (reading.parts.length > 1) return reading.parts;
  const members = reading.nominal && membersOfReading(reading);
  return members?.length > 1
    ? members.map((part) => ({ ...part, meaning: partMeaning(part) }))
    : null;
}

/**
 * `{ match, parts, cell, others }`, or null if there is no such word. With no `wordId` it is the
 * text's likeliest word, and with no `cell` its likeliest reading. A dictionary form has no cell.
 */
export function wordPage({ text, wordId, cell }) {
  const isIt = ({ id }) => !wordId || id === wordId;
  let found = foundBy(text);
  if (wordId && !found.some(isIt)) found = foundBy(lemmaIn(wordId));
  const match = found.find(isIt);
  if (!match) return null;
  const spelt = match.readings.filter((each) => each.text === text);
  const readings = spelt.length > 0 ? spelt : match.readings;
  const reading = (cell && readings.find((each) => isSameCell(cell, each.cell))) || readings[0];
  const isDictionaryForm = text === match.lemma || (reading?.text ?? match.lemma) === match.lemma;
  const isHungarian = ({ via, ending }) => !ending && (via === 'form' || via === 'headword');
  return {
    match: reading ? { ...match, readings: [reading] } : match,
    parts: reading ? partsOf(reading) : null,
    cell: isDictionaryForm ? null : (reading.cell ?? null),
    others: found.filter((other) => other !== match && isHungarian(other)).slice(0, MOST_OTHERS),
  };
}
