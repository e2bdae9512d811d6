import fc from 'fast-check';
import { cardOf, hasCard, indexOfCards, placesWithCards } from './cards.js';
import { piecesOf, placesOf } from './layout.js';
import { lookUpsAt } from './lookUps.js';

const placeOf = (hu, word) => piecesOf(hu).find((piece) => piece.word === word).place;
const tap = (hu, word, more) => lookUpsAt({ hu, ...more }, placeOf(hu, word));
const wordsOf = (hu, { places }) =>
  piecesOf(hu)
    .filter(({ place }) => places.includes(place))
    .map(({ word }) => word)
    .join(' ');

test.each([
  ['Kérjük, töltse ki a lapot!', 'ki', 'kitölt', 'töltse ki'],
  ['Meg fogom írni a levelet.', 'fogom', 'megír', 'Meg fogom írni'],
  ['Nem írtam volna meg.', 'volna', 'megír', 'írtam volna meg'],
  ['Nem vett részt az órán.', 'részt', 'részt vesz', 'vett részt'],
  ['Az Egyesült Államokban élek.', 'Egyesült', 'Egyesült Államok', 'Egyesült Államokban'],
  [
    'Önt 2027. március 1-jéig értesítjük.',
    'március',
    '2027. március 1-jéig',
    '2027. március 1-jéig',
  ],
  ['Tegnap Kovács Jánossal beszéltem.', 'Kovács', 'Kovács János', 'Kovács Jánossal'],
  ['Aláírta dr. Nagy Ilona konzul.', 'Nagy', 'Nagy Ilona', 'Nagy Ilona'],
  ['A Himnuszt Kölcsey Ferenc írta.', 'Kölcsey', 'Kölcsey Ferenc', 'Kölcsey Ferenc'],
  ['Tegnap Annával Kiss Pál beszélt.', 'Pál', 'Kiss Pál', 'Kiss Pál'],
  ['Tisztelt Szabó Úr!', 'Szabó', 'Szabó', 'Szabó'],
])('words that belong together are read together: %s', (hu, word, lemma, words) => {
  const [first] = tap(hu, word);
  expect([first.lemma, wordsOf(hu, first)]).toEqual([lemma, words]);
});

test('a capitalised word with no known meaning is a name', () => {
  expect(tap('Átszállok a Deák téren.', 'Deák')[0].meaning).toBe('a name');
});

test('a word of a phrase or a name keeps its own reading within reach', () => {
  expect(tap('Nem vett részt.', 'részt').map(({ id }) => id)).toContain('noun:rész');
  expect(tap('Kovács János jött.', 'Kovács').map(({ id }) => id)).toContain('noun:kovács');
});

test('accents count, unless the whole text has none', () => {
  expect(tap('Kerek egy asztalt.', 'Kerek')[0].lemma).toBe('kerek');
  expect(
    tap('Kerek egy asztalt.', 'Kerek', { mayLackAccents: true }).map(({ id }) => id),
  ).toContain('verb:kér');
});

test('digits are said in words, and a sentence’s last full stop makes no ordinal', () => {
  expect(tap('A házszám 12.', '12.')[0].words).toContain('tizenkettő');
  expect(tap('A 12. házban lakom.', '12.')[0].words).toContain('tizenkettedik');
});

test('an unknown word has no meaning, and makes no card', () => {
  const [unknown] = tap('Ez xqzwban van.', 'xqzwban');
  expect(unknown.meaning).toBe('');
  expect(cardOf(unknown, { hu: 'Ez xqzwban van.' })).toBeNull();
});

test('a pin puts its reading first', () => {
  expect(tap('Ég a ház.', 'Ég', { pins: { 0: ['noun'] } })[0].id).toBe('noun:ég');
  expect(tap('Ég a ház.', 'Ég', { pins: { 0: ['verb'] } })[0].id).toBe('verb:ég');
});

test('a card has the dictionary form, and its sentence as notes', () => {
  const sentence = { hu: 'Töltse ki a lapot!', en: 'Fill in the sheet.' };
  expect(cardOf(lookUpsAt(sentence, 0)[0], sentence)).toMatchObject({
    hu: 'kitölt',
    notes: 'Töltse ki a lapot!\nFill in the sheet.',
  });
});

test('a card marks every form of its word, and not its homonym', () => {
  const cards = indexOfCards([
    { hu: 'A ház', en: 'my place' },
    { hu: 'vár', en: 'castle' },
  ]);
  expect(placesWithCards(cards, { hu: 'A házakban várunk.' })).toEqual([1]);
  expect(hasCard(cards, tap('Szép a vár.', 'vár')[0])).toBe(true);
});

test('every word of any text has a look-up that it is part of', () => {
  const words =
    'a az meg ki fog volna vár ég Nagy Péter dr. 12. 1-jén fél három nem részt vesz , . xq Ő 5% 中'.split(
      ' ',
    );
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...words)), (some) => {
      const sentence = { hu: some.join(' ') };
      for (const place of placesOf(sentence.hu)) {
        const [first] = lookUpsAt(sentence, place);
        expect(first.places).toContain(place);
        expect(() => cardOf(first, sentence)).not.toThrow();
      }
    }),
  );
});
