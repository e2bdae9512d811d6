// A place that is not listed gets its endings by rule, and says what the rules cannot know.

import {
  FOREIGN_ENDS,
  PLAIN_FOREIGN_END,
  SETS_BY_END,
  SURELY_ON,
  USUALLY_IN,
} from '../../content/places/endings.js';
import { capitalise, normalise, tidy } from '../text.js';
import { findPlaces, isCalled, knownPlace } from './listed.js';
import { isSpeltForeign, looksForeign } from './origin.js';

const LONGEST_NAME = 80;
const NAME = /^\p{L}[\p{L} .'’–-]*\p{L}$/u;
const HUNGARY = 'Magyarország';
// The countries that have, or had, places with Hungarian names.
const NEAR =
  /^(?:Magyar|Osztrák|Ausztria|Szlov|Csehszlov|Románia|Ukrajna|Szovjet|Szerbia|Horvát|Jugo)/;
// A country with more than one name, or with countries inside it.
const PARTS = {
  'Egyesült Királyság': ['Anglia', 'Skócia', 'Wales', 'Észak-Írország', 'Nagy-Britannia'],
  'Egyesült Államok': ['Amerikai Egyesült Államok'],
  'Dél-Afrika': ['Dél-afrikai Köztársaság'],
};

/** Names typed all in one case get their capitals: new haven, NAGYRÉDE. */
function asName(text) {
  const isOneCase = text === text.toLowerCase() || text === text.toUpperCase();
  return isOneCase ? text.toLowerCase().split(' ').map(capitalise).join(' ') : text;
}

function foreignSound(name) {
  const [, sound = null, hyphen = /[ae]y$/.test(name)] =
    FOREIGN_ENDS.find(([end]) => end.test(name)) ?? [];
  return { sound, hyphen, isSoundKnown: sound !== null || PLAIN_FOREIGN_END.test(name) };
}

function byRule(name, country) {
  const sets = SETS_BY_END.find(([end]) => end.test(name))?.[1].split(' ');
  if (sets) return { sets, isSetKnown: sets.length === 1 };
  const isAbroad = !!country && !NEAR.test(country);
  if (isAbroad || (country !== HUNGARY && looksForeign(name))) {
    const isSetKnown = isAbroad || isSpeltForeign(name);
    return { sets: isSetKnown ? ['in'] : ['in', 'on'], isSetKnown, ...foreignSound(name) };
  }
  if (country === HUNGARY && SURELY_ON.test(name)) return { sets: ['on'], isSetKnown: true };
  return { sets: USUALLY_IN.test(name) ? ['in', 'on'] : ['on', 'in'], isSetKnown: false };
}

/** The place by rule alone. `country`, by its Hungarian name, settles more than the spelling can. */
export function placeByRule(name, country = null) {
  return {
    name,
    english: name,
    otherNames: [],
    kind: 'town',
    country,
    kingdom: null,
    article: '',
    sound: null,
    hyphen: false,
    vacillates: false,
    isListed: false,
    isSoundKnown: true,
    ...byRule(normalise(name), country),
  };
}

// A name with Hungarian accents is no misspelling of another: Kács is not Kacs.
const mayBe = (place, text) => !/[áéíóöőúüű]/i.test(text) || isCalled(place, text);

/** Whether the place lies in the country or may have done. Lebanon, Ohio is not Libanon. */
function liesIn(place, home) {
  if (place.kind === 'country') return place.name === home;
  if (!place.country || place.country === home || PARTS[place.country]?.includes(home)) return true;
  return home === HUNGARY ? place.kingdom : knownPlace(home)?.kind === 'former country';
}

/**
 * The place that a learner means by a name in Hungarian, in English or today's, listed or not.
 * `country` tells namesakes apart. Null if the text is no name.
 */
export function placeNamed(input, { country } = {}) {
  const text = input.length <= LONGEST_NAME ? tidy(input) : '';
  const isCountry = ({ kind }) => kind.endsWith('country');
  const home = country ? (findPlaces(country).find(isCountry)?.name ?? country) : null;
  const found = findPlaces(text).filter((place) => mayBe(place, text));
  const listed = home
    ? (found.find((place) => place.country === home) ?? found.find((place) => liesIn(place, home)))
    : found[0];
  return listed ?? (NAME.test(text) ? placeByRule(asName(text), home) : null);
}
