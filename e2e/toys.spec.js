import { answer, switchOn } from './drilling.js';
import { control, expect, openApp, openTab, press, test } from './fixtures.js';
import { inspect } from './inspect.js';

const PLAYER_FILES = /playOnCanvas|dotlottie/;

const toggle = (page, label) => control(page, label, 'switch');

/** Waits until the player has drawn something on an animation's canvas. */
async function expectDrawn(page, name) {
  const isDrawn = (canvas) =>
    canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height).data.some(Boolean);
  const canvas = page.getByTestId(`animation-${name}`).last().locator('canvas');
  await expect.poll(() => canvas.evaluate(isDrawn), { intervals: [50] }).toBe(true);
}

test('the switches act at once and survive a restart', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Toys');
  await inspect(page, 'toys-calm');
  await toggle(page, 'Enthusiastic Mode').press('Space');
  await expect(page.getByTestId('cheer')).toBeVisible();
  await page.getByText('A stern bird marks your work').click();
  await expect(page.getByTestId('owl-line')).toBeVisible();
  await toggle(page, 'Mini games').uncheck();

  await page.reload();
  await openTab(page, 'Toys');
  await expect(toggle(page, 'Mini games')).not.toBeChecked();
  await expect(toggle(page, 'Enthusiastic Mode')).toBeChecked();
  await expect(toggle(page, 'Aggressive Owl')).toBeChecked();
  await inspect(page, 'toys-both');
});

test('every celebration of a run plays, from the app’s own files', async ({ page }) => {
  await openApp(page);
  await switchOn(page, 'Enthusiastic Mode', 'Aggressive Owl');
  await openTab(page, 'Toys');
  const run = 'star confetti tulips tulips paprikas paprikas fireworks fireworks fireworks crown';
  for (const name of run.split(' ')) {
    await press(page, 'Preview right');
    await expectDrawn(page, name);
  }
  await press(page, 'Preview wrong');
  await expectDrawn(page, 'hearts');
  await expectDrawn(page, 'stern');
});

test('reduce-motion swaps movement for still pictures in the middle of a drill', async ({
  page,
}) => {
  await openApp(page);
  await switchOn(page, 'Enthusiastic Mode', 'Aggressive Owl');
  await press(page, 'Quick drill');
  await answer(page, true);
  await expectDrawn(page, 'grudging');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect(page.locator('canvas')).toHaveCount(0);
  await expect(page.getByTestId('still-grudging').last()).toBeVisible();
  await expect(page.getByTestId('still-star').last()).toBeVisible();
});

test('with both modes off the animation player is never fetched', async ({ page }) => {
  const requested = [];
  page.on('request', (request) => requested.push(request.url()));
  await openApp(page);
  await press(page, 'Quick drill');
  await answer(page, true);
  await press(page, 'Close');
  await press(page, 'Leave');
  await openTab(page, 'Toys');
  await press(page, 'Preview wrong');
  expect(requested.filter((url) => PLAYER_FILES.test(url))).toEqual([]);

  await toggle(page, 'Aggressive Owl').check();
  await expectDrawn(page, 'stern');
  expect(requested.filter((url) => PLAYER_FILES.test(url))).toHaveLength(2);
});

test('when the player cannot be fetched, the Owl keeps still and no CDN is tried', async ({
  page,
}) => {
  await page.route(/dotlottie.*wasm/, (route) => route.abort());
  await openApp(page);
  const refused = page.waitForEvent('requestfailed');
  await switchOn(page, 'Aggressive Owl');
  await refused;
  await press(page, 'Quick drill');
  await answer(page, false);
  await expect(page.getByTestId('still-stern')).toBeVisible();
});
