import fc from 'fast-check';

import { createKeyIndex } from './keyIndex.js';

test('a key has just its own places, in order, also among keys that end alike', () => {
  const key = fc.tuple(fc.nat(3), fc.nat(3)).map(([high, low]) => high * 2 ** 16 + low);
  fc.assert(
    fc.property(fc.array(key), key, (keys, wanted) => {
      const { first, all } = createKeyIndex(keys);
      expect(first(wanted)).toBe(keys.indexOf(wanted));
      expect(all(wanted)).toEqual([...keys.keys()].filter((at) => keys[at] === wanted));
    }),
  );
});
