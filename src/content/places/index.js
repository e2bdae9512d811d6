// A group is { kind, country, kingdom, on, in, onOrIn, inOrOn }. `country` is today's, by its
// Hungarian name, and `kingdom` marks what lay in the Kingdom of Hungary before 1920. The other four
// list the group's places by their set of endings, the usual set first where both are heard.
//
// Rows are parted by semicolons or lines:  az Name- (sound) = English name / other name
//   a, az    the name takes the article
//   -        endings follow a hyphen
//   (sound)  in Hungarian spelling, where the name's own would mislead the endings.
//            A ? after it means that both harmonies are heard: Michiganben, Michiganban
// The English name is left out where it is the same.

import { ABROAD } from './abroad.js';
import { AMERICAS } from './americas.js';
import { COUNTRIES } from './countries.js';
import { HUNGARY } from './hungary.js';
import { NEIGHBOURS } from './neighbours.js';
import { TRANSYLVANIA } from './transylvania.js';

/** Of two places with one name, the earlier is the likelier: Velence is first the lakeside town. */
export const PLACE_GROUPS = [
  ...COUNTRIES,
  ...HUNGARY,
  ...TRANSYLVANIA,
  ...NEIGHBOURS,
  ...ABROAD,
  ...AMERICAS,
];
