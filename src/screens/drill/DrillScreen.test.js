import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  button,
  openApp,
  openTab,
  press,
  restartApp,
  see,
  settle,
  spoken,
} from '../../../test/app.js';
import { device, setDiskFull } from '../../../test/device.js';
import { answer, answerAll, shownQuestion } from '../../../test/drilling.js';
import { passOnDaysAgo } from '../../../test/history.js';
import { spokenText } from '../../components/markedText.js';
import { GAMES } from '../../games/catalogue.js';
import DrillScreen from './DrillScreen.js';

const count = (table) => device.db.sqlite.prepare(`SELECT count(*) FROM ${table}`).pluck().get();

async function startDrill({ activeDaysAgo = [], settings = {} } = {}) {
  await openApp({ settings });
  await passOnDaysAgo(device.db, activeDaysAgo);
  await restartApp();
  await press('Quick drill');
  await screen.findAllByTestId('choice');
}

describe('the summary', () => {
  test('check 7: 80% on a streak of 2 earns a token and the offer, and Skip goes Home', async () => {
    await startDrill({ activeDaysAgo: [2, 1] });
    await answerAll({ right: 8, wrong: 2 });
    expect(screen.getByText('80%')).toBeOnTheScreen();
    expect(screen.getByText('+1 game token')).toBeOnTheScreen();
    expect(button('Play a mini game')).toBeOnTheScreen();

    await press('Skip');
    expect(await screen.findByRole('img', { name: 'Day streak: 3' })).toBeOnTheScreen();
    await openTab('Toys');
    await see('3 game tokens');
  });

  test('check 9: a fifth day in a row makes all seven games free', async () => {
    await startDrill({ activeDaysAgo: [4, 3, 2, 1] });
    await answerAll({ right: 10 });
    expect(screen.getByText('5-day streak')).toBeOnTheScreen();
    await press('Play a mini game');
    await see('Free play');

    expect(GAMES).toHaveLength(7);
    for (const { title } of GAMES) {
      await press(new RegExp(`^${title}`));
      await press('Play · free');
      expect(button('Play · free')).toBeNull();
      await press('Close');
      await press('Leave');
    }
    expect(count('tokenSpends')).toBe(0);
  });

  test('after a token earned from a game’s page, Back leads from the grid to Home', async () => {
    await openApp();
    await openTab('Toys');
    await press('Pairs, 1 token');
    await press('Choose a drill');
    await press('Start drill');
    await answerAll({ right: 10 });
    await press('Play a mini game');
    await press('Back');
    expect(screen.getByRole('tab', { name: 'Toys' })).toBeSelected();
  });

  test('with Mini games off a pass still earns its token, but nothing is offered', async () => {
    await startDrill({ settings: { miniGames: false } });
    await answerAll({ right: 7, wrong: 3 });
    expect(screen.getByText('+1 game token')).toBeOnTheScreen();
    expect(button('Play a mini game')).toBeNull();
    expect(button('Done')).toBeOnTheScreen();
  });

  test('does not claim a token that the full purse had no room for', async () => {
    await startDrill({ activeDaysAgo: Array(10).fill(1) });
    await answerAll({ right: 10 });
    expect(screen.getByText('Tokens full at 10')).toBeOnTheScreen();
  });

  test('of a fail earns nothing, lists the mistakes and offers another try', async () => {
    await startDrill();
    const missed = (await answerAll({ right: 6, wrong: 4 })).slice(6);
    expect(screen.getByText('Not passed yet')).toBeOnTheScreen();
    expect(screen.queryByText(/token/)).toBeNull();
    expect(button('Play a mini game')).toBeNull();
    const rows = screen.getAllByTestId('mistake');
    expect(rows).toHaveLength(4);
    missed.forEach((question, at) =>
      expect(rows[at]).toHaveTextContent(question.answer, { exact: false }),
    );

    await press('Try again');
    expect(await screen.findByRole('img', { name: '0 right, 0 wrong, 10 left' })).toBeOnTheScreen();
  });

  test('that could not be saved says so, guards the way out and can be saved again', async () => {
    await startDrill();
    await answerAll({ right: 9 });
    setDiskFull(true);
    await answerAll({ right: 1 });
    expect(screen.getByText('This result is not saved yet.')).toBeOnTheScreen();
    await press('Close');
    expect(screen.getByText(/If you leave now, they are lost/)).toBeOnTheScreen();
    await press('Keep going');

    setDiskFull(false);
    await press('Save again');
    await see('+1 game token');
    expect(count('attempts')).toBe(10);
  });
});

