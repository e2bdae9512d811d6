// A place is { name, english, otherNames, kind, country, kingdom, article, sets, sound, hyphen,
// vacillates, isListed, isSetKnown, isSoundKnown }. `sets` are 'on' or 'in' or both, the usual one
// first; `article` is 'a', 'az' or ''; `sound` is null where the spelling tells it. A choice that
// a learner has made also has its `harmony`.

import { PLACE_GROUPS } from '../../content/places/index.js';
import { normalise } from '../text.js';

const SETS = { on: ['on'], onOrIn: ['on', 'in'], inOrOn: ['in', 'on'], in: ['in'] };
const ROW = /^(?:(az?) )?(.+?)(-?)(?: \((.+?)(\??)\))?(?: = (.+))?$/;
// Letters whose stroke is no combining mark, and marks that people leave out or type otherwise.
const STROKED = { đ: 'd', ł: 'l', ø: 'o', ß: 'ss', ı: 'i' };

function placeFrom(row, { kind, country = null, kingdom = false }, sets) {
  const [, article = '', name, hyphen, sound = null, varies, names = name] = ROW.exec(row);
  const [english, ...otherNames] = names.split(' / ');
  return {
    name,
    english,
    otherNames,
    kind,
    country,
    kingdom,
    article,
    sets,
    sound,
    hyphen: hyphen !== '',
    vacillates: !!varies,
    isListed: true,
    isSetKnown: true,
    isSoundKnown: true,
  };
}

const placesIn = (group) =>
  Object.entries(SETS).flatMap(([list, sets]) =>
    (group[list]?.match(/[^;\s][^;\n]*/g) ?? []).map((row) => placeFrom(row, group, sets)),
  );

let places;

export const allPlaces = () => (places ??= PLACE_GROUPS.flatMap(placesIn));

/** A name as it is searched: with no accents of any language, no article and no punctuation. */
const keyOf = (text) =>
  normalise(text)
    .normalize('NFD')
    .replace(/[đłøßı]/g, (letter) => STROKED[letter])
    .replace(/^(?:az?|the) /, '')
    .replace(/^st\.? /, 'saint ')
    .replace(/[^a-z0-9]/g, '');

let shelves;

function shelvePlaces() {
  const byKey = new Map();
  const shelve = (name, place) => {
    const key = keyOf(name);
    const shelf = byKey.get(key) ?? [];
    if (!shelf.includes(place)) byKey.set(key, [...shelf, place]);
  };
  for (const place of allPlaces()) shelve(place.name, place);
  for (const place of allPlaces()) {
    if (place.english !== place.name) shelve(place.english, place);
    for (const name of place.otherNames) shelve(name, place);
  }
  return byKey;
}

/** Whether one of the place's names is spelt so, letter case aside. */
export const isCalled = ({ name, english, otherNames }, text) =>
  [name, english, ...otherNames].map(normalise).includes(normalise(text));

/** The places that have this name in Hungarian, in English or today, those so spelt first. */
export function findPlaces(text) {
  const found = (shelves ??= shelvePlaces()).get(keyOf(text)) ?? [];
  const isExact = (place) => isCalled(place, text);
  return [...found.filter(isExact), ...found.filter((place) => !isExact(place))];
}

/** The listed place with this Hungarian name. Letter case does not count, accents do. */
export const knownPlace = (name) =>
  findPlaces(name).find((place) => normalise(place.name) === normalise(name)) ?? null;
