import { screen } from '@testing-library/react-native';
import { deviceStore, openApp, openTab, press, see, spoken, type } from '../../../test/app.js';
import { device } from '../../../test/device.js';
import { keepWords } from '../../../test/words.js';
import { entriesFor } from '../../learning/dictionary/entries.js';

const CASTLE = ['vár', 'castle'];

async function review(settings = {}, rows = [CASTLE]) {
  await keepWords(deviceStore(), rows);
  await openApp({ settings });
  await openTab('Words');
  await press('Flashcards');
}

test('a card asked English first keeps its Hungarian back, and then speaks by itself', async () => {
  await review({ speaksCards: true, cardFront: 'en' });
  expect(screen.getByText('castle')).toBeOnTheScreen();
  expect([screen.queryByText('vár'), screen.queryByLabelText(/vár/), spoken()]).toEqual([
    null,
    null,
    [],
  ]);
  await press('Show answer');
  expect(screen.getByText('vár')).toBeOnTheScreen();
  expect(spoken()).toEqual(['vár']);
});

test('a card asked by ear is spoken and not shown, from when that is chosen', async () => {
  await review();
  await press('Card options');
  await press('By ear', 'radio');
  await press('Cancel');
  await press('Hear it again');
  expect([screen.queryByText(/vár|castle/), spoken()]).toEqual([null, ['vár', 'vár']]);
});

test('with no voice the text is shown, and the notice leaves the back free for swipes', async () => {
  device.voices = [];
  await review({ cardFront: 'ear' });
  expect(screen.getByText('vár')).toBeOnTheScreen();
  expect(screen.getByText('Hungarian voice not installed')).toBeOnTheScreen();
  await press('Show answer');
  expect(screen.queryByText('Hungarian voice not installed')).toBeNull();
});

test('the back has the example of this meaning, and leads to the word’s page', async () => {
  await review();
  await press('Show answer');
  expect(screen.getByText(entriesFor('vár', 'noun')[0].example.hu)).toBeOnTheScreen();
  await press('Open word');
  expect(await screen.findByRole('heading', { name: 'Word' })).toBeOnTheScreen();
});

test('a card can be edited during review', async () => {
  await review();
  await press('Show answer');
  await press('Edit');
  await type('English', 'castle; fortress');
  await press('Save');
  await see('castle; fortress');
});

test('a card can be set aside during review, and that can be undone', async () => {
  await review();
  await press('Show answer');
  await press('Set aside');
  expect(screen.getByText('Nothing due')).toBeOnTheScreen();
  await press('Undo');
  expect(screen.getByText('1 left · 0 rated')).toBeOnTheScreen();
});

test.each([
  [{ owl: true }, ['owl-line']],
  [{ enthusiastic: true }, ['cheer']],
  [{}, []],
])('the end of a sitting with %j shows %j', async (settings, shown) => {
  await review(settings);
  await press('Show answer');
  await press(/^Good/);
  expect(['owl-line', 'cheer'].filter((id) => screen.queryByTestId(id))).toEqual(shown);
});
