import { test as base, expect } from '@playwright/test';
import { seededRandom } from '../src/learning/random.js';

const SEED = Number(process.env.SEED ?? 1848);

/** Collects what must never happen in a profile: an uncaught error, or a request to another origin. */
export function watchForFaults(context, baseURL) {
  const faults = [];
  context.on('weberror', (failure) => faults.push(failure.error().stack));
  context.on('request', (request) => {
    const { origin, protocol } = new URL(request.url());
    if (protocol !== 'data:' && origin !== baseURL) faults.push(`Request to ${request.url()}`);
  });
  return faults;
}

export const test = base.extend({
  webBuild: ['', { option: true }],
  async context({ context, baseURL }, provide) {
    const faults = watchForFaults(context, baseURL);
    // The screens deal questions and games with Math.random.
    await context.addInitScript(`Math.random = (${seededRandom})(${SEED})`);
    await provide(context);
    expect(faults).toEqual([]);
  },
});

export { expect };

/** Loads the app. A string `name` below matches the whole name, and a pattern any part of it. */
export async function openApp(page) {
  await page.goto('/');
  // Home has stopped moving once it has read the database.
  await expect(page.getByRole('img', { name: /^Daily goal: \d/ })).toBeVisible();
}

/** Stops the timers of a page that has Playwright's clock, so that a slow machine loses no race. */
export async function stopClock(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
}

/** The app measures its views after a frame, and redraws to suit them in the frames after. */
export async function untilStill() {
  for (let frame = 0; frame < 3; frame++) {
    await new Promise(requestAnimationFrame);
    await new Promise(setTimeout);
  }
}

/** Types at the caret. Keys that come before a new field's effects have run would lose their place. */
export async function typeKeys(page, text) {
  await page.evaluate(untilStill);
  await page.keyboard.type(text);
}

export const control = (page, name, role = 'button') => page.getByRole(role, { name, exact: true });
export const press = (page, name, role) => control(page, name, role).click();
export const openTab = (page, name) => press(page, name, 'tab');
