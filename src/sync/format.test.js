import fc from 'fast-check';
import { defineType } from '../storage/defineType.js';
import { decode, encode, isNewer } from './format.js';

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

test.each(Object.keys(GOOD))('each %s is one line, and reads back the same', (type) => {
  const line = encode({ type, record: GOOD[type] });
  expect(line).not.toContain('\n');
  expect(decode(line)).toMatchObject({ type, record: GOOD[type] });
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

describe('a type that has gained a field', () => {
  const first = { table: 'marks', fields: { id: 'string' } };
  const earlier = { mark: defineType(first) };
  const later = { mark: defineType({ ...first, added: [{ isTyped: 'boolean?' }] }) };
  const mark = (isTyped) => ({ type: 'mark', record: { id: 'm', isTyped } });

  test('is written as before while the field is null, and so an earlier release reads it', () => {
    expect(encode(mark(null), later)).toBe('[1,"mark","m"]');
    expect(decode('[1,"mark","m"]', later)).toEqual(mark(null));
  });

  test('is written in its next version once the field is used', () => {
    const line = encode(mark(false), later);
    expect(line).toBe('[2,"mark","m",false]');
    expect([decode(line, earlier), decode(line, later)]).toEqual([null, mark(false)]);
  });
});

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

test('a line from a newer release is told from a damaged one', () => {
  const lines = ['[9,"tokenSpend","t",3,0]', '[1,"badge","t"]', '[1,"tokenSpend","t"]', '[1,"tok'];
  expect(lines.map(isNewer)).toEqual([true, true, false, false]);
});
