import { spawnSync } from 'node:child_process';
import { chromium } from '@playwright/test';
import { CODE, newProposal } from '../test/proposals.js';
import { launchOptions } from './chromium.js';
import { expect, openApp, openTab, press, test, watchForFaults } from './fixtures.js';
import { inspect } from './inspect.js';
import { fill, openWords } from './ownWords.js';

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

/** From a word list, up to the dialog's last tap. */
async function offerNewWord(page, { hu, en }) {
  await press(page, 'Add a word');
  await fill(page, 'Hungarian', hu);
  await fill(page, 'English', en);
  await press(page, 'Propose to section');
  await press(page.getByRole('dialog'), /^Section:/);
  await press(page, 'Food and drink', 'radio');
}

async function enterCode(page, code) {
  await page.getByLabel('Curator code').fill(code);
  await press(page, 'Unlock');
}

async function searchFood(page, text) {
  await openWords(page, /^Food and drink/);
  await page.getByLabel('Search this list').fill(text);
}

test('check 11: a word proposed offline is queued, sent and approved, and its changes reach a second profile', async ({
  page,
  context,
  browser,
  baseURL,
  request,
}) => {
  const word = { hu: 'szilvásgombóc', en: 'plum dumplin' };
  await openWords(page, /^My words/);
  await expect(shown(page, 'Add your first word')).toBeVisible();
  await context.setOffline(true);
  await offerNewWord(page, word);
  await inspect(page, 'propose');
  await press(page, 'Propose');
  await shown(page, 'Queued').scrollIntoViewIfNeeded();
  await inspect(page, 'proposal-queued');

  await context.setOffline(false);
  await expect(shown(page, 'Pending')).toBeVisible();

  await request.post('/api/proposals', { data: newProposal({ ...word, hu: 'Szilvásgombóc' }) });
  await openApp(page);
  await openTab(page, 'Settings');
  await enterCode(page, 'wrong');
  await expect(page.getByRole('alert')).toHaveText('Not authorised');
  await inspect(page, 'curator-refused');
  await enterCode(page, CODE);
  await press(page, /^Moderation/);
  await press(page, 'Approve szilvásgombóc');
  await expect(shown(page, 'Already in this section')).toBeVisible();
  await inspect(page, 'moderation');

  await press(page, 'Approved', 'tab');
  await press(page, 'Correct szilvásgombóc');
  await fill(page, 'English', 'plum dumpling');
  await inspect(page, 'moderation-correct');
  await press(page, 'Save');
  await expect(shown(page, 'plum dumpling')).toBeVisible();
  await inspect(page, 'moderation-approved');

  const secondProfile = await browser.newContext();
  const faults = watchForFaults(secondProfile, baseURL);
  const learner = await secondProfile.newPage();
  await searchFood(learner, 'gomboc');
  await expect(shown(learner, 'plum dumpling')).toBeVisible();
  await press(page, 'Take back szilvásgombóc');
  await expect(shown(page, 'No approved word found')).toBeVisible();
  await searchFood(learner, 'gomboc');
  await expect(shown(learner, 'No word matches')).toBeVisible();
  await secondProfile.close();
  expect(faults).toEqual([]);
});

test('a proposal shown as Queued survives a killed browser, and can be edited', async ({
  baseURL,
  viewport,
}, testInfo) => {
  async function launchOffline() {
    const options = { ...launchOptions, baseURL, viewport, serviceWorkers: 'block' };
    const profile = await chromium.launchPersistentContext(testInfo.outputPath('profile'), options);
    await profile.route('**/api/**', (route) => route.abort());
    return profile;
  }

  const killed = await launchOffline();
  const session = await killed.browser().newBrowserCDPSession();
  await openWords(killed.pages()[0], /^My words/);
  await offerNewWord(killed.pages()[0], { hu: 'megszentségteleníthetetlen', en: 'undesecratable' });
  await press(killed.pages()[0], 'Propose');
  await expect(shown(killed.pages()[0], 'Queued')).toBeVisible();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const closed = killed.waitForEvent('close');
  // One command, so that the storage service has no time to tidy up after the browser.
  spawnSync('kill', ['-KILL', ...processInfo.map(({ id }) => String(id))]);
  await closed;

  const profile = await launchOffline();
  const [page] = profile.pages();
  await openWords(page, /^My proposals/);
  await expect(shown(page, 'Queued')).toBeVisible();
  await press(page, 'Check now');
  await expect(page.getByRole('alert')).toContainText('Could not check');
  await inspect(page, 'proposals');

  await profile.unrouteAll();
  await press(page, 'Edit');
  await fill(page, 'English', 'that cannot be desecrated');
  await press(page, 'Propose');
  await expect(shown(page, 'Pending')).toBeVisible();
  await profile.close();
});
