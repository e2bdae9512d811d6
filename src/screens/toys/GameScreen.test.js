import { fireEvent, screen } from '@testing-library/react-native';
import {
  button,
  deviceStore,
  openApp,
  openTab,
  press,
  restartApp,
  see,
  settle,
} from '../../../test/app.js';
import { device, setDiskFull } from '../../../test/device.js';
import { passOnDaysAgo } from '../../../test/history.js';
import { keepWords } from '../../../test/words.js';
import { spokenText } from '../../components/markedText.js';
import owlLines from '../../content/owlLines.json' with { type: 'json' };
import { GAMES } from '../../games/catalogue.js';
import { tilesOf } from '../../games/letterTiles.js';
import { wordPool } from '../../games/wordPool.js';

const rowsIn = async (table) =>
  (await deviceStore().read((tx) => tx.all(`SELECT * FROM ${table}`))).length;

async function openToys(daysAgo, preferences) {
  await passOnDaysAgo(device.db, daysAgo);
  await openApp(preferences);
  await openTab('Toys');
}

/** Plays Scramble to its end on hints, but for the first word if `isSolving`: 4 points or 0. */
async function playScramble({ isSolving }) {
  if (isSolving) {
    const rack = screen
      .getAllByLabelText(/^Tile/)
      .map((tile) => tile.props.accessibilityLabel.slice(5));
    const { hu } = wordPool().words.find(
      (word) =>
        tilesOf(word.hu).sort().join() === rack.sort().join() && screen.queryByText(word.en),
    );
    for (const letter of tilesOf(hu)) {
      fireEvent.press(
        screen.getAllByRole('button', { name: `Tile ${letter}`, disabled: false })[0],
      );
    }
  }
  // Hints in quick succession would count as double taps.
  let time = performance.now();
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => (time += 1000));
  while (screen.queryByText('Hint')) {
    fireEvent.press(screen.queryByText(/^(Next|Finish)$/) ?? screen.getByText('Hint'));
  }
  clock.mockRestore();
  await settle();
}

test('the banner counts the tokens and the days left to free play', async () => {
  await openToys([3, 2, 1, 0]);
  await see('4 game tokens');
  expect(screen.getByText('1 day to free play')).toBeOnTheScreen();
});

test('with no token a game cannot start, and says how to earn one', async () => {
  await openToys([]);
  expect(screen.getByText(/to earn a token/)).toBeOnTheScreen();
  await press('Pairs, 1 token');
  expect(button(/^Play/)).toBeNull();
  await press('Choose a drill');
  expect(screen.getByRole('heading', { name: 'Drill setup' })).toBeOnTheScreen();
});

test('the instructions are free, and a double tap on Play spends one token', async () => {
  await openToys([1, 0]);
  await press('Pairs, 1 token');
  expect(screen.getByLabelText('Game tokens: 2')).toBeOnTheScreen();
  const play = button('Play · 1 token');
  fireEvent.press(play);
  fireEvent.press(play);
  await see('Board 1 of 2');

  expect(await rowsIn('tokenSpends')).toBe(1);
});

test('a token that cannot be saved as spent starts no game, and Play works afterwards', async () => {
  await openToys([0]);
  await press('Pairs, 1 token');
  setDiskFull(true);
  await press('Play · 1 token');
  await see(/^Could not save/);
  setDiskFull(false);
  await press('Play · 1 token');
  await see('Board 1 of 2');
});

test('in free play every game starts without a token, and leaving midway asks', async () => {
  await openToys([4, 3, 2, 1, 0]);
  await see('Free play');
  for (const { title, aim } of GAMES) {
    await press(`${title}, Free`);
    await press('Play · free');
    expect(screen.queryByText(aim)).toBeNull();
    await press('Close');
    expect(screen.getByText('This score will not count.')).toBeOnTheScreen();
    await press('Leave');
  }
  expect(await rowsIn('tokenSpends')).toBe(0);
});

