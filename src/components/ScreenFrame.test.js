import { screen } from '@testing-library/react-native';
import { button, deviceStore, openApp, openTab, press } from '../../test/app.js';
import { setDiskFull } from '../../test/device.js';
import { keepWords } from '../../test/words.js';

async function openWord() {
  await keepWords(deviceStore(), [['híd', 'bridge']]);
  await openApp();
  await openTab('Words');
  await press(/^My words/);
  await press('Edit híd');
}

test('a notice stays on the way back, and does not follow into a new screen', async () => {
  await openWord();
  await press('Delete');
  await press('Back');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  await press('Vocabulary drill');
  expect(button('Undo')).toBeNull();
});

test('a failed save is shown until it is dismissed', async () => {
  await openWord();
  setDiskFull(true);
  await press('Delete');
  await press('Back');
  await press('Add a word');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
});
