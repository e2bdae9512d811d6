import { storeOn } from '../../test/sqlite.js';
import { keepWords } from '../../test/words.js';
import sections from '../content/sections.json' with { type: 'json' };
import { addDays } from '../learning/calendar.js';
import { entryOfWord, wordFromEntry } from '../learning/wordLists.js';
import { readAllLines, restoreLines } from '../sync/restore.js';
import { studyWords } from './bulkWords.js';
import { ensureCards, rateCard, undoRating } from './flashcards.js';
import { getRecord } from './records.js';
import { countDue, readReview } from './review.js';
import { copyStudiedWords, readStudies, stopSection, studySection } from './study.js';
import { deleteWords, restoreWords } from './words.js';

const TODAY = '2026-03-10';
const DOG = { id: 'dog', hu: 'kutya', en: 'dog' };
const ANIMALS = { id: 'animals', words: [DOG, { id: 'cat', hu: 'macska', en: 'cat' }] };
const sectionOf = (id, length) => ({
  id,
  words: Array.from({ length }, (_, at) => ({ id: `${id}${at}`, hu: `${id} ${at}`, en: 'word' })),
});

let store, instant;
beforeEach(() => {
  instant = new Date(`${TODAY}T12:00:00`).getTime();
  store = storeOn(undefined, () => instant++);
});

const dayAt = (days, more) => ({ today: addDays(TODAY, days), newPerDay: 20, ...more });
const due = (days = 0, more = {}) => store.read(countDue, dayAt(days, more));
const review = (days = 0, more = {}) => store.read(readReview, dayAt(days, more));
const rate = async (wordId, rating) =>
  store.write(rateCard, await store.read(getRecord, 'flashcard', wordId), rating);
const rateNext = async (rating) => store.write(rateCard, (await review()).card, rating);

describe('words that arrive in bulk', () => {
  test('start at the daily rate, however many sections are studied', async () => {
    for (const id of 'abcdefghijk') await store.write(studySection, sectionOf(id, 38));
    expect([await due(), await due(30), await due(0, { newPerDay: 5 })]).toEqual([20, 20, 5]);
    for (let count = 0; count < 20; count++) await rateNext('good');
    expect(await review()).toEqual({ nextDueDate: '2026-03-11', waiting: 398 });
    expect(await due(1)).toBe(40);
  });

  test('use up no more of the day when rated twice, and give it back on Undo', async () => {
    await store.write(studySection, sectionOf('a', 30));
    await rate('a0', 'again');
    await rate('a0', 'good');
    const rating = await rate('a1', 'good');
    expect(await due()).toBe(18);
    await store.write(undoRating, rating);
    expect(await due()).toBe(19);
  });

  test('never hold back a word added singly, nor does that use up their share', async () => {
    await store.write(studySection, sectionOf('a', 30));
    const [{ id }] = await keepWords(store, [['híd', 'bridge']]);
    expect(await review()).toMatchObject({ card: { wordId: id }, left: 21 });
    await rate(id, 'good');
    expect(await due()).toBe(20);
  });

  test('come in their order, the latest batch first, and none twice', async () => {
    await store.write(studySection, sectionOf('a', 30));
    const { words } = sectionOf('lesson', 25);
    expect(await store.write(studyWords, [...words, words[0]])).toHaveLength(25);
    expect(await store.write(studyWords, words)).toEqual([]);
    await rateNext('good');
    expect(await review()).toMatchObject({ words: [{ hu: 'lesson 1' }], left: 19 });
  });
});

test('a section is reviewed by itself while another is due', async () => {
  await store.write(studySection, ANIMALS);
  await store.write(studySection, sectionOf('numbers', 30));
  await rate('numbers0', 'good');
  expect(await review(1, { sectionId: 'animals' })).toMatchObject({ words: [DOG], left: 2 });
});

