// A place is { name, english, otherNames, kind, country, kingdom, article, sets, sound, hyphen,
// vacillates, isListed, isSetKnown, isSoundKnown }. `sets` are 'on' or 'in' or both, the usual one
// first; `article` is 'a', 'az' or ''; `sound` is null where the spelling tells it. A choice that
// a learner has made also has its `harmony`.

import { PLACE_GROUPS } from '../../content/places/index.js';
import { createLineIndex } from '../lineIndex.js';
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

const rowsIn = (group) =>
  Object.entries(SETS).flatMap(([list, sets]) =>
    (group[list]?.match(/[^;\s][^;\n]*/g) ?? []).map((row) => ({ row, group, sets, place: null })),
  );

let rows;
let places;

/** The lists' rows, which `placeIn` parses. Most words are read without a place being needed. */
export const placeRows = () => (rows ??= [].concat(...PLACE_GROUPS.map(rowsIn)));

/** A row's text from its name on. */
export const fromName = ({ row }) => (row[0] === 'a' ? row.replace(/^az? /, '') : row);

export const placeIn = (each) => (each.place ??= placeFrom(each.row, each.group, each.sets));

export const allPlaces = () => (places ??= placeRows().map(placeIn));

/** Lower-case names, one to a line, as they are searched: with no accents, article or punctuation. */
const keysOf = (lines) =>
  lines
    .normalize('NFD')
    .replace(/[đłøßı]/g, (letter) => STROKED[letter])
    .replace(/^(?:az?|the) /gm, '')
    .replace(/^st\.? /gm, 'saint ')
    .replace(/[^a-z0-9\n]/g, '');

let names;

/** Every name's key and its place, the Hungarian names first. */
function listNames() {
  const owners = [...allPlaces()];
  const all = owners.map(({ name }) => name);
  for (const place of allPlaces()) {
    if (place.english === place.name && place.otherNames.length === 0) continue;
    for (const name of [place.english, ...place.otherNames]) {
      all.push(name);
      owners.push(place);
    }
  }
  return { owners, linesWith: createLineIndex(keysOf(`\n${all.join('\n')}\n`.toLowerCase())) };
}

/** Whether one of the place's names is spelt so, letter case aside. */
export const isCalled = ({ name, english, otherNames }, text) =>
  [name, english, ...otherNames].map(normalise).includes(normalise(text));

/** The places that have this name in Hungarian, in English or today, those so spelt first. */
export function findPlaces(text) {
  const { owners, linesWith } = (names ??= listNames());
  const lines = linesWith(`\n${keysOf(normalise(text))}`, { before: '\n' });
  const found = [...new Set(lines.map((at) => owners[at]))];
  const isExact = (place) => isCalled(place, text);
  return [...found.filter(isExact), ...found.filter((place) => !isExact(place))];
}

/** The listed place with this Hungarian name. Letter case does not count, accents do. */
export const knownPlace = (name) =>
  findPlaces(name).find((place) => normalise(place.name) === normalise(name)) ?? null;
