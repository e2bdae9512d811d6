// What a word's page says of it beside its meaning.

import { isDeclined } from '../../grammar/nouns/lexicon.js';
import { isCertain, placeAdjective, placePhrase } from '../../grammar/places/index.js';
import { badgesOf } from '../../grammar/verbs/index.js';
import { placeOf, verbOf } from './matches.js';

const STEM_BADGES = {
  lowering: 'lowering',
  shortening: 'shortening',
  dropping: 'drops a vowel',
  'v-stem': 'v-stem',
};

function nominalBadges({ readings: [reading] }) {
  const { nominal, number } = reading ?? {};
  if (!nominal || number || !isDeclined(nominal) || nominal.facts.table) return [];
  const harmony = nominal.vacillates ? 'back or front' : nominal.harmony;
  return [harmony, nominal.partOfSpeech === 'noun' && STEM_BADGES[nominal.stemClass]];
}

export function badgesFor(match) {
  const verb = verbOf(match);
  return [...(verb ? badgesOf(verb) : nominalBadges(match)), match.entry?.level].filter(Boolean);
}

function placeRemark(place) {
  if (!isCertain(place)) {
    return 'This place is not listed, and its spelling does not settle its endings. Use the set that people from there use.';
  }
  return [
    place.otherNames.length > 0 && `Also called ${place.otherNames.join(' or ')}.`,
    place.article && `It takes an article: *${placePhrase(place, 'where')}*.`,
    `Someone or something from there is *${placeAdjective(place)}*.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Marked text, or nothing. */
export function remarkOn(match) {
  const place = placeOf(match);
  return place ? placeRemark(place) : verbOf(match)?.note;
}
