import { CODE, hungarianOf, newProposal, SECTIONS } from '../../test/proposals.js';
import { createMemoryServer } from './memoryServer.js';
import { NO_DOWNLOAD, overlaySections, updateDownload } from './sectionUpdates.js';

const [food, state] = SECTIONS;
const [apple, bread] = food.words;
const loaf = { ...bread, en: 'bread; loaf' };

const update = (api, download) => updateDownload(api, download, () => SECTIONS);
const serverWith = (sections) => createMemoryServer({ sections, curatorCode: CODE });
const approve = async (api, fields) =>
  api.approve(CODE, (await api.submit(newProposal(fields))).id);

async function downloadWithPear() {
  const api = serverWith(SECTIONS);
  await approve(api);
  return { api, download: await update(api, NO_DOWNLOAD) };
}

test('before any download, and after one with no news, the sections are the bundled ones', async () => {
  expect(overlaySections(SECTIONS, NO_DOWNLOAD)).toBe(SECTIONS);
  const download = await update(serverWith(SECTIONS), NO_DOWNLOAD);
  expect(overlaySections(SECTIONS, download)).toEqual(SECTIONS);
});

test('an approved word joins its section, which keeps its group and parts of speech', async () => {
  const { download } = await downloadWithPear();
  const pear = { id: expect.any(String), hu: 'körte', en: 'pear', partOfSpeech: null };
  expect(overlaySections(SECTIONS, download)).toEqual([
    { ...food, version: 2, words: [apple, bread, pear] },
    state,
  ]);
});

test('an update keeps what earlier ones brought to other sections', async () => {
  const { api, download } = await downloadWithPear();
  expect(await update(api, download)).toBe(download);
  await approve(api, { sectionId: 'state', hu: 'zászló', en: 'flag' });
  const later = await update(api, download);
  expect(overlaySections(SECTIONS, later).map(hungarianOf)).toEqual([
    ['alma', 'kenyér', 'körte'],
    ['törvény', 'zászló'],
  ]);
});

test('a newer server corrects words and adds sections, but takes nothing away', async () => {
  const sport = { id: 'sport', title: 'Sport', words: [{ id: 'w', hu: 'labda', en: 'ball' }] };
  const api = serverWith([{ ...food, words: [loaf] }, sport, { ...sport, id: 'old', words: [] }]);
  expect(overlaySections(SECTIONS, await update(api, NO_DOWNLOAD))).toMatchObject([
    { ...food, words: [apple, loaf] },
    state,
    { ...sport, group: 'everyday' },
  ]);
});

test('an old download hides nothing that a later app corrects, adds or removes', async () => {
  const { download } = await downloadWithPear();
  const milk = { id: 'milk', hu: 'tej', en: 'milk' };
  const [section] = overlaySections([{ ...food, words: [loaf, milk] }], download);
  expect(section.words).toMatchObject([loaf, milk, { hu: 'körte' }]);
});

test('an approved word that a later app bundles anew shows once, under its first id', async () => {
  const { download } = await downloadWithPear();
  const [pear] = download.sections[0].words;
  const [section] = overlaySections([{ ...food, words: [{ ...pear, id: 'new' }] }], download);
  expect(section.words).toMatchObject([pear]);
});

test('a server whose database was replaced is downloaded afresh', async () => {
  const { download } = await downloadWithPear();
  const fresh = await update(serverWith(SECTIONS), download);
  expect(fresh.version).toBe(1);
  expect(overlaySections(SECTIONS, fresh)).toEqual(SECTIONS);
});
