import { spawnSync } from 'node:child_process';

const words = (args, input) =>
  spawnSync(process.execPath, ['scripts/ragozo.js', 'words', '--tsv', ...args], {
    input,
    encoding: 'utf8',
  });

test('it prints a row for each word of a deck', () => {
  const { stdout, status } = words(['test/wordLists/anki.apkg']);
  expect([stdout.split('\n')[2], status]).toEqual(['idő\ttime, weather\t', 0]);
});

test('a row that is left out is named, and the others are printed', () => {
  const { stdout, stderr, status } = words([], 'alma;apple;"red\nround"\nvám;;');
  expect([stdout, status]).toEqual(['alma\tapple\tred / round\n', 1]);
  expect(stderr).toMatch(/Row 2 has no English. Did you mean “customs/);
});

test('a missing file is named, with no stack trace', () => {
  const { stderr, status } = words(['no-such-list.csv']);
  expect([stderr, status]).toEqual([expect.stringMatching(/^ragozo: no-such-list.csv: .*\n$/), 1]);
});
