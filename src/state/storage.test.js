import { screen, within } from '@testing-library/react-native';
import { openApp, openTab, press, restartApp, see, setClock, type } from '../../test/app.js';
import { device } from '../../test/device.js';
import settings from '../../test/fixtures/settings-1.0.json' with { type: 'json' };
import { fixture } from '../../test/releases.js';

test('each mount of the app opens a database connection of its own', async () => {
  const open = jest.spyOn(jest.requireMock('expo-sqlite'), 'openDatabaseAsync');
  await openApp();
  await restartApp();
  expect(open.mock.calls).toEqual(Array(2).fill(['ragozo.db', { useNewConnection: true }]));
});

describe('the database and the settings that release 1.0 wrote', () => {
  beforeEach(async () => {
    setClock('2027-01-16T15:00:00');
    device.db.sqlite.exec(fixture('device-1.0.sql'));
    await openApp(settings);
  });

  test('give the streak, the cards due and the own words', async () => {
    expect(screen.getByLabelText('Day streak: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Due today: 1')).toBeOnTheScreen();
    await openTab('Words');
    await press(/^My words/);
    await see('tűzoltó');
    expect(screen.getByText('alma')).toBeOnTheScreen();
    expect(screen.queryByText('kör')).toBeNull();
  });

  test('give the switches, the tokens, the best scores and the chosen options', async () => {
    await openTab('Toys');
    const switches = ['Mini games', 'Aggressive Owl'].map((name) => screen.getByLabelText(name));
    expect(switches.map(({ props }) => props.on ?? props.value)).toEqual([false, true]);
    expect(screen.getByRole('button', { name: 'Pairs, 1 token, best 240' })).toBeEnabled();
    await openTab('Settings');
    expect(screen.getByRole('radio', { name: 'Slow' })).toBeChecked();
    const goals = within(screen.getByLabelText('Daily goal'));
    expect(goals.getByRole('radio', { name: '30' })).toBeChecked();
  });

  test('give the queued proposal', async () => {
    await openTab('Words');
    await press(/^My proposals/);
    expect(screen.getByText('szervusz')).toBeOnTheScreen();
    expect(screen.getByText('Queued')).toBeOnTheScreen();
  });

  test('give the downloaded word', async () => {
    await openTab('Words');
    await press(/^Greetings/);
    await type('Search this list', 'adjon');
    await see('adjon isten');
  });
});
