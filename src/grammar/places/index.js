export {
  DIRECTIONS,
  isCertain,
  placeAdjective,
  placeChoices,
  placeForms,
  placeNominal,
  placePhrase,
} from './forms.js';
export { allPlaces, findPlaces, knownPlace } from './listed.js';
export { placeReadings } from './readings.js';
export { placeNamed } from './unlisted.js';
