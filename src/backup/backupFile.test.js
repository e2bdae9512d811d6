import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { readBackupFile, writeBackupFile } from './backupFile.js';

const WORD = '[1,"word","w","tűzoltó","fire\\nfighter \u2028🚒","",null,"custom",1,false,1,"d"]';
const BACKUP = { madeAt: 5, preferences: { recentLookups: ['ír'] }, lines: [WORD] };

const textOf = async (backup) => (await writeBackupFile(backup)).join('');
const read = (contents) => readBackupFile(new Blob([contents]));

let text;
beforeAll(async () => {
  text = await textOf(BACKUP);
});

test.each([
  ['as it was saved', (same) => same],
  ['with Windows line ends', (all) => all.replaceAll('\n', '\r\n')],
  ['with a byte order mark and empty lines', (all) => `\uFEFF${all.replaceAll('\n', ' \n\n')}`],
  ['without its last line end', (all) => all.trimEnd()],
])('a backup reads back whole %s', async (_, change) => {
  expect(await read(change(text))).toMatchObject({ ...BACKUP, contents: { words: 1 } });
});

test('a backup cut anywhere after its first words is refused as cut', async () => {
  for (let length = 16; length < text.length - 1; length++) {
    await expect(read(text.slice(0, length))).rejects.toThrow('cut short');
  }
});

test('a backup with any one character changed is refused', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(text.length - 1), fc.constantFrom(...'x7"ő'), async (at, letter) => {
      fc.pre(text[at] !== letter);
      const changed = text.slice(0, at) + letter + text.slice(at + 1);
      await expect(read(changed)).rejects.toThrow(/damaged|cut short|newer version/);
    }),
  ));

test.each([
  ['a line missing', () => text.replace(`${WORD}\n`, ''), 'damaged'],
  ['a second backup after it', () => text + text, 'damaged'],
  ['nothing in it', () => ' \n', 'empty'],
  ['a word list in it', () => 'alma,apple\n', 'not a Ragozó backup'],
  ['another app’s JSON in it', () => '{"cards":[]}', 'not a Ragozó backup'],
  ['a picture in it', () => readFileSync('assets/favicon.png'), 'not a Ragozó backup'],
  ['a newer heading', () => '{"ragozoBackup":2}\nanything', 'newer version'],
  ['a newer type', () => textOf({ ...BACKUP, lines: ['[1,"hologram","h"]'] }), 'newer version'],
  ['a newer record', () => textOf({ ...BACKUP, lines: ['[99,"word","w"]'] }), 'newer version'],
])('a file with %s is refused with the cause', async (_, contents, cause) => {
  await expect(read(await contents())).rejects.toThrow(cause);
});

test('a file too large to be a backup is refused unread', async () => {
  await expect(readBackupFile({ size: 3e9 })).rejects.toThrow('over 200 MB');
});

test('checking a long backup tells its progress', async () => {
  const shares = [];
  const long = await textOf({ ...BACKUP, lines: Array(19_998).fill(WORD) });
  await readBackupFile(new Blob([long]), (share) => shares.push(share));
  expect(shares).toEqual([0.5, 1]);
});
