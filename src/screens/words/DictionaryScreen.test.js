import { screen } from '@testing-library/react-native';
import { openApp, openTab, press, type } from '../../../test/app.js';
import { device } from '../../../test/device.js';

async function lookUp(text) {
  await openApp();
  await openTab('Words');
  await press(/^Dictionary/);
  await type('Search the dictionary', text);
}

// A list renders its later rows on a timer, which would otherwise fire between the steps of a test.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }));

test('an entry shows its gloss and its example, each with a speaker', async () => {
  await lookUp('window');
  await press('Audio: ablak');
  await press('Audio: Kinyithatom az ablakot?');
  expect(screen.getByText('May I open the window?')).toBeOnTheScreen();
  expect(device.spoken.map(({ text }) => text)).toEqual(['ablak', 'Kinyithatom az ablakot?']);
});

test('Add to My words copies the entry once, with its example and a card', async () => {
  await lookUp('ablak');
  await press('Add to My words: ablak');
  expect(screen.getByText('In My words')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add to My words: ablak' })).toBeNull();
  expect(device.db.sqlite.prepare('SELECT * FROM words').all()).toMatchObject([
    {
      hu: 'ablak',
      en: 'window',
      notes: 'Kinyithatom az ablakot?\nMay I open the window?',
      source: 'dictionary',
    },
  ]);
  await press('Back');
  expect(screen.getByLabelText('Due today: 1')).toBeOnTheScreen();
});

test('an inflected verb says which form it is, and links to its table', async () => {
  await lookUp('olvastam');
  expect(screen.getByText(/^olvastam: past, indefinite, én/)).toBeOnTheScreen();
  await press('Conjugation: olvas', 'link');
  expect(screen.getByRole('heading', { name: 'Conjugation' })).toBeOnTheScreen();
});

test('input that finds nothing gets a plain message', async () => {
  await lookUp('');
  expect(screen.getByText('Type a word in Hungarian or English')).toBeOnTheScreen();
  await type('Search the dictionary', '%');
  expect(screen.getByText(/^Use letters only/)).toBeOnTheScreen();
  await type('Search the dictionary', 'a'.repeat(81));
  expect(screen.getByText(/^That is too long/)).toBeOnTheScreen();
  await type('Search the dictionary', 'xqzw');
  expect(screen.getByText('No entry found')).toBeOnTheScreen();
});
