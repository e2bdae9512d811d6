import { control, expect, press, test, typeKeys } from './fixtures.js';
import { inspect } from './inspect.js';

const fill = (page, label, text) => control(page, label, 'textbox').fill(text);

async function pick(page, field, search, option) {
  await page.getByRole('button', { name: new RegExp(`^${field}: `) }).click();
  if (search) await fill(page, 'Search in English', search);
  await press(page, option, 'radio');
}

async function inspectAt(page, text, name) {
  await page.getByText(text).first().scrollIntoViewIfNeeded();
  await inspect(page, name);
}

test('a story is typed, survives a reload, becomes a CV, and never leaves the device', async ({
  page,
}) => {
  const sent = [];
  page.on('request', (request) => sent.push(`${request.url()} ${request.postData() ?? ''}`));
  await page.goto('/#/story');
  await expect(page.getByText('Not answered yet').first()).toBeVisible();
  await inspect(page, 'story-contents');

  await page.getByRole('button', { name: /^You Not answered/ }).click();
  await control(page, 'Family name', 'textbox').focus();
  await typeKeys(page, 'Okafor');
  await fill(page, 'Given names', 'Chidi');
  await fill(page, 'Born on, year', '1988');
  await fill(page, 'Born on, month', '2');
  await fill(page, 'Born on, day', '30');
  await expect(page.getByText('February 1988 has 29 days.')).toBeVisible();
  await fill(page, 'Born in', 'Kisbodzás');
  await inspectAt(page, /How do Hungarians say/, 'story-step');
  await fill(page, 'Born on, day', '1');
  await press(page, 'Kisbodzáson', 'radio');
  await expect(page.getByText('Kisbodzáson születtem.', { exact: true })).toBeVisible();
  await inspectAt(page, /február elsején/, 'story-sentences');

  await press(page, 'Edit: Your name');
  await fill(page, 'Your answer, in Hungarian', 'Okafor Chidi vagyokk, <i>üdvözlöm</i>.');
  await expect(page.getByText(/Not known to us: vagyokk/)).toBeVisible();
  await inspect(page, 'story-rewrite');
  await press(page, 'Save');
  await expect(page.getByText('Your name, in your words')).toBeVisible();

  await page.goto('/#/story/ancestor');
  await page.reload();
  await press(page, 'Who: not answered');
  await fill(page, 'Search in English', 'great-grandm');
  await inspect(page, 'story-picker');
  await press(page, "Great-grandmother: father's father's mother", 'radio');
  await fill(page, 'Born in', 'Kosice');
  await pick(page, 'Job', 'dress', 'Dressmaker');
  await expect(page.getByText('A dédanyám varrónő volt.')).toBeVisible();

  await page.goto('/#/cv');
  await expect(
    page.getByText(/^Alulírott Okafor Chidi 1988\. február 1-\u2060jén születtem/),
  ).toBeVisible();
  await inspect(page, 'cv');
  await press(page, 'All', 'radio');
  await expect(page.getByText(/^A________ O_____ C____/)).toBeVisible();

  await press(page, 'With questions and answers', 'radio');
  await press(page, 'Print');
  const printed = page.frameLocator('iframe').locator('body');
  await expect(printed).toContainText('Okafor Chidi vagyokk, <i>üdvözlöm</i>.');
  await expect(printed).toContainText('Magyar felmenőm az apai dédanyám, aki Kassán született.');
  expect(sent.filter((request) => /Okafor|Chidi|Kisbodz|Kosice/i.test(request))).toEqual([]);
});
