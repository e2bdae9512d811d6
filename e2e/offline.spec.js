import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { addServiceWorker } from '../scripts/serviceWorker.js';
import { answerAll, switchOn } from './drilling.js';
import { control, expect, openApp, openTab, press, test } from './fixtures.js';
import { inspect } from './inspect.js';
import { staticServer } from './staticServer.js';

test('a second tab explains itself, and takes over whole when the first closes', async ({
  page,
  context,
}) => {
  await openApp(page);
  await press(page, 'Quick drill');
  await answerAll(page, { right: 1 });

  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Ragozó is open in another tab')).toBeVisible();
  await inspect(second, 'second-tab');

  await page.bringToFront();
  await answerAll(page, { right: 9 });
  await expect(page.getByText('+1 game token')).toBeVisible();
  await page.close();
  await expect(control(second, 'Daily goal: 10/20', 'img')).toBeVisible();
});

// A copy of the build on a server of its own, which a test may change or switch off.
const hosted = test.extend({
  serviceWorkers: 'allow',
  async site({ webBuild }, provide, testInfo) {
    const folder = testInfo.outputPath('site');
    await cp(webBuild, folder, { recursive: true });
    await addServiceWorker(folder);
    const server = staticServer(folder);
    await provide({ folder, server, url: await server.listen({ host: '127.0.0.1', port: 0 }) });
    await server.close();
  },
  baseURL: ({ site }, provide) => provide(site.url),
});

async function install(page) {
  await openApp(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

async function searchDictionary(page) {
  await openTab(page, 'Words');
  await page.getByRole('button', { name: /^Dictionary/ }).click();
  await page.getByRole('textbox').fill('honositas');
  await expect(page.getByText('naturalisation').first()).toBeVisible();
}

hosted('once loaded, the app starts and works with no network', async ({ page, context, site }) => {
  await install(page);
  await site.server.close();
  await context.setOffline(true);
  const failed = [];
  page.on(
    'requestfailed',
    (request) => request.url().includes('/api/') || failed.push(request.url()),
  );

  await openApp(page);
  await switchOn(page, 'Enthusiastic Mode', 'Aggressive Owl');
  await press(page, 'Quick drill');
  await answerAll(page, { right: 10 });
  await expect(page.getByText('+1 game token')).toBeVisible();
  await openApp(page);
  await expect(control(page, 'Daily goal: 10/20', 'img')).toBeVisible();
  await searchDictionary(page);
  expect(failed).toEqual([]);
});

/** Deploys a release in which the page has a mark and every script has a new name. */
async function deploy({ folder }) {
  const scripts = join(folder, '_expo/static/js/web');
  const names = await readdir(scripts);
  const renamed = (text) => names.reduce((all, name) => all.replaceAll(name, `2${name}`), text);
  for (const name of names) {
    await writeFile(
      join(scripts, `2${name}`),
      renamed(await readFile(join(scripts, name), 'utf8')),
    );
    await rm(join(scripts, name));
  }
  const index = join(folder, 'index.html');
  const html = renamed(await readFile(index, 'utf8'));
  await writeFile(index, html.replace('<head>', '<head><meta name="next">'));
  await addServiceWorker(folder);
}

const untilReleaseWaits = (page) =>
  expect
    .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
    .toBe(true);

hosted('a second tab lets no new release in under the first', async ({ page, context, site }) => {
  await install(page);
  await deploy(site);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await untilReleaseWaits(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Ragozó is open in another tab')).toBeVisible();

  await page.bringToFront();
  await searchDictionary(page);
  await page.close();
  await expect(second.locator('meta[name="next"]')).toBeAttached();
  await searchDictionary(second);
});

hosted('a new release takes over at the next start, with progress kept', async ({ page, site }) => {
  await install(page);
  await press(page, 'Quick drill');
  await answerAll(page, { right: 10 });
  await expect(page.getByText('+1 game token')).toBeVisible();

  await deploy(site);
  await openApp(page);
  await untilReleaseWaits(page);

  await page.reload();
  await expect(page.locator('meta[name="next"]')).toBeAttached();
  await expect(control(page, 'Daily goal: 10/20', 'img')).toBeVisible();
});
