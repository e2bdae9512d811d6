// What a release, such as '1.0', left behind: the files in fixtures/, ready to be opened.
import { readFileSync } from 'node:fs';
import { createAccount } from './iCloud.js';
import { memoryStorage } from './memoryStorage.js';
import { openSqlite } from './sqlite.js';

export const fixture = (name) => readFileSync(`test/fixtures/${name}`, 'utf8');

export function databaseOf(release) {
  const db = openSqlite();
  db.sqlite.exec(fixture(`device-${release}.sql`));
  return db;
}

export function settingsStorageOf(release) {
  const texts = Object.entries(JSON.parse(fixture(`settings-${release}.json`))).map(
    ([name, value]) => [`ragozo.${name}`, JSON.stringify(value)],
  );
  return memoryStorage(Object.fromEntries(texts));
}

export function accountOf(release, options) {
  const { values, files } = JSON.parse(fixture(`icloud-${release}.json`));
  return {
    ...createAccount(options),
    values: new Map(Object.entries(values)),
    files: new Map(Object.entries(files)),
  };
}
