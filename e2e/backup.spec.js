import { readFile } from 'node:fs/promises';
import { devices } from '@playwright/test';
import { answerAll } from './drilling.js';
import { control, expect, openApp, openTab, press, test, watchForFaults } from './fixtures.js';
import { inspect } from './inspect.js';

async function choose(page, buffer) {
  const choosing = page.waitForEvent('filechooser');
  await press(page, 'Restore…');
  await (await choosing).setFiles({ name: 'backup.jsonl', mimeType: 'text/plain', buffer });
}

test('a backup made in one profile restores in another', async ({ page, browser, baseURL }) => {
  await openApp(page);
  await press(page, 'Quick drill');
  await answerAll(page, { right: 8, wrong: 2 });
  await press(page, 'Skip');
  await openTab(page, 'Settings');
  await press(page, '100', 'radio');
  const downloading = page.waitForEvent('download');
  await press(page, 'Save a backup');
  const backup = await readFile(await (await downloading).path());
  await expect(page.getByText('No backup yet')).toBeVisible();
  await press(page, 'Yes, it was');
  await expect(page.getByText(/^Last backup: /)).toBeVisible();

  const profile = await browser.newContext();
  const faults = watchForFaults(profile, baseURL);
  const other = await profile.newPage();
  await openApp(other);
  await openTab(other, 'Settings');
  await choose(other, backup.subarray(0, 500));
  await expect(other.getByRole('main').getByText(/cut short/)).toBeVisible();
  await inspect(other, 'backup-refused');
  await choose(other, backup);
  await expect(other.getByText(/10\sanswers.*1\sactive\sday/)).toBeVisible();
  await control(other, 'Restore').scrollIntoViewIfNeeded();
  await inspect(other, 'backup-preview');
  await press(other, 'Restore');
  await expect(other.getByText('Backup restored').first()).toBeVisible();

  await openApp(other);
  await expect(control(other, 'Daily goal: 10/100', 'img')).toBeVisible();
  await expect(control(other, 'Day streak: 1', 'img')).toBeVisible();
  expect(faults).toEqual([]);
  await profile.close();
});

test.describe('in Safari', () => {
  test.use({ userAgent: devices['iPhone 15'].userAgent });
  const WHY = /erases a site’s data.*Add to Home Screen/;

  test('Home says why to install the app until dismissed, and Settings after', async ({ page }) => {
    await openApp(page);
    await expect(page.getByText(WHY)).toBeVisible();
    await inspect(page, 'home-safari');
    await press(page, 'Not now');
    await openApp(page);
    await expect(page.getByText(WHY)).toBeHidden();
    await openTab(page, 'Settings');
    await expect(page.getByText(WHY)).toBeVisible();
  });

  test('the installed app says nothing of it', async ({ page }) => {
    await page.addInitScript(() => (navigator.standalone = true));
    await openApp(page);
    await expect(page.getByText(WHY)).toBeHidden();
  });
});
