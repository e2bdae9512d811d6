import { answer, answerAll, rightTile, switchOn } from './drilling.js';
import { control, expect, openApp, openTab, press, test } from './fixtures.js';
import { inspect } from './inspect.js';

const DAY = 24 * 60 * 60 * 1000;
const TODAY = new Date('2026-06-10T12:00:00').getTime();
const MODES = { calm: [], owl: ['Aggressive Owl'], party: ['Enthusiastic Mode'] };
MODES.both = [...MODES.owl, ...MODES.party];

const figure = (page, name) => control(page, name, 'img');

/** Passes a drill on each of the last `days` days, and opens the app today. */
async function openWithStreak(page, days) {
  for (let ago = days; ago >= 0; ago--) {
    await page.clock.setSystemTime(TODAY - ago * DAY);
    await openApp(page);
    if (ago === 0) return;
    await press(page, 'Quick drill');
    await answerAll(page, { right: 10 });
    await press(page, 'Skip');
  }
}

test('check 7: 80% on a streak of 2 earns a token and the offer, and Skip goes Home', async ({
  page,
}) => {
  await openWithStreak(page, 2);
  await expect(figure(page, 'Day streak: 2')).toBeVisible();
  await press(page, 'Quick drill');
  await answerAll(page, { right: 8, wrong: 2 });
  await expect(page.getByText('80%')).toBeVisible();
  await expect(page.getByText('+1 game token')).toBeVisible();
  await expect(control(page, 'Play a mini game')).toBeVisible();
  await press(page, 'Skip');
  await expect(figure(page, 'Day streak: 3')).toBeVisible();
  await openTab(page, 'Toys');
  await expect(page.getByText('3 game tokens')).toBeVisible();
});

test('check 9: a fifth day in a row makes all seven games free', async ({ page }) => {
  await openWithStreak(page, 4);
  await press(page, 'Quick drill');
  await answerAll(page, { right: 10 });
  await expect(page.getByText('5-day streak')).toBeVisible();
  await press(page, 'Play a mini game');
  const games = page.getByRole('button', { name: /, Free/ });
  await expect(games).toHaveCount(7);
  for (const game of await games.all()) {
    await game.click();
    await press(page, 'Play · free');
    await expect(control(page, 'Play · free')).toBeHidden();
    await press(page, 'Close');
    await press(page, 'Leave');
  }

  // Once the streak has lapsed, the five tokens that it earned are all still there.
  await page.clock.setSystemTime(TODAY + 3 * DAY);
  await openApp(page);
  await openTab(page, 'Toys');
  await expect(page.getByText('5 game tokens')).toBeVisible();
});

for (const [mode, switches] of Object.entries(MODES)) {
  test(`a drill holds its layout from question to summary: ${mode}`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openApp(page);
    await switchOn(page, ...switches);
    await press(page, 'Quick drill');
    await rightTile(page);
    if (mode === 'calm') await inspect(page, 'drill-question');
    await answer(page, true);
    await inspect(page, `drill-right-${mode}`);
    await press(page, 'Next');
    await answer(page, false);
    await inspect(page, `drill-wrong-${mode}`);
    await press(page, 'Close');
    await inspect(page, `drill-exit-${mode}`);
    await press(page, 'Keep going');
    await press(page, 'Next');
    await answerAll(page, { right: 7, wrong: 1 });
    await expect(control(page, 'Skip')).toBeVisible();
    await inspect(page, `drill-passed-${mode}`);
  });
}

test('a failed drill lists its mistakes and can be tried again', async ({ page }) => {
  await openApp(page);
  await switchOn(page, ...MODES.both);
  await press(page, 'Quick drill');
  await answerAll(page, { right: 6, wrong: 4 });
  await expect(page.getByTestId('mistake')).toHaveCount(4);
  await expect(control(page, 'Try again')).toBeVisible();
  await inspect(page, 'drill-failed');
  await press(page, 'Try again');
  await expect(figure(page, '0 right, 0 wrong, 10 left')).toBeVisible();
});

test('on a small phone the feedback comes into view and Next never moves', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await switchOn(page, ...MODES.both);
  await press(page, 'Quick drill');
  await rightTile(page);
  const place = await control(page, 'Next').boundingBox();
  for (const correct of [false, true, false]) {
    await answer(page, correct);
    await expect(page.getByTestId('feedback').last()).toBeInViewport({ ratio: 0.99 });
    expect(await control(page, 'Next').boundingBox()).toEqual(place);
    await press(page, 'Next');
    await expect(page.getByTestId('prompt')).toBeInViewport({ ratio: 1 });
  }
});

test('a double tap on the last Next does not go on to press the summary’s buttons', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await switchOn(page, ...MODES.both);
  await press(page, 'Quick drill');
  await answerAll(page, { right: 9 });
  await answer(page, true);
  await expect(page.getByLabel('Day streak: 1')).toBeAttached();
  await control(page, 'Next').dblclick();
  await expect(page.getByText('Drill passed!')).toBeVisible();
  await press(page, 'Skip');
  await expect(figure(page, 'Day streak: 1')).toBeVisible();
});

test('a drill can be done by keyboard alone', async ({ page }) => {
  await openApp(page);
  await control(page, 'Quick drill').press('Enter');
  for (let count = 0; count < 10; count++) {
    const key = count % 2 ? 'Space' : 'Enter';
    const place = await rightTile(page);
    await expect(page.getByTestId('prompt')).toBeFocused();
    for (let tabs = 0; tabs <= place; tabs++) await page.keyboard.press('Tab');
    await page.keyboard.press(key);
    await expect(page.locator('#announcer')).toContainText('Right. It is');
    await expect(control(page, 'Next')).toBeFocused();
    await page.keyboard.press(key);
  }
  await expect(page.getByRole('heading', { name: 'Drill passed!' })).toBeFocused();
  await expect(page.getByText('100%')).toBeVisible();
});

test('a double tap answers once, and a drill that is killed keeps its answers', async ({
  page,
}) => {
  await openApp(page);
  await press(page, 'Quick drill');
  await answerAll(page, { wrong: 2 });
  await page
    .getByTestId('choice')
    .nth(await rightTile(page))
    .dblclick();
  await expect(figure(page, '1 right, 2 wrong, 7 left')).toBeVisible();
  // Home, underneath, counts an answer once it is stored.
  await expect(page.getByLabel('Daily goal: 3/20')).toBeAttached();
  await page.reload();
  await press(page, 'Close');
  await expect(figure(page, 'Daily goal: 3/20')).toBeVisible();
  await expect(figure(page, 'Day streak: 0')).toBeVisible();
});
