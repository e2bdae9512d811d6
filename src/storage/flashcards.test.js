import { storeOn } from '../../test/sqlite.js';
import { keepWords } from '../../test/words.js';
import {
  countDue,
  ensureCards,
  rateCard,
  readAhead,
  readReview,
  undoRating,
} from './flashcards.js';
import { getRecord, saveRecords } from './records.js';
import { countDoneOn } from './sessions.js';

const TODAY = '2026-03-10';
const CURATED = ['alma', 'híd', 'tó'];

let store;

const cardOf = (wordId) => store.read(getRecord, 'flashcard', wordId);
const rate = async (wordId, rating) => store.write(rateCard, await cardOf(wordId), rating);
const review = (today = TODAY, chosen = []) => store.read(readReview, today, CURATED, chosen);

beforeEach(async () => {
  let instant = new Date(`${TODAY}T12:00:00`).getTime();
  store = storeOn(undefined, () => instant++);
  await store.write(ensureCards, CURATED);
});

test('studying a section again keeps the schedule of its cards', async () => {
  await rate('alma', 'easy');
  const card = await cardOf('alma');
  await store.write(ensureCards, CURATED);
  expect(await cardOf('alma')).toEqual(card);
  expect(await store.read(countDue, TODAY, CURATED)).toBe(2);
});

test('the longest overdue card comes first, and one rated Again comes last', async () => {
  await rate('alma', 'again');
  expect(await review()).toMatchObject({ card: { wordId: 'híd' }, left: 3 });
  await rate('híd', 'good');
  await rate('tó', 'again');
  expect(await review('2026-03-11')).toMatchObject({ card: { wordId: 'alma' }, left: 3 });
});

test('a card whose word has left its section is neither counted nor shown, but is kept', async () => {
  expect(await store.read(readReview, TODAY, ['tó'], [])).toMatchObject({
    card: { wordId: 'tó' },
    left: 1,
  });
  expect(await store.read(readReview, '2026-03-01', [], [])).toEqual({ nextDueDate: undefined });
  expect(await store.read(countDue, TODAY, CURATED)).toBe(3);
});

test('a card whose own word is deleted is not counted', async () => {
  const [word] = await keepWords(store, [['kert', 'garden']]);
  expect(await store.read(countDue, TODAY, [])).toBe(1);
  await store.write(saveRecords, 'word', [{ ...word, deleted: true }]);
  expect(await store.read(countDue, TODAY, [])).toBe(0);
});

test('cards reviewed ahead come soonest first, each once', async () => {
  await rate('alma', 'easy');
  await rate('híd', 'good');
  await rate('tó', 'easy');
  expect(await review()).toEqual({ nextDueDate: '2026-03-11' });
  const ahead = await store.read(readAhead, TODAY, CURATED, 2);
  expect(await review(TODAY, ahead)).toMatchObject({ card: { wordId: 'híd' }, left: 2 });
  await rate('híd', 'hard');
  expect(await review(TODAY, ahead)).toMatchObject({ card: { wordId: 'alma' }, left: 1 });
});

test('one showing of a card is rated once', async () => {
  const shown = await cardOf('alma');
  await store.write(rateCard, shown, 'good');
  expect(await store.write(rateCard, shown, 'good')).toBeNull();
  expect(await cardOf('alma')).toMatchObject({ intervalDays: 1 });
  expect(await store.read(countDoneOn, TODAY)).toBe(1);
});

test('undo restores the card under a newer stamp, and takes the rating off the goal', async () => {
  const { updatedAt, ...before } = await cardOf('alma');
  const rating = await rate('alma', 'again');
  const ratedAt = (await cardOf('alma')).updatedAt;
  const restored = await store.write(undoRating, rating);
  expect(restored).toMatchObject(before);
  expect(restored.updatedAt).toBeGreaterThan(ratedAt);
  expect(await store.read(countDoneOn, TODAY)).toBe(0);
});
