import fc from 'fast-check';
import { RECORD_TYPES } from '../storage/records.js';
import { decode, encode } from './format.js';

const STAMP = { updatedAt: 5, deviceId: 'a' };
const GOOD = {
  word: {
    ...{ id: 'w', hu: 'tűz', en: 'fire', notes: 'two\nlines', sectionId: null, source: 'custom' },
    ...{ createdAt: 1, deleted: false, ...STAMP },
  },
  wordMerge: { id: 'w', intoId: 'v', ...STAMP },
  flashcard: {
    ...{ wordId: 'w', ease: 2.5, intervalDays: 3, dueDate: '2028-02-29', lastRating: 'good' },
    ...{ deleted: false, ...STAMP },
  },
  rating: { id: 'r', wordId: 'w', rating: 'good', ratedAt: 4, deleted: false, ...STAMP },
  attempt: {
    ...{ id: 'a', questionKey: 'q', correct: true, answeredAt: 2, sessionId: 's' },
    ...{ generation: 0, moves: null },
  },
  session: {
    ...{ id: 's', kind: 'drill', topicId: 'harmony', startedAt: 1, endedAt: 2, score: 80 },
    ...{ passed: true, activeDate: '2027-01-15', ...STAMP },
  },
  tokenSpend: { id: 't', spentAt: 3 },
  historyReset: { id: 'h', generation: 1, resetAt: 3 },
};

test.each(Object.keys(RECORD_TYPES))('each %s is one line, and reads back the same', (type) => {
  const line = encode({ type, record: GOOD[type] });
  expect(line).not.toContain('\n');
  expect(decode(line)).toEqual({ type, record: GOOD[type] });
});

test.each([
  ['word', { id: '' }],
  ['word', { hu: ' ' }],
  ['word', { en: 'x'.repeat(81) }],
  ['word', { source: 'curated' }],
  ['word', { deleted: 0 }],
  ['word', { updatedAt: 1e300 }],
  ['wordMerge', { intoId: 'w' }],
  ['flashcard', { ease: 0 }],
  ['flashcard', { intervalDays: -1 }],
  ['flashcard', { dueDate: '2027-02-30' }],
  ['flashcard', { dueDate: 'tomorrow' }],
  ['flashcard', { lastRating: 'perfect' }],
  ['rating', { rating: null }],
  ['attempt', { answeredAt: '2' }],
  ['session', { score: 101 }],
  ['session', { kind: 'game' }],
  ['session', { activeDate: null }],
])('a %s with %j is refused', (type, damage) => {
  expect(decode(encode({ type, record: { ...GOOD[type], ...damage } }))).toBeNull();
});

test.each([
  '[2,"tokenSpend","t",3]',
  '[1,"tokenSpend","t",3,"a new field"]',
  '[1,"tokenSpend","t"]',
  '[1,"tokenSpend","t",',
  '[1,"badge","t",3]',
  '[1,"constructor"]',
  'null',
])('%s is refused', (line) => expect(decode(line)).toBeNull());

test('whatever takes the place of a field, the line is refused or read as it stands', () => {
  const types = fc.constantFrom(...Object.keys(GOOD));
  fc.assert(
    fc.property(types, fc.nat(), fc.jsonValue(), (type, place, value) => {
      const values = JSON.parse(encode({ type, record: GOOD[type] }));
      values[place % values.length] = value;
      const line = JSON.stringify(values);
      const change = decode(line);
      expect(change ? encode(change) : line).toBe(line);
    }),
    { numRuns: 1000 },
  );
});
