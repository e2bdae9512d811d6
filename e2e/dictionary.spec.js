import { control, expect, press, test } from './fixtures.js';
import { inspect } from './inspect.js';
import { fill, openWords } from './ownWords.js';

const lookUp = (page, text) => fill(page, 'Search the dictionary', text);

test('a word is found from any form, kept, and followed to its table', async ({ page }) => {
  await openWords(page, /^Dictionary/);
  await inspect(page, 'dictionary-start');
  await lookUp(page, '100%');
  await expect(page.getByText(/^Use letters only/)).toBeVisible();
  await lookUp(page, 'xqzw');
  await expect(control(page, 'No entry found', 'heading')).toBeVisible();
  await inspect(page, 'dictionary-nothing');
  await lookUp(page, 'varnak');
  await expect(page.getByText('várnak: dative, singular')).toBeVisible();
  await control(page, 'Add to My words: vár').first().click();
  await expect(page.getByText('In My words', { exact: true })).toHaveCount(1);
  await inspect(page, 'dictionary-found');
  await press(page, 'Conjugation: vár', 'link');
  await expect(page.getByText('vártok', { exact: true })).toBeVisible();
});
