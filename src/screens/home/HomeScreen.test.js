import { act, screen } from '@testing-library/react-native';
import { openApp, openTab, press, restartApp, setClock } from '../../../test/app.js';
import { device } from '../../../test/device.js';
import { passOnDaysAgo } from '../../../test/history.js';

jest.mock('../reference/VerbLookupScreen.js', () => () => {
  throw new Error('Broken');
});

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

test('the figures move on at midnight while the app is open', async () => {
  setClock('2026-06-10T23:59:00');
  await passOnDaysAgo(device.db, [1]);
  await openApp();
  expect(screen.getByLabelText('Day streak: 1')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(61_000));
  expect(await screen.findByLabelText('Day streak: 0')).toBeOnTheScreen();
});

test('a database that will not open is reported and kept', async () => {
  await passOnDaysAgo(device.db, [0]);
  const version = device.db.sqlite.pragma('user_version', { simple: true });
  device.db.sqlite.pragma('user_version = 99');
  await openApp();
  expect(screen.getByText('Your saved data could not be opened')).toBeOnTheScreen();

  device.db.sqlite.pragma(`user_version = ${version}`);
  await restartApp();
  expect(await screen.findByLabelText('Day streak: 1')).toBeOnTheScreen();
});

test('an error in one screen shows a way back', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  await openApp();
  await press('Verb lookup');
  expect(await screen.findByText('This screen ran into a problem')).toBeOnTheScreen();
  await press('Go back');
  expect(await screen.findByRole('button', { name: 'Quick drill' })).toBeOnTheScreen();
  log.mockRestore();
});

test.each([
  [true, [3, 2], 1],
  [true, [2, 1], 0],
  [true, [], 0],
  [false, [3, 2], 0],
])(
  'with the Owl %s and passes %j days ago, Home has %i remarks on the streak',
  async (owl, days, count) => {
    await passOnDaysAgo(device.db, days);
    await openApp({ settings: { owl } });
    expect(screen.queryAllByTestId('owl-line')).toHaveLength(count);
  },
);
