import { Platform } from 'react-native';
import { device } from '../../test/device.js';
import { discardCopies, pickFile, saveFile } from './files.js';

const STORAGE = 'content://com.android.externalstorage.documents/document/';
const DOWNLOADS = 'content://com.android.providers.downloads.documents/document/';

test.each([
  ['file:///tmp/Inbox/Lecke%201%3A%20%C5%91sz.csv', 'Lecke 1: ősz.csv'],
  [`${STORAGE}primary%3ADocuments%2FLecke%201.csv`, 'Lecke 1.csv'],
  [`${STORAGE}primary%3ALecke.xlsx`, 'Lecke.xlsx'],
  [`${DOWNLOADS}msf%3A1000000042`, ''],
  [`${DOWNLOADS}42`, ''],
  ['content://com.google.android.apps.docs.storage/document/acc%3D1%3Bdoc%3Dencoded%3Dx7Q', ''],
])('a chosen file has its own name or none, never an id: %s', async (pickedUri, name) => {
  Object.assign(device, { pickedUri, fileToPick: 'alma' });
  const file = await pickFile();
  expect(file).toMatchObject({ name, size: 4 });
  expect(await file.text()).toBe('alma');
});

test('a cancelled choice gives no file', async () => {
  expect(await pickFile()).toBeNull();
});

test('a long file is read in pieces, with a letter across their edge whole, and leaves no copy', async () => {
  const text = `a${'ő'.repeat(5 * 2 ** 20)}`;
  device.fileToPick = text;
  const file = await pickFile();
  expect((await file.text()) === text).toBe(true);
  expect(Buffer.from(await file.arrayBuffer()).equals(Buffer.from(text))).toBe(true);
  expect([...device.files.keys()]).toEqual([device.pickedUri]);
});

const save = (name) => saveFile({ name, mimeType: 'text/plain', pieces: ['al', 'ma'] });

test.each([
  ['com.apple.UIKit.activity.Mail', true],
  ['com.apple.UIKit.activity.CopyToPasteboard', null],
  [null, false],
])('only iOS tells whether a file was kept: %s', async (shareTo, isKept) => {
  device.shareTo = shareTo;
  expect(await save('a.txt')).toBe(Platform.OS === 'ios' ? isKept : null);
});

test('only the last file that was handed over stays in the cache, until it is discarded', async () => {
  for (const name of ['a.txt', 'b.txt', 'b.txt']) await save(name);
  expect([...device.files.values()].map(String)).toEqual(['alma']);
  discardCopies();
  expect(device.files.size).toBe(0);
});
