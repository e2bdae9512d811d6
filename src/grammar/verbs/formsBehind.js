// From a word to the forms that spell it. Its tail proposes cells and its stem verbs, and the
// engine confirms each by generating that one cell. The loops are counted, because an interpreter
// makes an iterator for each "of", and every word comes here.

import { coreOf, textOf } from '../form.js';
import { keyOf, keysFrom, lettersOf } from '../keys.js';
import { BRANCH } from '../letterTree.js';
import { withoutAccents } from '../text.js';
import { mayBeStem, verbsByStem } from './byStem.js';
import { allForms } from './conjugate.js';
import { prefixesStarting } from './prefixSpellings.js';
import { stemsWith } from './stemIndex.js';
import { inTableOrder, tailTrees } from './tails.js';

const spellsBlindly = ({ word, keys }, text) =>
  keys[text.length] === keyOf(text) && withoutAccents(word).startsWith(withoutAccents(text));

const isFound = (found, verb, cell, text) =>
  found.some((hit) => hit.cell === cell && hit.text === text && hit.verb.key === verb.key);

/** Adds { verb, cell, form, text } if the verb has the word, as far as `end`, in the cell. */
function confirm(search, end, verb, cell) {
  const { word, blind, loosePrefix, found } = search;
  const forms = allForms(verb, cell);
  for (let at = 0; at < forms.length; at += 1) {
    const form = forms[at];
    const text = loosePrefix ? coreOf(form) : textOf(form);
    if (text.length !== end) continue;
    if (!word.startsWith(text) && !(blind && spellsBlindly(search, text))) continue;
    if (!isFound(found, verb, cell, text)) found.push({ verb, cell, form, text });
  }
}

function tryTail(search, end, { text, lost, cells }) {
  const { word, codes, starts } = search;
  const cut = end - text.length;
  for (let each = 0; each < starts.length; each += 1) {
    const start = starts[each];
    if (start.at > cut || !mayBeStem(codes, start, cut, lost)) continue;
    if (!search.blind && !word.startsWith(text, cut)) return;
    const verbs = verbsByStem(start.prefix, word.slice(start.at, cut) + lost);
    for (let verb = 0; verb < verbs.length; verb += 1) {
      for (let cell = 0; cell < cells.length; cell += 1) {
        search.propose(search, end, verbs[verb], cells[cell]);
      }
    }
  }
}

function tryTails(search, end, tree) {
  for (let at = end - 1, node = tree; node; at -= 1) {
    for (let each = 0; each < node.filed.length; each += 1) tryTail(search, end, node.filed[each]);
    node = at < 0 ? null : node.next[search.codes[at] & BRANCH];
  }
}

/** Where a stem may start: after this prefix, with the `keys` from there and the `stems` to ask. */
const startAt = ({ codes, keys }, prefix, at) => ({
  prefix,
  at,
  keys: at === 0 ? keys : keysFrom(codes, at),
  stems: at < codes.length ? stemsWith(codes[at]) : null,
});

let latest = { word: null, starts: null };

/** A word is searched twice running: as a form, and for the words that begin it. */
function startsOf(letters) {
  const { word } = letters;
  if (word === latest.word) return latest.starts;
  const starts = prefixesStarting(word).map((prefix) => startAt(letters, prefix, prefix.length));
  latest = { word, starts };
  return starts;
}

function searchFor(word, options, propose = confirm) {
  const letters = lettersOf(word);
  const { codes, keys } = letters;
  const loosePrefix = options?.loosePrefix;
  const starts = loosePrefix ? [startAt(letters, loosePrefix, 0)] : startsOf(letters);
  return { word, codes, keys, blind: !!options?.blind, loosePrefix, starts, propose, found: [] };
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
  const search = searchFor(word, { blind: true }, propose);
  tryTails(search, word.length, tailTrees().forms);
  return search.found;
}

/** As `formsBehind`, for the nouns and adjectives made from verbs that begin the word: írás·aiban. */
export function wordsBeginning(word, options) {
  const search = searchFor(word, options);
  const { words } = tailTrees();
  for (let end = word.length; end > 2; end -= 1) {
    if (words.next[search.codes[end - 1] & BRANCH]) tryTails(search, end, words);
  }
  return search.found;
}
