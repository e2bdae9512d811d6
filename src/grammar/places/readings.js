// Listed places for the analyser. These readings also have `place`, and `meaning`, its English.

import { readAs } from '../analyser/readAs.js';
import { PLACE_GRID } from '../nouns/cases.js';
import { nominalFrom } from '../nouns/nominal.js';
import { keyOf, SHELF_LETTERS, shelfKeyOf } from '../nouns/shelves.js';
import { lengthen } from '../nouns/stems.js';
import { withoutAccents } from '../text.js';
import { boundStemOf, placeAdjective, placeNominal } from './forms.js';
import { allPlaces } from './listed.js';

// Whichever set a place takes, it says the same: Szegeden is in Szeged, not on it.
const DIRECTION_MEANINGS = ['in', 'to', 'from'];

const NONE = [];

const lowerCase = (text) => text.toLowerCase();
const plain = (text) => withoutAccents(text.toLowerCase());

/** Every way that the place's forms begin: Kassa, Kassá-, kassai; Szigethalm-. */
const startsOf = (place) => ({
  name: [place.name, lengthen(place.name), boundStemOf(place.name) ?? place.name],
  adjective: [placeAdjective(place)],
});

const initialOf = (text) => keyOf(text, 0, 1);

let byInitial;

function groupByInitial() {
  const groups = new Map();
  for (const place of allPlaces()) {
    const initial = initialOf(place.name);
    if (groups.has(initial)) groups.get(initial).places.push(place);
    else groups.set(initial, { places: [place], shelves: null });
  }
  return groups;
}

/** The places by the key of their first letters. A shelf is unpacked when first opened. */
function shelvePlaces(places) {
  const byStart = new Map();
  const shelve = (text, place) => {
    const start = shelfKeyOf(text);
    if (!byStart.has(start)) byStart.set(start, { places: new Set(), exact: null, blind: null });
    byStart.get(start).places.add(place);
  };
  for (const place of places) {
    // Only a short name's forms can begin in more than one way: Ada, Adán; Eger, egri.
    const isShort = place.name.length <= SHELF_LETTERS + 1;
    for (const text of isShort ? Object.values(startsOf(place)).flat() : [place.name])
      shelve(text, place);
  }
  return byStart;
}

function entryFor(place, spelt) {
  const { name, adjective } = startsOf(place);
  return {
    place,
    adjective: adjective[0],
    stems: [...new Set(name.map(spelt))],
    start: spelt(adjective[0]),
    nominal: null,
    asAdjective: null,
  };
}

/** The places whose forms may begin as the word does. */
function entriesLike(word, blind) {
  const group = (byInitial ??= groupByInitial()).get(initialOf(word));
  const shelf = group && (group.shelves ??= shelvePlaces(group.places)).get(shelfKeyOf(word));
  if (!shelf) return NONE;
  const unpack = (spelt) => [...shelf.places].map((place) => entryFor(place, spelt));
  return blind ? (shelf.blind ??= unpack(plain)) : (shelf.exact ??= unpack(lowerCase));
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
    return { ...reading, parts, place, meaning: place.english };
  });
}

function adjectiveReadings(word, entry, options) {
  const { place, adjective } = entry;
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
    return { ...reading, parts, place, meaning };
  });
}

/** Every reading of a word, or of several, as a listed place or its adjective. */
export function placeReadings(word, options) {
  const entries = entriesLike(word, options?.blind);
  if (entries.length === 0) return NONE;
  const text = options?.blind ? plain(word) : lowerCase(word);
  const begins = (stem) => text.startsWith(stem);
  const readings = [];
  for (const entry of entries) {
    if (entry.stems.some(begins)) readings.push(...nameReadings(word, entry, options));
    if (begins(entry.start)) readings.push(...adjectiveReadings(word, entry, options));
  }
  return readings;
}
