// Tables from a word's shape alone.

import { readingsByRule } from '../../grammar/analyser/lemmas.js';
import { readAs } from '../../grammar/analyser/readAs.js';
import { placeNamed, placeNominal } from '../../grammar/places/index.js';
import { capitalise } from '../../grammar/text.js';
import { guessedReadings, looksLikeVerb } from '../../grammar/verbs/guessedForms.js';
import { looksLikeWord } from '../../grammar/verbs/guess.js';
import { verbFor } from '../../grammar/verbs/index.js';
import { rankedReadings } from '../readings/index.js';
import { readingMatches, verbMatch } from './matches.js';

const SHORTEST = 3;
const MOST_NOMINALS = 2;

const rankedAlone = (typed, readings) =>
  readings.flatMap((reading) => rankedReadings(typed, { readings: [reading] }));

/** The word as the name of a place that is not listed. */
function placeGuesses(name) {
  const place = placeNamed(name);
  if (!place || place.isListed) return [];
  const [reading] = readAs(place.name, placeNominal(place));
  const matches = reading
    ? readingMatches(rankedAlone(name, [{ ...reading, place }]), 'guess')
    : [];
  return matches.map((match) => ({ ...match, id: `place:${place.name}`, entry: undefined }));
}

const isCapitalised = (word) => word === capitalise(word);

/** For what is no form of any known word: as a verb, and as a noun or a name, the likelier first. */
export function guessesFor({ words, text }, wantsVerbs) {
  const typed = words.join(' ');
  if (text.length < SHORTEST) return [];
  const verbs = readingMatches(rankedAlone(text, guessedReadings(text)), 'guess');
  const guessed = rankedReadings(typed, { readings: readingsByRule(typed) });
  const nominals = readingMatches(guessed, 'guess').slice(0, MOST_NOMINALS);
  const others = isCapitalised(typed)
    ? [...nominals.filter(({ lemma }) => lemma !== typed), ...placeGuesses(typed)]
    : nominals;
  const isVerb = wantsVerbs || verbs.some(({ lemma }) => looksLikeVerb(lemma));
  return isVerb ? [...verbs, ...others] : [...others, ...verbs];
}

/** For a known word, what it might be besides: a new verb, or a village that is spelt like it. */
export function lastResortsFor({ words, text }, matches, wantsVerbs) {
  const [typed] = words;
  if (words.length > 1 || text.length < SHORTEST || !looksLikeWord(text)) return [];
  const isKnownVerb = matches.some(
    ({ partOfSpeech, readings }) => partOfSpeech === 'verb' && readings.length > 0,
  );
  return [
    ...(wantsVerbs && !isKnownVerb ? [verbMatch(verbFor(text), 'guess')] : []),
    ...(isCapitalised(typed) &&
    !matches[0].entry &&
    matches[0].partOfSpeech !== 'numeral' &&
    !matches[0].readings[0]?.place
      ? placeGuesses(typed)
      : []),
  ];
}
