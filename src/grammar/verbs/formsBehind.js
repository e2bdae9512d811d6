// From a word to the forms that spell it. Its tail proposes cells and its stem verbs, and the
// engine confirms each by generating that one cell.

import { coreOf, textOf } from '../form.js';
import { withoutAccents } from '../text.js';
import { verbsByStem } from './byStem.js';
import { allForms } from './conjugate.js';
import { prefixesStarting } from './prefixSpellings.js';
import { inTableOrder, tailTrees } from './tails.js';

/** Adds { verb, cell, form, text } if the verb has the search's word, as far as `end`, in the cell. */
function confirm({ word, plain, blind, loosePrefix, found }, end, verb, cell) {
  for (const form of allForms(verb, cell)) {
    const text = loosePrefix ? coreOf(form) : textOf(form);
    if (text.length !== end) continue;
    if (!word.startsWith(text) && !(blind && plain.startsWith(withoutAccents(text)))) continue;
    const isSame = (hit) => hit.cell === cell && hit.text === text && hit.verb.key === verb.key;
    if (!found.some(isSame)) found.push({ verb, cell, form, text });
  }
}

function tryTail(search, end, { text, lost, cells }) {
  const { word, plain, blind, loosePrefix, prefixes } = search;
  const cut = end - text.length;
  if (!blind && !word.startsWith(text, cut)) return;
  for (const prefix of prefixes) {
    const start = loosePrefix ? 0 : prefix.length;
    if (start > cut) continue;
    for (const verb of verbsByStem(prefix, plain.slice(start, cut) + lost)) {
      for (const cell of cells) confirm(search, end, verb, cell);
    }
  }
}

function tryTails(search, end, tree) {
  for (let [node, at] = [tree, end]; node; node = node.before.get(search.plain.charCodeAt(at))) {
    for (const tail of node.tails) tryTail(search, end, tail);
    at -= 1;
  }
}

function searchFor(word, { blind = false, loosePrefix = null } = {}) {
  const plain = withoutAccents(word);
  const prefixes = loosePrefix ? [loosePrefix] : prefixesStarting(plain);
  return { word, plain, blind, loosePrefix, prefixes, found: [] };
}

/**
 * [{ verb, cell, form, text }]: the verb forms that a normalised word is. With `blind`, accents do
 * not count. A `loosePrefix` belongs to the word but stands apart from it, and is no part of `text`.
 */
export function formsBehind(word, options) {
  const search = searchFor(word, options);
  tryTails(search, word.length, tailTrees().forms);
  return search.found.length > 1 ? search.found.sort(inTableOrder) : search.found;
}

/** The same for the nouns and adjectives made from verbs that begin the word: írás·aiban. */
export function wordsBeginning(word, options) {
  const search = searchFor(word, options);
  const { words } = tailTrees();
  for (let end = word.length; end > 2; end -= 1) tryTails(search, end, words);
  return search.found;
}
