import fc from 'fast-check';
import { storeOn } from '../../test/sqlite.js';
import { keepWords } from '../../test/words.js';
import { fold } from '../grammar/text.js';
import { validateWord } from '../learning/wordRules.js';
import { rateCard } from './flashcards.js';
import { getRecord } from './records.js';
import { countWords, deleteWords, readWords, restoreWords, saveWord } from './words.js';

let store;
beforeEach(() => (store = storeOn()));

const keep = (...spellings) =>
  keepWords(
    store,
    spellings.map((hu) => [hu, 'word']),
  );

async function list(request) {
  const words = await store.read(readWords, { sectionId: null, search: '', limit: 50, ...request });
  return words.map(({ hu }) => hu);
}

const cardOf = ({ id }) => store.read(getRecord, 'flashcard', id);

test('words are listed in Hungarian order, up to the limit', async () => {
  await keep('zene', 'öt', 'csak', 'ország', 'álom', 'cukor', 'cápa');
  expect(await list()).toEqual(['álom', 'cápa', 'cukor', 'csak', 'ország', 'öt', 'zene']);
  expect(await list({ limit: 2 })).toEqual(['álom', 'cápa']);
});

test('search is blind to accents and case, and reads both languages', async () => {
  await keepWords(store, [
    ['Főz', 'to cook'],
    ['tűz', 'fire'],
  ]);
  expect(await list({ search: 'FOZ' })).toEqual(['Főz']);
  expect(await list({ search: 'fir' })).toEqual(['tűz']);
});

test('any search finds just the words that contain it as text', async () => {
  const text = fc.string({ unit: fc.constantFrom(..."aáőb*?[]^-%_'\\🌶"), maxLength: 4 });
  const spellings = fc.sample(text, 60).filter((hu) => !validateWord({ hu, en: 'x' }).errors.hu);
  const kept = (await keep(...spellings)).filter(Boolean).map(({ hu }) => hu);
  await fc.assert(
    fc.asyncProperty(text, async (search) => {
      const expected = kept.filter((hu) =>
        [hu, 'word'].some((field) => fold(field).includes(fold(search))),
      );
      expect((await list({ search, limit: 99 })).sort()).toEqual(expected.sort());
    }),
  );
});

test('duplicates ignore letter case but not accents, and count within one section', async () => {
  const saved = await keepWords(store, [
    ['kor', 'age'],
    ['KOR', 'Age'],
    ['kór', 'age'],
    ['kor', 'age', { sectionId: 'dates' }],
  ]);
  expect(saved.map(Boolean)).toEqual([true, false, true, true]);
  expect(await store.read(countWords)).toEqual({
    total: 3,
    bySection: new Map([
      [null, 2],
      ['dates', 1],
    ]),
  });
});

test('a curated twin refuses a new word, but not an edit to the notes of an old one', async () => {
  const pair = { hu: 'körte', en: 'pear', sectionId: 'food' };
  expect(await store.write(saveWord, pair, [pair])).toBeNull();
  const { id } = await store.write(saveWord, pair);
  expect(await store.write(saveWord, { id, notes: 'körtét' }, [pair])).toMatchObject(pair);
});

test('an edit keeps the card, the source and the creation time', async () => {
  const [word] = await keepWords(store, [['alma', 'aple', { source: 'dictionary', createdAt: 5 }]]);
  await store.write(rateCard, await cardOf(word), 'easy');
  const card = await cardOf(word);
  const edited = await store.write(saveWord, { id: word.id, en: 'apple' });
  expect(edited).toMatchObject({ en: 'apple', source: 'dictionary', createdAt: 5 });
  expect(await cardOf(word)).toEqual(card);
});

test('deleting leaves tombstones, and restoring brings back the card with its schedule', async () => {
  const [word] = await keep('alma');
  await store.write(rateCard, await cardOf(word), 'easy');
  await store.write(deleteWords, [word.id]);
  expect(await list()).toEqual([]);
  expect(await store.read(getRecord, 'word', word.id)).toMatchObject({ deleted: true });
  expect(await cardOf(word)).toMatchObject({ deleted: true });
  await store.write(restoreWords, [word.id]);
  expect(await list()).toEqual(['alma']);
  expect(await cardOf(word)).toMatchObject({ deleted: false, intervalDays: 4 });
});

test('a deleted word can be added anew, and is then not restored beside its twin', async () => {
  const [word] = await keep('alma');
  await store.write(deleteWords, [word.id]);
  await keep('alma');
  expect(await store.write(restoreWords, [word.id])).toEqual([]);
  expect(await list()).toEqual(['alma']);
});
