import { createTables } from './001-createTables.js';
import { linkWordsAndStampSections } from './002-linkWordsAndStampSections.js';

/** Applied in order of name, once each. Add a new one rather than editing one that has shipped. */
export const migrationsFor = (engine) => ({
  '001-createTables': { up: (db) => createTables(db, engine) },
  '002-linkWordsAndStampSections': { up: linkWordsAndStampSections },
});
