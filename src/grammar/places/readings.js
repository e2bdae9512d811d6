// Listed places for the analyser. These readings also have `place`, and `meaning`, its English.

import { readAs } from '../analyser/readAs.js';
import { nominalFrom, PLACE_GRID } from '../nouns/index.js';
import { lengthen } from '../nouns/stems.js';
import { withoutAccents } from '../text.js';
import { boundStemOf, placeAdjective, placeNominal } from './forms.js';
import { allPlaces } from './listed.js';

const SHELF_LETTERS = 3;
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

/** The places by their first letters, as `spelt` gives them. A shelf is unpacked when first opened. */
function shelvePlaces(spelt) {
  const byStart = new Map();
  const shelve = (text, place) => {
    const start = spelt(text.slice(0, SHELF_LETTERS));
    if (!byStart.has(start)) byStart.set(start, { places: new Set(), entries: null });
    byStart.get(start).places.add(place);
  };
  for (const place of allPlaces()) {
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
  };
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

const shelves = new Map();

/** Every reading of a word, or of several, as a listed place or its adjective. */
export function placeReadings(word, options) {
  const spelt = options?.blind ? plain : lowerCase;
  if (!shelves.has(spelt)) shelves.set(spelt, shelvePlaces(spelt));
  const shelf = shelves.get(spelt).get(spelt(word.slice(0, SHELF_LETTERS)));
  if (!shelf) return NONE;
  shelf.entries ??= [...shelf.places].map((place) => entryFor(place, spelt));
  const text = spelt(word);
  const begins = (stem) => text.startsWith(stem);
  const readings = [];
  for (const entry of shelf.entries) {
    if (entry.stems.some(begins)) readings.push(...nameReadings(word, entry, options));
    if (begins(entry.start)) readings.push(...adjectiveReadings(word, entry, options));
  }
  return readings;
}
