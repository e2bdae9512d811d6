import { act, fireEvent, screen } from '@testing-library/react-native';
import { openApp, openTab, press } from '../../../test/app.js';
import { device, setAppState, setReduceMotion, setScreenReader } from '../../../test/device.js';
import { passOnDaysAgo } from '../../../test/history.js';
import { candidates } from '../../games/harmonySort/rules.js';
import { wordPool } from '../../games/wordPool.js';

const wait = (seconds) => act(() => jest.advanceTimersByTime(1000 * seconds));
const isAwaitingCatch = () => screen.queryByText(/^Tap the right paprika/) !== null;

async function start(title, button = 'Play · 1 token') {
  await passOnDaysAgo(device.db, [0]);
  await openApp();
  await openTab('Toys');
  await press(`${title}, 1 token`);
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  await press(button);
}

test('the clock stops in the background and behind the question about leaving', async () => {
  await start('Harmony Sort');
  await wait(5);
  await setAppState('background');
  await wait(120);
  await setAppState('active');
  await press('Close');
  await wait(120);
  await press('Keep playing');
  expect(screen.getByLabelText('Seconds left: 55')).toBeOnTheScreen();
  await wait(55);
  expect(screen.getByText('Time’s up')).toBeOnTheScreen();
  expect(screen.getByText('0 of 30 sorted + 0 seconds left = 0')).toBeOnTheScreen();
});

test('a tap that comes just after the end cannot spend anything', async () => {
  await passOnDaysAgo(device.db, [1]);
  await start('Harmony Sort');
  await wait(60);
  expect(screen.getByRole('button', { name: 'Play again · 1 token' })).toBeDisabled();
  await wait(1);
  expect(screen.getByRole('button', { name: 'Play again · 1 token' })).toBeEnabled();
});

test.each([
  ['reduced motion', setReduceMotion],
  ['a screen reader', setScreenReader],
])('the paprikas wait under %s, from the moment that it is turned on', async (_, turn) => {
  await start('Paprika Catch');
  await wait(3);
  await turn(true);
  await wait(60);
  expect(isAwaitingCatch()).toBe(true);
  await turn(false);
  await wait(6);
  expect(isAwaitingCatch()).toBe(false);
});

test('a game played without the clock has none, and announces each word', async () => {
  await start('Harmony Sort', 'Play without the clock · 1 token');
  await wait(120);
  expect(screen.queryByLabelText(/^Seconds left/)).toBeNull();
  const word = screen.getAllByRole('heading').at(-1).props.children;
  expect(device.announced.at(-1)).toContain(`${word}, `);
  await press('Back');
  expect(device.announced.at(-1)).toMatch(new RegExp(`^(Right|Not back): ${word} is `));
});

test.each(['Harmony Sort', 'Paprika Catch'])(
  'under reduced motion %s has the instructions and the best of that way to play',
  async (title) => {
    const gameBests = {
      harmonySort: 50,
      harmonySortUntimed: 9,
      paprikaCatch: 50,
      paprikaCatchUntimed: 9,
    };
    const TIMED = /60 seconds|slide the basket/;
    await openApp({ gameBests });
    await openTab('Toys');
    await press(`${title}, 1 token, best 50`);
    expect(screen.getByText(TIMED)).toBeOnTheScreen();
    await setReduceMotion(true);
    expect(screen.queryByText(TIMED)).toBeNull();
    expect(screen.getByText('Best: 9')).toBeOnTheScreen();
  },
);

test('a best from release 1.0, which had one for both ways, shows under reduced motion', async () => {
  await openApp({ gameBests: { harmonySort: 30, paprikaCatch: 12 } });
  await setReduceMotion(true);
  await openTab('Toys');
  for (const name of ['Harmony Sort, 1 token, best 30', 'Paprika Catch, 1 token, best 12']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test('a double tap on a basket sorts one word, and a later tap the next', async () => {
  await start('Harmony Sort', 'Play without the clock · 1 token');
  const sort = async () => {
    const word = screen.getAllByRole('heading').at(-1).props.children;
    const { harmony } = candidates(wordPool()).find(({ hu }) => hu === word);
    await press(new RegExp(`^${harmony}$`, 'i'));
    return harmony;
  };
  await press(new RegExp(`^${await sort()}$`, 'i'));
  expect(screen.getByText('2 of 30')).toBeOnTheScreen();
  expect(screen.getByLabelText('Lives: 3')).toBeOnTheScreen();
  await wait(0.4);
  await sort();
  expect(screen.getByText('3 of 30')).toBeOnTheScreen();
});

test('a double tap on a meaning in Word Hunt spells the word, and does not give it up', async () => {
  await start('Word Hunt');
  const [clue] = screen.getAllByRole('button', { name: /Hint$/ });
  fireEvent.press(clue);
  fireEvent.press(clue);
  expect(screen.getByText(/^Look for/)).toBeOnTheScreen();
});

test('a double tap on a wrong card in Pairs leaves its verdict', async () => {
  await start('Pairs');
  const hungarian = screen.getAllByRole('button', { name: /^Hungarian card/ });
  const [english] = screen.getAllByRole('button', { name: /^English card/ });
  fireEvent.press(hungarian[0]);
  fireEvent.press(english);
  fireEvent.press(english);
  expect(screen.getByText(/^Not a pair/)).toBeOnTheScreen();
});
