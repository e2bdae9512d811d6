// Reading a word as a form of a nominal that is already known.

import { textOf } from '../form.js';
import { keyOf } from '../keys.js';
import { DEGREE_PREFIXES } from '../nouns/degrees.js';
import { otherStems } from '../nouns/shelves.js';
import { confirm, readingOf, searchFor, spells } from './confirm.js';
import { cellsAfter } from './propose.js';

const OWNING_PLURAL = /^i(?:[md]|k(?![eé]nt|or|[eé]pp)|nk|tek)?/;
const NONE = [];

export function readTable(search, word) {
  for (const { cell, form } of word.facts.table) {
    const text = textOf(form);
    if (spells(search, text)) search.found.push(readingOf(word, cell, form, text));
  }
}

/** The few pronouns whose endings no other word has. */
function pronounCells({ tables, spelt }, { facts }, end) {
  // ebben, attól: the z has become a copy of the next letter.
  if (facts.demonstrative) {
    return end + 1 < spelt.length && spelt[end] === spelt[end + 1]
      ? cellsAfter(tables, spelt, end + 1)
      : NONE;
  }
  // enyéim and mieink are plurals.
  const plural = facts.unowned && OWNING_PLURAL.exec(spelt.slice(end));
  return plural ? cellsAfter(tables, `k${spelt.slice(end + plural[0].length)}`, 0) : NONE;
}

/** Confirms the cells that the rest of the word suggests, after a stem that ends at `end`. */
export function readAfterStem(search, nominal, end, cells) {
  for (let at = 0; at < cells.length; at += 1) confirm(search, nominal, cells[at]);
  if (nominal.partOfSpeech !== 'pronoun') return;
  for (const cell of pronounCells(search, nominal, end)) confirm(search, nominal, cell);
}

/** The same for a stem that is taken to begin the word. */
export function readFrom(search, nominal, end) {
  const { tables, spelt, apart } = search;
  if (end <= spelt.length) readAfterStem(search, nominal, end, cellsAfter(tables, spelt, end));
  if (apart && end < apart.length)
    readAfterStem(search, nominal, end, cellsAfter(tables, apart, end));
}

/** A superlative is confirmed from each comparative that `read` finds behind its leg-. */
export function readSuperlatives(search, read) {
  if (!search.word.startsWith('leg') || !search.word.includes('bb')) return;
  for (const [degree, { text }] of Object.entries(DEGREE_PREFIXES)) {
    if (!search.spelt.startsWith(text)) continue;
    const rest = searchFor(search.word.slice(text.length), search.options);
    read(rest);
    for (const { nominal, cell } of rest.found) {
      if (cell?.degree === 'comparative') confirm(search, nominal, { ...cell, degree });
    }
  }
}

const begins = (text, stem) =>
  stem.length <= text.length && keyOf(text, 0, stem.length) === keyOf(stem);

/** Adds the readings of the search's word as this nominal, whichever of its stems it has. */
function readNominal(search, nominal) {
  if (nominal.facts.table) return readTable(search, nominal);
  for (const stem of [nominal.lemma, ...otherStems(nominal.lemma, nominal)]) {
    if (begins(search.word, stem) || (search.apart && begins(search.apart, stem))) {
      readFrom(search, nominal, stem.length);
    }
  }
}

/** The readings of a word as a form of one nominal. With `blind`, accents do not count. */
export function readAs(word, nominal, options) {
  const search = searchFor(word.toLowerCase(), options);
  readNominal(search, nominal);
  readSuperlatives(search, (rest) => readNominal(rest, nominal));
  return search.found;
}
