import fc from 'fast-check';
import { tableLayout } from './tableLayout.js';

const NARROW_PHONE = 292;
const columnsOf = ({ parts }) => parts.map((part) => part.map((column) => column.index));

test('a table that fits keeps the size of body text', () => {
  const layout = tableLayout([['én', 'várok', 'várom']], NARROW_PHONE, 1);
  expect(layout.fontSize).toBe(16);
  expect(columnsOf(layout)).toEqual([[0, 1, 2]]);
});

test('the type shrinks a little before a table is cut', () => {
  const layout = tableLayout([['ők', 'dolgoznának', 'olvasnának', 'ülnek']], NARROW_PHONE, 1);
  expect(layout.fontSize).toBe(14);
  expect(layout.parts).toHaveLength(1);
});

test('a wide table is cut into parts that each repeat the first column', () => {
  const row = ['on', 'Magyarországon', 'Magyarországra', 'Magyarországról'];
  expect(columnsOf(tableLayout([row], NARROW_PHONE, 1))).toEqual([
    [0, 1, 2],
    [0, 3],
  ]);
});

test('every column is shown once and in order, and columns share a part only if they fit', () => {
  const word = fc.integer({ min: 1, max: 18 }).map((length) => 'a'.repeat(length));
  fc.assert(
    fc.property(
      fc.array(word, { minLength: 2, maxLength: 6 }),
      fc.integer({ min: 280, max: 620 }),
      fc.constantFrom(1, 1.3, 2),
      (row, width, fontScale) => {
        const layout = tableLayout([row], width, fontScale);
        expect(columnsOf(layout).flatMap((part) => part.slice(1))).toEqual(
          [...row.keys()].slice(1),
        );
        for (const part of layout.parts.filter((columns) => columns.length > 2)) {
          expect(part.reduce((sum, column) => sum + column.width, 0)).toBeLessThan(width + 0.01);
        }
      },
    ),
  );
});
