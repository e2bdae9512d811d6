import { readdirSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { queryDatabase } from '../../../scripts/commands/words.js';
import { allLemmas } from '../dictionary/entries.js';
import { pairKey, validateWord } from '../wordRules.js';
import { exportFile } from './exportFile.js';
import { fileTables } from './fileTables.js';
import { fixFor } from './remedies.js';
import { readRows, sortRows } from './rows.js';

const FOLDER = 'test/wordLists';
const FIVE = [
  ['szőlő', 'grape'],
  ['hűtő', 'fridge'],
  ['idő', 'time, weather'],
  ['Mennyibe kerül?', 'How much is it?'],
  ['örül', 'to be glad'],
];

async function read(content, kept = []) {
  const { rows, remarks } = await readRows(
    await fileTables(Uint8Array.from(Buffer.from(content)), queryDatabase),
  );
  return { ...sortRows(rows, new Set(kept.map(pairKey))), remarks };
}

const lineOf = ({ hu, en, notes }) => [hu, en, notes].filter(Boolean);
const linesIn = async (content) => (await read(content)).words.map(lineOf);

test.each(readdirSync(FOLDER))('%s gives the five pairs', async (name) => {
  const { words, toLookAt } = await read(readFileSync(`${FOLDER}/${name}`));
  expect([words.map(lineOf), toLookAt]).toEqual([FIVE, []]);
});

test.each([
  'alma – apple\nidő – time, weather',
  '- alma - apple\n- idő - time, weather',
  'apple → alma\r\rtime, weather -> idő',
  'alma: apple\nidő = time, weather',
  'alma-apple\nidő-time, weather',
  'alma    apple\nidő     time, weather',
  'alma / apple\nidő / time, weather',
  'alma apple\nidő time, weather',
  'alma (apple)\nidő (time, weather)',
  'Szavak, 3. lecke\nalma,apple\nidő,"time, weather"',
  'alma,apple\nidő,time, weather',
  '"alma", "apple"\n"idő", "time, weather"',
  'sep=;\nalma;apple;;\n;;;\nidő;time, weather;;',
  'Lecke 3\n\nNo.\tEnglish word\tMagyar szó\n1\tapple\talma\n2\ttime, weather\tidő',
  'Szavak a piacról\n1;alma;apple\n2;idő;time, weather',
  'Front,Back\nalma,apple\nFront,Back\nidő,"time, weather"',
  '| Hungarian | English |\n|---|---|\n| alma | apple |\n| idő | time, weather |',
  '<table><tr><td>alma<td><i>apple</i><tr><td>id&#337;</td><td>time,&nbsp;weather</td></table>',
  ' alma \t apple \nido\u030b\ttime, weather',
  '1.\talma – apple\n2.\tidő – time, weather',
  '\uf0b7\talma – apple\n☐ idő – time, weather',
  'a) alma – apple\nb) idő – time, weather',
  '1 alma – apple\n2 idő – time, weather',
  'Here are your words:\n\n1. **alma** – apple\n2. **idő** – *time, weather*',
  '[12/03/2026, 18:04:11] Eszter: alma - apple\n12/03/2026, 18:05 - Eszter: idő - time, weather',
  'alma ...... apple\nidő ....... time, weather',
  'alma – apple\u2028idő – time, weather',
  'alma – apple\vidő – time, weather',
  'alma -apple\nidő – time, weather',
  'alma – apple; idő – time, weather',
  'alma\napple\n\nidő\ntime, weather',
  'alma – apple\nUnit 4 – Travel\nidő – time, weather',
  '# Exported\t2026-08-07\nalma\tapple\n## Nouns\nidő\ttime, weather',
  'Singular;Meaning\nalma;apple\nidő;time, weather',
  'Hungarian,English,alma,apple\nEnglish,Hungarian,"time, weather",idő',
  Buffer.from('alma;apple\nidõ;time, weather', 'latin1'),
])('%j is read as two pairs', async (text) => {
  expect(await linesIn(text)).toEqual([
    ['alma', 'apple'],
    ['idő', 'time, weather'],
  ]);
});

test.each([
  ['magyar,Hungarian\nangol,English', ['magyar', 'Hungarian']],
  ['e-mail\nnem is\nalma\nhíd', ['e-mail', expect.stringContaining('mail')]],
  ['mozi\nfilm\ntaxi\nbank', ['mozi', expect.stringContaining('cinema')]],
  ['1 óra – one hour\n2 nap – two days', ['1 óra', 'one hour']],
  ['hátsó rész,back,noun\nalma,apple,noun', ['hátsó rész', 'back', 'noun']],
  ['szorzás\t2*3*4', ['szorzás', '2*3*4']],
  [
    'igenis\tyes, sir\tIgenis, uram!\tYes!\nalma\tapple\tEz alma.\tIt is an apple.',
    ['igenis', 'yes, sir', 'Igenis, uram!\nYes!'],
  ],
  ['fog\ttooth\tFogat mosok.\nhat\tsix\tHat óra van.', ['fog', 'tooth', 'Fogat mosok.']],
  ['1,egy\n2,kettő', ['egy', '1']],
  ['-ban – in\ne-mail – email', ['-ban', 'in']],
  ['város,town; city\nnap,day; sun', ['város', 'town; city']],
  ['1848. március 15. = 15 March 1848', ['1848. március 15.', '15 March 1848']],
  ['kisebb\ta < b & <c>', ['kisebb', 'a < b & <c>']],
  ['"hüvelyk,inch\nalma,apple', ['"hüvelyk', 'inch']],
  [
    'alma\tnoun\tapple\tEz egy alma.\nhíd\tnoun\tbridge\tÚj a híd.',
    ['alma', 'apple', 'noun\nEz egy alma.'],
  ],
])('%j keeps its first row whole', async (text, line) => {
  expect((await linesIn(text))[0]).toEqual(line);
});

test('lists side by side are read one after the other, and are no notes', async () => {
  const text =
    'No.;Magyar;Angol;;No.;Magyar;Angol\n1;alma;apple;;1;kék;blue\n2;híd;bridge;;2;zöld;green\n3;ház;house;;3;;';
  const { words, toLookAt } = await read(text);
  expect([words.map((word) => lineOf(word).join()), toLookAt]).toEqual([
    ['alma,apple', 'híd,bridge', 'ház,house', 'kék,blue', 'zöld,green'],
    [],
  ]);
});

test('the shortest files are read in their own encoding', async () => {
  const words = allLemmas().filter((lemma) => /^[a-záéíóöőúüű]+$/.test(lemma));
  const inCodePage = (text) => Buffer.from(text.replace(/ő/g, 'õ').replace(/ű/g, 'û'), 'latin1');
  for (const hu of fc.sample(fc.constantFrom(...words), 150)) {
    const text = `${hu}\tthe word`;
    for (const bytes of [text, inCodePage(text), Buffer.from(`\ufeff${text}`, 'utf16le')]) {
      expect(await linesIn(bytes)).toEqual([[hu, 'the word']]);
    }
  }
});

test('a bare list of Hungarian words gets its meanings, and a form is offered its word', async () => {
  const { fresh, toLookAt } = await read('alma, körte\nA híd\nolvasni\nJó napot!\nházban\nxqzw');
  expect(fresh.map(({ en }) => en)).toEqual(
    ['apple', 'pear', 'bridge', 'to read', 'good day'].map(expect.stringContaining),
  );
  expect(toLookAt.map((row) => [row.place, fixFor(row)?.hu])).toEqual([
    ['Row 5', 'ház'],
    ['Row 6', undefined],
  ]);
});

test('where Excel has turned ő and ű into ?, it says so and adds no garbled word', async () => {
  const text = FIVE.map((pair) => pair.join(';')).join('\n');
  const { words, toLookAt } = await read(Buffer.from(text.replace(/[őű]/g, '?'), 'latin1'));
  expect(words.map(lineOf)).toEqual(FIVE.slice(3));
  expect(toLookAt.map((row) => fixFor(row).hu)).toEqual(['szőlő', 'hűtő', 'idő']);
  expect(toLookAt[0].problem.reason).toMatch(/Excel/);
});

test.each([
  ['vám\t', /no English/, true],
  ['\tcustoms', /no Hungarian/, true],
  ['szÅ‘lÅ‘\tgrape', /garbled/, true],
  ['#NAME?\tin', /error from Excel/, true],
  [`nagy\t${'big, '.repeat(20)}large`, /at most 80/, true],
  ['hatosag\tauthority', /not a word that we know/, false],
  ['március tizenötödike\t46096', /date/, false],
])('%j needs a look, with its row and reason', async (row, reason, isLeftOut) => {
  const { words, toLookAt } = await read(`alma\tapple\n\nkörte\tpear\n${row}\nház\thouse`);
  expect(toLookAt).toMatchObject([
    { place: 'Row 4', problem: { reason: expect.stringMatching(reason) } },
  ]);
  expect(words).toHaveLength(isLeftOut ? 3 : 4);
});

test('in a page of class notes, a row with its English first is turned, and stray numbers go', async () => {
  const notes =
    '1) kenyér = bread\nsajt - cheese\nwater - víz\n3. emelet - third floor\n• bor - wine\ntej - milk';
  expect(await linesIn(notes)).toEqual([
    ['kenyér', 'bread'],
    ['sajt', 'cheese'],
    ['víz', 'water'],
    ['3. emelet', 'third floor'],
    ['bor', 'wine'],
    ['tej', 'milk'],
  ]);
});

test('a file full of unknown words is added whole, and says where the checking stopped', async () => {
  const lines = Array.from({ length: 600 }, (_, at) => `őxqz ${at}\tthing`);
  const { words, toLookAt, remarks } = await read(lines.join('\n'));
  expect([words.length, toLookAt.length]).toEqual([600, 500]);
  expect(remarks).toEqual([expect.stringMatching(/^Row 500 .* not checked past it/)]);
});

test('a known or repeated word is not added, and a repeat loses no notes', async () => {
  const { words, known } = await read('ház,house,\nalma,apple,red\nAlma,Apple,green', [
    { hu: 'Ház', en: 'house' },
  ]);
  expect(words.map(lineOf)).toEqual([['alma', 'apple', 'red\ngreen']]);
  expect(known.map(({ place }) => place)).toEqual(['Row 1', 'Row 3']);
});

test.each([
  ['too many rows', () => 'alma\tapple\n'.repeat(50_001), /50,000 rows/],
  [
    'too much once unpacked',
    () => zipSync({ 'xl/workbook.xml': new Uint8Array(51 * 2 ** 20) }, { level: 0 }),
    /50 MB/,
  ],
  ['another archive', () => zipSync({ 'word/document.xml': strToU8('<w/>') }), /Save it as/],
  [
    'half a workbook',
    () => readFileSync(`${FOLDER}/libreoffice.xlsx`).subarray(0, 2000),
    /damaged/,
  ],
  ['nothing', () => ' \n;;\n', /no words/],
])('a file with %s is refused', async (_, content, message) => {
  await expect(read(content())).rejects.toThrow(message);
});

describe('an export', () => {
  const textOf = (words, decimalMark) =>
    exportFile('Lecke 1/2', words, decimalMark).pieces.join('');

  test('starts no cell as a formula', () => {
    expect(textOf([{ hu: '=1+1', en: '-ban', notes: '@x' }])).not.toMatch(/(^|,)"?[=+\-@]/m);
  });

  test('keeps a pair that is in two lists in both', async () => {
    const words = ['A', 'B'].map((list) => ({ hu: 'alma', en: 'apple', list, notes: list }));
    expect((await read(textOf(words))).words).toMatchObject(words);
  });

  test('names no columns to Anki, which would leave the back of a basic card empty', () => {
    expect(textOf([])).not.toContain('#columns');
  });

  test.each([
    '#separator:comma,,,\r\n#html:false,,,\r\n#deck column:3,,,\r\n#Hungarian,English,List,Notes\r\nalma,apple,Piac,red\r\nhíd,bridge,,',
    '#separator:comma\n#deck column:3\nSzavak\nList,English,#HUNGARIAN,Notes\nPiac,apple,alma,red\n,bridge,híd,',
    'Magyar,English,List,Notes\nalma,apple, Piac,red\nhíd,bridge,,',
    'Lista;Angol;Magyar;Megjegyzés\nPiac;apple;alma;red\n;bridge;híd;',
  ])('keeps its lists once a spreadsheet has saved it: %j', async (text) => {
    expect((await read(text)).words).toMatchObject([
      { hu: 'alma', en: 'apple', list: 'Piac', notes: 'red' },
      { hu: 'híd', en: 'bridge', list: '', notes: '' },
    ]);
  });

  test.each(['.', ','])(
    'is imported as the very same words, with the decimal mark %s',
    async (mark) => {
      const piece = fc.constantFrom(
        ...'=+-@#"\',;\n ?őûa',
        '1. ',
        '<b>',
        '&amp;',
        '[sound:a]',
        'magyar',
        'English',
        '---',
        '🌶',
      );
      const text = fc.string({ unit: piece, maxLength: 5 });
      const word = fc
        .record({ hu: text, en: text, notes: text })
        .map((fields) => validateWord(fields))
        .filter(({ errors }) => Object.keys(errors).length === 0)
        .chain(({ word }) =>
          fc.constantFrom('', '=1; 2', 'Lecke, "1"').map((list) => ({ ...word, list })),
        );
      await fc.assert(
        fc.asyncProperty(
          fc.uniqueArray(word, { minLength: 1, selector: pairKey }),
          async (words) => {
            expect((await read(textOf(words, mark))).words).toMatchObject(words);
          },
        ),
      );
    },
  );
});
