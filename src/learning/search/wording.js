// Matches and readings in a learner's English.

import { TOLERATED } from '../../grammar/form.js';
import { describeCell } from '../../grammar/verbs/index.js';
import { senseText, sensesText, verbGloss } from '../dictionary/glosses.js';
import { placeOf, verbOf } from './matches.js';

const WORD_ROLES = ['stem', 'prefix', 'suffix', 'derivation', 'hyphen', 'tense'];
const RARE = 3;
const POLITE = { '3sg': '/Ön', '3pl': '/Önök' };

/** "past, definite, ő/Ön", or for any other word what its endings mean: "my, in (inessive)". */
function describeForm({ verb, cell, parts }) {
  if (verb)
    return describeCell(cell).replace('imperative', 'command') + (POLITE[cell.person] ?? '');
  const meanings = parts
    .filter(({ role }) => !WORD_ROLES.includes(role))
    .map(({ meaning }) => meaning);
  const term = cell?.case && cell.case !== 'nominative' ? cell.case : cell?.degree;
  return [meanings.join(' + '), term && `(${term})`].filter(Boolean).join(' ');
}

const describeReading = (reading) =>
  describeForm(reading) + (reading.label === TOLERATED ? ', dated or rare' : '');

/** [{ text, description }], one for each spelling other than the dictionary form's: várnak, várnák. */
export function formsIn({ lemma, readings }) {
  const byText = new Map();
  // Szélét is "its edge", and next to never "that of the edge".
  const isWorthSaying = ({ text, verb, cost }) =>
    text !== lemma && (verb || cost < readings[0].cost + RARE);
  for (const reading of readings.filter(isWorthSaying)) {
    const { text } = reading;
    byText.set(text, new Set(byText.get(text)).add(describeReading(reading)));
  }
  return [...byText].map(([text, descriptions]) => ({
    text,
    description: [...descriptions].join('; '),
  }));
}

export const kindOf = (match) => (placeOf(match) ? 'place' : match.partOfSpeech);

/** A match's senses, with the one that English found it by first; '' if none is known. */
export function meaningOf(match) {
  const { entry, sense, said, ending, readings, via } = match;
  if (sense)
    return [sense, ...entry.senses.filter((each) => each !== sense)].map(senseText).join('; ');
  if (entry) return sensesText(entry);
  if (via === 'guess') return '';
  const verb = verbOf(match);
  return (
    ending?.meaning ?? said?.english ?? ((verb && verbGloss(verb)) || readings[0]?.meaning) ?? ''
  );
}

/** Each way of saying a number, date or time that was not typed in those very words. */
export function wordsOf({ said, lemma, readings: [first] }) {
  const words = said?.words ?? first?.number?.words ?? [];
  return words.filter((each) => each !== (first?.text ?? lemma));
}
