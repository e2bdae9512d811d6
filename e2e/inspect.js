import { fileURLToPath } from 'node:url';
import { expect, untilStill } from './fixtures.js';

const AXE = fileURLToPath(import.meta.resolve('axe-core/axe.min.js'));
const SIZES = { 390: [390, 844], 320: [320, 568], tablet: [820, 1180] };

/** Text that runs past the side of the window, outside anything that scrolls sideways. */
function textOffScreen() {
  const scrollsSideways = (node) =>
    node &&
    (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrollsSideways(node.parentElement));
  return [...document.querySelectorAll('body [dir]')]
    .filter(
      (node) =>
        node.checkVisibility({ visibilityProperty: true }) && !node.closest('[aria-hidden="true"]'),
    )
    .filter((node) => {
      const { left, right } = node.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !scrollsSideways(node);
    })
    .map((node) => node.textContent);
}

/** Doubles all text as a phone's setting does, which spares icons and the bars' capped labels. */
function doubleText() {
  const nodes = [...document.querySelectorAll('body [dir], body [dir] *, input, textarea')].filter(
    (node) => !node.closest('[aria-hidden="true"] > [dir][style*="ionicons"], nav, header'),
  );
  const sizes = nodes.map((node) => parseFloat(getComputedStyle(node).fontSize));
  const before = nodes.map((node) => node.style.fontSize);
  nodes.forEach((node, at) => (node.style.fontSize = `${2 * sizes[at]}px`));
  window.restoreText = () => nodes.forEach((node, at) => (node.style.fontSize = before[at]));
}

async function checkLayout(page, name) {
  await expect.poll(() => page.evaluate(textOffScreen), { message: name }).toEqual([]);
  if (process.env.SHOTS) {
    await page.waitForTimeout(150);
    await page.screenshot({ path: `${process.env.SHOTS}/${name}.png` });
  }
}

async function checkSize(page, name, size) {
  const [width, height] = SIZES[size];
  await page.setViewportSize({ width, height });
  await checkLayout(page, `${name}-${size}`);
}

/** Runs in the page, and gives what breaks these rules of axe's, or any, seriously. */
async function seriousFaults(runOnly) {
  const { violations } = await window.axe.run({ runOnly, resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`);
}

async function checkAccess(page, message, rules) {
  if (await page.evaluate(() => !window.axe)) await page.addScriptTag({ path: AXE });
  // Text that is fading in has its contrast only once it has arrived.
  await expect
    .poll(() => page.evaluate(seriousFaults, rules), { message, timeout: 45_000 })
    .toEqual([]);
}

/** Only colours differ in the dark, so only contrast is checked again. */
async function checkDark(page, name) {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.evaluate(untilStill);
  await checkAccess(page, name, ['color-contrast']);
  for (const size of process.env.SHOTS ? [320, 390] : []) await checkSize(page, name, size);
  await page.emulateMedia({ colorScheme: 'light' });
}

/**
 * Checks what is on screen: nothing serious from axe in either theme, and no text off the side at
 * three sizes or at 200%. With SHOTS naming a folder, it saves a picture of each.
 */
export async function inspect(page, name) {
  const original = page.viewportSize();
  await checkAccess(page, name);
  await checkDark(page, `${name}-dark`);
  for (const size of Object.keys(SIZES)) await checkSize(page, name, size);
  await page.setViewportSize(original);
  await expect.poll(() => page.evaluate(textOffScreen)).toEqual([]);
  await page.evaluate(doubleText);
  await checkLayout(page, `${name}-large`);
  await page.evaluate(() => window.restoreText());
  await page.evaluate(untilStill);
}
