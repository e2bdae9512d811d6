export { CASES, caseNamed, PLACE_GRID } from './cases.js';
export { allNounCells, describeNounCell, nounCell, NUMBERS, OWNER_WORDS, OWNERS } from './cells.js';
export { decline, nounForms } from './decline.js';
export { DEGREES } from './degrees.js';
export { knownNoun, listedNominals } from './lexicon.js';
export { nounMistakes } from './mistakes.js';
export { nominalFrom } from './nominal.js';
export { nounNote } from './notes.js';
export { STEM_CLASSES } from './stems.js';
