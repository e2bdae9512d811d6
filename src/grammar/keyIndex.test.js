import fc from 'fast-check';

import { createKeyIndex } from './keyIndex.js';
import { codeAt, keyOf } from './keys.js';
import { fold } from './text.js';

test('a text finds just the items spelt so, case and accents aside, in order and once each', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aáAbő'), minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(fc.array(text), text, (texts, wanted) => {
      const { add, withInitial } = createKeyIndex((at) => [keyOf(texts[at]), keyOf(texts[at])]);
      texts.forEach(add);
      expect(withInitial(codeAt(wanted, 0)).get(keyOf(wanted)) ?? []).toEqual(
        [...texts.keys()].filter((at) => fold(texts[at]) === fold(wanted)),
      );
    }),
    { seed: 1 },
  );
});
