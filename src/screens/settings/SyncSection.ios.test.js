import { act, screen } from '@testing-library/react-native';
import { openApp, openTab, press, setClock, settle, type } from '../../../test/app.js';
import { device, resetDevice, setAppState } from '../../../test/device.js';
import { createAccount, createICloud } from '../../../test/iCloud.js';
import { addWord, createPhone, syncAll, wordsOf } from '../../../test/syncing.js';
import { saveWord } from '../../storage/words.js';

let mockICloud;
jest.mock('react-native-cloud-storage', () => ({
  get CloudStorage() {
    return mockICloud.library.CloudStorage;
  },
  get CloudKVStorage() {
    return mockICloud.library.CloudKVStorage;
  },
}));

let account;

beforeEach(() => {
  setClock('2027-01-15T09:30:00');
  account = createAccount();
});

async function openOn(iCloudAccount) {
  mockICloud = createICloud(iCloudAccount);
  mockICloud.transfer();
  await openApp();
}

async function wait(milliseconds) {
  await act(async () => jest.advanceTimersByTime(milliseconds));
  await settle();
}

async function openMyWords() {
  await openTab('Words');
  await press(/^My words/);
}

async function typeInWord(hu, en) {
  await press('Add a word');
  await type('Hungarian', hu);
  await type('English', en);
  await press('Save');
}

async function wordsIn(iCloudAccount) {
  mockICloud.upload();
  const phone = createPhone(iCloudAccount);
  await act(() => syncAll(phone));
  return wordsOf(phone);
}

async function addElsewhere(hu) {
  const phone = createPhone(account);
  await act(() => addWord(phone, hu).then(phone.sync));
}

test('check 12: a word added on device A appears on device B when B comes to the foreground', async () => {
  await openOn(account);
  await openMyWords();
  await typeInWord('tűzoltó', 'firefighter');
  await wait(1000);
  const deviceA = mockICloud;
  screen.unmount();

  await resetDevice();
  await openOn(account);
  await openMyWords();
  expect(await screen.findByText('Add your first word')).toBeVisible();
  await setAppState('background');
  await settle();
  deviceA.upload({ files: () => false });
  mockICloud.download({ isAsleep: true });
  await wait(120_000);
  expect(screen.queryByText('tűzoltó')).toBeNull();

  await setAppState('active');
  await settle();
  expect(screen.getByText('tűzoltó')).toBeVisible();
  expect(screen.getByText('firefighter')).toBeVisible();
});

test("an open list shows a word on iCloud's change event, or without one in 30 seconds", async () => {
  await openOn(account);
  await openMyWords();
  await addElsewhere('alma');
  mockICloud.download();
  await settle();
  expect(screen.getByText('alma')).toBeVisible();

  await wait(2000);
  await addElsewhere('körte');
  mockICloud.download({ isAsleep: true });
  await wait(30_000);
  expect(screen.getByText('körte')).toBeVisible();
});

test.each([
  ['nothing', () => {}, 'word'],
  ['the English', () => type('English', 'apple'), 'apple'],
])('Save keeps a note that arrived while Edit was open, with %s changed', async (_, edit, en) => {
  const phone = createPhone(account);
  const { id } = await addWord(phone, 'alma');
  await act(phone.sync);
  await openOn(account);
  await openMyWords();
  await press('Edit alma');
  const notes = 'red '.repeat(200).trim();
  await act(() => phone.write(saveWord, { id, notes }).then(phone.sync));
  mockICloud.download();
  await settle();
  await edit();
  await press('Save');
  await wait(1000);
  mockICloud.upload();
  await act(phone.sync);
  expect(phone.rows('SELECT en, notes FROM words')).toEqual([{ en, notes }]);

  await press('Edit alma');
  await type('English', 'an apple');
  await press('Save');
  expect(screen.getByText('an apple')).toBeVisible();
});

test('going to the background pushes at once', async () => {
  await openOn(account);
  await openMyWords();
  await typeInWord('alma', 'apple');
  await setAppState('background');
  await settle();
  expect(await wordsIn(account)).toEqual(['alma']);
});

test('Settings shows "Sync off" until the learner signs in, and then the last sync', async () => {
  await openOn(null);
  await openTab('Settings');
  expect(screen.getByText('Sync off')).toBeVisible();
  expect(screen.getByText(/sign in to iCloud/)).toBeVisible();
  mockICloud.signIn(account);
  await settle();
  expect(screen.getByText('Sync on')).toBeVisible();
  expect(screen.getByText('Last sync: 15 Jan 2027 at 09:30')).toBeVisible();
});

test('a different account is asked about before anything is uploaded to it', async () => {
  await addElsewhere('alma');
  await openOn(account);
  await openTab('Settings');
  const other = createAccount();
  mockICloud.signIn(other);
  mockICloud.transfer();
  await settle();
  expect(device.announced).toContainEqual(expect.stringMatching(/^Sync is paused/));
  expect(screen.getByText('Sync paused')).toBeVisible();

  await press('Use this account');
  await press('Not now');
  await wait(60_000);
  expect(await wordsIn(other)).toEqual([]);

  await press('Use this account');
  await press('Upload and merge');
  expect(screen.getByText('Sync on')).toBeVisible();
  expect(await wordsIn(other)).toEqual(['alma']);
});

test('Settings tells of a failure, of history on its way and of changes kept aside', async () => {
  account.values.set('page.0123456789abcdef', '["fedcba9876543210"]\n[2,"badge"]');
  await openOn(account);
  await openTab('Settings');
  expect(screen.getByText(/may lack older history and part of your words/)).toBeVisible();
  expect(screen.getByText(/^1 change from another device could not be read/)).toBeVisible();

  mockICloud.beforeCall = () => Promise.reject(new Error('Busy'));
  await wait(30_000);
  expect(screen.getByText('Sync failed')).toBeVisible();
  mockICloud.beforeCall = () => {};
  await press('Try again');
  expect(screen.getByText('Sync incomplete')).toBeVisible();
});