test('leaving a paid game asks first', async () => {
  await openToys([0]);
  await press('Pairs, 1 token');
  await press('Play · 1 token');
  await press('Close');
  await press('Keep playing');
  expect(screen.getByText('Board 1 of 2')).toBeOnTheScreen();
  await press('Close');
  await press('Leave');
  await see('0 game tokens');
});

test('a best is saved and outlasts a worse game; each play costs a token and records nothing', async () => {
  await openToys([2, 1, 0]);
  const attempts = await rowsIn('attempts');
  await press('Scramble, 1 token');
  await press('Play · 1 token');
  await playScramble({ isSolving: true });
  expect(screen.getByText('New best!')).toBeOnTheScreen();
  expect(screen.getAllByRole('listitem')).toHaveLength(8);
  expect(device.announced.at(-1)).toBe('Score: 4. A new best.');

  await screen.findByRole('button', { name: 'Play again · 1 token', disabled: false });
  await press('Play again · 1 token');
  await playScramble({ isSolving: false });
  expect(screen.getByText('Best: 4')).toBeOnTheScreen();

  await restartApp();
  await openTab('Toys');
  expect(button('Scramble, 1 token, best 4')).toBeOnTheScreen();
  expect(screen.getByText('1 game token')).toBeOnTheScreen();
  expect(await rowsIn('attempts')).toBe(attempts);
});

test('the best of Five Letters is told in tries', async () => {
  await openToys([], { gameBests: { fiveLetters: 4 } });
  expect(button('Five Letters, 1 token, best 3 tries')).toBeOnTheScreen();
});

/** Starts Five Letters on the learner's one due word, and guesses it on an attached keyboard. */
async function solveFiveLetters(beforeGuess = () => {}) {
  await keepWords(deviceStore(), [['ablak', 'window']]);
  await openToys([4, 3, 2, 1, 0]);
  await press('Five Letters, Free');
  Math.random = () => 0.1;
  await press('Play · free');
  beforeGuess();
  fireEvent.changeText(screen.getByTestId('typing'), 'Ablak');
  fireEvent(screen.getByTestId('typing'), 'submitEditing');
  await settle();
}

test('a solved game counts when it is closed without Finish, and nothing is asked', async () => {
  await solveFiveLetters();
  await press('Close');
  expect(button('Five Letters, Free, best 1 try')).toBeOnTheScreen();
});

test('a best that could not be saved is not called a new best', async () => {
  await solveFiveLetters(() => setDiskFull(true));
  await press('Finish');
  expect(screen.getByRole('heading', { name: 'Finished' })).toBeOnTheScreen();
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
});

test.each([
  [{}, ''],
  [{ owl: true }, 'owl-line'],
  [{ enthusiastic: true }, 'cheer'],
  [{ owl: true, enthusiastic: true }, 'owl-line'],
])('with %j, every game is met with "%s"', async (settings, voice) => {
  await openToys([4, 3, 2, 1, 0], { settings });
  for (const { title } of GAMES) {
    await press(`${title}, Free`);
    await press('Play · free');
    const voices = screen.queryAllByTestId(/^(owl-line|cheer)$/).map(({ props }) => props.testID);
    expect(voices.join()).toBe(voice);
    await press('Close');
    await press('Leave');
  }
});

test('the Owl marks each word of a game, and its result', async () => {
  await openToys([0], { settings: { owl: true, enthusiastic: true } });
  await press('Scramble, 1 token');
  await press('Play · 1 token');
  await playScramble({ isSolving: true });
  const heard = (moment) =>
    owlLines[moment].some((line) =>
      device.announced.some((words) => words.endsWith(spokenText(line))),
    );
  expect(['gameStart', 'right', 'spelling', 'newBest'].filter((moment) => !heard(moment))).toEqual(
    [],
  );
  expect(screen.getByTestId('animation-finale', { includeHiddenElements: true })).toBeOnTheScreen();
});
