// The app reaches this module only through import(), which keeps it out of the first download.
export { entriesSpelt } from './entries.js';
export { searchDictionary, warmUpDictionary } from './search.js';
