import { readFileSync } from 'node:fs';
import { control, expect, press, test } from './fixtures.js';
import { inspect } from './inspect.js';
import { chooseFile, fill, openWords } from './ownWords.js';

const shown = (page, text) => expect(page.getByText(text, { exact: true }).last()).toBeVisible();

test('pasted words are previewed, mended, filed in a list and exported', async ({ page }) => {
  await openWords(page, 'Import');
  await inspect(page, 'import');
  await fill(
    page,
    'Paste your words',
    'Lecke 12\nokirat – document\nvám –\nhatosag – authority\nkivonat – extract\n=jel – equals sign\nOkirat – document',
  );
  await press(page, 'Preview');
  await fill(page, 'List', 'Lecke 12');
  await inspect(page, 'import-preview');
  await press(page, /^Use “customs/);
  await press(page, 'Add 5 words');
  await shown(page, '5 words');
  await press(page, 'More');
  await inspect(page, 'list-menu');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, /^Export/)]);
  expect(readFileSync(await download.path(), 'utf8')).toContain('"vám","customs');
  await press(page, 'More');
  await press(page, 'Move or delete words');
  await press(page, 'vám', 'checkbox');
  await inspect(page, 'list-selection');
});

test('a workbook, an Anki deck and Excel’s encodings give the same words', async ({ page }) => {
  await openWords(page, 'Import');
  for (const name of [
    'libreoffice.xlsx',
    'anki.apkg',
    'anki-legacy.apkg',
    'excel-in-hungary.csv',
    'excel-unicode-text.txt',
  ]) {
    await chooseFile(page, `test/wordLists/${name}`);
    await expect(control(page, 'Add 5 words'), name).toBeVisible();
    await shown(page, 'hűtő');
    await press(page, 'Start over');
  }
});

test('at 360 × 640 with no voice, a swipe up rates Easy', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openWords(page, /Animals/);
  await press(page, 'Study this section');
  await shown(page, 'Hungarian voice not installed');
  await press(page, 'Show answer');
  // The browser is told to leave every drag to the card once that is known to fit the screen.
  await page.locator('[style*="touch-action: none"]').last().hover();
  await page.mouse.move(180, 300);
  await page.mouse.down();
  await page.mouse.move(180, 160, { steps: 8 });
  await expect(page.getByText('Easy', { exact: true })).toHaveCount(2);
  await page.mouse.up();
  await shown(page, '19 left · 1 rated');
  await press(page, 'Show answer');
  await inspect(page, 'card-back');
  await press(page, 'Back');
  await press(page, 'Back');
  await inspect(page, 'words-studying');
});
