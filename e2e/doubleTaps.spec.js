import { answer, answerAll } from './drilling.js';
import { control, expect, openApp, openTab, press, stopClock, test } from './fixtures.js';

const starting = (page, text) => page.getByRole('button', { name: new RegExp(`^${text}`) });

/** Taps, and at the same instant taps again on whatever has come up. */
async function doubleTap(page, first, second, clickCount = 1) {
  await first.click({ trial: true });
  await stopClock(page);
  await first.click();
  await expect(second).toBeVisible();
  await second.click({ force: true, clickCount });
  await page.clock.resume();
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openApp(page);
});

test('a double tap opens one screen, going in or coming back', async ({ page }) => {
  await doubleTap(page, starting(page, 'Cases'), starting(page, 'Translative'));
  await expect(control(page, 'Cases', 'heading')).toBeVisible();
  await doubleTap(page, control(page, 'Back'), control(page, 'Quick drill'));
  await expect(control(page, 'Ragozó', 'heading')).toBeVisible();
});

test('a double tap that opens a dialog does not answer it', async ({ page }) => {
  await openTab(page, 'Settings');
  await doubleTap(page, control(page, 'Reset history'), control(page, 'Reset'));
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a double tap on Keep going does not answer the question under it', async ({ page }) => {
  await press(page, 'Quick drill');
  await answerAll(page, { right: 1 });
  await press(page, 'Close');
  await doubleTap(page, control(page, 'Keep going'), page.getByTestId('choice').first());
  await answer(page, true);
});

test('a double tap on a lesson’s Next skips no card, and selects no text', async ({ page }) => {
  await press(page, 'Continue lesson');
  await doubleTap(page, control(page, 'Next'), control(page, 'Next'), 2);
  expect(await page.evaluate(() => getSelection().toString())).toBe('');
  await expect(page.getByText('card 2 of')).toBeVisible();
});

test('a double tap on Play makes no move in the game', async ({ page }) => {
  await press(page, 'Quick drill');
  await answerAll(page, { right: 10 });
  await press(page, 'Play a mini game');
  await press(page, 'Five Letters, 1 token');
  await doubleTap(page, control(page, 'Play · 1 token'), control(page, 'v'));
  for (const letter of 'abcd') await press(page, letter);
  await expect(control(page, 'Guess')).toBeDisabled();
});

test('a double tap on a rating does not give away the next card', async ({ page }) => {
  await openTab(page, 'Words');
  await starting(page, 'Animals').click();
  await press(page, 'Study this section');
  await press(page, 'Show answer');
  await doubleTap(page, starting(page, 'Good'), control(page, 'Show answer'));
  await expect(control(page, 'Show answer')).toBeVisible();
});
