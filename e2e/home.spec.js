import { expect, openApp, openTab, press, test } from './fixtures.js';
import { inspect } from './inspect.js';

test('Home shows its figures and its tabs', async ({ page }) => {
  await openApp(page);
  await expect(page.getByRole('img', { name: 'Daily goal: 0/20' })).toBeVisible();
  await inspect(page, 'reference');
  await openTab(page, 'Practice');
  await inspect(page, 'practice');
  await openTab(page, 'Settings');
  await inspect(page, 'settings');
});

test('Drill setup offers every topic', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Practice');
  await page.getByRole('button', { name: /^Drill setup/ }).click();
  await inspect(page, 'drill-setup');
  await page.getByRole('button', { name: /Change topic/ }).click();
  await inspect(page, 'drill-topics');
  await press(page, 'Verb classes');
  await press(page, 'Sibilant verbs', 'radio');
  await expect(page.getByRole('button', { name: /^Sibilant verbs Change topic/ })).toBeVisible();
});

test('settings survive a reload', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await page
    .getByRole('radiogroup', { name: 'Daily goal' })
    .getByRole('radio', { name: '50' })
    .click();
  await press(page, 'Reset history');
  await inspect(page, 'reset-history');
  await press(page, 'Reset');
  await press(page, 'Credits');
  await inspect(page, 'credits');
  await openApp(page);
  await expect(page.getByRole('img', { name: 'Daily goal: 0/50' })).toBeVisible();
});
