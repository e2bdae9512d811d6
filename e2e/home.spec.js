import { expect, openApp, openTab, test } from './fixtures.js';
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
