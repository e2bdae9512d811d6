import { CODE, newProposal } from '../test/proposals.js';
import { control, expect, openApp, openTab, press, test, watchForFaults } from './fixtures.js';
import { inspect } from './inspect.js';

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

async function openWords(page, card) {
  await openApp(page);
  await openTab(page, 'Words');
  await press(page, card);
}

async function addWordAndChooseSection(page, { hu, en }, section) {
  await press(page, 'Add a word');
  await control(page, 'Hungarian', 'textbox').fill(hu);
  await control(page, 'English', 'textbox').fill(en);
  await press(page, 'Save');
  await press(page, `Edit ${hu}`);
  await press(page, 'Propose to section');
  await press(page.getByRole('dialog'), /^Section:/);
  await press(page, section, 'radio');
}

async function enterCode(page, code) {
  await page.getByLabel('Curator code').fill(code);
  await press(page, 'Unlock');
}

test('check 11: a word proposed offline is queued, sent, approved, and reaches a second profile', async ({
  page,
  context,
  browser,
  baseURL,
}) => {
  await openWords(page, /^My words/);
  await expect(shown(page, 'Add your first word')).toBeVisible();
  await context.setOffline(true);
  await addWordAndChooseSection(
    page,
    { hu: 'szilvásgombóc', en: 'plum dumpling' },
    'Food and drink',
  );
  await inspect(page, 'propose');
  await press(page, 'Propose');
  await expect(shown(page, 'Queued')).toBeVisible();
  await shown(page, 'Queued').scrollIntoViewIfNeeded();
  await inspect(page, 'proposal-queued');

  await context.setOffline(false);
  await expect(shown(page, 'Pending')).toBeVisible();

  await openApp(page);
  await openTab(page, 'Settings');
  await enterCode(page, 'wrong');
  await expect(page.getByRole('alert')).toHaveText('Not authorised');
  await inspect(page, 'curator-refused');
  await enterCode(page, CODE);
  await press(page, /^Moderation/);
  await expect(control(page, 'Approve szilvásgombóc')).toBeVisible();
  await inspect(page, 'moderation');
  await press(page, 'Approve szilvásgombóc');
  await expect(control(page, 'Approve szilvásgombóc')).toBeHidden();

  await openWords(page, /^My proposals/);
  await expect(shown(page, 'Approved')).toBeVisible();
  await inspect(page, 'proposals');

  const secondProfile = await browser.newContext();
  const faults = watchForFaults(secondProfile, baseURL);
  const learner = await secondProfile.newPage();
  await openWords(learner, /^Food and drink/);
  await learner.getByLabel('Search this list').fill('gomboc');
  await expect(shown(learner, 'szilvásgombóc')).toBeVisible();
  await secondProfile.close();
  expect(faults).toEqual([]);
});

test('a refused proposal shows why, and can be edited', async ({ page, request }) => {
  const word = { hu: 'megszentségteleníthetetlen', en: 'impossible to desecrate' };
  await openWords(page, /^My words/);
  await addWordAndChooseSection(page, word, 'Food and drink');
  const data = newProposal(word);
  await request.post('/api/proposals', { data });
  const headers = { Authorization: `Bearer ${CODE}` };
  await request.post(`/api/proposals/${data.id}/approve`, { headers });
  await press(page, 'Propose');
  await expect(page.getByText('refused it: Already in this section')).toBeVisible();

  await openWords(page, /^My proposals/);
  await inspect(page, 'proposal-refused');
  await press(page, 'Edit');
  await control(page, 'English', 'textbox').fill('that cannot be desecrated');
  await inspect(page, 'proposal-edit');
  await press(page, 'Propose');
  await expect(shown(page, 'Pending')).toBeVisible();
});
