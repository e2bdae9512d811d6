// From a word to the forms that spell it. Its tail proposes cells and its stem verbs, and the
// engine confirms each by generating that one cell.

import { coreOf, textOf } from '../form.js';
import { withoutAccents } from '../text.js';
import { verbsByStem } from './byStem.js';
import { allForms } from './conjugate.js';
import { codeAt, keyOf } from './letterCodes.js';
import { prefixesStarting } from './prefixSpellings.js';
import { inTableOrder, tailTrees } from './tails.js';

const spellsBlindly = (word, text) =>
  keyOf(word, 0, text.length) === keyOf(text) &&
  withoutAccents(word).startsWith(withoutAccents(text));

/** Adds { verb, cell, form, text } if the verb has the word, as far as `end`, in the cell. */
function confirm({ word, blind, loosePrefix, found }, end, verb, cell) {
  for (const form of allForms(verb, cell)) {
    const text = loosePrefix ? coreOf(form) : textOf(form);
    if (text.length !== end) continue;
    if (!word.startsWith(text) && !(blind && spellsBlindly(word, text))) continue;
    const isSame = (hit) => hit.cell === cell && hit.text === text && hit.verb.key === verb.key;
    if (!found.some(isSame)) found.push({ verb, cell, form, text });
  }
}

function tryTail(search, end, { text, lost, cells }) {
  const { word, blind, loosePrefix, prefixes } = search;
  const cut = end - text.length;
  if (!blind && !word.startsWith(text, cut)) return;
  for (let each = 0; each < prefixes.length; each += 1) {
    const start = loosePrefix ? 0 : prefixes[each].length;
    if (start > cut) continue;
    const verbs = verbsByStem(prefixes[each], word, start, cut, lost);
    for (let at = 0; at < verbs.length; at += 1) {
      for (const cell of cells) search.propose(search, end, verbs[at], cell);
    }
  }
}

// Counted loops, because an interpreter makes an iterator for each "of", and every word comes here.
function tryTails(search, end, tree) {
  let node = tree;
  for (let at = end - 1; node; at -= 1) {
    for (let each = 0; each < node.filed.length; each += 1) tryTail(search, end, node.filed[each]);
    node = node.next[codeAt(search.word, at)];
  }
}

function searchFor(word, { blind = false, loosePrefix = null } = {}) {
  const prefixes = loosePrefix ? [loosePrefix] : prefixesStarting(word);
  return { word, blind, loosePrefix, prefixes, propose: confirm, found: [] };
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

/** [{ verb, cell }]: all that a word's stem and tail suggest, unconfirmed. */
export function proposalsFor(word) {
  const propose = ({ found }, _, verb, cell) =>
    found.some((each) => each.verb === verb && each.cell === cell) || found.push({ verb, cell });
  const search = { ...searchFor(word, { blind: true }), propose };
  tryTails(search, word.length, tailTrees().forms);
  return search.found;
}

/** As `formsBehind`, for the nouns and adjectives made from verbs that begin the word: írás·aiban. */
export function wordsBeginning(word, options) {
  const search = searchFor(word, options);
  const { words } = tailTrees();
  for (let end = word.length; end > 2; end -= 1) tryTails(search, end, words);
  return search.found;
}
