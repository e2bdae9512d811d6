import { PALETTES } from '../src/palettes.js';
import { expect, openApp, openTab, press, test } from './fixtures.js';

const rgb = (hex) =>
  `rgb(${[1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(', ')})`;

async function isIn(page, scheme) {
  const { tabPage, header } = PALETTES[scheme];
  await expect(page.getByRole('main')).toHaveCSS('background-color', rgb(tabPage));
  await expect(page.locator('meta[name="theme-color"]')).toHaveAttribute('content', header);
}

/** The ground that the browser paints before any of the app has arrived. */
async function groundAtStart(page) {
  await page.route('**/*.js', (route) => route.abort());
  await page.reload();
  const ground = await page.evaluate(() => {
    document.body.style.background = 'Canvas';
    return getComputedStyle(document.body).backgroundColor;
  });
  await page.unrouteAll();
  return Number(ground.match(/\d+/)[0]) < 128 ? 'dark' : 'light';
}

test('the theme follows the system until Settings overrides it, from the first paint', async ({
  page,
}) => {
  await openApp(page);
  await isIn(page, 'light');
  await page.emulateMedia({ colorScheme: 'dark' });
  await isIn(page, 'dark');
  expect(await groundAtStart(page)).toBe('dark');

  await openApp(page);
  await openTab(page, 'Settings');
  await press(page, 'Light', 'radio');
  await isIn(page, 'light');
  await page.emulateMedia({ colorScheme: 'light' });
  await press(page, 'Dark', 'radio');
  await isIn(page, 'dark');
  expect(await groundAtStart(page)).toBe('dark');
  await page.reload();
  await isIn(page, 'dark');
});
