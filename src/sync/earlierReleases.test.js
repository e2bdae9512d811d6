import written from '../../test/fixtures/icloud-1.0.json' with { type: 'json' };
import { accountOf, databaseOf } from '../../test/releases.js';
import { openSqlite, storeOn } from '../../test/sqlite.js';
import { contentsOf, createPhone, syncAll, wordsOf } from '../../test/syncing.js';
import { decode, encode } from './format.js';

async function schemaOf(db) {
  await storeOn(db).opened();
  const rows = db.sqlite.prepare('SELECT sql FROM sqlite_master ORDER BY name').all();
  return rows.map(({ sql }) => sql?.replace(/\s/g, ''));
}

test.each(['1.0', '2.0'])('a database from %s gets the schema of a fresh install', async (id) => {
  expect(await schemaOf(databaseOf(id))).toEqual(await schemaOf(openSqlite()));
});

test('a fresh install reads every kind of record that release 1.0 left in iCloud', async () => {
  const phone = createPhone(accountOf('1.0'));
  await syncAll(phone);
  const contents = contentsOf(phone);
  const [word] = contents.words.filter(({ deleted }) => !deleted);
  expect(word).toMatchObject({ hu: 'tűzoltó', en: 'firefighter', notes: 'tűz + oltó' });
  expect(contents.flashcards).toContainEqual(
    expect.objectContaining({ wordId: word.id, ease: 2.65, intervalDays: 4, deleted: 0 }),
  );
  const tables = ['wordMerges', 'ratings', 'attempts', 'sessions', 'tokenSpends', 'historyResets'];
  expect(tables.filter((table) => contents[table].length === 0)).toEqual([]);
  expect(phone.syncer.getState()).toMatchObject({ status: 'on', keptAside: 1, isWaiting: false });
});

test('a record that uses no later field is written just as release 1.0 wrote it', () => {
  const texts = [...Object.values(written.files), ...Object.values(written.values)];
  const lines = texts.flatMap((text) => text.split('\n')).filter((line) => decode(line));
  expect(new Set(lines.map((line) => decode(line).type)).size).toBe(8);
  expect(lines.map((line) => encode(decode(line)))).toEqual(lines);
});

test('an updated phone carries on from its cursor, its page and its outbox', async () => {
  const account = accountOf('1.0');
  const [updated, fresh] = [createPhone(account, { db: databaseOf('1.0') }), createPhone(account)];
  await syncAll(updated, fresh);
  expect(wordsOf(fresh)).toEqual(['alma', 'tűzoltó']);
  expect(contentsOf(fresh)).toEqual(contentsOf(updated));
});
