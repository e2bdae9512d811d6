// Reading a word as one listed or derived word with its endings.

import { formFrom, textOf } from '../form.js';
import { DERIVATIONS, derivedForms, MAY_DERIVE } from '../nouns/derivations.js';
import { isDeclined, isListed, shelfFor, wordOf } from '../nouns/lexicon.js';
import { nominalFrom } from '../nouns/nominal.js';
import { SHELF_LETTERS } from '../nouns/shelves.js';
import { wordsFromVerbs } from '../verbs/readings.js';
import { partsOfForm, readingOf, spells } from './confirm.js';
import { cellsAfter } from './propose.js';
import { readAfterStem, readWithStem } from './readAs.js';

// Hunspell has each letter as a noun, which would explain any stray consonant.
const SHORTEST_BASE = 2;

function readUnchanging(search, word) {
  if (!spells(search, word.lemma)) return;
  search.found.push(readingOf(word, null, formFrom(word.lemma, word.harmony, null), word.lemma));
}

/** An adjective from a name loses the capital: budapesti. */
const derivedLemma = (base, { partOfSpeech }, text) =>
  base.partOfSpeech === 'name' && partOfSpeech === 'adjective' ? text.toLowerCase() : text;

function readNewWord(search, nominal) {
  // The lexicon's own row speaks for a listed word, and its derived words are found from there.
  if (isListed(nominal.lemma, nominal.partOfSpeech) && !search.options?.takesApart) return;
  search.beginnings.push(nominal);
  if (isDeclined(nominal)) readWithStem(search, nominal, nominal.lemma);
  else readUnchanging(search, nominal);
  readDerived(search, nominal, nominal.lemma.length);
}

/** The words derived from a base whose stem ends at `end`, and those derived from them in turn. */
function readDerived(search, base, end) {
  const rest = search.plain.slice(end);
  if (end < SHORTEST_BASE || !MAY_DERIVE.test(rest) || base.facts.onlyCases) return;
  for (const derivation of DERIVATIONS) {
    if (!derivation.takers.includes(base.partOfSpeech) || !derivation.begins.test(rest)) continue;
    const made = [];
    for (const form of derivedForms(base, derivation)) {
      const lemma = derivedLemma(base, derivation, textOf(form));
      // The last letter may be lengthened or doubled: almácskát.
      const start = lemma.slice(0, -1);
      if (made.includes(lemma) || form.stem.length > end + 1) continue;
      if (lemma.length <= end || !spells(search, start, start.length)) continue;
      made.push(lemma);
      const facts = { partOfSpeech: derivation.partOfSpeech, harmony: form.harmony, hyphen: false };
      readNewWord(search, nominalFrom(lemma, facts, 'derived', partsOfForm(base, form)));
    }
  }
}

function readStem(search, word, end, cells) {
  const count = search.found.length;
  search.beginnings.push(word);
  if (word.facts.table || isDeclined(word)) readAfterStem(search, word, end, cells);
  else if (end === search.plain.length) readUnchanging(search, word);
  const isMisbuilt = cells.length > 0 && search.found.length === count && end > SHORTEST_BASE;
  if (isMisbuilt && word.partOfSpeech === 'noun') search.nearMiss = end;
  if (end < search.plain.length) readDerived(search, word, end);
}

/** Tries each listed stem that begins the word, and each that the caller's `extraWords` knows. */
function readListed(search, plain) {
  const extraWords = search.options?.extraWords;
  let shelf;
  for (let end = 1; end <= plain.length; end += 1) {
    const key = plain.slice(0, end);
    if (end <= SHELF_LETTERS) shelf = shelfFor(key);
    const rows = shelf.get(key);
    const extras = extraWords?.(key);
    if (!rows && !extras) continue;
    const cells = cellsAfter(plain, end);
    if (rows) for (const row of rows) readStem(search, wordOf(row), end, cells);
    if (extras) for (const word of extras) readStem(search, word, end, cells);
  }
}

/** A prefix and its verb mean one thing, so they are one member: elfogad + ás. */
function withWholeVerb(parts, verb) {
  const root = verb.derivation?.root ?? verb;
  if (!root.prefix || root.byRule) return parts;
  const [prefix, stem, ...suffixes] = parts;
  return [{ text: prefix.text + stem.text, role: 'stem', lemma: root.id }, ...suffixes];
}

function readFromVerbs(search) {
  for (const { lemma, facts, parts, label, verb } of wordsFromVerbs(search.word, search.options)) {
    const nominal = nominalFrom(lemma, facts, 'derived', withWholeVerb(parts, verb));
    nominal.label = label;
    readNewWord(search, nominal);
  }
}

/** Adds the readings of the search's word as a listed word, or as one derived from it or a verb. */
export function readWord(search) {
  readListed(search, search.plain);
  if (search.apart) readListed(search, search.apart);
  readFromVerbs(search);
}
