import fc from 'fast-check';
import { blocksOf, piecesOf, sentencesOf, spotBeside } from './layout.js';

test.each([
  'Jó napot!|Hogy van?|Jól.',
  'Az eskü időpontjáról 2027. március 1-jéig értesítjük.',
  'Kelt: 2027. 03. 15.',
  'A levelet dr. Kovács írta alá.|Özv. Nagy Jánosné is ott volt.',
  'Címünk: Kossuth L. u. 12. II. em. 5.',
  'II. Rákóczi Ferenc fejedelem volt.',
  '1. Töltse ki a lapot!',
  'A házszám 12.|A kapu zöld.',
  '„Gyere be!” – mondta.|Bementem.',
  'Azt mondta: „Várok.”|Aztán elment.',
  'Hozzon iratot, pl. Útlevelet.',
])('sentences end where a reader would end them: %s', (marked) => {
  expect(sentencesOf(marked.replaceAll('|', ' '))).toEqual(marked.split('|'));
});

test('text with no stops, or no spaces, is still drawn in small blocks, and none is lost', () => {
  for (const text of ['ház '.repeat(5000).trim(), 'á'.repeat(20000)]) {
    const blocks = blocksOf([sentencesOf(text).map((hu) => ({ hu }))]);
    const texts = blocks.map((block) => block.map(({ hu }) => hu).join(''));
    expect(Math.max(...texts.map(({ length }) => length))).toBeLessThanOrEqual(700);
    expect(texts.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
  }
});

test('the pieces of any text join up to it', () => {
  const unit = fc.constantFrom(...'aá Ő-.,1„”!/%:😀');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(
        piecesOf(text)
          .map(({ gap, word = '' }) => gap + word)
          .join(''),
      ).toBe(text);
    }),
  );
});

test('stepping passes over marks and wordless sentences, and stops at the ends', () => {
  const sentences = ['Igen, jó.', '…', 'Köszönöm.'].map((hu) => ({ hu }));
  const [first, , last] = sentences;
  expect(spotBeside(sentences, { sentence: first, place: 0 }, 1)).toEqual({
    sentence: first,
    place: 2,
  });
  expect(spotBeside(sentences, { sentence: first, place: 2 }, 1)).toEqual({
    sentence: last,
    place: 0,
  });
  expect(spotBeside(sentences, { sentence: last, place: 0 }, -1)).toEqual({
    sentence: first,
    place: 2,
  });
  expect(spotBeside(sentences, { sentence: last, place: 0 }, 1)).toBeNull();
});