describe('a question', () => {
  test('cannot be skipped, and a double tap answers it once', async () => {
    await startDrill();
    expect(button('Next')).toBeDisabled();
    const tiles = screen.getAllByTestId('choice');
    const { correctIndex } = shownQuestion();
    act(() =>
      [correctIndex, correctIndex, (correctIndex + 1) % 4].forEach((at) =>
        fireEvent.press(tiles[at]),
      ),
    );
    await settle();
    expect(screen.getByRole('img', { name: '1 right, 0 wrong, 9 left' })).toBeOnTheScreen();
    expect(count('attempts')).toBe(1);
  });

  test('answered wrongly marks both tiles in words, and its right answer can be heard', async () => {
    await startDrill();
    const question = await answer(false);
    const tiles = screen.getAllByTestId('choice');
    expect(within(tiles[question.correctIndex]).getByText('Right')).toBeOnTheScreen();
    expect(within(tiles[(question.correctIndex + 1) % 4]).getByText('Wrong')).toBeOnTheScreen();

    fireEvent.press(within(screen.getByTestId('feedback')).getByRole('button', { name: /^Audio/ }));
    await settle();
    expect(spoken()).toEqual([question.answer]);
  });

  test('has its feedback announced once, even after a visit to the rule’s page', async () => {
    await startDrill();
    const question = await answer(false);
    await press('Read the rule', 'link');
    await press('Back');
    expect(await screen.findByTestId('rule-note')).toBeOnTheScreen();
    expect(device.announced).toHaveLength(1);
    expect(device.announced[0]).toContain(`Wrong. It is ${question.answer}. `);
    expect(device.announced[0]).toContain(spokenText(question.ruleNote));
  });

  test('is returned to from its rule’s page, which starts no second drill', async () => {
    await startDrill();
    const question = await answer(false);
    await press('Read the rule', 'link');
    expect(button('Drill this')).toBeNull();
    await press('Back to the questions');
    expect(await screen.findByTestId('rule-note')).toBeOnTheScreen();
    expect(shownQuestion()).toBe(question);
  });
});

describe('leaving', () => {
  test('before any answer asks nothing', async () => {
    await startDrill();
    await press('Close');
    expect(await screen.findByRole('button', { name: 'Quick drill' })).toBeOnTheScreen();
  });

  const WAYS_OUT = {
    'the close button': () => press('Close'),
    'Android’s back button': () =>
      act(async () => backListeners.findLast((listener) => listener())),
    // A finished swipe pops the route, as this does.
    'a swipe back': () =>
      act(async () => screen.UNSAFE_getByType(DrillScreen).props.navigation.pop()),
  };
  let backListeners;
  beforeEach(() => {
    backListeners = [];
    BackHandler.addEventListener = (_, listener) => {
      backListeners.push(listener);
      return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
    };
  });

  test.each(Object.entries(WAYS_OUT))('by %s after an answer asks first', async (_, leave) => {
    await startDrill();
    await answer(true);
    await leave();
    await press('Keep going');
    expect(screen.getByTestId('feedback')).toBeOnTheScreen();

    await leave();
    await press('Leave');
    expect(await screen.findByRole('img', { name: 'Daily goal: 1/20' })).toBeOnTheScreen();
  });

  test('by the app being killed keeps the answers and earns nothing', async () => {
    await startDrill();
    await answerAll({ right: 8, wrong: 1 });
    await restartApp();
    expect(await screen.findByRole('img', { name: 'Daily goal: 9/20' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Day streak: 0' })).toBeOnTheScreen();
  });
});
