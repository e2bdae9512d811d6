import { createAccount } from '../../test/iCloud.js';
import { contentsOf, createPhone, syncAll, twoPhones } from '../../test/syncing.js';
import { localDate } from '../learning/calendar.js';
import { readAllLines } from '../sync/restore.js';
import { importWords, moveWords, readLists, remove, saveList, undoImport } from './lists.js';
import { countDue } from './review.js';
import { stopSection } from './study.js';
import { countWords, readWordIds, saveWord } from './words.js';

const WORDS = Array.from({ length: 30 }, (_, at) => ({ hu: `szó ${at}`, en: 'word' }));

let a, b;
beforeEach(async () => {
  ({ a, b } = await twoPhones());
});

const titlesOn = async ({ store }) => (await store.read(readLists)).map(({ title }) => title);
const dueOn = ({ store, time }) => store.read(countDue, { today: localDate(time), newPerDay: 20 });
const totalOn = async ({ store }) => (await store.read(countWords)).total;
const imported = (title = 'Lecke 1', words = WORDS) => a.store.write(importWords, words, title);

test('lists are in order, their numbers too, and no two have one title', async () => {
  for (const title of ['Lecke 10', 'Állatok', 'Lecke 2', 'LECKE 2'])
    await a.store.write(saveList, { title });
  expect(await titlesOn(a)).toEqual(['Állatok', 'Lecke 2', 'Lecke 10']);
});

test('a list syncs with its words, its daily rate, its stop and its new title', async () => {
  const { sectionId } = await imported();
  await syncAll(a, b);
  expect([await titlesOn(b), await totalOn(b), await dueOn(b)]).toEqual([['Lecke 1'], 30, 20]);
  await b.store.write(stopSection, sectionId);
  await b.store.write(saveList, { id: sectionId, title: 'Week 1' });
  await syncAll(a, b);
  expect([await titlesOn(a), await dueOn(a)]).toEqual([['Week 1'], 0]);
  expect(contentsOf(a)).toEqual(contentsOf(b));
});

test('a word that leaves a stopped list is studied again, whether moved or edited', async () => {
  const { sectionId } = await imported();
  await a.store.write(stopSection, sectionId);
  const [moved, edited, annotated] = await a.store.read(readWordIds, sectionId);
  await a.store.write(moveWords, [moved], null);
  await a.store.write(saveWord, { id: edited, sectionId: 'food' });
  await a.store.write(saveWord, { id: annotated, notes: 'It stays.' });
  expect(await dueOn(a)).toBe(2);
});

test('the words of a list that one device stops and another deletes are studied again', async () => {
  const { sectionId } = await imported();
  await syncAll(a, b);
  await a.store.write(remove, { listId: sectionId, wordIds: [] });
  await b.store.write(stopSection, sectionId);
  await syncAll(a, b);
  expect([await dueOn(a), await dueOn(b)]).toEqual([20, 20]);
  expect(contentsOf(a)).toEqual(contentsOf(b));
});

test('a list and its daily rate arrive even when iCloud delivers no file', async () => {
  const account = createAccount({ deliversFiles: false });
  const limits = { pageBytes: 900, pages: 4 };
  [a, b] = [createPhone(account, { limits }), createPhone(account, { limits })];
  await imported();
  await syncAll(a, b);
  expect([await titlesOn(b), await dueOn(b)]).toEqual([['Lecke 1'], 20]);
});

test('a word in a list and its card travel as release 1.0 reads them', async () => {
  const { sectionId } = await imported('Lecke 1', [WORDS[0]]);
  const lines = (await a.store.read(readAllLines)).map((line) => JSON.parse(line));
  const [id, any] = [expect.any(String), expect.anything()];
  expect(lines).toContainEqual([
    1,
    'word',
    id,
    'szó 0',
    'word',
    '',
    sectionId,
    'custom',
    any,
    false,
    any,
    any,
  ]);
  expect(lines).toContainEqual([1, 'flashcard', id, 2.5, 0, any, null, false, 0, any]);
});

test('the words of a deleted list stay in review, even if it was stopped', async () => {
  const { sectionId } = await imported();
  await a.store.write(stopSection, sectionId);
  await a.store.write(remove, { listId: sectionId, wordIds: [] });
  expect([await titlesOn(a), await totalOn(a), await dueOn(a)]).toEqual([[], 30, 20]);
});

test('moving leaves a word that the section already has', async () => {
  const { sectionId } = await imported();
  const wordIds = await a.store.read(readWordIds, sectionId);
  await a.store.write(saveWord, { ...WORDS[0], sectionId: 'food' });
  expect(await a.store.write(moveWords, wordIds, 'food', [WORDS[1]])).toBe(28);
});

test('undoing an import takes away its own words and list alone', async () => {
  const { id, sectionId } = await imported();
  expect(await a.store.write(undoImport, id)).toEqual([sectionId]);
  expect([await titlesOn(a), await totalOn(a), await dueOn(a)]).toEqual([[], 0, 0]);
  await imported('Lecke 1', WORDS.slice(0, 2));
  await a.store.write(undoImport, (await imported('lecke 1')).id);
  expect([await titlesOn(a), await totalOn(a)]).toEqual([['Lecke 1'], 2]);
});

test('with no title each word goes to its own list or section, and undoing takes all that it made', async () => {
  const sections = [{ id: 'animals', title: 'Animals', words: [WORDS[4]] }];
  const old = await a.store.write(saveList, { title: 'Old' });
  const words = ['', 'old', 'New', 'Animals', 'Animals', 'NEW'].map((list, at) => ({
    ...WORDS[at],
    list,
  }));
  const { id, sectionId } = await a.store.write(importWords, words, '', { sections });
  const [animals, fresh] = (await a.store.read(readLists)).map((list) => list.id);
  expect(sectionId).toBeNull();
  expect((await a.store.read(countWords)).bySection).toEqual(
    new Map([null, old, 'animals', animals].map((home) => [home, 1])).set(fresh, 2),
  );
  await a.store.write(undoImport, id);
  expect(await titlesOn(a)).toEqual(['Old']);
});

test('a pair may go to two lists, and has one card', async () => {
  await imported(
    '',
    ['A', 'B', 'b'].map((list) => ({ ...WORDS[0], list })),
  );
  expect([await totalOn(a), await dueOn(a)]).toEqual([2, 1]);
});

test('a title takes every word, whatever list it names', async () => {
  await imported('Lecke 1', [{ ...WORDS[0], list: 'Other' }]);
  expect(await titlesOn(a)).toEqual(['Lecke 1']);
});

test('an import that fails midway leaves nothing', async () => {
  const fail = () => {
    throw new Error('Killed');
  };
  await expect(a.store.write(importWords, WORDS, 'Lecke 1', { onProgress: fail })).rejects.toThrow(
    'Killed',
  );
  expect([await titlesOn(a), await totalOn(a)]).toEqual([[], 0]);
});
