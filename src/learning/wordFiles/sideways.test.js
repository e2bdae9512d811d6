import { readRows } from './rows.js';
import { textTable } from './textTable.js';

const read = async (text) => (await readRows([textTable(text)])).rows;
const linesIn = async (text) =>
  (await read(text)).map(({ hu, en, notes }) => [hu, en, notes].filter(Boolean).join());

test.each([
  'alma,híd,ház\napple,bridge,house',
  'apple\tbridge\thouse\nalma\thíd\tház',
  'Magyar;alma;híd;ház\nEnglish;apple;bridge;house',
  'Lecke 3\n1;2;3\nalma;híd;ház\napple;bridge;house',
  '| alma | híd | ház |\n|---|---|---|\n| apple | bridge | house |',
  'alma,híd\napple,bridge\n\nház\nhouse',
  'Magyar,alma,híd\nAngol,apple,bridge\nMagyar,ház,\nAngol,house,',
])('the words across %j have their meanings in the next row', async (text) => {
  expect(await linesIn(text)).toEqual(['alma,apple', 'híd,bridge', 'ház,house']);
});

test('phrases that the dictionary lacks are paired by their languages', async () => {
  expect(
    await linesIn('a kertben,a házban,két kutya\nin the garden,in the house,two dogs'),
  ).toEqual(['a kertben,in the garden', 'a házban,in the house', 'két kutya,two dogs']);
});

test('a third row holds notes, and a gap is named by its column', async () => {
  expect(await read('alma;híd;ház\napple;;house\nEz alma.;;')).toMatchObject([
    { hu: 'alma', en: 'apple', notes: 'Ez alma.' },
    { place: 'Row 1, column 2', problem: { reason: 'has no English.' } },
    { hu: 'ház', en: 'house' },
  ]);
});

test.each([
  ['Hungarian;English\nmagyar;angol\nalma;apple', ['magyar,angol', 'alma,apple']],
  ['film,film\nmozi,cinema', ['film,film', 'mozi,cinema']],
  ['Word,Meaning,Notes\nalma,apple,piros', ['alma,apple,piros']],
])('%j is upright already', async (text, lines) => {
  expect(await linesIn(text)).toEqual(lines);
});
