import { answerAll } from './drilling.js';
import { control, expect, openApp, openTab, press, test } from './fixtures.js';
import { inspect } from './inspect.js';

test('the first question shapes Today, and is asked once', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await expect(page.getByText('Where are you starting?')).toBeVisible();
  await expect(control(page, 'Preparing for the interview')).toBeInViewport({ ratio: 0.9 });
  await inspect(page, 'first-question');
  await press(page, 'Preparing for the interview');
  await page.getByLabel('Interview date, year').fill(String(new Date().getFullYear() + 1));
  await page.getByLabel('Interview date, month').fill('3');
  await page.getByLabel('Interview date, day').fill('15');
  await inspect(page, 'first-question-date');
  await openTab(page, 'Practice');
  await expect(page.getByText('10 interview questions · placement test')).toBeVisible();
  await expect(page.getByText(/^In \d+ days/)).toBeVisible();
  await inspect(page, 'practice-interview');
});

test('Today goes on from part to part, survives Back and a reload, and ends', async ({ page }) => {
  await openApp(page);
  await press(page, 'Quick drill');
  await answerAll(page, { right: 7, wrong: 3 });
  await press(page, 'Skip');
  await openTab(page, 'Practice');
  await expect(control(page, 'Start Today')).toBeVisible();
  await inspect(page, 'practice-weak-points');
  await page.getByRole('button', { name: /^Progress/ }).click();
  await expect(page.getByText('7 of your last 10 answers right')).toBeVisible();
  await inspect(page, 'progress');
  await press(page, 'Back');

  await press(page, 'Start Today');
  await answerAll(page, { right: 3 });
  await press(page, 'Continue');
  await expect(page.getByText(/card 1 of/)).toBeVisible();
  await page.goBack();
  await expect(control(page, 'Resume')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Passed, 100%')).toBeVisible();
  await inspect(page, 'today');
  await press(page, 'Skip this part');
  await press(page, 'Skip this part');
  await expect(page.getByText('Done for today!')).toBeVisible();
  await inspect(page, 'today-end');
  await press(page, 'Skip');
  await expect(control(page, 'See what you did')).toBeVisible();
});
