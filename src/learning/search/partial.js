// What a half-typed word may be on its way to, and the entries that have it among other words.

import { allPlaces } from '../../grammar/places/index.js';
import { knownVerb, verbIds } from '../../grammar/verbs/index.js';
import { mayBeEnglish, meaningsWith } from './english.js';
import { asHeadword, headwordsWith, indexOfNames, placeMatches, readingsOf } from './hungarian.js';
import { entryMatch, isKnown, readingMatches, verbMatch } from './matches.js';

const SHORTEST = 3;
const FEW = 4;
const UNFINISHED_ENDING = 3;

let places;
let verbs;

const partialOf = (entry) => entryMatch(entry, 'partial');

function headwordsBegun(text, plain, limit) {
  const entries = headwordsWith(`\n${plain}`, { limit });
  // Whoever types an accent means it: "mé" lists méz before megy.
  const isSpeltSo = ({ lemma }) => text === plain || lemma.toLowerCase().startsWith(text);
  return [...entries.filter(isSpeltSo), ...entries.filter((entry) => !isSpeltSo(entry))].map(
    partialOf,
  );
}

function verbsBegun(plain, limit) {
  verbs ??= { ids: verbIds(), linesWith: indexOfNames(verbIds()) };
  return verbs
    .linesWith(`\n${plain}`, { limit })
    .flatMap((at) => knownVerb(verbs.ids[at]) ?? [])
    .map((verb) => verbMatch(verb, 'partial'));
}

function placesBegun(plain) {
  const namesOf = ({ name, english, otherNames }) => [name, english, ...otherNames].join(';');
  places ??= indexOfNames(allPlaces().map((place) => `;${namesOf(place)}`));
  return places(`;${plain}`, { limit: FEW }).flatMap((at) =>
    placeMatches(allPlaces()[at], 'partial'),
  );
}

/** házb is ház with an ending still to come. */
function wordsUnderWay(text) {
  for (
    let end = text.length - 1;
    end >= Math.max(SHORTEST, text.length - UNFINISHED_ENDING);
    end -= 1
  ) {
    const known = readingsOf(text.slice(0, end)).filter(isKnown);
    if (known.length > 0)
      return readingMatches(known.slice(0, 2), 'partial').map((match) => ({
        ...match,
        readings: [],
      }));
  }
  return [];
}

/** At most `room` matches, the closest kinds first. A later kind is not sought once the list is full. */
export function partialMatches({ text }, { room, wantsVerbs, isUnknown }) {
  const plain = asHeadword(text);
  const english = text.replace(/^to /, '');
  const isLong = plain.length >= SHORTEST;
  const isEnglish = isLong && mayBeEnglish(text);
  const kinds = [
    wantsVerbs && ((limit) => verbsBegun(plain, limit)),
    (limit) => headwordsBegun(text, plain, limit),
    isLong && ((limit) => headwordsWith(` ${plain}`, { limit, before: ' \n' }).map(partialOf)),
    isLong && isUnknown && (() => placesBegun(plain)),
    isEnglish && ((limit) => meaningsWith(`;${english}`, { limit }).map(partialOf)),
    isEnglish &&
      (() =>
        meaningsWith(` ${english}`, { limit: isUnknown ? 2 * FEW : FEW, before: ' ;(),' }).map(
          partialOf,
        )),
  ];
  const found = [];
  for (const find of kinds)
    if (find && found.length < room) found.push(...find(room - found.length));
  return found.length === 0 && isUnknown && !text.includes(' ') ? wordsUnderWay(text) : found;
}
