import { control, expect, openApp, press, test } from './fixtures.js';
import { inspect } from './inspect.js';

const LETTER = `Tisztelt Kérelmező!
Kérjük, hogy a nyomtatványt nagybetűkkel töltse ki, és hozza magával a születési anyakönyvi kivonatát. Az eskütétel időpontjáról 2027. március 1-jéig értesítjük.`;

const word = (page, text) =>
  page.getByRole('link').locator('span').getByText(text, { exact: true });
const card = (page) => page.getByRole('region', { name: 'Word' });

async function read(page, text) {
  await openApp(page);
  await page.getByRole('button', { name: /^Reader/ }).click();
  await page.getByRole('textbox', { name: 'Hungarian text' }).fill(text);
  await press(page, 'Read');
}

test('a pasted letter is tapped through, makes a card, and is there after a reload', async ({
  page,
}) => {
  await read(page, LETTER);
  await word(page, 'töltse').click();
  await expect(control(page, 'kitölt verb', 'heading')).toBeVisible();
  await inspect(page, 'reader-word');
  await press(page, 'Add card');
  await expect(word(page, 'ki')).toHaveCSS('text-decoration-style', 'dotted');
  await page.reload();
  await expect(word(page, 'ki')).toHaveCSS('text-decoration-style', 'dotted');
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: /^Delete: Tisztelt/ })).toBeVisible();
  await inspect(page, 'reader');
  await page.getByRole('button', { name: /^My family/ }).click();
  await press(page, 'Show the English');
  await inspect(page, 'reader-english');
  await page.goto('/#/rule/harmony');
  await page.getByRole('listitem').getByRole('link').last().click();
  await expect(card(page)).toBeVisible();
  await inspect(page, 'word-sheet');
});

test('a keyboard opens a sentence, steps through its words, and comes back to it', async ({
  page,
}) => {
  await read(page, `${'Ez egy hosszú levél eleje.\n'.repeat(14)}Végre vége.`);
  const last = control(page, 'Végre vége.', 'link');
  await last.press('Enter');
  await page.keyboard.press('ArrowRight');
  await expect(card(page).getByRole('heading')).toContainText(/^vég/);
  await expect(word(page, 'vége')).toBeInViewport();
  await page.keyboard.press('Escape');
  await expect(card(page)).toBeHidden();
  await expect(last).toBeFocused();
});
