// Listed places for the analyser. These readings also have `place`, and `meaning`, its English.

import { readAs } from '../analyser/readAs.js';
import { createKeyIndex } from '../keyIndex.js';
import { keyOf, lettersOf } from '../keys.js';
import { PLACE_GRID } from '../nouns/cases.js';
import { nominalFrom } from '../nouns/nominal.js';
import { SHELF_LETTERS, shelfKeyOf } from '../nouns/shelves.js';
import { boundStemOf, placeAdjective, placeNominal } from './forms.js';
import { fromName, placeIn, placeRows } from './listed.js';

// Whichever set a place takes, it says the same: Szegeden is in Szeged, not on it.
const DIRECTION_MEANINGS = ['in', 'to', 'from'];

const NONE = [];

/** The ways that a place's forms begin, accents aside: Kassa, kassai; Szigethalm-. */
const startsOf = (place) => [
  place.name,
  boundStemOf(place.name) ?? place.name,
  placeAdjective(place),
];

function shelvesOf(row) {
  const place = placeIn(row);
  // Only a short name's forms can begin in more than one way: Eger, egri.
  const isShort = place.name.length <= SHELF_LETTERS + 1;
  return (isShort ? startsOf(place) : [place.name]).map(shelfKeyOf);
}

function shelvePlaces() {
  const { add, withInitial } = createKeyIndex(shelvesOf);
  placeRows().forEach((row) => add(fromName(row), row));
  return withInitial;
}

let shelvesWith;
const unpacked = new Map();

function entryFor(place) {
  const [name, bound, adjective] = startsOf(place).map((text) => ({
    text,
    end: text.length,
    key: keyOf(text),
  }));
  return { place, name, bound, adjective, nominal: null, asAdjective: null };
}

/** The places whose forms may begin as the word with these keys does. */
function entriesLike(keys) {
  const shelf = keys[Math.min(SHELF_LETTERS, keys.length - 1)];
  const rows = shelf && (shelvesWith ??= shelvePlaces())(keys[1]).get(shelf);
  if (!rows) return NONE;
  if (!unpacked.has(shelf)) unpacked.set(shelf, rows.map(placeIn).map(entryFor));
  return unpacked.get(shelf);
}

function nameReadings(word, entry, options) {
  const { place } = entry;
  entry.nominal ??= placeNominal(place);
  return readAs(word, entry.nominal, options).map((reading) => {
    const direction = Math.max(
      ...place.sets.map((set) => PLACE_GRID[set].indexOf(reading.cell.case)),
    );
    const parts = reading.parts.map((part) => {
      if (part.role === 'stem') return { ...part, meaning: place.english };
      return part.role === 'case' && direction >= 0
        ? { ...part, meaning: DIRECTION_MEANINGS[direction] }
        : part;
    });
    return Object.assign(reading, { parts, place, meaning: place.english });
  });
}

function adjectiveReadings(word, entry, options) {
  const { place } = entry;
  const adjective = entry.adjective.text;
  entry.asAdjective ??= nominalFrom(adjective, {
    partOfSpeech: 'adjective',
    comparative: '',
    sound: 'i',
    harmony:
      adjective.endsWith('beli') || placeNominal(place).harmony !== 'back' ? 'front' : 'back',
  });
  const meaning = `of or from ${place.english}`;
  return readAs(word, entry.asAdjective, options).map((reading) => {
    const [{ text }, ...endings] = reading.parts;
    const at = text.lastIndexOf(adjective.endsWith('beli') ? 'beli' : 'i');
    const stem = {
      text: text.slice(0, at),
      role: 'stem',
      lemma: place.name,
      meaning: place.english,
    };
    const parts = place.name.endsWith('i')
      ? [{ ...stem, text }, ...endings]
      : [stem, { text: text.slice(at), role: 'derivation', meaning: 'of, from' }, ...endings];
    return Object.assign(reading, { parts, place, meaning });
  });
}

const begins = (keys, { end, key }) => end < keys.length && keys[end] === key;

/** Every reading of a word, or of several, as a listed place or its adjective. */
export function placeReadings(word, options) {
  const { keys } = lettersOf(word);
  const entries = entriesLike(keys);
  let readings = NONE;
  for (let at = 0; at < entries.length; at += 1) {
    const entry = entries[at];
    if (begins(keys, entry.name) || begins(keys, entry.bound)) {
      readings = readings.concat(nameReadings(word, entry, options));
    }
    if (begins(keys, entry.adjective)) {
      readings = readings.concat(adjectiveReadings(word, entry, options));
    }
  }
  return readings;
}
