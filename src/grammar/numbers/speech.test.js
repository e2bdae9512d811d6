import fc from 'fast-check';
import { articleFor, spellOut } from './index.js';

test.each([
  ['1990-ben születtem.', 'ezerkilencszázkilencvenben születtem.'],
  ['2 gyerekem van, 2 és 12 évesek.', 'két gyerekem van, kettő és tizenkét évesek.'],
  ['40 éves vagyok.', 'negyvenéves vagyok.'],
  ['A 3. emeleten lakom, a szám 12.', 'A harmadik emeleten lakom, a szám tizenkettő.'],
  ['Ma 2027. január 6. van.', 'Ma kétezer-huszonhét január hatodika van.'],
  ['Március 15. Ez ünnep.', 'Március tizenötödike. Ez ünnep.'],
  [
    '1992 nyarán és 1993. májusban',
    'ezerkilencszázkilencvenkettő nyarán és ezerkilencszázkilencvenhárom májusban',
  ],
  ['A vonat 14:30-kor indul.', 'A vonat tizennégy óra harminc perckor indul.'],
  ['8.00 órától 16.30 óráig', 'nyolc órától tizenhat óra harminc percig'],
  ['A XIX. században és IV. Béla idején', 'A tizenkilencedik században és negyedik Béla idején'],
  [
    'Az ára 12 500 Ft, ma -5 °C van.',
    'Az ára tizenkétezer-ötszáz forint, ma mínusz öt Celsius-fok van.',
  ],
  ['1914–1918 között', 'ezerkilencszáztizennégy–ezerkilencszáztizennyolc között'],
  ['4. § és a 12. §-ban', 'negyedik paragrafus és a tizenkettedik paragrafusban'],
  ['5-6 ember, 2–3 nap', 'öt-hat ember, két–három nap'],
  ['06 30 123 4567', 'nulla hat harminc százhuszonhárom négyezer-ötszázhatvanhét'],
  ['A kód 0042, a szint B2.', 'A kód nulla nulla négy kettő, a szint B kettő.'],
  ['Nincs  benne szám.', 'Nincs  benne szám.'],
])('numbers in a sentence are spelt out: %s', (text, words) => {
  expect(spellOut(text)).toBe(words);
});

test('no digit is left, whatever the text', () => {
  const pieces = fc.constantFrom(...'0 7 15 1848 . , : / - % ben a V május'.split(' '), ' ', '\n');
  fc.assert(
    fc.property(fc.array(pieces), (each) => !/\d|null\b|undefined/.test(spellOut(each.join('')))),
    { numRuns: 1000 },
  );
});

test.each([
  ['az', ['1', '1.', '5.', '50', '500', '1000', '1956-os', '1 000 000', 'I.', 'V. kerület', 'Ön']],
  ['a', ['2.', '11.', '15', '100', '150', '2000', '10 000', 'XV.', 'ház']],
])('the article follows the sound: %s', (article, texts) => {
  expect(texts.map(articleFor)).toEqual(texts.map(() => article));
});
