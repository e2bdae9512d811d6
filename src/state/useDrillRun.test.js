import { screen } from '@testing-library/react-native';
import { openApp, press, see } from '../../test/app.js';
import { device, setDiskFull, stallDisk } from '../../test/device.js';
import { answerAll } from '../../test/drilling.js';

test('an answer that could not be saved goes with the next, and leaving is then safe', async () => {
  await openApp();
  await press('Quick drill');
  setDiskFull(true);
  await answerAll({ right: 1 });
  setDiskFull(false);
  await answerAll({ right: 1 });
  expect(device.db.sqlite.prepare('SELECT count(*) FROM attempts').pluck().get()).toBe(2);
  await press('Close');
  expect(screen.getByText(/^Your answers so far are kept/)).toBeOnTheScreen();
});

test('a pass is shown only once it is saved, however slow the disk', async () => {
  await openApp();
  await press('Quick drill');
  await answerAll({ right: 7 });
  const resume = stallDisk();
  await answerAll({ right: 3 });
  expect(screen.queryByText('Drill passed!')).toBeNull();
  resume();
  await see('Drill passed!');
  expect(device.db.sqlite.prepare('SELECT passed FROM sessions').pluck().all()).toEqual([1]);
});

test('a result that could not be saved says so until a retry works', async () => {
  await openApp();
  await press('Quick drill');
  setDiskFull(true);
  await answerAll({ right: 10 });
  expect(screen.getByText('This result is not saved yet.')).toBeOnTheScreen();
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  setDiskFull(false);
  await press('Save again');
  expect(screen.getByText('+1 game token')).toBeOnTheScreen();
  expect(screen.queryByText(/not save/)).toBeNull();
});

test('a last setup whose topic is unknown gives way to the first topic', async () => {
  await openApp({ drillSetup: { topicId: 'no-such-topic' } });
  await press('Quick drill');
  expect(await screen.findAllByTestId('choice')).toHaveLength(4);
});
