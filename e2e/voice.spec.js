import { control, expect, press } from './fixtures.js';
import { inspect } from './inspect.js';
import { openWords } from './ownWords.js';
import { noteSpeech, test } from './realVoice.js';

/** Directions are random, so this answers until English is asked, starting again if it never is. */
async function reachEnglishPrompt(page) {
  for (;;) {
    await openWords(page, /^Interview questions/);
    await press(page, 'Drill');
    for (let asked = 0; asked < 10; asked++) {
      await expect(control(page, 'Next')).toBeDisabled();
      if (await page.getByText('Choose the Hungarian').isVisible()) return;
      await page.getByTestId('choice').first().click();
      await press(page, 'Next');
    }
  }
}

test('check 10: under an English prompt each choice is spoken by a real Hungarian voice', async ({
  page,
}) => {
  await page.addInitScript(noteSpeech);
  await reachEnglishPrompt(page);
  const choices = await page.getByTestId('choice').all();
  expect(choices).toHaveLength(4);
  for (const choice of choices) {
    const text = await choice.textContent();
    await expect(choice).toHaveAttribute('lang', 'hu');
    await press(page, `Audio: ${text}`);
    await expect
      .poll(() => page.evaluate(() => window.said.at(-1)))
      .toEqual({ text, lang: 'hu-HU', voice: 'hu' });
  }
  await expect(control(page, 'Next')).toBeDisabled();
  await inspect(page, 'vocab-question');
  await choices[0].click();
  await inspect(page, 'vocab-answered');
});

test('a heard question is said by a real voice, and written only once it is answered', async ({
  page,
}) => {
  await page.addInitScript(noteSpeech);
  await page.goto('/#/drill-setup/hear-dates');
  await press(page, 'Start drill');
  await expect.poll(() => page.evaluate(() => window.said.length)).toBe(1);
  const [{ text, voice }] = await page.evaluate(() => window.said);
  expect(voice).toBe('hu');
  expect(await page.content()).not.toContain(text);
  await expect(control(page, 'Replay')).toBeFocused();
  await inspect(page, 'listen-asking');
  await page.getByTestId('choice').first().click();
  await expect(page.getByTestId('prompt')).toHaveText(text);
  await inspect(page, 'listen-answered');
});
