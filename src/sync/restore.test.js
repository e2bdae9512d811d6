import { createAccount } from '../../test/iCloud.js';
import {
  addWord,
  answer,
  contentsOf,
  createPhone,
  manyAttempts,
  syncAll,
  twoPhones,
  wordsOf,
} from '../../test/syncing.js';
import { readWeights, resetHistory } from '../storage/attempts.js';
import { saveRecords } from '../storage/records.js';
import { deleteWords, saveWord } from '../storage/words.js';
import { readAllLines, restoreLines } from './restore.js';

const backUp = (phone) => phone.store.read(readAllLines);
const weightsOf = async (phone) => Object.fromEntries(await phone.store.read(readWeights));

/** Restores, and sees that doing it again changes nothing. */
async function restore(phone, lines) {
  await restoreLines(phone.store, lines);
  const once = [contentsOf(phone), phone.rows('SELECT * FROM outbox')];
  phone.time += 1000;
  await restoreLines(phone.store, lines);
  expect([contentsOf(phone), phone.rows('SELECT * FROM outbox')]).toEqual(once);
}

let account, a, b;

beforeEach(async () => {
  ({ account, a, b } = await twoPhones());
});

test('restored records reach the other devices', async () => {
  const old = createPhone(null);
  await addWord(old, 'alma');
  await answer(old, 'q');
  await restore(a, await backUp(old));
  await syncAll(a, b);
  expect(contentsOf(b)).toEqual(contentsOf(old));
});

test('a type that does not sync is restored, and reaches neither the log nor the summary', async () => {
  const old = createPhone(null);
  await old.write(saveRecords, 'best', [{ id: 'pairs', score: 9 }]);
  await old.write(saveRecords, 'attempt', manyAttempts(400));
  await restore(a, await backUp(old));
  await a.write(saveRecords, 'best', [{ id: 'ladder', score: 3 }]);
  a.iCloud.signIn(createAccount());
  await a.syncer.acceptAccount();
  a.iCloud.signIn(account);
  a.iCloud.transfer();
  await a.syncer.acceptAccount();
  await syncAll(a, b);
  expect(contentsOf(b).attempts).toHaveLength(400);
  expect([a, b].map((phone) => phone.rows('SELECT * FROM bests').length)).toEqual([2, 0]);
});

test('what was deleted or reset since comes back everywhere, with later edits kept', async () => {
  const { id } = await addWord(a, 'alma');
  await answer(a, 'before');
  const lines = await backUp(a);
  await a.write(saveWord, { id, hu: 'almafa' });
  await a.write(deleteWords, [id]);
  await a.write(resetHistory);
  await answer(a, 'after');
  await syncAll(a, b);
  await restore(a, lines);
  await syncAll(a, b);
  expect([wordsOf(b), await weightsOf(b)]).toEqual([['almafa'], { before: 3, after: 3 }]);
  expect(contentsOf(b).flashcards).toMatchObject([{ deleted: 0 }]);

  await b.write(resetHistory);
  await syncAll(b, a);
  expect(await weightsOf(a)).toEqual({});
});

test("a backup's own deletions and resets take nothing from the device", async () => {
  const { id } = await addWord(a, 'alma');
  await answer(a, 'q');
  await syncAll(a, b);
  await b.write(deleteWords, [id]);
  await b.write(resetHistory);
  await restore(a, await backUp(b));
  await syncAll(a, b);
  expect([wordsOf(b), await weightsOf(b)]).toEqual([['alma'], { q: 3 }]);
});

test('a word that was deleted and added again comes back as one, with its answers', async () => {
  const { id } = await addWord(a, 'alma', { notes: 'red' });
  await answer(a, `vocab:${id}:en-hu`);
  const lines = await backUp(a);
  await a.write(deleteWords, [id]);
  a.time += 1000;
  await addWord(a, 'alma', { notes: 'green' });
  const later = await backUp(a);
  a.time += 1000;
  await restore(a, lines);
  await restore(a, later);
  expect(a.rows('SELECT notes FROM words WHERE NOT deleted')).toEqual([{ notes: 'red\ngreen' }]);
  expect(Object.values(await weightsOf(a))).toEqual([3]);
});
