// The Reader's texts, the easiest first. Their format is in docs/reader.md.

import aroundTown from './aroundTown.js';
import everydayLife from './everydayLife.js';
import familyAndHistory from './familyAndHistory.js';
import firstSteps from './firstSteps.js';
import holidaysAndPlaces from './holidaysAndPlaces.js';
import officialLetters from './officialLetters.js';

export const TEXTS = [
  ...firstSteps,
  ...aroundTown,
  ...everydayLife,
  ...holidaysAndPlaces,
  ...familyAndHistory,
  ...officialLetters,
];
