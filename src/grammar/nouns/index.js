export { CASES, caseNamed, PLACE_GRID } from './cases.js';
export { allNounCells, describeNounCell, nounCell, NUMBERS, OWNER_WORDS, OWNERS } from './cells.js';
export { nounForms } from './decline.js';
export { findNouns } from './find.js';
export { knownNoun, storedNouns } from './lexicon.js';
export { nounMistakes } from './mistakes.js';
export { nounNote } from './notes.js';
export { STEM_CLASSES } from './stems.js';
