import { control, expect, openApp, openTab, press, test } from './fixtures.js';
import { inspect } from './inspect.js';

const field = (page) => page.getByRole('textbox', { name: 'Verb' });

async function lookUp(page, text) {
  await openApp(page);
  await press(page, 'Look up a verb');
  await field(page).fill(text);
  await field(page).press('Enter');
}

const badge = (page, name) => page.getByText(name, { exact: true });

test('check 2: olvas is a sibilant verb, and you read is olvasol', async ({ page }) => {
  await lookUp(page, 'olvas');
  await expect(badge(page, 'sibilant')).toBeVisible();
  await inspect(page, 'conjugation');
  await press(page, 'olvasol (present, indefinite, te)');
  await expect(page.getByText('olvas + ol')).toBeVisible();
  await expect(page.getByText('Hungarian voice not installed')).toBeVisible();
  await inspect(page, 'conjugation-cell');
});

test('check 3: eszik is an irregular -ik verb, and I ate is ettem', async ({ page }) => {
  await lookUp(page, 'eszik');
  await expect(badge(page, 'irregular')).toBeVisible();
  await expect(badge(page, '-ik')).toBeVisible();
  await expect(control(page, 'eszik (present, indefinite, ő)')).toBeVisible();
  await openTab(page, 'Past');
  await expect(control(page, 'ettem (past, indefinite, én)')).toBeVisible();
});

test('check 4: we ask is kérünk', async ({ page }) => {
  await lookUp(page, 'kér');
  await expect(control(page, 'kérünk (present, indefinite, mi)')).toBeVisible();
});

test('a long form opens on its cell, and the table can be copied', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await lookUp(page, 'megkerdeztetek volna');
  await expect(
    control(page, 'megkérdeztetek volna (past conditional, indefinite, ti)'),
  ).toBeInViewport();
  await inspect(page, 'conjugation-long');
  await press(page, 'Copy table');
  await expect(page.getByRole('button', { name: 'Dismiss' })).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'ti\tmegkérdeznétek\t',
  );
  await openTab(page, 'Imperative');
  await inspect(page, 'conjugation-imperative');
});

test('accent keys type at the caret, and lookups are remembered', async ({ page }) => {
  await openApp(page);
  await press(page, 'Look up a verb');
  await field(page).pressSequentially('fz');
  await field(page).press('ArrowLeft');
  await press(page, 'ő');
  await page.keyboard.press('End');
  await press(page, 'ö');
  await page.keyboard.type('k');
  await expect(field(page)).toHaveValue('főzök');
  await field(page).fill('mentem');
  await inspect(page, 'lookup');
  await page.getByRole('button', { name: /^megy/ }).click();
  await inspect(page, 'conjugation-no-object');

  await openApp(page);
  await press(page, 'Look up a verb');
  await expect(page.getByRole('button', { name: /^megy/ })).toBeVisible();
});
