// A proposed word and cell become a reading only if the generator spells the word with them.

import { textOf } from '../form.js';
import { allNounForms } from '../nouns/decline.js';
import { withoutAccents } from '../text.js';
import { withDigraphsApart } from './propose.js';

/** One word being read, in lower case, with the readings `found` so far. */
export function searchFor(word, options) {
  const plain = withoutAccents(word);
  return {
    word,
    plain,
    apart: withDigraphsApart(plain),
    blind: options?.blind ?? false,
    options,
    found: [],
    // Where the last stem ends that is followed by a misbuilt ending: kert·ok.
    nearMiss: 0,
    // The words whose stems begin it, and those of them that can begin a compound.
    beginnings: [],
    firsts: null,
  };
}

/** Whether the text is the search's word or, given a length, begins it. */
export function spells({ word, plain, blind }, text, length = word.length) {
  if (text.length !== length) return false;
  if (word.startsWith(text)) return true;
  const lowerCase = text.toLowerCase();
  return blind ? plain.startsWith(withoutAccents(lowerCase)) : word.startsWith(lowerCase);
}

/** A form's parts, its stem cut into the word's members if it has any. */
export function partsOfForm({ lemma, partOfSpeech, members }, { before, stem, after }) {
  if (stem === '') return [...before, ...after];
  if (!members) return [...before, { text: stem, role: 'stem', lemma, partOfSpeech }, ...after];
  const parts = [...before];
  let at = 0;
  members.forEach((member, index) => {
    const end = index === members.length - 1 ? stem.length : at + member.text.length;
    const text = stem.slice(at, end);
    if (text !== '') parts.push(text === member.text ? member : { ...member, text });
    at = end;
  });
  return [...parts, ...after];
}

/** The parts of a nominal's dictionary form: barát + ság. */
export const membersOf = ({ lemma, partOfSpeech, members }) =>
  members ?? [{ text: lemma, role: 'stem', lemma, partOfSpeech }];

/**
 * A reading is one thing that a word may be. `text` is the form rightly spelt, and `parts` join up
 * to it: a part that is a word has its `lemma`, and any other its `meaning`. `source` is 'listed',
 * 'derived', 'compound' or 'rule'. A word that takes no endings has no cell.
 */
export const readingOf = (nominal, cell, form, text) => ({
  lemma: nominal.lemma,
  partOfSpeech: nominal.partOfSpeech,
  cell,
  text,
  parts: partsOfForm(nominal, form),
  label: form.label ?? nominal.label,
  source: nominal.source,
  nominal,
  form,
});

const isSameCell = (a, b) =>
  a.case === b.case &&
  a.number === b.number &&
  a.owner === b.owner &&
  a.possessee === b.possessee &&
  a.family === b.family &&
  a.degree === b.degree;

/** Adds a reading if the nominal has the search's word in this cell. */
export function confirm(search, nominal, cell) {
  for (const form of allNounForms(nominal, cell)) {
    const text = textOf(form);
    if (!spells(search, text)) continue;
    const isKnown = (reading) =>
      reading.nominal === nominal && reading.text === text && isSameCell(reading.cell, cell);
    if (!search.found.some(isKnown)) search.found.push(readingOf(nominal, cell, form, text));
  }
}
