import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readKey } from './key.js';
import { scoreVerbs } from './verbs.js';

const HEADER = 'lemma\ttense\tobject\tperson\taccepted';

function keyOf(lines, encoding = 'utf8') {
  const folder = mkdtempSync(join(tmpdir(), 'key-'));
  try {
    writeFileSync(join(folder, 'key.tsv'), `\ufeff${lines.join('\r\n')}`, encoding);
    return readKey(join(folder, 'key.tsv')).rows;
  } finally {
    rmSync(folder, { recursive: true });
  }
}

test('a variant counts as shown but not first, and the definite cells of megy count apart', () => {
  const { cells, apart, measures } = scoreVerbs(
    keyOf([
      HEADER,
      'megír\timperative\tdefinite\t2sg\tmegírd',
      'eszik\tpresent\tindefinite\t1sg\teszek',
      'kér\tinfinitive\t-\t-\tkéreni',
      'megy\tpresent\tdefinite\t1sg\tmegyem',
    ]),
  );
  const missed = measures.slice(0, 2).map(({ misses }) => misses.map((row) => row.lemma));
  expect([cells.length, apart.length]).toEqual([3, 1]);
  expect(missed).toEqual([['kér'], ['eszik', 'kér']]);
});

test("a spreadsheet's key is read, with its title, quotes and UTF-16", () => {
  const lines = ['My key', '', HEADER, '"főz"\tinfinitive\t\t\t"főzni | főzeni"', '\t\t\t\t'];
  expect(keyOf(lines, 'utf16le')).toMatchObject([{ lemma: 'főz', accepted: ['főzni', 'főzeni'] }]);
});

test('a faulty key is refused with its line', () => {
  expect(() => keyOf([HEADER, 'kér\tperfect\tdefinite\t1sg\tkértem'])).toThrow(
    /line 2: there is no cell "perfect definite 1sg"/,
  );
  expect(() => keyOf(['lemma,tense,object,person,accepted'])).toThrow(/tab-separated header/);
});
