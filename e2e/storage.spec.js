import { answerAll } from './drilling.js';
import { control, expect, openApp, press, test } from './fixtures.js';

/** Gives `limit(bytes)`, which sets how much this site may store. `limit()` lifts that. */
async function quotaOf(page, origin) {
  const browser = await page.context().newCDPSession(page);
  return (quotaSize) => browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
}

test('the app asks to keep its storage, and its manifest lets it be installed', async ({
  page,
}) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.hasAsked = true);
  });
  await openApp(page);
  await page.waitForFunction(() => window.hasAsked);

  const browser = await page.context().newCDPSession(page);
  const { url, errors, data } = await browser.send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect({ errors, display }).toEqual({ errors: [], display: 'standalone' });
  for (const { src } of icons)
    await expect(await page.request.get(new URL(src, url).href)).toBeOK();
});

test('damaged preferences do not keep the app from opening', async ({ page }) => {
  await page.addInitScript(() => {
    localStorage.setItem('ragozo.recentLookups', '["olv');
    localStorage.setItem('ragozo.drillSetup', '{}');
  });
  await openApp(page);
  await press(page, 'Quick drill');
  await answerAll(page, { right: 1 });
});

test('a first visit that ran out of room does not spoil the next', async ({ page }) => {
  // What it leaves: too few files in expo-sqlite's pool for a database and its journal.
  await page.goto('/metadata.json');
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('only', { create: true });
  });
  await openApp(page);
  await expect(control(page, 'Daily goal: 0/20', 'img')).toBeVisible();
});

test('a full disk is named, and the notice goes when saving works again', async ({
  page,
  baseURL,
}) => {
  const limit = await quotaOf(page, baseURL);
  await openApp(page);
  await expect(control(page, 'Daily goal: 0/20', 'img')).toBeVisible();
  await limit(1);
  await openApp(page);
  await press(page, 'Quick drill');
  await answerAll(page, { right: 10 });
  const notice = page.locator('#root').getByText(/^Could not save/);
  await expect(notice).toContainText('storage seems to be full');
  await limit();
  await press(page, 'Save again');
  await expect(page.getByText('+1 game token')).toBeVisible();
  await expect(notice).toBeHidden();
});
