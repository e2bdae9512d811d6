// Listed places for the analyser. These readings also have `place`, and `meaning`, its English.

import { readAs } from '../analyser/readAs.js';
import { keyOf, lettersOf } from '../keys.js';
import { PLACE_GRID } from '../nouns/cases.js';
import { nominalFrom } from '../nouns/nominal.js';
import { SHELF_LETTERS, shelfKeyOf } from '../nouns/shelves.js';
import { boundStemOf, placeAdjective, placeNominal } from './forms.js';
import { allPlaces } from './listed.js';

// Whichever set a place takes, it says the same: Szegeden is in Szeged, not on it.
const DIRECTION_MEANINGS = ['in', 'to', 'from'];

const NONE = [];

/** The ways that a place's forms begin, accents aside: Kassa, kassai; Szigethalm-. */
const startsOf = (place) => [
  place.name,
  boundStemOf(place.name) ?? place.name,
  placeAdjective(place),
];

let byInitial;

function groupByInitial() {
  const groups = new Map();
  for (const place of allPlaces()) {
    const initial = keyOf(place.name, 0, 1);
    if (groups.has(initial)) groups.get(initial).places.push(place);
    else groups.set(initial, { places: [place], shelves: null });
  }
  return groups;
}

/** The places by the key of their first letters. A shelf is unpacked when first opened. */
function shelvePlaces(places) {
  const byStart = new Map();
  for (const place of places) {
    // Only a short name's forms can begin in more than one way: Eger, egri.
    const isShort = place.name.length <= SHELF_LETTERS + 1;
    for (const text of isShort ? startsOf(place) : [place.name]) {
      const start = shelfKeyOf(text);
      if (!byStart.has(start)) byStart.set(start, { places: new Set(), entries: null });
      byStart.get(start).places.add(place);
    }
  }
  return byStart;
}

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
  const group = (byInitial ??= groupByInitial()).get(keys[1]);
  if (!group) return NONE;
  group.shelves ??= shelvePlaces(group.places);
  const shelf = group.shelves.get(keys[Math.min(SHELF_LETTERS, keys.length - 1)]);
  return shelf ? (shelf.entries ??= [...shelf.places].map(entryFor)) : NONE;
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
