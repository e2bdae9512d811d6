import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, within } from '@testing-library/react-native';
import { openApp, openTab, press, restartApp } from '../../../test/app.js';
import { device, setDiskFull } from '../../../test/device.js';
import { passOnDaysAgo } from '../../../test/history.js';

async function openSettings() {
  await openApp();
  await openTab('Settings');
}

test('the sample is spoken at the chosen rate', async () => {
  await openSettings();
  await press('Slow', 'radio');
  await press(/^Audio: Jó napot/);
  expect(device.spoken).toMatchObject([{ rate: 0.8 }]);
});

test('the daily goal reaches Home and survives a restart', async () => {
  await openSettings();
  await press('100', 'radio');
  await restartApp();
  expect(screen.getByLabelText('Daily goal: 0/100')).toBeOnTheScreen();
});

test('a setting that cannot be saved says why and goes back, until a retry works', async () => {
  await openSettings();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Setting the value exceeded the quota.'));
  await press('100', 'radio');
  expect(
    screen.getByText(/^Could not save. This device’s storage seems to be full/),
  ).toBeOnTheScreen();
  const goals = within(screen.getByLabelText('Daily goal'));
  expect(goals.getByRole('radio', { name: '20' })).toBeChecked();
  await press('100', 'radio');
  expect(screen.queryByText(/^Could not save/)).toBeNull();
});

test('Reset history asks first, clears answers and keeps the streak', async () => {
  await passOnDaysAgo(device.db, [1, 0]);
  await openSettings();
  await press('Reset history');
  expect(screen.getByText(/keeps your words, cards, lessons, streak and tokens/)).toBeOnTheScreen();
  expect(screen.getByText(/leave the daily goal/)).not.toHaveTextContent(/devices/);
  await press('Reset');
  await openTab('Reference');
  expect(screen.getByLabelText('Daily goal: 0/20')).toBeOnTheScreen();
  expect(screen.getByLabelText('Day streak: 2')).toBeOnTheScreen();
});

test('a reset that fails is reported and clears nothing', async () => {
  await passOnDaysAgo(device.db, [0]);
  await openSettings();
  setDiskFull(true);
  await press('Reset history');
  await press('Reset');
  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  await openTab('Reference');
  expect(screen.getByLabelText('Daily goal: 1/20')).toBeOnTheScreen();
});
