import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  deviceStore,
  openApp,
  press,
  restartApp,
  see,
  settle,
  spoken,
  type,
} from '../../../test/app.js';
import { device } from '../../../test/device.js';
import { readPastedTexts, savePastedText } from '../../storage/pastedTexts.js';

const LETTER = 'Kérjük, töltse ki a nyomtat-\nványt! Önt 2027. március 1-jéig értesítjük.';

const stored = () => deviceStore().read(readPastedTexts);
const heading = (name) => screen.findByRole('heading', { name });

async function openReader() {
  await openApp();
  await press(/^Reader/);
}

async function readLetter() {
  await openReader();
  await type('Hungarian text', LETTER);
  await press('Read');
  await screen.findByText('nyomtatványt');
}

async function tapWord(word) {
  fireEvent.press(await screen.findByText(word));
  await settle();
}

async function finishSpeaking() {
  act(() => device.spoken.at(-1).onDone());
  await settle();
}

test('a text is read straight from the clipboard, and an empty or refused one says so', async () => {
  await openReader();
  await press(/Paste and read/);
  await see(/^Nothing could be taken from the clipboard/);
  device.clipboard = LETTER;
  await press(/Paste and read/);
  await see('nyomtatványt');
});

test('a tapped prefix shows its verb, which becomes a card with its sentence, and is marked', async () => {
  await readLetter();
  await tapWord('ki');
  await heading('kitölt verb');
  await press('Add card');
  expect(await screen.findByRole('button', { name: /Has a card/ })).toBeDisabled();
  expect(await device.db.getAllAsync('SELECT hu, notes FROM words')).toEqual([
    { hu: 'kitölt', notes: 'Kérjük, töltse ki a nyomtatványt!' },
  ]);
  await press('Next word');
  await press('Close word');
  await waitFor(() =>
    expect(screen.getByText('töltse')).toHaveStyle({ textDecorationLine: 'underline' }),
  );
  expect(screen.getByText('nyomtatványt')).not.toHaveStyle({ textDecorationLine: 'underline' });
});

test('a text is read aloud a sentence at a time, with its digits in words, until it is left', async () => {
  await readLetter();
  await press(/Read aloud/);
  await finishSpeaking();
  expect(spoken()).toEqual([
    'Kérjük, töltse ki a nyomtatványt!',
    expect.stringMatching(/^Önt kétezer-huszonhét március elsejéig/),
  ]);
  await finishSpeaking();
  await press(/Read aloud/);
  await press('Back');
  await finishSpeaking();
  expect(spoken()).toHaveLength(3);
});

test('a pasted text goes to an online voice only once the learner has agreed', async () => {
  device.voices = [{ identifier: 'hu-hu-x-kfl-network', language: 'hu-HU' }];
  await readLetter();
  await press(/Read aloud/);
  expect(spoken()).toEqual([]);
  await press('Allow');
  await finishSpeaking();
  expect(spoken()).toHaveLength(2);
});

test('texts outlast a restart and stay out of the sync log, until one or all are deleted', async () => {
  for (const text of ['Egy', 'Kettő', 'Három', 'Egy'])
    await deviceStore().write(savePastedText, text);
  await openApp();
  await restartApp();
  expect(await device.db.getAllAsync('SELECT * FROM outbox')).toEqual([]);
  await press(/^Reader/);
  await press('Delete: Egy');
  await press('Delete');
  expect(await stored()).toHaveLength(2);
  await press('Delete all');
  await press('Delete');
  expect(await stored()).toEqual([]);
});

test('a text past the limit is refused, and not kept', async () => {
  await openReader();
  await type('Hungarian text', 'ház '.repeat(13000));
  await press('Read');
  expect(screen.getByText(/more than 50,000 characters/)).toBeOnTheScreen();
  expect(await stored()).toEqual([]);
});

test('a bundled text can be heard and answered before it is seen, and then shows its English', async () => {
  await openReader();
  await press('Listen first: My family');
  await press(/Listen$/);
  expect(spoken()).toEqual(['A családom nem nagy, de nagyon vidám.']);
  expect(screen.queryByText('vidám')).toBeNull();
  await press('Doctor');
  await press('Show the text');
  expect(screen.getByRole('button', { name: 'Cook' })).toHaveTextContent(/Right$/);
  await press('Show the English');
  expect(screen.getByText('He is not a doctor but a cook.')).toBeOnTheScreen();
});
