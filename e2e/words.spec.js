import { control, expect, press, test } from './fixtures.js';
import { inspect } from './inspect.js';
import { addWord, fill, openWords } from './ownWords.js';

const listed = (page) =>
  page
    .getByRole('button', { name: /^Edit / })
    .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel.slice('Edit '.length)));

test('check 1: on a fresh install My words shows the empty prompt and a count of 0', async ({
  page,
}) => {
  await openWords(page);
  await inspect(page, 'words');
  await press(page, 'Vocabulary drill');
  await inspect(page, 'words-drill-choice');
  await press(page, 'Back');
  await press(page, 'My words 0 words');
  await expect(control(page, 'Add your first word', 'heading')).toBeVisible();
  await expect(page.getByText('0 words', { exact: true }).last()).toBeVisible();
  await inspect(page, 'words-empty');
});

test('own words are sorted, searched and shown as text, and outlive a reload', async ({ page }) => {
  const odd = `"100%" <b>x</b> 🌶️`;
  const longest = 'megszentségteleníthetetlenségeskedéseitekért';
  await openWords(page, /^My words/);
  for (const hu of ['zene', 'csak', 'öt', 'cukor', odd]) await addWord(page, hu, 'word');
  await addWord(page, longest, 'for your deeds of being impossible to desecrate', 'A famous one.');
  await inspect(page, 'words-list');
  await openWords(page, /^My words/);
  await expect.poll(() => listed(page)).toEqual([odd, 'cukor', 'csak', longest, 'öt', 'zene']);
  await fill(page, 'Search this list', '%');
  await expect.poll(() => listed(page)).toEqual([odd]);
  await expect(page.getByText(odd, { exact: true })).toBeVisible();
  await fill(page, 'Search this list', 'OT');
  await expect.poll(() => listed(page)).toEqual(['öt']);
});

test('the form shows its faults, types accents at the caret and guards what was typed', async ({
  page,
}) => {
  await openWords(page, /^My words/);
  await press(page, 'Add a word');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(['Enter the Hungarian', 'Enter the English']);
  await inspect(page, 'words-form-faults');
  await control(page, 'Hungarian', 'textbox').pressSequentially('fz');
  await page.keyboard.press('ArrowLeft');
  await press(page, 'ő');
  await press(page, 'Section: No section');
  await inspect(page, 'words-form-sections');
  await press(page, 'Food and drink', 'radio');
  await press(page, 'Back');
  await inspect(page, 'words-form-leaving');
  await press(page, 'Keep editing');
  await fill(page, 'English', 'to boil');
  await page.keyboard.press('Enter');
  await press(page, 'Edit főz');
  await expect(control(page, 'Section: Food and drink')).toBeVisible();
  await inspect(page, 'words-form-saved');
});

test('a deleted word comes back with Undo', async ({ page }) => {
  await openWords(page, /^My words/);
  await addWord(page, 'alma', 'apple');
  await press(page, 'Edit alma');
  await press(page, 'Delete');
  await expect(control(page, 'Add your first word', 'heading')).toBeVisible();
  await inspect(page, 'words-deleted');
  await press(page, 'Undo');
  await expect(control(page, 'Edit alma')).toBeVisible();
});

test('a section scrolls to its last word', async ({ page }) => {
  await openWords(page, /^Family and ancestors/);
  await expect(control(page, 'Study this section')).toBeVisible();
  await inspect(page, 'words-section');
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(control(page, 'Audio: ükszülő')).toBeAttached({ timeout: 200 });
  }).toPass();
});

test('the longest word that can be saved stays on screen through a drill', async ({ page }) => {
  await openWords(page, /^My words/);
  for (const letter of 'aeiou') await addWord(page, letter.repeat(80), letter.repeat(79));
  await press(page, 'Drill');
  await page.getByTestId('choice').first().click();
  await expect(page.getByTestId('rule-note')).toBeInViewport({ ratio: 1 });
});
