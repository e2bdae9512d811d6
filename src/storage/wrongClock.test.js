import { playSession } from '../../test/history.js';
import { openSqlite, storeOn } from '../../test/sqlite.js';
import { readWeights, resetHistory } from './attempts.js';
import { rateCard } from './flashcards.js';
import { getRecord } from './records.js';
import { countDue, readAhead, readReview } from './review.js';
import { countDoneOn, readDrillScores, readStreak } from './sessions.js';
import { studySection } from './study.js';

const TODAY = '2027-01-10';
const DAY = 24 * 60 * 60 * 1000;
const NOW = new Date(`${TODAY}T12:00:00`).getTime();
const WORDS = ['alma', 'híd'];
const ON_TODAY = { today: TODAY, newPerDay: 20 };
const sectionOf = (ids) => ({ id: 'food', words: ids.map((id) => ({ id, hu: id, en: id })) });

let db;
beforeEach(() => {
  db = openSqlite();
});

const at = (instant) => storeOn(db, () => instant);
const scores = () => at(NOW).read(readDrillScores);

async function rateAt(instant, wordId, rating) {
  await at(instant).write(rateCard, await at(instant).read(getRecord, 'flashcard', wordId), rating);
}

describe.each([
  ['3 years', NOW + 1096 * DAY],
  ['a week', NOW + 7 * DAY],
])('once a clock that was %s ahead is corrected', (_, ahead) => {
  test('cards added or rated under it are due, and a rating puts them right', async () => {
    await at(ahead).write(studySection, sectionOf(WORDS));
    await rateAt(ahead, 'alma', 'easy');
    expect(await at(NOW).read(readReview, ON_TODAY)).toMatchObject({ left: 2 });
    expect(await at(NOW).read(readAhead, ON_TODAY, 10)).toEqual([]);
    for (const wordId of WORDS) await rateAt(NOW, wordId, 'good');
    expect(await at(NOW).read(readReview, ON_TODAY)).toEqual({
      nextDueDate: '2027-01-11',
      waiting: 0,
    });
  });

  test('later answers count for the daily goal, and put a mistake right', async () => {
    await playSession(db, { at: ahead, answers: [['q', false]] });
    await playSession(db, { at: NOW, answers: Array(5).fill(['q', true]) });
    expect(await at(NOW).read(countDoneOn, TODAY)).toBe(5);
    expect(await at(NOW).read(countDoneOn, '2027-01-11')).toBe(0);
    expect(await at(NOW).read(readWeights)).toEqual(new Map());
  });

  test('a reset clears the scores made under it and since, and shows new ones', async () => {
    await playSession(db, { at: ahead });
    await playSession(db, { at: NOW });
    await at(NOW + 1).write(resetHistory);
    expect(await scores()).toEqual({});
    await playSession(db, { at: NOW + 2 });
    expect(await scores()).toEqual({ harmony: { runs: 1, meanScore: 100 } });
  });

  test('a reset made under it hides no new scores', async () => {
    await playSession(db, { at: NOW - DAY, answers: [['q', false]] });
    await at(ahead).write(resetHistory);
    await playSession(db, { at: NOW });
    expect(await scores()).toEqual({ harmony: { runs: 1, meanScore: 100 } });
  });
});

test('a pass under a clock one day ahead leaves a streak of 3 as it was', async () => {
  for (const days of [-3, -2, -1, 1]) await playSession(db, { at: NOW + days * DAY });
  expect((await at(NOW).read(readStreak, TODAY)).current).toBe(3);
});

test('a card rated before a flight westward is not taken for a wrong date', async () => {
  await at(NOW + DAY).write(studySection, sectionOf(['alma']));
  await rateAt(NOW + DAY, 'alma', 'good');
  expect(await at(NOW).read(countDue, ON_TODAY)).toBe(0);
});
