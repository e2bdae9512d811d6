import { createTables } from './001-createTables.js';

/** Applied in order of name, once each. Add a new one rather than editing one that has shipped. */
export const migrationsFor = (engine) => ({
  '001-createTables': { up: (db) => createTables(db, engine) },
});
