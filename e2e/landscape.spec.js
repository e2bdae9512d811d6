import { answerAll } from './drilling.js';
import { control, expect, openApp, press, test } from './fixtures.js';

test.use({ viewport: { width: 844, height: 390 } });

async function expectAllInSight(controls) {
  await expect(controls.first()).toBeVisible();
  for (const each of await controls.all()) await expect(each).toBeInViewport({ ratio: 0.9 });
}

test('on a phone held sideways, a question shows all four choices', async ({ page }) => {
  await openApp(page);
  await press(page, 'Quick drill');
  await expectAllInSight(page.getByTestId('choice'));
});

test('a form that was looked up stays in sight above its explanation', async ({ page }) => {
  await openApp(page);
  await press(page, 'Verb lookup');
  await control(page, 'Verb', 'textbox').fill('olvastunk');
  await page.keyboard.press('Enter');
  await expectAllInSight(page.getByRole('button', { name: /^olvastunk/ }));
});

test('a game shows every control without scrolling', async ({ page }) => {
  await openApp(page);
  await press(page, 'Quick drill');
  await answerAll(page, { right: 10 });
  await press(page, 'Play a mini game');
  await press(page, 'Word Hunt, 1 token');
  await press(page, 'Play · 1 token');
  await expect(page.getByText('0 of 6 found').first()).toBeVisible();
  await expectAllInSight(page.getByRole('button'));
});
