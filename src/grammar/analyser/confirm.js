// A proposed word and cell become a reading only if the generator spells the word with them.

import { textOf } from '../form.js';
import { allNounForms } from '../nouns/decline.js';
import { newReading } from '../reading.js';
import { withoutAccents } from '../text.js';
import { tablesFor, withDigraphsApart } from './propose.js';

/** One word being read, in lower case, with the readings `found` so far. */
export function searchFor(word, options) {
  const blind = options?.blind ?? false;
  const spelt = blind ? withoutAccents(word) : word;
  return {
    word,
    // The word as it is compared, and with a long digraph written out twice.
    spelt,
    apart: withDigraphsApart(spelt),
    blind,
    tables: tablesFor(blind),
    options,
    found: [],
    // The words whose stems begin it, and those of them that can begin a compound.
    beginnings: [],
    firsts: null,
  };
}

/** Whether the text is the search's word or, given a length, begins it. */
export function spells({ word, spelt, blind }, text, length = word.length) {
  if (text.length !== length) return false;
  if (word.startsWith(text)) return true;
  const lowerCase = text.toLowerCase();
  return spelt.startsWith(blind ? withoutAccents(lowerCase) : lowerCase);
}

/** A stem cut as its word's members are. The last one may have changed: zsiráf + kez. */
function cutInto(members, stem) {
  const parts = [];
  for (let index = 0, at = 0; index < members.length; index += 1) {
    const member = members[index];
    const end = index === members.length - 1 ? stem.length : at + member.text.length;
    const text = stem.slice(at, end);
    if (text !== '') parts.push(text === member.text ? member : { ...member, text });
    at = end;
  }
  return parts;
}

/** A form's parts, its stem cut into the word's members if it has any. */
export function partsOfForm({ lemma, partOfSpeech, members }, { before, stem, after }) {
  if (stem === '') return [...before, ...after];
  const parts = members
    ? cutInto(members, stem)
    : [{ text: stem, role: 'stem', lemma, partOfSpeech }];
  for (let at = 0; at < after.length; at += 1) parts.push(after[at]);
  return before.length > 0 ? [...before, ...parts] : parts;
}

/** The parts of a nominal's dictionary form: barát + ság. */
export const membersOf = ({ lemma, partOfSpeech, members }) =>
  members ?? [{ text: lemma, role: 'stem', lemma, partOfSpeech }];

export function readingOf(nominal, cell, form, text) {
  const { lemma, partOfSpeech, source } = nominal;
  const parts = partsOfForm(nominal, form);
  const reading = newReading(lemma, partOfSpeech, source, cell, form, text, parts);
  reading.label = form.label ?? nominal.label;
  reading.nominal = nominal;
  return reading;
}

const isSameCell = (a, b) =>
  a.case === b.case &&
  a.number === b.number &&
  a.owner === b.owner &&
  a.possessee === b.possessee &&
  a.family === b.family &&
  a.degree === b.degree;

const isSameWord = (a, b) =>
  a.id === b.id && a.partOfSpeech === b.partOfSpeech && a.members === b.members;

function isFound({ found }, nominal, cell, text) {
  for (let at = 0; at < found.length; at += 1) {
    const other = found[at];
    // Around a hyphen, verbs are among what is found.
    const isIt = other.text === text && other.nominal && isSameWord(other.nominal, nominal);
    if (isIt && isSameCell(other.cell, cell)) return true;
  }
  return false;
}

/** Adds a reading if the nominal has the search's word in this cell. */
export function confirm(search, nominal, cell) {
  const forms = allNounForms(nominal, cell);
  for (let at = 0; at < forms.length; at += 1) {
    const text = textOf(forms[at]);
    if (spells(search, text) && !isFound(search, nominal, cell, text)) {
      search.found.push(readingOf(nominal, cell, forms[at], text));
    }
  }
}
