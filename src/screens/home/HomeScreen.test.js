import { screen } from '@testing-library/react-native';
import { openApp, openTab } from '../../../test/app.js';
import { device } from '../../../test/device.js';
import { passOnDaysAgo } from '../../../test/history.js';

test('Home opens on Reference, with five tabs', async () => {
  await openApp();
  expect(screen.getAllByRole('tab')).toHaveLength(5);
  expect(screen.getByRole('tab', { name: 'Reference' })).toBeSelected();
  await openTab('Settings');
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

test('the banner shows the streak, the cards due and the daily goal', async () => {
  await passOnDaysAgo(device.db, [2, 1, 0]);
  await openApp();
  expect(screen.getByLabelText('Day streak: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Due today: 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Daily goal: 1/20')).toBeOnTheScreen();
});
