import fc from 'fast-check';
import Papa from 'papaparse';
import { textTable } from './textTable.js';

const rowsIn = (text) => textTable(text).rows.map((cells) => cells.join('¦'));

test.each([
  ['idő\t"time\txqz"\nhíd\tbridge', ['idő¦time\txqz', 'híd¦bridge']],
  ['idő,"time; xqz"\nnap,"day\txqz"', ['idő¦time; xqz', 'nap¦day\txqz']],
  ['híd\tbridge\nidő\t"time\tweather" ', ['híd¦bridge', 'idő¦time\tweather']],
  ['idő\t"time\txqz"\nhíd – bridge', ['idő¦time\txqz', 'híd¦bridge']],
  ['"jó\tnap"\t"Hi" there\nhíd\tbridge', ['jó\tnap¦"Hi" there', 'híd¦bridge']],
  ['"Szia" te,hi\nidő,"time\nweather"', ['"Szia" te¦hi', 'idő¦time\nweather']],
])('a quoted cell of %j stays whole', (text, rows) => {
  expect(rowsIn(text)).toEqual(rows);
});

test.each([
  ['"alma – apple"\n"híd – bridge"', ['alma¦apple', 'híd¦bridge']],
  ['„szia" – „hi"', ['„szia"¦„hi"']],
  ['szög,5" nail\ncső,6" pipe', ['szög¦5" nail', 'cső¦6" pipe']],
])('the quotes of %j hide no separator', (text, rows) => {
  expect(rowsIn(text)).toEqual(rows);
});

test.each(['\t', ',', ';'])(
  'with %j between cells, a quoted one may hold any separator',
  (mark) => {
    const joint = fc.constantFrom('\t', ',', '; ', '|', ' – ', ': ', '\n');
    const row = fc
      .tuple(fc.constantFrom('idő', 'nap'), joint, fc.constantFrom('weather', 'xqz'))
      .map(([hu, inner, more]) => [hu, `time${inner}${more}`]);
    fc.assert(
      fc.property(fc.array(row, { minLength: 1, maxLength: 4 }), (rows) => {
        const text = Papa.unparse(rows, { delimiter: mark, quotes: [false, true] });
        expect(textTable(text).rows).toEqual(rows);
      }),
    );
  },
);
