import { control, expect, press, test, typeKeys } from './fixtures.js';
import { inspect } from './inspect.js';

const field = (page) => page.getByLabel('Your answer');

async function start(page, topicId, way) {
  await page.goto(`/#/drill-setup/${topicId}`);
  if (way) await press(page, way, 'radio');
  await inspect(page, `setup-${topicId}`);
  await press(page, 'Start drill');
}

test('an answer is typed by keyboard alone, and fits over a small phone’s keyboard', async ({
  page,
}) => {
  await start(page, 'verbs-past', 'Type');
  await expect(field(page)).toBeFocused();
  await inspect(page, 'type-asking');

  await page.setViewportSize({ width: 320, height: 290 });
  await page.keyboard.type('volt');
  await press(page, 'ű');
  await expect(field(page)).toHaveValue('voltű');
  await expect(field(page)).toBeFocused();
  for (const part of [
    page.getByTestId('prompt'),
    field(page),
    control(page, 'ű'),
    control(page, 'Check'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
  if (process.env.SHOTS) await page.screenshot({ path: `${process.env.SHOTS}/type-keyboard.png` });

  await page.keyboard.press('Enter');
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(page.getByTestId('verdict')).toContainText('Wrong.');
  await expect(control(page, 'Next')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(field(page)).toBeFocused();

  await typeKeys(page, `${await page.getByTestId('prompt').textContent()}tq`);
  await control(page, 'Check').dblclick();
  await expect(page.getByTestId('verdict')).toContainText('Wrong.');
  await inspect(page, 'type-answered');
});

test('a sentence is built by keyboard alone', async ({ page }) => {
  await start(page, 'word-order');
  const tiles = page.getByTestId('tile');
  await expect(page.getByTestId('prompt')).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await inspect(page, 'build-asking');
  for (let laid = 1; laid < (await tiles.count()); laid++) {
    await expect(tiles.nth(laid)).toBeFocused();
    await page.keyboard.press('Enter');
  }
  await expect(control(page, 'Check')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('verdict')).toContainText('Not the order we expected.');
  await inspect(page, 'build-answered');
});
