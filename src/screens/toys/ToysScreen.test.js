import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, openTab, press, restartApp, settle } from '../../../test/app.js';
import { device, setReduceMotion } from '../../../test/device.js';
import { answer, answerAll } from '../../../test/drilling.js';
import { passOnDaysAgo } from '../../../test/history.js';
import { spokenText } from '../../components/markedText.js';
import owlLines from '../../content/owlLines.json' with { type: 'json' };
import { vibrate } from '../../device/haptics.js';

jest.mock('../../device/haptics.js');
beforeEach(() => vibrate.mockClear());

const LABELS = ['Mini games', 'Enthusiastic Mode', 'Aggressive Owl'];
const BOTH = { enthusiastic: true, owl: true };

const switchNamed = (name) => screen.getByLabelText(name);
// Android's native switch calls its value `on`.
const isOn = (label) => switchNamed(label).props.on ?? switchNamed(label).props.value;
const positions = () => LABELS.map(isOn);

async function flip(label) {
  fireEvent(switchNamed(label), 'valueChange', !isOn(label));
  await settle();
}

/** Every trace of the two modes on screen, by test id. */
const extras = () =>
  screen
    .queryAllByTestId(/^(owl-line|cheer|still-|animation-)/, { includeHiddenElements: true })
    .map(({ props }) => props.testID)
    .sort()
    .join(' ');

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const shownText = (testID) => textOf(screen.getByTestId(testID)).replaceAll('\u2060', '');
const owlPool = (moment) => owlLines[moment].map((line) => `“${spokenText(line)}”`);

describe('the Toys tab', () => {
  test('starts with only mini games on, and each switch survives a restart', async () => {
    await openApp();
    await openTab('Toys');
    expect(positions()).toEqual([true, false, false]);
    for (const label of LABELS) await flip(label);
    await restartApp();
    await openTab('Toys');
    expect(positions()).toEqual([false, true, true]);
  });

  test('has a new line for the first "Preview right"', async () => {
    await openApp({ settings: { owl: true } });
    await openTab('Toys');
    const waiting = shownText('owl-line');
    await press('Preview right');
    expect(shownText('owl-line')).not.toBe(waiting);
  });

  test('shows each change in the preview at once', async () => {
    await openApp();
    await openTab('Toys');
    expect(extras()).toBe('');
    await flip('Enthusiastic Mode');
    expect(extras()).toBe('animation-star cheer still-star');
    await flip('Aggressive Owl');
    expect(extras()).toBe('animation-grudging animation-star owl-line still-star');
    await press('Preview wrong');
    expect(shownText('verdict')).toBe('Wrong. It is olvasol.');
    expect(owlPool('sibilant')).toContain(shownText('owl-line'));
    expect(device.announced).toEqual([expect.stringMatching(/^Wrong.*The Owl says/)]);
    await flip('Enthusiastic Mode');
    await flip('Aggressive Owl');
    expect(extras()).toBe('');
  });

  test('opens without a party, and its preview never runs out of lines', async () => {
    await openApp({ settings: BOTH });
    await openTab('Toys');
    expect(extras()).toBe('owl-line still-grudging still-star');
    expect(vibrate).not.toHaveBeenCalled();
    const link = screen.getByText('Preview wrong');
    for (let presses = 0; presses < 45; presses++) fireEvent.press(link);
    expect(screen.getByTestId('owl-line')).toBeOnTheScreen();
  });
});

describe('in a drill', () => {
  async function startDrill(settings) {
    await openApp({ settings });
    await press('Quick drill');
  }

  test.each([
    [{}, { wrong: '', leave: '', pass: '' }],
    [
      { enthusiastic: true },
      {
        wrong: 'animation-hearts cheer still-hearts',
        leave: 'cheer still-hearts',
        pass: 'animation-finale cheer still-star',
      },
    ],
    [
      { owl: true },
      {
        wrong: 'animation-stern owl-line',
        leave: 'animation-suspicious owl-line',
        pass: 'animation-grudging owl-line',
      },
    ],
    [
      BOTH,
      {
        wrong: 'animation-hearts animation-stern owl-line still-hearts',
        leave: 'animation-suspicious owl-line still-hearts',
        pass: 'animation-finale animation-grudging owl-line still-star',
      },
    ],
  ])('%j shapes the feedback, exit and summary, but not the facts', async (settings, expected) => {
    await startDrill(settings);
    const question = await answer(false);
    expect(extras()).toBe(expected.wrong);
    expect(shownText('verdict')).toBe(`Wrong. It is ${question.answer}.`);
    expect(shownText('rule-note')).toBe(question.ruleNote.replace(/\*|~~/g, ''));

    await press('Next');
    expect(extras()).toBe('');
    await press('Close');
    expect(extras()).toBe(expected.leave);
    await press('Keep going');

    await answerAll({ right: 9 });
    expect(extras()).toBe(expected.pass);
    expect(vibrate).toHaveBeenCalledTimes(settings.enthusiastic ? 11 : 0);
  });

  test('reduce-motion is followed live, and changes no words', async () => {
    await startDrill(BOTH);
    await answer(true);
    const line = shownText('owl-line');
    await setReduceMotion(true);
    expect(extras()).toBe('owl-line still-grudging still-star');
    expect(shownText('owl-line')).toBe(line);
    expect(device.announced).toHaveLength(1);

    await press('Next');
    await answerAll({ right: 8, wrong: 1 });
    expect(extras()).toBe('owl-line still-finale still-grudging still-star');
    await setReduceMotion(false);
    expect(extras()).toBe('animation-finale animation-grudging owl-line still-star');
  });

  test('the Owl says something new at each answer and at each try at the door', async () => {
    await startDrill({ owl: true });
    const lines = new Set();
    for (let round = 0; round < 6; round++) {
      await answer(false);
      lines.add(shownText('owl-line'));
      await press('Next');
      await press('Close');
      lines.add(shownText('owl-line'));
      await press('Keep going');
    }
    expect(lines.size).toBe(12);
  });

  test.each([
    ['streakKept', [2, 1]],
    ['streakLost', [4, 3]],
  ])('the Owl remarks on the streak: %s', async (moment, activeDaysAgo) => {
    await openApp({ settings: { owl: true } });
    await passOnDaysAgo(device.db, activeDaysAgo);
    await press('Quick drill');
    await answerAll({ right: 8, wrong: 2 });
    expect(owlPool(moment)).toContain(shownText('owl-line'));
  });
});
