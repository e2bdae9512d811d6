import { act, screen } from '@testing-library/react-native';
import { openApp, openTab, press } from '../../../test/app.js';
import { device, setAppState, setReduceMotion, setScreenReader } from '../../../test/device.js';
import { passOnDaysAgo } from '../../../test/history.js';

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
  expect(screen.getByText('Finished')).toBeOnTheScreen();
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
  await start('Harmony Sort', 'Play without the clock');
  await wait(120);
  expect(screen.queryByLabelText(/^Seconds left/)).toBeNull();
  const word = screen.getAllByRole('heading').at(-1).props.children;
  expect(device.announced.at(-1)).toContain(`${word}, `);
  await press('Back');
  expect(device.announced.at(-1)).toMatch(new RegExp(`^(Right|Not back): ${word} is `));
});
