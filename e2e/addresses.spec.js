import { answerAll } from './drilling.js';
import { control, expect, openApp, openTab, press, test } from './fixtures.js';
import { inspect } from './inspect.js';
import { addWord, openWords } from './ownWords.js';
import { staticServer } from './staticServer.js';

async function isAt(page, title, hash) {
  await expect(page.getByRole('heading', { level: 1, name: title, exact: true })).toBeVisible();
  await expect.poll(() => page.evaluate(() => location.hash)).toBe(hash);
}

// Not page.goBack, which waits for a navigation that a guard may undo.
const go = (page, steps) => page.evaluate((count) => history.go(count), steps);

test('Back, Forward and reload follow the screens', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Words');
  await openTab(page, 'Practice');
  await page.getByRole('button', { name: /^Lessons/ }).click();
  await isAt(page, 'Lessons', '#/lessons');
  await go(page, -1);
  await isAt(page, 'Practice', '#/practice');
  await go(page, -1);
  await isAt(page, 'Ragozó', '');
  await go(page, 2);
  await isAt(page, 'Lessons', '#/lessons');

  await page.reload();
  await isAt(page, 'Lessons', '#/lessons');
  await press(page, 'Back');
  await isAt(page, 'Practice', '#/practice');
  await go(page, 1);
  await isAt(page, 'Lessons', '#/lessons');
  await go(page, -2);
  await isAt(page, 'Ragozó', '');
});

test('Back asks during a drill, and closes a dialog before its screen', async ({ page }) => {
  const question = page.getByText('Leave this session?');
  await openApp(page);
  await press(page, 'Quick drill');
  await answerAll(page, { right: 1 });

  for (const stay of [() => press(page, 'Keep going'), () => go(page, -1)]) {
    await go(page, -1);
    await expect(question).toBeVisible();
    await expect(page).toHaveURL(/#\/drill$/);
    await stay();
    await expect(question).toBeHidden();
    await expect(page).toHaveURL(/#\/drill$/);
  }
  await expect(control(page, '1 right, 0 wrong, 9 left', 'img')).toBeVisible();
  await go(page, -1);
  await press(page, 'Leave');
  await isAt(page, 'Ragozó', '');
});

test('a reload returns to the word being edited, and asks before losing typed text', async ({
  page,
}) => {
  await openWords(page, /^My words/);
  await addWord(page, 'körte', 'pear');
  await press(page, 'Edit körte');
  await control(page, 'English', 'textbox').fill('light bulb');
  const asked = page.waitForEvent('dialog').then((dialog) => dialog.accept());
  await page.reload();
  await asked;
  await expect(control(page, 'English', 'textbox')).toHaveValue('pear');
});

test('a link opens over Home, can be copied, and when bad leads home', async ({
  page,
  context,
  baseURL,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/#/verb/ír');
  await expect(page.getByText('írom', { exact: true })).toBeVisible();
  await press(page, 'Share link');
  await expect(page.getByRole('button', { name: 'Dismiss' })).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${baseURL}/#/verb/%C3%ADr`,
  );

  await page.goto('/#/rule/no-such-page');
  await isAt(page, 'Not found', '#/rule/no-such-page');
  await inspect(page, 'not-found');
  await go(page, -1);
  await isAt(page, 'Conjugation', '#/verb/%C3%ADr');
  await go(page, -1);
  await isAt(page, 'Ragozó', '');

  await page.goto('/#/lesson/plurals');
  await expect(page.getByText('This lesson is still locked')).toBeVisible();
  await inspect(page, 'lesson-locked');
  await press(page, 'Go home');
  await isAt(page, 'Ragozó', '');
});

test('a link that comes just as Home is first drawn is followed', async ({ page }) => {
  await page.addInitScript(() => {
    const watcher = new MutationObserver(() => {
      if (!document.querySelector('[role="tab"]')) return;
      watcher.disconnect();
      location.hash = '/lessons';
    });
    watcher.observe(document, { childList: true, subtree: true });
  });
  await page.goto('/');
  await isAt(page, 'Lessons', '#/lessons');
});

const FOLDER = '/some/folder/';
const inSubfolder = test.extend({
  serviceWorkers: 'allow',
  async site({ webBuild }, provide) {
    const server = staticServer(webBuild, FOLDER);
    await provide({ server, url: await server.listen({ host: '127.0.0.1', port: 0 }) });
    await server.close();
  },
  baseURL: ({ site }, provide) => provide(site.url),
});

inSubfolder('the build runs from a subfolder, and opens a link offline', async ({ page, site }) => {
  const missing = [];
  site.server.server.on('request', ({ url }) => /^\/(some|api)\//.test(url) || missing.push(url));
  await page.goto(FOLDER);
  // The count comes from the database, whose worker finds its own files.
  await expect(control(page, 'Daily goal: 0/20', 'img')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  expect(missing).toEqual([]);

  await site.server.close();
  await page.goto('about:blank');
  await page.goto(`${FOLDER}#/rule/harmony`);
  await isAt(page, 'Vowel harmony', '#/rule/harmony');
  await press(page, 'Back');
  await expect(control(page, 'Daily goal: 0/20', 'img')).toBeVisible();
});
