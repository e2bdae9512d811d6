import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  button,
  deviceStore,
  openApp,
  openTab,
  press,
  restartApp,
  see,
  setClock,
  type,
} from '../../../test/app.js';
import { device, setAppState, setDiskFull } from '../../../test/device.js';
import { network, setAirplaneMode } from '../../../test/network.js';
import { approveNew, CODE } from '../../../test/proposals.js';
import { createMemoryServer } from '../../api/memoryServer.js';
import sections from '../../content/sections.json' with { type: 'json' };
import { saveWord } from '../../storage/words.js';

const DUMPLING = { hu: 'szilvásgombóc', en: 'plum dumpling', sectionId: 'food' };

beforeEach(() => {
  network.server = createMemoryServer({ sections, curatorCode: CODE });
});

const pendingOnServer = async () => (await network.server.list(CODE)).proposals;

async function openWords(card) {
  await openTab('Words');
  await press(card);
}

async function openSavedWord(word = DUMPLING) {
  await deviceStore().write((tx) => saveWord(tx, word));
  await openApp();
  await openWords(/^My words/);
  await press(`Edit ${word.hu}`);
}

async function propose() {
  await press('Propose to section');
  await press('Propose');
}

async function chooseSection(title) {
  fireEvent.press(screen.getAllByRole('button', { name: /^Section:/ }).at(-1));
  await press(title, 'radio');
}

test('check 11: a word proposed in airplane mode shows "Queued", and is pending after reconnecting', async () => {
  await setAirplaneMode(true);
  await openApp();
  await openWords(/^My words/);
  await press('Add a word');
  await type('Hungarian', DUMPLING.hu);
  await type('English', DUMPLING.en);
  await chooseSection('Food and drink');
  await propose();
  await see('Queued');
  await see(/The server cannot be reached/);

  await setAirplaneMode(false);
  await see('Pending');
  const { contributorId } = JSON.parse(await AsyncStorage.getItem('ragozo.settings'));
  expect(await pendingOnServer()).toMatchObject([
    { ...DUMPLING, status: 'pending', contributorId },
  ]);
  await press('Back');
  expect(await screen.findByRole('button', { name: `Edit ${DUMPLING.hu}` })).toBeOnTheScreen();
});

test('proposing an unfinished word shows the form’s fault, and no dialog', async () => {
  await openSavedWord();
  await type('English', '');
  await press('Propose to section');
  await see('Enter the English');
  expect(button('Propose')).toBeNull();
});

test('the queue is sent at the next start, under one contributor id', async () => {
  network.server.behave({ refuse: 503 });
  await openSavedWord();
  await propose();
  await see('Queued');
  await press('Propose to section');
  await chooseSection('Fruit and vegetables');
  await press('Propose');

  network.server.behave();
  await restartApp();
  const [first, second] = await pendingOnServer();
  expect(second.contributorId).toBe(first.contributorId);
  await openWords(/^My proposals/);
  expect(screen.getAllByText('Pending')).toHaveLength(2);
});

test.each([
  ['approve', 'Approved'],
  ['reject', 'Rejected'],
])('the decision to %s shows on coming to the foreground', async (decision, label) => {
  await openSavedWord();
  await propose();
  await network.server[decision](CODE, (await pendingOnServer())[0].id);
  await setAppState('active');
  await see(label);
});

test('a server slower than 10 seconds leaves the proposal queued, until "Check now"', async () => {
  setClock('2027-03-15T10:00');
  await openSavedWord();
  network.server.behave({ delayMs: 11_000 });
  await propose();
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  await see(/The server took too long/);

  network.server.behave({ fail: true });
  await restartApp();
  await openWords(/^My proposals/);
  await see('Queued');
  await press('Check now');
  await see('Could not check. The server cannot be reached.');
  network.server.behave();
  await press('Check now');
  expect(screen.queryByText(/^Could not check/)).toBeNull();
  await see('Pending');
});

