// Every listed word that is no verb or number. lexicon.json has `classes`, the distinct sets of
// facts, and `shelves` of rows such as "ház:12", the number being the word's class (0 if absent).
// A word is filed under any other stem too: "bokr=bokor:31". A shelf is indexed when a word first
// reaches it, and a row is parsed when its stem is met.

import lexicon from '../../content/nouns/lexicon.json' with { type: 'json' };
import { keyOf } from '../keys.js';
import { correctedWords, factsBehind } from './corrections.js';
import { nominalFrom, withLead, withoutTag } from './nominal.js';
import { filedStems, shelfKeyOf, shelfName } from './shelves.js';

const DECLINED = ['noun', 'adjective', 'pronoun', 'numeral', 'name', 'abbreviation'];
const [SPACE, COLON, EQUALS] = [' ', ':', '='].map((sign) => sign.charCodeAt(0));
const NONE = [];

const shelves = new Map();
let corrections;

export const isDeclined = ({ partOfSpeech }) => DECLINED.includes(partOfSpeech);

/** shelf → [{ key, id, facts }] */
function fileCorrections() {
  const filed = new Map();
  for (const [id, facts] of correctedWords()) {
    for (const stem of filedStems(withoutTag(id), { facts, lead: '' })) {
      const shelf = shelfKeyOf(stem);
      if (!filed.has(shelf)) filed.set(shelf, []);
      filed.get(shelf).push({ key: keyOf(stem), id, facts });
    }
  }
  return filed;
}

/** `stems` has each key's words or, until they are asked for, where its first row starts. */
function openShelf(shelfKey) {
  const name = shelfName(shelfKey);
  const packed = lexicon.shelves[name] ?? '';
  const stems = new Map();
  for (let start = 0, last = -1; start < packed.length;) {
    // Every stem here begins with the shelf's name.
    let end = start + name.length;
    for (; end < packed.length; end += 1) {
      const code = packed.charCodeAt(end);
      if (code === SPACE || code === COLON || code === EQUALS) break;
    }
    const key = keyOf(packed, start + name.length, end, shelfKey);
    // Rows with one key stand together.
    if (key !== last) stems.set(key, start);
    last = key;
    start = packed.indexOf(' ', end) + 1 || packed.length;
  }
  const corrected = (corrections ??= fileCorrections()).get(shelfKey) ?? NONE;
  for (const row of corrected) if (!stems.has(row.key)) stems.set(row.key, packed.length);
  return { packed, stems, corrected };
}

export function shelfAt(shelfKey) {
  let shelf = shelves.get(shelfKey);
  if (!shelf) shelves.set(shelfKey, (shelf = openShelf(shelfKey)));
  return shelf;
}

function wordFrom(id, facts) {
  if (!facts.like) return nominalFrom(id, facts);
  const { partOfSpeech, like } = facts;
  const behind = factsBehind(id, facts);
  const head = nominalFrom(like, { partOfSpeech, ...behind.facts });
  return withLead(behind.lead, head, 'listed', null);
}

function parseRows({ packed, corrected }, key, first) {
  const words = [];
  for (const row of corrected) if (row.key === key) words.push(nominalFrom(row.id, row.facts));
  for (let start = first; start < packed.length;) {
    const space = packed.indexOf(' ', start);
    const row = packed.slice(start, space < 0 ? packed.length : space);
    const equals = row.indexOf('=');
    const colon = row.indexOf(':');
    const lemma = row.slice(equals + 1, colon < 0 ? row.length : colon);
    if (keyOf(row, 0, equals < 0 ? lemma.length : equals) !== key) break;
    const facts = lexicon.classes[colon < 0 ? 0 : +row.slice(colon + 1)];
    if (!isCorrected(lemma, facts.partOfSpeech)) words.push(wordFrom(lemma, facts));
    start += row.length + 1;
  }
  return words;
}

const isCorrected = (lemma, partOfSpeech) =>
  corrections
    .get(shelfKeyOf(lemma))
    ?.some(({ id, facts }) => id === lemma && facts.partOfSpeech === partOfSpeech);

/**
 * The words with a stem of this key, or undefined. One that takes no cases has a nominal's shape
 * too, as it may take a suffix.
 */
export function wordsAt(shelf, key) {
  let words = shelf.stems.get(key);
  if (typeof words === 'number') shelf.stems.set(key, (words = parseRows(shelf, key, words)));
  return words;
}

const wordsLike = (lemma) => wordsAt(shelfAt(shelfKeyOf(lemma)), keyOf(lemma)) ?? NONE;

export const isListed = (lemma, partOfSpeech) =>
  wordsLike(lemma).some((word) => word.lemma === lemma && word.partOfSpeech === partOfSpeech);

/** The listed words with this spelling. Letter case does not count, accents do. */
export function listedWords(lemma) {
  const lowerCase = lemma.toLowerCase();
  return wordsLike(lemma).filter((word) => word.lemma.toLowerCase() === lowerCase);
}

/** The listed words with this spelling or id that take cases. That very spelling comes first. */
export function listedNominals(id) {
  const lemma = withoutTag(id);
  const order = (word) =>
    (word.lemma === lemma ? 0 : DECLINED.length) +
    (word.facts.table ? -1 : DECLINED.indexOf(word.partOfSpeech));
  return listedWords(lemma)
    .filter((word) => isDeclined(word) && (id === lemma || word.id === id))
    .sort((a, b) => order(a) - order(b));
}

/** The first of them: a personal pronoun, or else the noun, or else a word of another class. */
export const knownNoun = (id) => listedNominals(id)[0];
