import { storeOn } from '../../test/sqlite.js';
import { keepWords } from '../../test/words.js';
import { rateCard, setAside, undoRating } from './flashcards.js';
import { getRecord } from './records.js';
import { countDue, readAhead, readDueIds, readReview } from './review.js';
import { countDoneOn } from './sessions.js';
import { readAside, studySection } from './study.js';
import { deleteWords } from './words.js';

const TODAY = '2026-03-10';
const DAY = { today: TODAY, newPerDay: 20 };
const SECTION = { id: 'few', words: ['alma', 'híd', 'tó'].map((id) => ({ id, hu: id, en: id })) };

let store;

const cardOf = (wordId) => store.read(getRecord, 'flashcard', wordId);
const rate = async (wordId, rating) => store.write(rateCard, await cardOf(wordId), rating);
const review = (today = TODAY, chosen = []) => store.read(readReview, { ...DAY, today }, chosen);

beforeEach(async () => {
  let instant = new Date(`${TODAY}T12:00:00`).getTime();
  store = storeOn(undefined, () => instant++);
  await store.write(studySection, SECTION);
});

test('studying a section again keeps the schedule of its cards', async () => {
  await rate('alma', 'easy');
  const card = await cardOf('alma');
  await store.write(studySection, SECTION);
  expect(await cardOf('alma')).toEqual(card);
  expect(await store.read(countDue, DAY)).toBe(2);
});

test('the longest overdue card comes first, and one rated Again comes last', async () => {
  await rate('alma', 'again');
  expect(await store.read(readDueIds, DAY, 10)).toEqual(['híd', 'tó', 'alma']);
  await rate('híd', 'good');
  await rate('tó', 'again');
  expect(await review('2026-03-11')).toMatchObject({ card: { wordId: 'alma' }, left: 3 });
});

test('a card whose own word is deleted is not counted', async () => {
  const [word] = await keepWords(store, [['kert', 'garden']]);
  expect(await store.read(countDue, DAY)).toBe(4);
  await store.write(deleteWords, [word.id]);
  expect(await store.read(countDue, DAY)).toBe(3);
});

test('a batch keeps to its own cards, and ends when they are done', async () => {
  const batch = { ...DAY, wordIds: await store.read(readDueIds, DAY, 2) };
  await rate('alma', 'again');
  await rate('híd', 'good');
  expect(await store.read(readReview, batch)).toMatchObject({ card: { wordId: 'alma' }, left: 1 });
  await rate('alma', 'good');
  expect((await store.read(readReview, batch)).card).toBeUndefined();
});

test('a card set aside is out of review until it is brought back, with its schedule', async () => {
  await rate('alma', 'good');
  await store.write(setAside, 'alma', true);
  await store.write(studySection, SECTION);
  expect(await review('2026-03-11')).toMatchObject({ left: 2 });
  expect(await store.read(readAside)).toEqual([SECTION.words[0]]);
  await store.write(setAside, 'alma', false);
  expect(await review('2026-03-11')).toMatchObject({ card: { intervalDays: 1 }, left: 3 });
});

test('cards reviewed ahead come soonest first, each once', async () => {
  await rate('alma', 'easy');
  await rate('híd', 'good');
  await rate('tó', 'easy');
  expect(await review()).toEqual({ nextDueDate: '2026-03-11', waiting: 0 });
  const ahead = await store.read(readAhead, DAY, 2);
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
