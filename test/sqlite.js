import { randomUUID } from 'node:crypto';
import Database from 'better-sqlite3';
import { recentCache } from '../src/grammar/recentCache.js';
import { createStore } from '../src/storage/store.js';

// better-sqlite3 treats ?1 as a name.
const bound = (sql, values) =>
  /\?\d/.test(sql) ? [Object.fromEntries(values.map((value, at) => [at + 1, value]))] : values;

/** Real SQLite behind the part of expo-sqlite's interface that the app uses. */
export function openSqlite(source = ':memory:') {
  const sqlite = new Database(source);
  // Compiling a statement takes longer than running most.
  const compiled = recentCache(500);
  const statement =
    (method) =>
    async (sql, values = []) =>
      compiled(sql, () => sqlite.prepare(sql))[method](...bound(sql, values)) ?? null;
  return {
    sqlite,
    getAllAsync: statement('all'),
    getFirstAsync: statement('get'),
    runAsync: statement('run'),
    execAsync: async (sql) => sqlite.exec(sql),
  };
}

const openings = new WeakMap();

/** Stores that share a connection open one after another, or their migrations would interleave. */
export function storeOn(db = openSqlite(), now = () => Date.now()) {
  const earlier = openings.get(db) ?? Promise.resolve();
  const store = createStore({ openDatabase: () => earlier.then(() => db), now, newId: randomUUID });
  openings.set(db, Promise.allSettled([store.opened()]));
  return store;
}
