import { device } from '../../test/device.js';
import { pickFile } from './files.js';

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
