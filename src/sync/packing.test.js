import fc from 'fast-check';
import { pack, unpack } from './packing.js';

test('any lines come back letter for letter', () => {
  const line = fc.string({ unit: fc.constantFrom(',', '"', 'ő', '🚒', '\\n', ' ', '1') });
  fc.assert(
    fc.property(fc.array(line, { minLength: 1 }), (lines) => {
      expect(unpack(pack(lines))).toEqual(lines);
    }),
  );
});

test('text that was cut short is handed on as it is', () => {
  const cut = pack(['[1,"tokenSpend","play",5]']).slice(0, 12);
  expect(unpack(cut)).toEqual([cut]);
});
