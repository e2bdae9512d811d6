import fc from 'fast-check';
import { paragraphsOf, readPasted } from './pasted.js';

const cleaned = (input) => readPasted(input).text;

test.each([
  ['anya-\nkönyvi kivo-\r\nnat', 'anyakönyvi kivonat'],
  ['anya\u00adkönyvi kivo\u00ad\nnat', 'anyakönyvi kivonat'],
  ['az asz-\nszony, meny\u00adnyi', 'az asszony, mennyi'],
  ['kulcs-\ncsomó', 'kulcscsomó'],
  ['KIVO-\nNAT', 'KIVONAT'],
  ['1921-\nben az EU-\nban', '1921-ben az EU-ban'],
  ['e-\nmail, tudja-\ne', 'e-mail, tudja-e'],
  ['Észak-\nMagyarország', 'Észak-Magyarország'],
  ['ki-\nés bejárat', 'ki- és bejárat'],
])('a divided word is made whole, and keeps a hyphen of its own: %j', (input, text) => {
  expect(cleaned(input)).toBe(text);
});

test.each([
  ['Kérjük, őrizze meg'.normalize('NFD'), 'Kérjük, őrizze meg'],
  ['Õsszel gyönyörû idõ van', 'Ősszel gyönyörű idő van'],
  ['Camões költő', 'Camões költő'],
  ['a ﬁam ﬁgyel', 'a fiam figyel'],
  ['id˝opont, k´erem, ´ır', 'időpont, kérem, ír'],
  ['\ufeff jó\u00a0\tnapot\u202e\0 ', 'jó napot'],
])('letters are as their writer meant them: %j', (input, text) => {
  expect(cleaned(input)).toBe(text);
});

test('lines that the page broke are joined, and those that the writer broke are kept', () => {
  const page = [
    'Tisztelt Kérelmező!',
    'Tájékoztatjuk, hogy kérelmét a hivatal 2027.',
    'január 5-én átvette, és azt továbbította',
    'Budapestre. Kérdéseivel keresse bátran dr.',
    'Kiss Évát.',
    '',
    'Csatolja:',
    'a) az útlevelét',
    'b) egy fényképet',
    'név: Nagy Pál',
    'Budapest',
  ];
  expect(cleaned(page.join('\n')).split('\n')).toEqual([
    page[0],
    page.slice(1, 5).join(' '),
    ...page.slice(6),
  ]);
});

test('the limit is 50,000 characters as they read, not as they are encoded', () => {
  expect(cleaned('é'.repeat(50000).normalize('NFD'))).toHaveLength(50000);
  expect(readPasted('é'.repeat(50001)).problem).toMatch(/50,000/);
  expect(readPasted('a '.repeat(5e6)).problem).toMatch(/50,000/);
});

test('a text with no word is refused', () => {
  expect(readPasted(' \n… ').problem).toMatch(/Paste or type/);
});

test('any input gives a text with no empty sentence, or a problem', () => {
  const unit = fc.constantFrom(...'aszÁ1 -.\n\n\u00ad\u0301´õ');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 40, size: 'max' }), (input) => {
      const { text, problem } = readPasted(input);
      expect(Boolean(problem)).toBe(text === undefined);
      if (text)
        expect(
          paragraphsOf(text)
            .flat()
            .every(({ hu }) => hu.trim()),
        ).toBe(true);
    }),
  );
});
