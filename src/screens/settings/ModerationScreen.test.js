import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { button, openApp, openTab, press, restartApp, see, type } from '../../../test/app.js';
import { device } from '../../../test/device.js';
import { network } from '../../../test/network.js';
import {
  approveNew,
  CODE,
  hungarianOf,
  newProposal,
  SECTIONS,
  times,
} from '../../../test/proposals.js';
import { createMemoryServer } from '../../api/memoryServer.js';

const pear = newProposal();
const plum = newProposal({ hu: 'szilva', en: 'plum' });

beforeEach(async () => {
  network.server = createMemoryServer({ sections: SECTIONS, curatorCode: CODE });
  await network.server.submit(pear);
  await network.server.submit(plum);
});

const statusOf = async (proposal) => (await network.server.submit(proposal)).status;
const foodWords = async () => hungarianOf((await network.server.sectionsSince(0)).sections[0]);
const moderationCard = () => button(/^Moderation/);

async function enterCode(code) {
  await openApp();
  await openTab('Settings');
  await type('Curator code', code);
  await press('Unlock');
}

async function openModeration() {
  await enterCode(CODE);
  await press(/^Moderation/);
}

test.each([
  ['wrong', {}, 'Not authorised'],
  [' ', {}, 'Enter the curator code'],
  [CODE, { refuse: 403 }, 'Not authorised'],
  [CODE, { fail: true }, 'The server cannot be reached'],
])('the code "%s" with %j unlocks nothing and is not kept', async (code, trouble, message) => {
  network.server.behave(trouble);
  await enterCode(code);
  await see(message);
  expect(device.announced).toEqual([message]);
  expect(moderationCard()).toBeNull();
  expect(device.secrets.size).toBe(0);
});

test('an accepted code is kept in secure storage alone, until it is forgotten', async () => {
  await enterCode(` ${CODE} `);
  expect([...device.secrets.values()]).toEqual([CODE]);
  const preferences = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(preferences.join()).not.toContain(CODE);

  await restartApp();
  await openTab('Settings');
  expect(moderationCard()).toBeOnTheScreen();
  await press('Forget curator code');
  expect(moderationCard()).toBeNull();
  expect(device.secrets.size).toBe(0);
});

test('a backup restored without the code asks for it again', async () => {
  await openApp({ settings: { isCurator: true } });
  await openTab('Settings');
  expect(await screen.findByLabelText('Curator code')).toBeOnTheScreen();
});

test('Approve and Reject decide a proposal each, and a hasty second tap decides none', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  await openModeration();
  await press('Approve körte');
  await press('Approve szilva');
  await see('Approved: körte');
  await press('Reject szilva');
  await see('Nothing to review');
  expect([await statusOf(pear), await statusOf(plum)]).toEqual(['approved', 'rejected']);
});

test.each([
  [{ refuse: 401 }, 'Not authorised'],
  [{ refuse: 403 }, 'Not authorised'],
  [{ fail: true }, 'The server cannot be reached'],
])('with %j it says "%s" and leaves the queue unchanged', async (trouble, message) => {
  await openModeration();
  network.server.behave(trouble);
  for (const action of ['Approve körte', 'Reject szilva', 'Reload']) {
    device.announced.length = 0;
    await press(action);
    await see(message);
    expect(device.announced).toEqual([message]);
    expect(screen.getAllByRole('button', { name: /^Approve / })).toHaveLength(2);
  }
  network.server.behave();
  await press('Reload');
  expect(screen.queryByText(message)).toBeNull();
  expect(await statusOf(pear)).toBe('pending');
});

test('a proposal that another curator has decided leaves the queue, with the outcome', async () => {
  await openModeration();
  await network.server.reject(CODE, pear.id);
  await press('Approve körte');
  await see('This proposal is already rejected');
  expect(screen.queryByText('körte')).toBeNull();
});

test('Undo puts a decided proposal back in the queue', async () => {
  await openModeration();
  await press('Approve körte');
  await press('Undo');
  expect(await screen.findByRole('button', { name: 'Approve körte' })).toBeEnabled();
  expect(await foodWords()).toEqual(['alma', 'kenyér']);
});

test('a proposal shows as a duplicate once its twin is approved', async () => {
  await network.server.submit(newProposal({ hu: 'Körte' }));
  await openModeration();
  expect(screen.queryByText('Already in this section')).toBeNull();
  await press('Approve körte');
  await see('Approved: körte');
  await see('Already in this section');
});

test('an approved word is found, corrected and taken back, and a refusal stays in the dialog', async () => {
  await approveNew(network.server, { hu: 'dinye', en: 'melon' });
  await network.server.approve(CODE, plum.id);
  await openModeration();
  await press('Approved', 'tab');
  await type('Search approved words', 'Melon');
  expect(screen.queryByText('szilva')).toBeNull();
  await press('Correct dinye');
  await type('Hungarian', 'dinnye');
  network.server.behave({ fail: true });
  await press('Save');
  await see('The server cannot be reached');
  network.server.behave();
  await press('Save');
  expect(await foodWords()).toEqual(['alma', 'kenyér', 'dinnye', 'szilva']);

  await press('Take back dinnye');
  await see('Pending again: dinnye');
  expect(await foodWords()).toEqual(['alma', 'kenyér', 'szilva']);
  await press('Pending', 'tab');
  await see('dinnye');
});

test('a long queue comes a page at a time', async () => {
  await Promise.all(times(49, (n) => network.server.submit(newProposal({ en: `pear ${n}` }))));
  await openModeration();
  const listed = () => screen.getByLabelText('Pending proposals').props.data;
  expect(listed()).toHaveLength(50);
  await press('Show more');
  expect(listed()).toHaveLength(51);
  expect(button('Show more')).toBeNull();
});
