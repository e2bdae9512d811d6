import { findPlaces, placeNamed } from '../../grammar/places/index.js';
import { entryOf } from './headwords.js';
import { rankedRows } from './index.js';

const isInflected = ({ reading: { place, cell }, entry }) =>
  (place || entry) && cell?.case && cell.case !== 'nominative';

const isName = (nominal) =>
  !nominal || nominal.partOfSpeech === 'name' || nominal.source === 'rule';

/** Many villages are spelt like a rare word or a compound: Hidas, Hegykő. */
const isRare = (nominal) => /^(?:noun|adjective)$/.test(nominal.partOfSpeech) && !entryOf(nominal);

/**
 * The places that a tidy text names, given the nominals that it is the dictionary form of. Pápa is
 * the town and pápa the pope. With a capital, whatever is no common word may be an unlisted place.
 */
export function placesToDecline(text, [first]) {
  const listed = findPlaces(text);
  const namesakes = (name) => listed.filter((place) => place.name === name);
  if (namesakes(text).length > 0) return namesakes(text);
  const isCapitalised = /^\p{Lu}/u.test(text);
  const mayBePlace = isCapitalised ? isName(first) || isRare(first) : isName(first) && listed[0];
  const place = mayBePlace && placeNamed(text);
  if (!place) return [];
  if (place.isListed) return namesakes(place.name);
  return isCapitalised && (first || !rankedRows(text).some(isInflected)) ? [place] : [];
}
