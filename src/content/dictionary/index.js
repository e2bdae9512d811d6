import band01 from './band01.js';
import band02 from './band02.js';
import places from './places.js';

/** The dictionary's text, an entry a line, the commonest first. docs/dictionary.md has the format. */
export default [band01, band02, places];
