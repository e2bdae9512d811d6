import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { deviceStore, openApp, openTab, press, see, type } from '../../../test/app.js';
import { device, resetDevice } from '../../../test/device.js';
import { FIVE_WORDS, keepWords } from '../../../test/words.js';
import { importWords } from '../../storage/lists.js';

async function openWords(entry) {
  await openApp();
  await openTab('Words');
  await press(entry);
}

async function openList() {
  const words = FIVE_WORDS.map(([hu, en]) => ({ hu, en }));
  await deviceStore().write(importWords, words, 'Lecke 1');
  await openWords(/^Lecke 1/);
}

test('a list is made in the section field, and My words names it on the row', async () => {
  await openWords(/^My words/);
  await press('Add a word');
  await type('Hungarian', 'alma');
  await type('English', 'apple');
  await press('Section: No section');
  await press('New list…', 'radio');
  await type('Name', ' Piac ');
  await press('Make list');
  await press('Save');
  await see('Piac');
});

test('a list can be renamed, stopped, studied and drilled', async () => {
  await openList();
  await press('More');
  await press('Rename');
  await type('Name', 'Week 1');
  await press('Rename');
  await press('Stop studying');
  await see('Stopped');
  expect(screen.queryByText('Resume')).toBeNull();
  await press('Study this list');
  await see('5 left · 0 rated');
  await press('Back');
  await see('Studying, 0 started');
  await press('Drill');
  await see(/^Choose the (English|Hungarian)$/);
  await see('Week 1');
});

test('ticked words move to another section', async () => {
  await openList();
  await press('More');
  await press('Move or delete words');
  await press('híd', 'checkbox');
  await press('Move to: No section');
  await press('Animals', 'radio');
  await press('Move');
  await see('Moved 1 word');
  await see('4 words');
});

test('deleting a list with its words can be undone', async () => {
  await openList();
  await press('More');
  await press('Delete list');
  await press('Delete the words too');
  expect(await screen.findByLabelText('Own words: 0')).toBeOnTheScreen();
  await press('Undo');
  await see('5 words · Studying, 0 started');
});

test('Undo of a deletion survives a second one', async () => {
  await keepWords(deviceStore(), FIVE_WORDS);
  await openWords(/^My words/);
  for (const hu of ['alma', 'híd']) {
    await press(`Edit ${hu}`);
    await press('Delete');
  }
  await press('Undo');
  await see('Restored “híd”. Deleted “alma”');
  await press('Undo');
  await see('5 words');
});

test('a word just saved is not hidden by the search', async () => {
  await keepWords(deviceStore(), FIVE_WORDS);
  await openWords(/^My words/);
  await type('Search this list', 'alma');
  await press('Add a word');
  await type('Hungarian', 'kert');
  await type('English', 'garden');
  await press('Save');
  await see('garden');
  expect(screen.queryByText('bridge')).toBeNull();
});

test('a list that was scrolled starts at its top again, where an import is reported', async () => {
  await openList();
  const scrolled = screen.UNSAFE_getByType(FlatList).instance;
  await press('More');
  await press('Import words');
  await type('Paste your words', 'kert – garden');
  await press('Preview');
  await press('Add 1 word');
  await see('Added 1 word');
  expect(screen.UNSAFE_getByType(FlatList).instance === scrolled).toBe(false);
});

test('a list that is exported and imported again adds nothing', async () => {
  await openList();
  await press('More');
  await press(/^Export/);
  expect(device.shared).toMatchObject([{ name: 'Lecke 1.csv' }]);
  device.fileToPick = device.shared[0].bytes;
  await press('More');
  await press('Import words');
  await press('Choose a file');
  expect(await screen.findByLabelText('Already yours: 5')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 0 words' })).toBeDisabled();
});

test('My words keeps its lists through an export, whose cells Excel parts in this region', async () => {
  device.decimalSeparator = ',';
  await deviceStore().write(importWords, [{ hu: 'kert', en: 'garden' }], 'Lecke 1/2');
  await keepWords(deviceStore(), [['alma', 'apple']]);
  await openWords(/^My words/);
  await press('More');
  await press(/^Export/);
  const [{ bytes }] = device.shared;
  expect(bytes.toString()).toContain('"kert";"garden";"Lecke 1/2";""');

  screen.unmount();
  await resetDevice();
  Object.assign(device, { fileToPick: bytes, pickedUri: 'file:///My%20words.csv' });
  await openWords('Import');
  await press('Choose a file');
  await press('Add 2 words');
  await see('Added 2 words');
  const filed =
    'SELECT hu, title FROM words LEFT JOIN wordLists ON wordLists.id = sectionId ORDER BY hu';
  expect(device.db.sqlite.prepare(filed).raw().all()).toEqual([
    ['alma', null],
    ['kert', 'Lecke 1/2'],
  ]);
});
