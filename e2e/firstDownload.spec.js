import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { control, expect, openApp, openTab, press, test } from './fixtures.js';

const MOST_BYTES = 2_800_000;
const CONTENT = 'src/content';
// The providers keep the sections up to date, and the banner has a greeting.
const NEEDED_AT_HOME = ['sections.json', 'cheers.json', 'owlLines.json'];
const BIG_FILE_BYTES = 3000;

/** Stretches of each big content file that minifying leaves as they are. */
function contentSamples() {
  return readdirSync(CONTENT, { recursive: true })
    .filter((name) => /(?<!\.test)\.js(on)?$/.test(name) && !NEEDED_AT_HOME.includes(name))
    .filter((name) => statSync(join(CONTENT, name)).size > BIG_FILE_BYTES)
    .map((name) => {
      const runs = readFileSync(join(CONTENT, name), 'utf8').match(/\w[\w ,|-]{24,}/g) ?? [];
      return { name, samples: runs.slice(-5) };
    });
}

function scriptsFetchedBy(page) {
  const bodies = [];
  page.on('response', (response) => response.url().endsWith('.js') && bodies.push(response.text()));
  return async () => (await Promise.all(bodies)).join('\n');
}

test('Home comes without the big content, which the first touch fetches', async ({ page }) => {
  const scripts = scriptsFetchedBy(page);
  const heldIn = (code) =>
    contentSamples()
      .filter(({ samples }) => samples.filter((sample) => code.includes(sample)).length > 2)
      .map(({ name }) => name);

  await openApp(page);
  await expect(control(page, 'Daily goal: 0/20', 'img')).toBeVisible();
  const atHome = await scripts();
  expect(heldIn(atHome)).toEqual([]);
  expect(atHome.includes('May I open the window?')).toBe(false);
  expect(Buffer.byteLength(atHome)).toBeLessThan(MOST_BYTES);

  const fetched = page.waitForResponse(/catalogue-/);
  await control(page, 'Grammar', 'heading').click();
  await fetched;
  expect(heldIn(await scripts()).length).toBeGreaterThan(30);
});

test('a screen that could not be fetched says so, and can be tried again', async ({ page }) => {
  await page.route(/catalogue-/, (route) => route.abort());
  await openApp(page);
  await openTab(page, 'Words');
  await expect(page.getByText(/Check your connection/)).toBeVisible();
  await page.unrouteAll();
  await press(page, 'Try again');
  await expect(page.getByRole('button', { name: /^My words/ })).toBeVisible();
});
