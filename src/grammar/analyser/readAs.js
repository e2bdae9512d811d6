// Reading a word as a form of a nominal that is already known.

import { textOf } from '../form.js';
import { nounCell } from '../nouns/cells.js';
import { DEGREE_PREFIXES } from '../nouns/degrees.js';
import { keyOf, otherStems } from '../nouns/shelves.js';
import { confirm, readingOf, searchFor, spells } from './confirm.js';
import { cellsAfter } from './propose.js';

const OWNING_PLURAL = /^i(?:[mdk]|nk|tek)?/;

function readTable(search, word) {
  for (const { cell, form } of word.facts.table) {
    const text = textOf(form);
    if (spells(search, text)) search.found.push(readingOf(word, cell, form, text));
  }
}

/** The few pronouns whose endings no other word has. */
function pronounCells({ plain }, { facts }, end) {
  // ebben, attól: the z has become a copy of the next letter.
  if (facts.demonstrative) return plain[end] === plain[end + 1] ? cellsAfter(plain, end + 1) : [];
  // enyéim, mieink
  const plural = facts.unowned && OWNING_PLURAL.exec(plain.slice(end));
  if (!plural) return [];
  return cellsAfter(`k${plain.slice(end + plural[0].length)}`, 0).map(nounCell);
}

/** Confirms the cells that the rest of the word suggests, after a stem that ends at `end`. */
export function readAfterStem(search, nominal, end, cells) {
  if (nominal.facts.table) return end === search.plain.length && readTable(search, nominal);
  for (const cell of cells) confirm(search, nominal, cell);
  if (nominal.partOfSpeech !== 'pronoun') return;
  for (const cell of pronounCells(search, nominal, end)) confirm(search, nominal, cell);
}

/** The same for a stem that is given as text, and may not be in the word at all. */
export function readWithStem(search, nominal, stem) {
  const key = keyOf(stem);
  for (const plain of search.apart ? [search.plain, search.apart] : [search.plain]) {
    if (plain.startsWith(key))
      readAfterStem(search, nominal, key.length, cellsAfter(plain, key.length));
  }
}

/** A superlative is confirmed from each comparative that `read` finds behind its leg-. */
export function readSuperlatives(search, read) {
  if (!search.plain.startsWith('leg') || !search.plain.includes('bb')) return;
  for (const [degree, { text }] of Object.entries(DEGREE_PREFIXES)) {
    if (!search.word.startsWith(text)) continue;
    const rest = searchFor(search.word.slice(text.length), search.options);
    read(rest);
    for (const { nominal, cell } of rest.found) {
      if (cell?.degree === 'comparative') confirm(search, nominal, { ...cell, degree });
    }
  }
}

/** Adds the readings of the search's word as this nominal, whichever of its stems it has. */
export function readNominal(search, nominal) {
  readWithStem(search, nominal, nominal.lemma);
  for (const stem of otherStems(nominal.lemma, nominal)) readWithStem(search, nominal, stem);
}

/** The readings of a word as a form of one nominal. With `blind`, accents do not count. */
export function readAs(word, nominal, options) {
  const search = searchFor(word.toLowerCase(), options);
  readNominal(search, nominal);
  readSuperlatives(search, (rest) => readNominal(rest, nominal));
  return search.found;
}
