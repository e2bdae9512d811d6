import { screen, waitFor } from '@testing-library/react-native';
import { openApp, press, restartApp, setClock } from '../../test/app.js';
import { device } from '../../test/device.js';
import { playSession } from '../../test/history.js';

const hint = () => screen.queryByText('Your latest progress is on this device alone.');
const answer = (count) => playSession(device.db, { answers: Array(count).fill(['any', true]) });

async function returnOn(date) {
  setClock(`${date}T12:00:00`);
  await restartApp();
}

beforeEach(() => setClock('2027-01-01T12:00:00'));

test('Home suggests a backup once there is much to lose, for one visit in a month', async () => {
  await answer(99);
  await openApp();
  expect(hint()).toBeNull();
  await answer(1);
  await returnOn('2027-01-02');
  expect(hint()).toBeOnTheScreen();
  await returnOn('2027-01-31');
  expect(hint()).toBeNull();
  await returnOn('2027-02-01');
  await press('Not now');
  expect(hint()).toBeNull();
});

test('after a backup it says nothing until there is much that is new', async () => {
  await answer(100);
  setClock('2027-01-02T12:00:00');
  await openApp();
  await press('Save a backup');
  await waitFor(() => expect(hint()).toBeNull());
  expect(device.shared).toHaveLength(1);
  await returnOn('2027-06-01');
  expect(hint()).toBeNull();
});
