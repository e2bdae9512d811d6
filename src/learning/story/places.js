// A story's place is { name, country, where }. `where` is the form that the learner has chosen for
// a name whose endings cannot be known.

import {
  allPlaces,
  findPlaces,
  isCertain,
  placeChoices,
  placeForms,
  placeNamed,
  placePhrase,
} from '../../grammar/places/index.js';
import { normalise, tidy } from '../../grammar/text.js';
import { recentCache } from '../../grammar/recentCache.js';
import { fact, t } from './phrases.js';

export const LATIN = /^[\p{Script=Latin}\P{L}]+$/u;

const HUNGARY = 'Magyarország';
const WITH_THE = /^(?:United|Netherlands|Philippines|Bahamas|Soviet|Kingdom)|Islands$|Republic/;
const PREPOSITIONS = { where: 'in', to: 'to' };
// The endings go on a common noun instead of the name.
const UNNAMED = { where: 'településen', to: 'településre' };

export const isCountry = ({ kind }) => kind.endsWith('country');

function optionsOf(places) {
  const byName = new Map();
  for (const place of places) {
    const { name, english, otherNames } = place;
    const option = { value: english, label: english, names: [name, ...otherNames], place };
    if (!byName.has(english)) byName.set(english, option);
  }
  return [...byName.values()].sort((a, b) => (a.label < b.label ? -1 : 1));
}

let countries;
let sights;

export const countryOptions = () =>
  (countries ??= optionsOf(allPlaces().filter(({ kind }) => kind === 'country')));

export const hungarianPlaceOptions = () =>
  (sights ??= optionsOf(
    allPlaces().filter(({ country, kind }) => country === HUNGARY && !kind.endsWith('county')),
  ));

export const countryNamed = (name) => findPlaces(name).find(isCountry);

// The whole story is read again for every letter typed.
const sites = recentCache(500);
const phrases = new WeakMap();

const whereOf = (place) => placeForms(place).where[0];

/**
 * The value is { place, country, choices }. `choices` lists what "in" the place may be, and is
 * empty if that is known. `country` is the one given, or today's for a town of the old Kingdom.
 */
export function readPlace(raw) {
  const typed = typeof raw === 'object' ? raw : { name: raw };
  const [name, countryName, where] = ['name', 'country', 'where'].map((key) =>
    tidy(String(typed[key] ?? '')),
  );
  return sites(JSON.stringify([name, countryName, where]), () => siteOf(name, countryName, where));
}

function siteOf(name, countryName, where) {
  const given = countryName ? countryNamed(countryName) : null;
  if (given === undefined) return { problem: `"${countryName}" is no country that we list.` };
  if (!name && !given) return { value: undefined };
  const named = name ? placeNamed(name, { country: given?.name }) : given;
  if (!named) return { problem: 'Give the name of one place, with no digits or commas.' };
  if (!LATIN.test(named.name)) return { problem: 'Use Latin letters.' };
  const candidates = isCertain(named) ? [] : placeChoices(named);
  const place = candidates.find((each) => normalise(whereOf(each)) === normalise(where)) ?? named;
  const country = isCountry(place) ? place : (given ?? (place.kingdom && countryOf(place)));
  return { value: { place, country: country || null, choices: candidates.map(whereOf) } };
}

const countryOf = ({ country }) => country && countryNamed(country);

export const isInHungary = (site) => site?.country?.name === HUNGARY;

/** Victoria in Canada is not Victoria in Australia. */
export const isSamePlace = (one, other) =>
  Boolean(one) &&
  one.place.name === other?.place.name &&
  (!one.country || !other.country || one.country.name === other.country.name);

const englishOf = ({ english }) => (WITH_THE.test(english) ? `the ${english}` : english);

/** Kassa, az Egyesült Államok */
export const placeName = (place) => place && fact('place', placePhrase(place), englishOf(place));

function phraseFor(place, direction) {
  const en = `${PREPOSITIONS[direction]} ${englishOf(place)}`;
  if (isCertain(place)) return fact('place', placePhrase(place, direction), en);
  return t`egy ${placeName(place)} nevű ${UNNAMED[direction]} | ${en}`;
}

function directed(place, direction) {
  if (!place) return null;
  if (!phrases.has(place)) phrases.set(place, {});
  return (phrases.get(place)[direction] ??= phraseFor(place, direction));
}

/** Kassán. These take a story's place, or an option that has one. */
export const at = (site) => directed(site?.place, 'where');
export const to = (site) => directed(site?.place, 'to');

export const inCountry = (site) =>
  site && !isCountry(site.place) && directed(site.country, 'where');

/** Kassa ma Szlovákiában van. It says nothing of where the place lay before. */
export function whereItIs(site) {
  // An official needs no telling where Szeged is.
  if (!site || isInHungary(site)) return null;
  const [name, country] = [placeName(site.place), inCountry(site)];
  return site.place.kingdom
    ? t`${name} ma ${country} van | ${name} is ${country} today`
    : t`${name} ${country} van | ${name} is ${country}`;
}
