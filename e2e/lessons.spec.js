import { allUnits, lessonById, lessonQuestions } from '../src/learning/lessons.js';
import { control, expect, openApp, openTab, press, test } from './fixtures.js';
import { inspect } from './inspect.js';

const UNITS = allUnits();
const ALL_IDS = UNITS.flatMap(({ lessonIds }) => lessonIds);

const card = (page, name) => page.getByRole('button', { name });
const plain = (text) => text.replaceAll('\u2060', '');

async function openLessons(page) {
  await openApp(page);
  await openTab(page, 'Practice');
  await card(page, /^Lessons/).click();
}

/** Answers the question on screen rightly, finding it among these lessons' by what it shows. */
async function answerRightly(page, lessonIds) {
  await expect(page.getByTestId('verdict')).toBeHidden();
  const prompt = plain(await page.getByTestId('prompt').textContent());
  const shown = plain(await page.locator('#question-prompt').textContent());
  const texts = async (testId) => (await page.getByTestId(testId).allTextContents()).map(plain);
  const [choices, tiles] = [await texts('choice'), await texts('tile')];
  const kind = choices.length > 0 ? undefined : (tiles.length > 0 && 'build') || 'type';
  const question = lessonIds
    .flatMap(lessonQuestions)
    .filter(
      (each) => each.kind === kind && each.prompt === prompt && shown.includes(each.gloss ?? ''),
    )
    .find((each) => choices.every((text) => each.choices.includes(text)));

  if (kind === 'type') await page.getByLabel('Your answer').fill(question.answer);
  for (const text of question.tiles ?? []) {
    await page
      .getByTestId('tile')
      .and(control(page, text))
      .and(page.locator(':enabled'))
      .first()
      .click();
  }
  if (kind) await press(page, 'Check');
  else await page.getByTestId('choice').nth(choices.indexOf(question.answer)).click();
  await expect(page.getByTestId('verdict')).toContainText('Right.');
  await press(page, 'Next');
}

test('a passed lesson offers and unlocks the next, and stays passed after a reload', async ({
  page,
}) => {
  await openLessons(page);
  await expect(card(page, /^2\. Consonants.*locked/)).toBeDisabled();
  await card(page, /^1\. Vowels/).click();
  await inspect(page, 'lesson-card');
  for (let left = lessonById('vowels').cards.length; left > 0; left--) await press(page, 'Next');
  await inspect(page, 'lesson-words');
  await press(page, 'Next');
  await inspect(page, 'lesson-dialogue');
  await press(page, 'Questions');
  for (let asked = 0; asked < 10; asked++) await answerRightly(page, ['vowels']);
  await expect(page.getByText('Lesson passed!')).toBeVisible();
  await inspect(page, 'lesson-passed');
  await press(page, 'Next: Consonants');
  await expect(page.getByText(/^Lesson 2 · card 1/)).toBeVisible();

  await openLessons(page);
  await expect(card(page, /^1\. Vowels.*completed, Best 100%/)).toBeEnabled();
  await expect(card(page, /^3\. .*locked/)).toBeDisabled();
  await inspect(page, 'lessons');
});

test('a learner who knows nothing is soon placed at the start', async ({ page }) => {
  await page.goto('/#/placement');
  await inspect(page, 'placement-start');
  await press(page, 'Start');
  await inspect(page, 'placement-question');
  const result = control(page, 'Start at unit 1: First words', 'heading');
  while (await result.isHidden()) {
    await press(page, 'I don’t know');
    await press(page, 'Next');
    await expect(result.or(control(page, 'I don’t know'))).toBeVisible();
  }
  await inspect(page, 'placement-result');
});

/**
 * Turns a lesson's cards from inside the page, with no wait for the double-tap shield. Gives the words
 * that run off the side or are broken between lines.
 */
async function wordsThatDoNotFit() {
  const main = [...document.querySelectorAll('[role="main"]')].at(-1);
  const misfits = [];
  for (;;) {
    await new Promise(requestAnimationFrame);
    const texts = document.createTreeWalker(main, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      for (const { 0: word, index } of texts.currentNode.data.matchAll(/\p{L}+/gu)) {
        const range = new Range();
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + word.length);
        const [first, ...rest] = range.getClientRects();
        if (first?.right > innerWidth || rest.some(({ top }) => top > first.top))
          misfits.push(word);
      }
    }
    const next = [...main.querySelectorAll('button')].find((node) => node.textContent === 'Next');
    if (!next) return misfits;
    next.click();
  }
}

test('the last unit’s test opens every lesson, and all their cards fit 320 wide', async ({
  page,
}) => {
  test.slow();
  const last = UNITS.at(-1);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/#/lessons');
  await card(page, new RegExp(`^Unit ${last.number}:`)).click();
  await card(page, new RegExp(`^Unit ${last.number} test`)).click();
  for (let asked = 0; asked < 20; asked++) await answerRightly(page, last.lessonIds);
  await expect(page.getByText('Test passed!')).toBeVisible();

  for (const [at, id] of ALL_IDS.entries()) {
    await page.goto(`/#/lesson/${id}`);
    await expect(page.getByText(`Lesson ${at + 1} · card 1 of`)).toBeVisible();
    expect.soft(await page.evaluate(wordsThatDoNotFit), id).toEqual([]);
    await expect(control(page, 'Questions')).toBeVisible();
  }
});
