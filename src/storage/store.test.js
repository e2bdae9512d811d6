import { fixture } from '../../test/releases.js';
import { openSqlite, storeOn } from '../../test/sqlite.js';
import { causeOf } from './failures.js';
import { readPastedTexts } from './pastedTexts.js';
import { getRecord, saveRecords } from './records.js';

const spend = (tx, id) => saveRecords(tx, 'tokenSpend', [{ id, spentAt: 1 }]);
const spentIds = async (tx) =>
  (await tx.all('SELECT id FROM tokenSpends ORDER BY id')).map((row) => row.id);

test('a failed write leaves nothing of itself, tells no listener and harms no other write', async () => {
  const store = storeOn();
  const listener = jest.fn();
  store.subscribe(listener);
  const failing = async (tx) => {
    await spend(tx, 'b');
    throw new Error('disk full');
  };
  const results = await Promise.allSettled([
    store.write(spend, 'a'),
    store.write(failing),
    store.write(spend, 'c'),
  ]);
  expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await store.read(spentIds)).toEqual(['a', 'c']);
  expect(listener).toHaveBeenCalledTimes(2);
});

test('a full disk is named as the cause, and writing works again once there is room', async () => {
  const db = openSqlite();
  const store = storeOn(db);
  await store.opened();
  db.sqlite.pragma(`max_page_count = ${db.sqlite.pragma('page_count', { simple: true })}`);
  const longId = 'a'.repeat(50_000);
  const fill = (tx) => tx.run('INSERT INTO tokenSpends VALUES (?, 1)', longId);
  expect(await store.write(fill).catch(causeOf)).toMatch(/storage seems to be full/);
  db.sqlite.pragma('max_page_count = 10000');
  await store.write(fill);
  expect(await store.read(spentIds)).toEqual([longId]);
});

test('a change is stamped later than the last one, even by a clock set back', async () => {
  const db = openSqlite();
  const rating = { id: 'r', wordId: 'w', rating: 'good', ratedAt: 1, deleted: false };
  await storeOn(db, () => 5000).write(saveRecords, 'rating', [rating]);
  const store = storeOn(db, () => 10);
  await store.write(saveRecords, 'rating', [{ ...rating, deleted: true }]);
  expect(await store.read(getRecord, 'rating', 'r')).toMatchObject({
    updatedAt: 5001,
    deleted: true,
  });
});

test('a database from a newer release is refused and left as it was', async () => {
  const db = openSqlite();
  await db.execAsync('CREATE TABLE later (x); PRAGMA user_version = 99');
  const before = db.sqlite.serialize();
  await expect(storeOn(db).opened()).rejects.toThrow('newer version');
  expect(db.sqlite.serialize().equals(before)).toBe(true);
});

test('an upgrade that fails is undone, and runs from its start next time', async () => {
  const db = openSqlite();
  await db.execAsync(`${fixture('device-1.0.sql')}; CREATE TABLE pastedTexts (inTheWay)`);
  const before = db.sqlite.serialize();
  await expect(storeOn(db).opened()).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect(db.sqlite.serialize().equals(before)).toBe(true);
  await db.execAsync('DROP TABLE pastedTexts');
  expect(await storeOn(db).read(readPastedTexts)).toEqual([]);
});
