import { act, screen } from '@testing-library/react-native';
import { deviceStore, openApp, openTab, press, restartApp, spoken } from '../../test/app.js';
import { device } from '../../test/device.js';
import { keepWords } from '../../test/words.js';

const ONLINE_VOICE = { identifier: 'hu-hu-x-kfl-network', language: 'hu-HU' };
const NOTICE = 'Hungarian voice not installed';

async function listenToOwnWord() {
  await openTab('Words');
  await press(/^My words/);
  await press('Audio: titok');
}

async function listenToSample() {
  await openTab('Settings');
  await press(/^Audio: Jó napot/);
}

describe('with an online voice alone', () => {
  beforeEach(async () => {
    device.voices = [ONLINE_VOICE];
    await keepWords(deviceStore(), [['titok', 'secret']]);
    await openApp();
  });

  test('bundled text is spoken without a question', async () => {
    await listenToSample();
    expect(device.spoken).toMatchObject([{ voice: ONLINE_VOICE.identifier }]);
  });

  test('an own word is sent only once the learner has agreed, until they take that back', async () => {
    await listenToOwnWord();
    expect(spoken()).toEqual([]);
    await press('Allow');
    await restartApp();
    await listenToOwnWord();
    expect(spoken()).toEqual(['titok', 'titok']);

    await restartApp();
    await openTab('Settings');
    await press(/^Stop sending/);
    await listenToOwnWord();
    expect(spoken()).toHaveLength(2);
  });
});

test('a listed voice that fails brings up the voice notice, until it speaks', async () => {
  await openApp();
  await listenToSample();
  act(() => device.spoken[0].onError(new Error()));
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  await listenToSample();
  act(() => device.spoken[1].onDone());
  expect(screen.queryByText(NOTICE)).toBeNull();
});

test('a text cut short by the next, which a browser calls an error, is no failure', async () => {
  await openApp();
  await listenToSample();
  await listenToSample();
  act(() => device.spoken[0].onError(new Error()));
  expect(screen.queryByText(NOTICE)).toBeNull();
});
