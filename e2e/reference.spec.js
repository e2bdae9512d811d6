import { TOPIC_KINDS } from '../src/content/topics/index.js';
import { kindTitle, topicPagesOf } from '../src/learning/topicPages.js';
import { control, expect, openApp, press, test } from './fixtures.js';
import { inspect } from './inspect.js';

const entry = (page, title) =>
  page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
const open = (page, title) => entry(page, title).click();

/** The words in the tables on screen that are broken across two lines. */
function brokenWords() {
  const broken = [];
  for (const table of document.querySelectorAll('[role="table"]')) {
    const texts = document.createTreeWalker(table, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      for (const { 0: word, index } of texts.currentNode.data.matchAll(/\S+/g)) {
        const range = new Range();
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + word.length);
        if (range.getClientRects().length > 1) broken.push(word);
      }
    }
  }
  return broken;
}

test('a page shows its rule and tables, and leads to its drill', async ({ page }) => {
  await openApp(page);
  await open(page, 'Cases');
  await inspect(page, 'topic-list');
  await open(page, 'The place grid');
  await expect(control(page, 'Budapestről', 'cell')).toBeVisible();
  await inspect(page, 'topic');
  await press(page, 'Drill this');
  await press(page, 'Start drill');
  await expect(page.getByTestId('choice')).toHaveCount(4);
});

test('the search finds a page', async ({ page }) => {
  await openApp(page);
  await press(page, 'Look up any word');
  await page.getByLabel('Search the dictionary').fill('comparative');
  await expect(page.getByText('Comparison', { exact: true })).toBeVisible();
  await inspect(page, 'search-pages');
  await open(page, 'Comparison');
  await inspect(page, 'topic-comparison');
});

test('a part of a word leads to its page', async ({ page }) => {
  await openApp(page);
  await page.goto('/#/word/legszebbet');
  await expect(page.getByRole('link', { name: /^leg/ }).first()).toBeVisible();
  await inspect(page, 'word-parts');
  await page.getByRole('list', { name: 'Parts' }).getByRole('link', { name: /^et/ }).click();
  await expect(page).toHaveURL(/rule\/case-accusative/);
});

for (const kind of Object.keys(TOPIC_KINDS)) {
  test(`no table under ${kindTitle(kind)} breaks a word at 320 wide`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(page);
    await open(page, kindTitle(kind));
    const pages = topicPagesOf(kind);
    for (const { title } of pages) await expect(entry(page, title)).toBeVisible();
    for (const { id, title } of pages) {
      await page.goto(`/#/rule/${id}`);
      await expect(page.getByRole('heading', { level: 1, name: title, exact: true })).toBeVisible();
      await expect(page.getByRole('table').first()).toBeAttached();
      expect.soft(await page.evaluate(brokenWords), id).toEqual([]);
    }
  });
}
