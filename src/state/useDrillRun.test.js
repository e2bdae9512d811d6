import { screen } from '@testing-library/react-native';
import { openApp, press } from '../../test/app.js';
import { device, setDiskFull } from '../../test/device.js';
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
