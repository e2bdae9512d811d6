import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { allInputs, describe as print, rows } from './interview.js';

const STORY = 'test/stories/18-own-words.json';
const folder = mkdtempSync(join(tmpdir(), 'ragozo-'));

afterAll(() => rmSync(folder, { recursive: true }));

function printed(contents) {
  writeFileSync(join(folder, 'story.json'), contents);
  return print(join(folder, 'story.json'));
}

test('it prints the CV, then each answer with its numbers in words and its English', () => {
  const text = print(STORY);
  expect(text).toMatch(/^Önéletrajz\n\nAlulírott Smith John Jr\. 1975\. január 7-én születtem/);
  expect(text).toContain('[Ezerkilencszázhetvenöt január hetedikén születtem.');
  expect(text).toContain('I was born on 7 January 1975.');
  expect(text).toContain("  Űrkutató vagyok, műholdakat tervezek.\n  In the learner's own words.");
  expect(text).toContain("  An example, not the learner's own facts.\n  Ottawában lakom.");
});

test('a byte order mark, Windows line ends and decomposed accents change nothing', () => {
  const saved = `\uFEFF${readFileSync(STORY, 'utf8').replaceAll('\n', '\r\n').normalize('NFD')}`;
  expect(printed(saved)).toBe(print(STORY));
});

test.each([
  ['nothing', ' \n', /^The file is empty/],
  ['a stray comma', '{"me": {},}', /^It is not JSON: /],
  ['UTF-16', Buffer.from('\uFEFF{}', 'utf16le'), /^It is not UTF-8/],
  ['Latin-1', Buffer.from('{"me": {"givenNames": "Éva"}}', 'latin1'), /^It is not UTF-8/],
  ['too much', ' '.repeat(200_001), /^A story is under 200 kB/],
  ['endless lists', `{"me": ${'['.repeat(3000)}${']'.repeat(3000)}}`, /^A story is one object/],
  [
    'two faults',
    '{"me": {"born": "1985-02-30", "sex": "x"}}',
    /^me\.sex: .*\n {2}me\.born: February/,
  ],
])('a file with %s is refused with the cause', (_, contents, cause) => {
  expect(() => printed(contents)).toThrow(cause);
});

test('so are a missing file and a folder', () => {
  expect(() => print(join(folder, 'none.json'))).toThrow('There is no such file.');
  expect(() => print(folder)).toThrow('That is a folder.');
});

test('with no file there is a row for each wording of each topic', () => {
  const all = allInputs().flatMap((topicId) => rows(topicId));
  expect(all.length).toBeGreaterThanOrEqual(450);
  expect(all.filter((row) => row.length !== 2 || /[{[\t]/.test(row.join()))).toEqual([]);
  expect(rows('you')).toContainEqual(['Hogy hívják?', 'What is your name?']);
});

test('a story’s answers follow their questions, as text and as rows', () => {
  expect(print(STORY)).toContain('Mikor született?\n  When were you born?\n  1975. január 7-én');
  expect(rows(STORY)).toContainEqual([
    'Mi a foglalkozása?',
    'What do you do for a living?',
    'Űrkutató vagyok, műholdakat tervezek.',
    'own',
  ]);
});
