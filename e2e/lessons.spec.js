import { lessonById, lessonQuestions } from '../src/learning/lessons.js';
import { expect, openApp, openTab, press, test } from './fixtures.js';
import { inspect } from './inspect.js';

const card = (page, name) => page.getByRole('button', { name });

async function openLessons(page) {
  await openApp(page);
  await openTab(page, 'Practice');
  await card(page, /^Lessons/).click();
}

test('a passed lesson unlocks the next, and stays passed after a reload', async ({ page }) => {
  await openLessons(page);
  await expect(card(page, /^2\. Consonants.*locked/)).toBeDisabled();
  await card(page, /^1\. Vowels/).click();
  await inspect(page, 'lesson-card');
  for (let read = 1; read < lessonById('vowels').cards.length; read++) await press(page, 'Next');
  await press(page, 'Questions');

  for (const { choices, correctIndex } of lessonQuestions('vowels')) {
    await press(page, choices[correctIndex]);
    await press(page, 'Next');
  }
  await expect(page.getByText('Lesson passed!')).toBeVisible();
  await press(page, 'Skip');

  await openLessons(page);
  await expect(card(page, /^1\. Vowels.*completed, Best 100%/)).toBeEnabled();
  await expect(card(page, /^3\. .*locked/)).toBeDisabled();
  await inspect(page, 'lessons');
  await card(page, /^2\. Consonants.*available/).click();
  await expect(page.getByText('Lesson 2 · card 1 of 4')).toBeVisible();
});
