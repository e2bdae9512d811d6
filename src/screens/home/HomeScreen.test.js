import { act, screen } from '@testing-library/react-native';
import { openApp, openTab, press, restartApp, see, setClock, type } from '../../../test/app.js';
import { device } from '../../../test/device.js';
import { passOnDaysAgo, playSession } from '../../../test/history.js';
import { openSqlite } from '../../../test/sqlite.js';
import { addDays, localDate } from '../../learning/calendar.js';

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

test('a damaged database is named in plain words, with the way to a backup', async () => {
  device.db = openSqlite(Buffer.alloc(4096, 'A'));
  await openApp();
  expect(screen.getByText(/your data is damaged.*restore a backup/)).toBeOnTheScreen();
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
  await see('This screen ran into a problem');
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

describe('the first launch’s question', () => {
  const isAsked = () => screen.queryByText('Where are you starting?') !== null;

  test('stands in nobody’s way, and once skipped stays away', async () => {
    await openApp();
    expect(isAsked()).toBe(true);
    expect(screen.getByRole('button', { name: 'Verb lookup' })).toBeEnabled();
    await press('Skip this question');
    await restartApp();
    expect(isAsked()).toBe(false);
  });

  test('is not put to a learner with progress', async () => {
    await playSession(device.db, {});
    await openApp();
    expect(isAsked()).toBe(false);
  });

  test('leads one who knows some to the placement', async () => {
    await openApp();
    await press('I know some already');
    await press('Take the placement test');
    await see('Where should you start?');
  });

  test('takes the interview’s date, which shapes Today until Settings says otherwise', async () => {
    const [year, month, day] = addDays(localDate(Date.now()), 10).split('-');
    await openApp();
    await press('Preparing for the interview');
    await type('Interview date, year', year);
    await type('Interview date, month', '13');
    await type('Interview date, day', day);
    expect(screen.getByText('There is no such date.')).toBeOnTheScreen();
    await type('Interview date, month', month);

    await openTab('Practice');
    await see('15 interview questions');
    expect(screen.getByText(/^In 10 days/)).toBeOnTheScreen();
    await openTab('Settings');
    await press('Starting from nothing', 'radio');
    await openTab('Practice');
    await see('2 lessons');
  });
});
