import { expandTables } from './index.js';

const rowsOf = (request) =>
  expandTables(`{{${request}}}`)
    .replaceAll('&#10;', ' / ')
    .split('\n')
    .filter((_, line) => line !== 1)
    .map((line) => line.slice(2, -2).split(' | '));

test('a placeholder becomes a Markdown table, and the text around it is kept', () => {
  expect(expandTables('Before.\n\n{{decline inessive: ház}}\n\nAfter.')).toBe(
    'Before.\n\n| noun | in |\n| --- | --- |\n| *ház*&#10;house | *házban* |\n\nAfter.',
  );
});

test.each([
  ['conjugate present indefinite: olvas, kér', 0, ['who', '*olvas*', '*kér*']],
  ['conjugate present indefinite: olvas, kér', 2, ['*te*', '*olvasol*', '*kérsz*']],
  ['conjugate past indefinite definite: vár', 0, ['*vár*', 'indefinite', 'definite']],
  ['conjugate past indefinite definite: vár', 3, ['*ő*', '*várt*', '*várta*']],
  ['conjugate personalInfinitive: ül', 1, ['*én*', '*ülnöm*']],
  ['conjugate imperative indefinite: kér', 2, ['*te*', '*kérj* / *kérjél* (long)']],
  ['forms infinitive potential: eszik', 1, ['*eszik* / to eat', '*enni*', '*ehet*']],
  ['forms present.you.1sg: lát', 1, ['*lát* / to see', '*látlak*']],
  ['decline nominative.3sg accusative.pl: ház', 1, ['*ház* / house', '*háza*', '*házakat*']],
  ['possess pl: könyv', 4, ['our', '*könyveink*']],
  ['cases: asztal', 4, ['with, by', '*asztallal*', '*asztalokkal*']],
  ['places: kert', 3, ['at', '*kertnél*', '*kerthez*', '*kerttől*']],
])('{{%s}} has row %i', (request, row, cells) => {
  expect(rowsOf(request)[row]).toEqual(cells);
});

test('a place name shows only the row of the grid that it takes', () => {
  expect(rowsOf('places: Budapest, Debrecen').slice(1)).toEqual([
    ['on', '*Budapesten*', '*Budapestre*', '*Budapestről*'],
    ['in', '*Debrecenben*', '*Debrecenbe*', '*Debrecenből*'],
  ]);
});

test.each([
  'decline inessive: xyz',
  'conjugate present indefinite: xyz',
  'conjugate present definite: megy',
  'decline nominative.pl: Budapest',
  'list: ház',
])('{{%s}} is refused rather than shown with a guess or a gap', (request) => {
  expect(() => rowsOf(request)).toThrow('does not exist');
});
