import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { deviceStore, openApp, openTab, press, setClock, settle, type } from '../../../test/app.js';
import { device, setDiskFull } from '../../../test/device.js';
import { keepWords } from '../../../test/words.js';
import sections from '../../content/sections.json' with { type: 'json' };
import { ensureCards } from '../../storage/flashcards.js';

const ALMA = ['alma', 'apple', { notes: 'almát, almák' }];
const HID = ['híd', 'bridge'];

const storedCard = () => device.db.sqlite.prepare('SELECT * FROM flashcards').get();

async function review(rows) {
  await keepWords(deviceStore(), rows);
  await openApp();
  await openTab('Words');
  await press('Flashcards');
}

async function rate(name) {
  await press('Show answer');
  await press(new RegExp(`^${name}`));
}

async function swipe(translationX, translationY) {
  const drag = { translationX, translationY };
  await act(async () =>
    fireGestureHandler(getByGestureTestId('swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, ...drag },
      { state: State.END, ...drag },
    ]),
  );
  await settle();
}

beforeEach(() => setClock('2026-03-10T12:00:00'));

test('check 6: rating a custom word Good twice moves its interval from 1 to 3 days', async () => {
  await openApp();
  await openTab('Words');
  await press(/^My words/);
  await press('Add a word');
  await type('Hungarian', 'alma');
  await type('English', 'apple');
  await press('Save');
  await press('Flashcards');
  await rate('Good, 1 day');
  expect(storedCard()).toMatchObject({ intervalDays: 1, dueDate: '2026-03-11' });
  expect(screen.getByText('Your next card is due tomorrow.')).toBeOnTheScreen();
  await press('Review ahead');
  await rate('Good, 3 days');
  expect(storedCard()).toMatchObject({ intervalDays: 3, dueDate: '2026-03-13' });
  expect(screen.getByText('Your next card is due in 3 days.')).toBeOnTheScreen();
  await press('Review ahead');
  await rate('Good, 3 days');
  expect(storedCard()).toMatchObject({ intervalDays: 3, dueDate: '2026-03-13' });
});

test('with no cards there is nothing due, and nothing to review ahead', async () => {
  await review([]);
  expect(screen.getByText('Nothing due')).toBeOnTheScreen();
  expect(screen.queryByText('Review ahead')).toBeNull();
});

test('a tap flips the card, and each rating then shows its interval', async () => {
  await review([ALMA]);
  expect(screen.queryByText('apple')).toBeNull();
  fireEvent.press(screen.getByText('alma'));
  expect(screen.getByText('apple')).toBeOnTheScreen();
  expect(screen.getByText('almát, almák')).toBeOnTheScreen();
  for (const name of ['Again, today', 'Hard, 1 day', 'Good, 1 day', 'Easy, 4 days']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test.each([
  ['left', 'again', -120, 10],
  ['down', 'hard', 30, 120],
  ['right', 'good', 120, -60],
  ['up', 'easy', 0, -120],
  ['a little', null, 40, 0],
])('a swipe %s rates %s', async (_, lastRating, x, y) => {
  await review([ALMA]);
  await press('Show answer');
  await swipe(x, y);
  expect(storedCard()).toMatchObject({ lastRating });
});

test('Again sends a card to the back of the queue, where it starts unflipped', async () => {
  await review([ALMA, HID]);
  await rate('Again');
  expect(screen.getByText('híd')).toBeOnTheScreen();
  await rate('Good');
  await rate('Again');
  expect(screen.getByText('alma')).toBeOnTheScreen();
  expect(screen.queryByText('apple')).toBeNull();
  expect(screen.getByText('1 left · 3 rated')).toBeOnTheScreen();
});

test('Undo steps back through the ratings, from the last card too, and off the goal', async () => {
  await review([ALMA, HID]);
  await rate('Easy');
  await rate('Good');
  expect(screen.getByText('Nothing due')).toBeOnTheScreen();
  await press('Undo last rating');
  expect(screen.getByText('híd')).toBeOnTheScreen();
  await press('Undo last rating');
  expect(screen.getByText('2 left · 0 rated')).toBeOnTheScreen();
  expect(screen.getByText('alma')).toBeOnTheScreen();
  await rate('Hard');
  await press('Back');
  await openTab('Reference');
  expect(screen.getByLabelText('Daily goal: 1/20')).toBeOnTheScreen();
  expect(screen.getByLabelText('Day streak: 0')).toBeOnTheScreen();
});

test('a rating that cannot be saved says so, and the card stays', async () => {
  await review([ALMA]);
  setDiskFull(true);
  await rate('Good');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByText('1 left · 0 rated')).toBeOnTheScreen();
});

test('Study this section starts 20 of its cards, and a card without a word is left out', async () => {
  const { title } = sections[0];
  await deviceStore().write(ensureCards, ['dropped-from-its-section']);
  await openApp();
  await openTab('Words');
  await press(new RegExp(`^${title}`));
  await press('Study this section');
  expect(screen.getByText(`20 left · 0 rated`)).toBeOnTheScreen();
  await press('Back');
  await press('Back');
  await openTab('Reference');
  expect(screen.getByLabelText('Due today: 20')).toBeOnTheScreen();
});

test("Home's due count moves on at local midnight while the app is open", async () => {
  setClock('2026-03-10T23:50:00');
  await review([ALMA]);
  await rate('Good');
  await press('Back');
  await openTab('Reference');
  expect(screen.getByLabelText('Due today: 0')).toBeOnTheScreen();
  await act(async () => jest.advanceTimersByTime(10 * 60 * 1000));
  expect(await screen.findByLabelText('Due today: 1')).toBeOnTheScreen();
});