test('a section can be stopped, and resumed with its schedule', async () => {
  await store.write(studySection, ANIMALS);
  await rate('dog', 'easy');
  await store.write(stopSection, 'animals');
  expect(await due(9)).toBe(0);
  expect((await store.read(readStudies)).get('animals')).toEqual({
    active: 0,
    stopped: 2,
    started: 1,
  });
  await store.write(studySection, ANIMALS);
  expect([await due(3), await due(4)]).toEqual([1, 2]);
});

describe('one word has one card', () => {
  const keepDog = async (en = 'dog') => (await keepWords(store, [['Kutya', en]]))[0].id;

  test.each(['dog', 'a dog', 'hound; dog (animal)'])('when added again as “%s”', async (en) => {
    await store.write(studySection, ANIMALS);
    await rate('dog', 'easy');
    await keepDog(en);
    expect([await due(), await due(4)]).toEqual([1, 2]);
  });

  test.each(['animals', 'fruit-vegetables'])(
    'when all of %s is added from the dictionary too',
    async (sectionId) => {
      const section = sections.find(({ id }) => id === sectionId);
      await store.write(studySection, section);
      await store.write(
        studyWords,
        section.words.map((word) => wordFromEntry(entryOfWord(word))),
      );
      expect(await due(0, { newPerDay: 1000 })).toBe(section.words.length);
    },
  );

  test('but a homonym has its own', async () => {
    await keepWords(store, [
      ['vár', 'castle'],
      ['vár', 'to wait'],
    ]);
    expect(await due()).toBe(2);
  });

  test('which stays with the section when the own word is deleted', async () => {
    const id = await keepDog();
    await rate(id, 'easy');
    await store.write(studySection, ANIMALS);
    await store.write(deleteWords, [id]);
    expect([await due(3), await due(4)]).toEqual([1, 2]);
  });

  test('and stays in review as an own word when its section is stopped', async () => {
    await store.write(studySection, ANIMALS);
    await rate('dog', 'good');
    await keepDog();
    await store.write(stopSection, 'animals');
    expect(await review(1)).toMatchObject({ card: { intervalDays: 1 }, left: 1 });
  });

  test.each([0, 1])('where release 1.0 left two, the one rated last stays (%i)', async (last) => {
    await store.write(ensureCards, ['dog']);
    const ids = ['dog', await keepDog()];
    await rate(ids[1 - last], 'easy');
    await rate(ids[last], 'hard');
    await store.write(copyStudiedWords, [ANIMALS]);
    expect(await review(9)).toMatchObject({ card: { lastRating: 'hard' }, left: 1 });
  });

  test('and bringing a deleted one back does not make it the one rated last', async () => {
    const id = await keepDog();
    await rate(id, 'easy');
    await store.write(studySection, ANIMALS);
    await store.write(deleteWords, [id]);
    await rate('dog', 'again');
    await store.write(restoreWords, [id]);
    expect(await due()).toBe(2);
  });

  test('also in a section that release 1.0 studied without the own word', async () => {
    const id = await keepDog();
    await store.write(ensureCards, ['cat']);
    await store.write(copyStudiedWords, [ANIMALS]);
    expect(await due()).toBe(2);
    await store.write(deleteWords, [id]);
    expect(await due()).toBe(2);
  });
});

test('a studied word follows its section’s corrections', async () => {
  await store.write(studySection, ANIMALS);
  await store.write(copyStudiedWords, [{ id: 'pets', words: [{ ...DOG, en: 'dog; hound' }] }]);
  expect((await review()).words).toMatchObject([{ en: 'dog; hound', sectionId: 'pets' }]);
});

test('a studied word from the server survives in a backup, with no server', async () => {
  await store.write(studySection, ANIMALS);
  await rate('dog', 'good');
  const lines = await store.read(readAllLines);
  store = storeOn();
  await restoreLines(store, lines);
  await store.write(copyStudiedWords, []);
  expect(await review(1)).toMatchObject({ card: { intervalDays: 1 }, words: [DOG], left: 2 });
});
