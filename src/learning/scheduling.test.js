import fc from 'fast-check';
import { daysBetween } from './calendar.js';
import { MAX_INTERVAL, MIN_EASE, newCard, nextInterval, rated, RATINGS } from './scheduling.js';

const TODAY = '2026-03-10';

const after = (ratings, card = newCard('word', TODAY)) =>
  ratings.reduce((current, rating) => rated(current, rating, current.dueDate), card);

const anyCard = fc
  .array(fc.constantFrom(...RATINGS), { maxLength: 40, size: 'max' })
  .map((ratings) => after(ratings));
const forAnyCard = (check) => fc.assert(fc.property(anyCard, check));

test('a new card is due today, at ease 2.5', () => {
  expect(after([])).toMatchObject({ ease: 2.5, intervalDays: 0, dueDate: TODAY, lastRating: null });
});

test.each([
  ['again', 0, 2.3],
  ['hard', 1, 2.5],
  ['good', 1, 2.5],
  ['easy', 4, 2.65],
])('from interval 0, %s gives %i days and ease %d', (rating, intervalDays, ease) => {
  expect(after([rating])).toMatchObject({ intervalDays, ease, lastRating: rating });
});

test('later intervals are multiplied and rounded up, Easy by the ease from before its bonus', () => {
  const card = { ease: 2.5, intervalDays: 10, dueDate: TODAY };
  expect(RATINGS.map((rating) => nextInterval(card, rating, TODAY))).toEqual([0, 12, 25, 33]);
  expect(after(['good', 'good'])).toMatchObject({ intervalDays: 3, dueDate: '2026-03-14' });
});

test('a whole product is not rounded up by binary error', () => {
  expect(nextInterval({ ease: 2.2, intervalDays: 25, dueDate: TODAY }, 'good', TODAY)).toBe(55);
});

test('intervals stop at ten years', () => {
  expect(after(Array(20).fill('easy')).intervalDays).toBe(MAX_INTERVAL);
});

test('ease never falls under 1.3', () => {
  expect(after(Array(10).fill('again')).ease).toBe(MIN_EASE);
  forAnyCard(({ ease }) => ease >= MIN_EASE);
});

test('Hard ≤ Good ≤ Easy', () => {
  forAnyCard((card) => {
    const [, hard, good, easy] = RATINGS.map((rating) => nextInterval(card, rating, TODAY));
    return hard >= 1 && hard <= good && good <= easy;
  });
});

test('a card recovers after Again: each Good then lengthens its interval', () => {
  forAnyCard((card) => {
    const intervals = [0, 1, 2, 3, 4].map(
      (goods) => after(['again', ...Array(goods).fill('good')], card).intervalDays,
    );
    return intervals[0] === 0 && intervals.slice(1).every((days, at) => days > intervals[at]);
  });
});

test('the due date lies one interval after the rating', () => {
  forAnyCard((card) => {
    const { dueDate, intervalDays } = rated(card, 'good', TODAY);
    return daysBetween(TODAY, dueDate) === intervalDays;
  });
});

describe('a card rated early', () => {
  const inOneSitting = (ratings) =>
    ratings.reduce((card, rating) => rated(card, rating, TODAY), newCard('word', TODAY));

  test('goes from 1 to 3 days in one sitting, and further Goods change nothing', () => {
    expect(inOneSitting(['good', 'good'])).toMatchObject({
      intervalDays: 3,
      dueDate: '2026-03-13',
    });
    expect(inOneSitting(Array(6).fill('good'))).toEqual(inOneSitting(['good', 'good']));
  });

  test('grows from the days that have passed, or keeps its longer interval', () => {
    const card = { ease: 2.5, intervalDays: 10, dueDate: '2026-03-14' };
    expect(RATINGS.map((rating) => nextInterval(card, rating, TODAY))).toEqual([0, 10, 15, 20]);
  });

  test('gains no ease, but loses it when forgotten', () => {
    expect(inOneSitting(['good', 'easy', 'easy'])).toMatchObject({ ease: 2.5, intervalDays: 4 });
    expect(inOneSitting(['good', 'again'])).toMatchObject({ ease: 2.3, intervalDays: 0 });
  });
});
