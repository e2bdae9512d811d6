import fc from 'fast-check';

import { keyOf, keysFrom, lettersOf } from './keys.js';

test('case and accents do not count for a key, and letters do', () => {
  expect(keyOf('Őrült')).toBe(keyOf('orult'));
  expect(keyOf('őrült')).not.toBe(keyOf('őrölt'));
});

test('a stretch has one key, whether it is cut out, continued or read from the letters', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.nat(), fc.nat(), (text, a, b) => {
      const [from, to] = [a, b].map((at) => at % (text.length + 1)).sort((x, y) => x - y);
      const { codes, keys } = lettersOf(text);
      expect(keysFrom(codes, from)[to]).toBe(keyOf(text.slice(from, to)));
      expect(keyOf(text, from, to, keys[from])).toBe(keys[to]);
    }),
    { seed: 1 },
  );
});