test('a build with no server says so before anything is proposed', async () => {
  network.server = null;
  await openSavedWord();
  await see(/built without a server address/);
  expect(screen.getByRole('button', { name: 'Propose to section' })).toBeDisabled();
});

test('proposing again says that it is under way, and after a rejection sends it anew', async () => {
  await openSavedWord();
  await propose();
  await propose();
  await see('You have already proposed it for this section');
  await network.server.reject(CODE, (await pendingOnServer())[0].id);
  await setAppState('active');
  await see('Rejected');
  await press('Propose');
  await see('Pending');
  expect(await pendingOnServer()).toMatchObject([DUMPLING]);
});

test('a proposal rejected as a duplicate says that the word is there', async () => {
  await openSavedWord();
  await propose();
  await network.server.reject(CODE, (await pendingOnServer())[0].id);
  await approveNew(network.server, DUMPLING);
  await setAppState('active');
  await see('Already there');
  expect(screen.queryByText(/left it out/)).toBeNull();
});

test('a proposal needs a section that does not have the word yet', async () => {
  const [{ title, words }] = sections;
  await openSavedWord({ hu: words[0].hu, en: words[0].en });
  await propose();
  await see('Choose a section');
  expect(device.announced).toContain('Choose a section');
  await chooseSection(title);
  await press('Propose');
  await see('Already in this section');
  expect(await pendingOnServer()).toEqual([]);
});

test('only curated sections are offered, and a word already kept is not said to be in one', async () => {
  await deviceStore().write(saveWord, { ...DUMPLING, sectionId: null });
  await openApp();
  await openWords(/^My words/);
  await press('Add a word');
  await type('Hungarian', DUMPLING.hu);
  await type('English', DUMPLING.en);
  await press('Propose to section');
  await press('Section: Not chosen yet');
  expect(await screen.findAllByRole('radio')).toHaveLength(1 + sections.length);
  await press('Food and drink', 'radio');
  await press('Propose');
  await see(/^You have this word already/);
});

test('a proposal that cannot be saved stays in its dialog, unsent', async () => {
  await openSavedWord();
  setDiskFull(true);
  await propose();
  // In the dialog, as well as in the notice that it covers.
  expect(await screen.findAllByText(/^Could not save/)).toHaveLength(2);
  expect(await pendingOnServer()).toEqual([]);
  setDiskFull(false);
  await press('Propose');
  await see('Pending');
});

test('a proposal that the server refuses shows why', async () => {
  await openSavedWord();
  await approveNew(network.server, DUMPLING);
  await propose();
  await see('Queued');
  await see(/refused it: Already in this section/);
});

describe('a queued proposal', () => {
  beforeEach(async () => {
    await openSavedWord();
    await setAirplaneMode(true);
    await propose();
    await see('Queued');
  });

  test('is corrected with its word', async () => {
    await type('English', 'plum dumplings');
    await press('Save');
    await press(`Edit ${DUMPLING.hu}`);
    await setAirplaneMode(false);
    await see('Pending');
    expect(await pendingOnServer()).toMatchObject([{ en: 'plum dumplings' }]);
  });

  test('can be edited', async () => {
    await press('Edit');
    const typeEnglish = (text) =>
      fireEvent.changeText(screen.getAllByLabelText('English').at(-1), text);
    typeEnglish(' ');
    await press('Propose');
    await see('Enter the English');
    typeEnglish('potato dumpling with a plum inside');
    await press('Propose');
    await setAirplaneMode(false);
    await see('Pending');
    expect(await pendingOnServer()).toMatchObject([{ en: 'potato dumpling with a plum inside' }]);
  });

  test('can be withdrawn', async () => {
    await press('Withdraw');
    await restartApp();
    await openWords(/^My proposals/);
    await see('No proposals yet');
  });
});

test('an approved word arrives in its section, and stays when the server is out of reach', async () => {
  await approveNew(network.server, DUMPLING);
  await openApp();
  await setAirplaneMode(true);
  await restartApp();
  await openWords(/^Food and drink/);
  await type('Search this list', 'gomboc');
  await see(DUMPLING.hu);
});
