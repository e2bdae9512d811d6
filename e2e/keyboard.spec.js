import { answerAll } from './drilling.js';
import { control, expect, openApp, press, test, typeKeys } from './fixtures.js';

test('Space presses a tab or a radio button, and arrows go round its group', async ({ page }) => {
  await openApp(page);
  await control(page, 'Reference', 'tab').press('ArrowLeft');
  await expect(control(page, 'Settings', 'tab')).toBeFocused();
  await page.keyboard.press('Space');
  await control(page, 'Fast', 'radio').press('ArrowRight');
  await page.keyboard.press('Space');
  await expect(control(page, 'Slowest', 'radio')).toBeChecked();
});

test('Enter follows a link; the keyboard goes to the new title, and back to where it was', async ({
  page,
}) => {
  await openApp(page);
  await control(page, 'Verb lookup').press('Enter');
  await expect(control(page, 'Verb', 'textbox')).toBeFocused();
  await typeKeys(page, 'olvasol\n');
  await expect(control(page, 'Conjugation', 'heading')).toBeFocused();
  await control(page, 'Read the rule', 'link').press('Enter');
  await expect(control(page, 'Sibilant verbs', 'heading')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Enter');
  await expect(control(page, 'Read the rule', 'link')).toBeFocused();
});

test('in a game the keyboard goes to Next when it appears, and then back to the top', async ({
  page,
}) => {
  await openApp(page);
  await press(page, 'Quick drill');
  await answerAll(page, { right: 10 });
  await press(page, 'Play a mini game');
  await press(page, 'Suffix Train, 1 token');
  await control(page, 'Play · 1 token').press('Enter');
  await page
    .getByRole('button', { name: /^Couple/ })
    .first()
    .press('Space');
  await control(page, 'Depart').press('Enter');
  await expect(control(page, 'Next')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(control(page, 'Suffix Train', 'heading')).toBeFocused();
});
