import { control, expect, press, test } from './fixtures.js';
import { inspect } from './inspect.js';
import { noteSpeech, test as testWithVoice } from './realVoice.js';

const FACTS = {
  'Family name': 'Okafor',
  'Given names': 'Chidi',
  'Born on, year': '1988',
  'Born in': 'Kassa',
};
const MARKS = { 2: 'Did not understand', 3: 'Could not say it' };

/** From an empty story to the Interview page again. It gives all that the browser sends from the start. */
async function tellStory(page) {
  const sent = [];
  page
    .context()
    .on('request', (request) => sent.push(`${request.url()} ${request.postData() ?? ''}`));
  await page.goto('/#/interview');
  await press(page, /^My story/);
  await press(page, /^You Not answered/);
  for (const [label, text] of Object.entries(FACTS))
    await control(page, label, 'textbox').fill(text);
  await expect(page.getByText('Kassán születtem.').first()).toBeVisible();
  await page.goto('/#/interview');
  return sent;
}

async function sitMockInterview(page, onQuestion) {
  await press(page, 'Mock interview');
  for (let number = 1; number <= 20; number++) {
    await expect(page.getByText(`${number} of 20`, { exact: true })).toBeVisible();
    await onQuestion(number);
    await press(page, MARKS[number] ?? 'Understood and said it');
  }
  await expect(page.getByText('18 of 20 right')).toBeVisible();
  await expect(page.getByText('1-day streak')).toBeVisible();
  await expect(page.getByText('What to work on')).toBeVisible();
}

/** Runs in the page. */
function notePlayer() {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function noted() {
    return play.call((window.played = this));
  };
}

function expectNoStoryIn(sent) {
  expect(sent.length).toBeGreaterThan(0);
  expect(sent.filter((request) => /Okafor|Chidi|Kassa|Kass%C3|\b1988\b/i.test(request))).toEqual(
    [],
  );
}

testWithVoice('a mock interview is sat by ear, with a recording', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  await page.addInitScript(noteSpeech);
  await page.addInitScript(notePlayer);
  const said = () => page.evaluate(() => window.said.map(({ text }) => text));
  const sent = await tellStory(page);
  await sitMockInterview(page, async (number) => {
    await expect.poll(said).toHaveLength(number);
    expect(await page.content()).not.toContain((await said()).at(-1));
    if (number === 4) {
      await inspect(page, 'rehearsal-heard');
      await press(page, 'Record');
      await expect(control(page, 'Stop')).toBeVisible();
      await page.waitForTimeout(300);
      await press(page, 'Stop');
      await press(page, 'Play mine');
      await expect.poll(() => page.evaluate(() => window.played?.currentTime)).toBeGreaterThan(0);
    }
    await press(page, 'Show my answer');
    if (number === 4) await inspect(page, 'rehearsal-revealed');
  });
  await inspect(page, 'rehearsal-end');
  expectNoStoryIn(sent);
});

test('with no voice the mock interview is read, and the screen says why', async ({ page }) => {
  const sent = await tellStory(page);
  await sitMockInterview(page, async (number) => {
    await expect(page.getByTestId('asked')).toBeVisible();
    await expect(page.getByText(/no Hungarian voice, so the questions are written/)).toBeVisible();
    if (number === 1) await inspect(page, 'rehearsal-read');
    await press(page, 'Show my answer');
  });
  await press(page, 'Skip');
  await page.goto('/#/interview');
  await expect(page.getByRole('img', { name: /^Answers ready: 18\// })).toBeVisible();
  await inspect(page, 'interview');
  expectNoStoryIn(sent);
});

test('a topic is read and then understood, and one page says what to expect', async ({ page }) => {
  await page.goto('/#/interview/roots');
  await press(page, /^Ki volt magyar/);
  await inspect(page, 'interview-topic');
  await press(page, 'Understanding');
  await page.getByTestId('choice').first().click();
  await inspect(page, 'interview-understanding');
  await page.goto('/#/what-to-expect');
  await page.reload();
  await expect(page.getByText(/^There is no official list/)).toBeVisible();
  await inspect(page, 'what-to-expect');
});
