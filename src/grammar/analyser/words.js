// Reading a word as one listed or derived word with its endings.

import { formFrom, textOf } from '../form.js';
import { codeAt, lettersOf } from '../keys.js';
import { derivedForms } from '../nouns/derivations.js';
import { isDeclined, isListed, shelfAt, wordsAt } from '../nouns/lexicon.js';
import { nominalFrom } from '../nouns/nominal.js';
import { SHELF_LETTERS } from '../nouns/shelves.js';
import { wordsFromVerbs } from '../verbs/readings.js';
import { rootVerb } from '../verbs/verb.js';
import { partsOfForm, readingOf, spells } from './confirm.js';
import { cellsAfter, derivationsAfter } from './propose.js';
import { readAfterStem, readFrom, readTable } from './readAs.js';

// Hunspell has each letter as a noun, which would explain any stray consonant.
const SHORTEST_BASE = 2;

function readUnchanging(search, word) {
  if (!spells(search, word.lemma)) return;
  search.found.push(readingOf(word, null, formFrom(word.lemma, word.harmony, null), word.lemma));
}

/** An adjective from a name loses the capital: budapesti. */
const derivedLemma = (base, { partOfSpeech }, text) =>
  base.partOfSpeech === 'name' && partOfSpeech === 'adjective' ? text.toLowerCase() : text;

/** The lexicon's own row speaks for a listed word, and its derived words are found from there. */
const isNew = ({ options }, lemma, partOfSpeech) =>
  options?.takesApart || !isListed(lemma, partOfSpeech);

function readNewWord(search, nominal) {
  const end = nominal.lemma.length;
  search.beginnings.push(nominal);
  if (isDeclined(nominal)) readFrom(search, nominal, end);
  else readUnchanging(search, nominal);
  readDerived(search, nominal, end, derivationsAfter(search.tables, search.spelt, end));
}

/** The words derived from a base whose stem ends at `end`, and those derived from them in turn. */
function readDerived(search, base, end, derivations) {
  if (derivations.length === 0 || end < SHORTEST_BASE || base.facts.onlyCases) return;
  for (const derivation of derivations) {
    if (!derivation.takers.includes(base.partOfSpeech)) continue;
    const { partOfSpeech } = derivation;
    let made = null;
    for (const form of derivedForms(base, derivation)) {
      const lemma = derivedLemma(base, derivation, textOf(form));
      if (lemma === made || form.stem.length > end + 1 || lemma.length <= end) continue;
      // The last letter may be lengthened: almácskát.
      if (!spells(search, lemma.slice(0, -1), lemma.length - 1)) continue;
      made = lemma;
      if (!isNew(search, lemma, partOfSpeech)) continue;
      const facts = { partOfSpeech, harmony: form.harmony };
      readNewWord(search, nominalFrom(lemma, facts, 'derived', partsOfForm(base, form)));
    }
  }
}

/** Most words that share a key differ in their accents, and need not be declined to see it. */
function hasOtherAccents({ word }, { lemma, stem, facts }, end) {
  if (stem || lemma.length !== end || word.startsWith(lemma)) return false;
  for (let at = 0; at < end - 1; at += 1) {
    if (lemma.charCodeAt(at) === word.charCodeAt(at)) continue;
    if (codeAt(lemma, at) !== codeAt(word, at)) continue;
    // The last vowel may be short in an irregular form: derék, derekabb.
    const mayBeShortened = at >= end - 3 && (facts.comparative ?? facts.accusative)?.includes('+');
    if (lemma[at].toLowerCase() !== word[at] && !mayBeShortened) return true;
  }
  return false;
}

function readStems(search, words, end, cells, derivations) {
  const isWhole = end === search.word.length;
  const isFollowed = isWhole || cells.length > 0 || derivations.length > 0;
  for (let at = 0; at < words.length; at += 1) {
    const word = words[at];
    // It can only begin a compound, unless it is a pronoun with endings of its own.
    if (!isFollowed && word.partOfSpeech !== 'pronoun') {
      search.beginnings.push(word);
      continue;
    }
    if (!search.blind && hasOtherAccents(search, word, end)) continue;
    search.beginnings.push(word);
    if (word.facts.table) {
      if (isWhole) readTable(search, word);
    } else if (isDeclined(word)) readAfterStem(search, word, end, cells);
    else if (isWhole) readUnchanging(search, word);
    readDerived(search, word, end, derivations);
  }
}

/** Tries each listed stem that begins the word, and each that the caller's `extraWords` knows. */
function readListed(search, text) {
  const { tables } = search;
  const { keys } = lettersOf(text);
  const extrasAt = text ? search.options?.extraWords?.(keys[1]) : null;
  let shelf;
  for (let end = 1; end <= text.length; end += 1) {
    const key = keys[end];
    if (end <= SHELF_LETTERS) shelf = shelfAt(key);
    const words = wordsAt(shelf, key);
    const extras = extrasAt?.(key);
    if (!words && !extras) continue;
    const cells = cellsAfter(tables, text, end);
    const derivations = derivationsAfter(tables, text, end);
    if (words) readStems(search, words, end, cells, derivations);
    if (extras) readStems(search, extras, end, cells, derivations);
  }
}

/** A prefix and its verb mean one thing, so they are one member: elfogad + ás. */
function withWholeVerb(parts, verb) {
  const root = rootVerb(verb);
  if (!root.prefix || root.byRule) return parts;
  const [prefix, stem, ...suffixes] = parts;
  return [{ text: prefix.text + stem.text, role: 'stem', lemma: root.id }, ...suffixes];
}

function readFromVerbs(search) {
  for (const { lemma, facts, parts, label, verb } of wordsFromVerbs(search.word, search.options)) {
    if (!isNew(search, lemma, facts.partOfSpeech)) continue;
    const nominal = nominalFrom(lemma, facts, 'derived', withWholeVerb(parts, verb));
    nominal.label = label;
    readNewWord(search, nominal);
  }
}

/** Adds the readings of the search's word as a listed word, or as one derived from it or a verb. */
export function readWord(search) {
  readListed(search, search.spelt);
  if (search.apart) readListed(search, search.apart);
  readFromVerbs(search);
}
