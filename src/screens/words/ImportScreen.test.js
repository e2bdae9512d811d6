import { fireEvent, screen } from '@testing-library/react-native';
import { button, deviceStore, openApp, openTab, press, see, type } from '../../../test/app.js';
import { device, setDiskFull } from '../../../test/device.js';
import { keepWords } from '../../../test/words.js';

const stored = () =>
  device.db.sqlite.prepare('SELECT hu, en FROM words WHERE NOT deleted ORDER BY hu').raw().all();

async function openImport() {
  await openApp();
  await openTab('Words');
  await press('Import');
}

async function preview(text) {
  await openImport();
  await type('Paste your words', text);
  await press('Preview');
  await screen.findByLabelText('List');
}

test('a preview sorts the rows and offers mends, and the import can be undone', async () => {
  await keepWords(deviceStore(), [['alma', 'apple']]);
  await preview('Alma – apple\nokirat – document\nvám –\nhatosag – authority');
  for (const total of ['New: 1', 'Already yours: 1', 'Need a look: 2']) {
    expect(screen.getByLabelText(total)).toBeOnTheScreen();
  }
  await see('Row 3 has no English.');
  await press(/^Use “customs/);
  await press('Use “hatóság”');
  await type('List', 'Lecke 12');
  await press('Add 3 words');
  await see('3 words');
  expect(stored().map(([hu]) => hu)).toEqual(['alma', 'hatóság', 'okirat', 'vám']);
  await press('Undo the import');
  expect(stored()).toEqual([['alma', 'apple']]);
});

test('the columns can be swapped', async () => {
  await preview('piano\tpianó');
  await press('Swap the columns');
  await press('Add 1 word');
  await see('Added 1 word');
  expect(stored()).toEqual([['piano', 'pianó']]);
});

test('an import that cannot be saved adds nothing, and keeps its preview', async () => {
  await preview('alma – apple');
  setDiskFull(true);
  await press('Add 1 word');
  await see(/^Could not save/);
  await see('Add 1 word');
  expect(stored()).toEqual([]);
});

test('a file of another kind is refused, with what to do', async () => {
  device.fileToPick = '%PDF-1.7';
  await openImport();
  await press('Choose a file');
  await see(/Save it as .xlsx, CSV or text/);
});

test('a refusal is not on show while the next words are read', async () => {
  device.fileToPick = '%PDF-1.7';
  await openImport();
  await press('Choose a file');
  await see(/Save it as/);
  await type('Paste your words', 'alma – apple');
  fireEvent.press(button('Preview'));
  expect(screen.getByLabelText('Importing')).toBeOnTheScreen();
  expect(screen.queryByText(/Save it as/)).toBeNull();
  await see('Add 1 word');
});
