// Every listed word that is no verb or number. lexicon.json has `classes`, the distinct sets of
// facts, and `shelves` of rows such as "ház:12", the number being the word's class (0 if absent).
// A shelf is indexed when a word first reaches it, and a row is parsed when a stem matches it.

import lexicon from '../../content/nouns/lexicon.json' with { type: 'json' };
import { correctedWords, factsBehind } from './corrections.js';
import { nominalFrom, withLead, withoutTag } from './nominal.js';
import { keyOf, otherStems, SHELF_LETTERS, shelvesOf } from './shelves.js';

const DECLINED = ['noun', 'adjective', 'pronoun', 'numeral', 'name', 'abbreviation'];
const NONE = [];
const EMPTY_SHELF = new Map();

const shelves = new Map();
let corrections;

export const isDeclined = ({ partOfSpeech }) => DECLINED.includes(partOfSpeech);

function correctionsOn(name) {
  if (!corrections) {
    corrections = new Map();
    for (const [id, facts] of correctedWords()) {
      const lemma = withoutTag(id);
      for (const shelf of shelvesOf(lemma, factsBehind(lemma, facts))) {
        corrections.set(shelf, [...(corrections.get(shelf) ?? NONE), [id, facts]]);
      }
    }
  }
  return corrections.get(name) ?? NONE;
}

function indexShelf(packed, corrected) {
  const shelf = new Map();
  const file = (key, row) => {
    const rows = shelf.get(key);
    if (!rows) shelf.set(key, [row]);
    else if (!rows.includes(row)) rows.push(row);
  };
  const add = (id, lemma, key, facts) => {
    const row = { id, facts, word: null };
    file(key, row);
    for (const stem of otherStems(lemma, factsBehind(lemma, facts))) file(keyOf(stem), row);
  };
  for (const [id, facts] of corrected) add(id, withoutTag(id), keyOf(withoutTag(id)), facts);
  const keys = keyOf(packed).split(' ');
  (packed ? packed.split(' ') : NONE).forEach((row, at) => {
    const colon = row.indexOf(':');
    const lemma = colon < 0 ? row : row.slice(0, colon);
    const facts = lexicon.classes[colon < 0 ? 0 : +row.slice(colon + 1)];
    const isReplaced = ([id, own]) => id === lemma && own.partOfSpeech === facts.partOfSpeech;
    if (!corrected.some(isReplaced)) add(lemma, lemma, keys[at].slice(0, lemma.length), facts);
  });
  return shelf;
}

/** stem → rows, for the stems that begin like this one. Stems are lower case, without accents. */
export function shelfFor(key) {
  const name = key.slice(0, SHELF_LETTERS);
  let shelf = shelves.get(name);
  if (shelf) return shelf;
  const packed = lexicon.shelves[name] ?? '';
  const corrected = correctionsOn(name);
  if (!packed && corrected.length === 0) return EMPTY_SHELF;
  shelf = indexShelf(packed, corrected);
  shelves.set(name, shelf);
  return shelf;
}

function wordFrom({ id, facts }) {
  const { partOfSpeech, like } = facts;
  if (!like) return nominalFrom(id, facts);
  const behind = factsBehind(id, facts);
  return withLead(
    behind.lead,
    nominalFrom(like, { partOfSpeech, ...behind.facts }),
    'listed',
    null,
  );
}

/** A row's word. One that takes no cases has a nominal's shape too, as it may take a suffix. */
export const wordOf = (row) => (row.word ??= wordFrom(row));

export function isListed(lemma, partOfSpeech) {
  const key = keyOf(lemma);
  const isIt = ({ id, facts }) => id === lemma && facts.partOfSpeech === partOfSpeech;
  return shelfFor(key).get(key)?.some(isIt) ?? false;
}

/** The listed words with this spelling. Letter case does not count, accents do. */
export function listedWords(lemma) {
  const lowerCase = lemma.toLowerCase();
  const key = keyOf(lowerCase);
  return (shelfFor(key).get(key) ?? NONE)
    .map(wordOf)
    .filter((word) => word.lemma.toLowerCase() === lowerCase);
}

/** The listed words with this spelling or id that take cases. That very spelling comes first. */
export function listedNominals(id) {
  const lemma = withoutTag(id);
  const order = (word) =>
    (word.lemma === lemma ? 0 : DECLINED.length) + DECLINED.indexOf(word.partOfSpeech);
  return listedWords(lemma)
    .filter((word) => isDeclined(word) && (id === lemma || word.id === id))
    .sort((a, b) => order(a) - order(b));
}

/** The listed noun with this spelling or id, or else the adjective, pronoun or name. */
export const knownNoun = (id) => listedNominals(id)[0];

/** Every listed word, for tests and benchmarks: it opens all the shelves. */
export function allListedWords() {
  const names = [
    ...Object.keys(lexicon.shelves),
    ...correctedWords().map(([id]) => keyOf(withoutTag(id))),
  ];
  const words = new Map();
  for (const shelf of new Set(names.map(shelfFor))) {
    for (const word of [...shelf.values()].flat().map(wordOf)) {
      words.set(`${word.id} ${word.partOfSpeech}`, word);
    }
  }
  return [...words.values()];
}
