import { control, expect, press, test } from './fixtures.js';
import { inspect } from './inspect.js';
import { addWord, openWords } from './ownWords.js';

async function reviewOne(page, ...word) {
  await openWords(page, /^My words/);
  await addWord(page, ...word);
  await press(page, 'Dismiss');
  await press(page, 'Flashcards');
}

async function rate(page, name) {
  await press(page, 'Show answer');
  await press(page, name);
}

const onCard = (page, text) => page.getByRole('main').getByText(text, { exact: true });

async function drag(page, text, across, down) {
  await onCard(page, text).hover();
  const { x, y, width, height } = await onCard(page, text).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + across, y + height / 2 + down, { steps: 8 });
  await page.mouse.up();
}

test('check 6: rating a custom word Good twice moves its interval from 1 to 3 days', async ({
  page,
}) => {
  await page.clock.setSystemTime('2026-03-10T12:00:00');
  await reviewOne(page, 'állampolgárság', 'citizenship', 'Kérem a magyar állampolgárságot.');
  await inspect(page, 'flashcards-front');
  await page.getByText('Tap to flip').click();
  await inspect(page, 'flashcards-back');
  await press(page, 'Good, 1 day');
  await expect(page.getByText('Your next card is due tomorrow.')).toBeVisible();
  await inspect(page, 'flashcards-done');
  await press(page, 'Review ahead');
  await rate(page, 'Good, 3 days');
  await expect(page.getByText('Your next card is due in 3 days.')).toBeVisible();

  for (const [date, due] of [
    ['2026-03-12', 0],
    ['2026-03-13', 1],
  ]) {
    await page.clock.setSystemTime(`${date}T12:00:00`);
    await openWords(page);
    await expect(control(page, `Due today: ${due}`, 'img')).toBeVisible();
  }
});

test('a swipe rates a flipped card, a short drag does nothing, and Undo takes it back', async ({
  page,
}) => {
  await reviewOne(page, 'alma', 'apple');
  await press(page, 'Show answer');
  await drag(page, 'apple', 40, 0);
  await expect(control(page, 'Good, 1 day')).toBeVisible();
  await drag(page, 'apple', 0, -140);
  await expect(page.getByText('Your next card is due in 4 days.')).toBeVisible();
  await press(page, 'Undo last rating');
  await press(page, 'Show answer');
  await drag(page, 'apple', -140, 0);
  await expect(page.getByText('1 left · 1 rated')).toBeVisible();
  await expect(control(page, 'Show answer')).toBeVisible();
});

test('a double tap on Show answer rates nothing, and long notes scroll', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await reviewOne(page, 'alma', 'apple', `${'A long note. '.repeat(37)}The end.`);
  await control(page, 'Show answer').dblclick();
  await expect(
    page.locator('[style*="touch-action: pan-y"]', { hasText: 'The end.' }).last(),
  ).toBeAttached();
  await drag(page, 'apple', 0, -100);
  await page.mouse.wheel(0, 2000);
  await expect(control(page, 'Audio: alma')).toBeInViewport();
  await expect(page.getByText('1 left · 0 rated')).toBeAttached();
});

test('a card can be reviewed by keyboard, which follows each side as it turns up', async ({
  page,
}) => {
  await reviewOne(page, 'alma', 'apple');
  await expect(onCard(page, 'alma')).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(onCard(page, 'apple')).toBeFocused();
  // Past the card's three links, Again and Hard.
  for (const key of [...Array(6).fill('Tab'), 'Enter']) await page.keyboard.press(key);
  await expect(page.getByText('Your next card is due tomorrow.')).toBeVisible();
});

test('with no cards there is nothing due', async ({ page }) => {
  await openWords(page, 'Flashcards');
  await expect(control(page, 'Nothing due', 'heading')).toBeVisible();
  await inspect(page, 'flashcards-none');
});
