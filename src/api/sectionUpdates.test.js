import { approveNew, CODE, hungarianOf, SECTIONS, times } from '../../test/proposals.js';
import { storeOn } from '../../test/sqlite.js';
import { SERVERS } from '../../test/testServer.js';
import { ensureCards, rateCard } from '../storage/flashcards.js';
import { getRecord } from '../storage/records.js';
import { readWords } from '../storage/words.js';
import { createMemoryServer } from './memoryServer.js';
import { downloadSections, readSections } from './sectionUpdates.js';

const [food, state] = SECTIONS;
const [apple, bread] = food.words;
const loaf = { ...bread, en: 'bread; loaf' };
const PLUM = { hu: 'szilva', en: 'plum' };

const serverWith = (sections) => createMemoryServer({ sections, curatorCode: CODE });

let store;
beforeEach(() => {
  store = storeOn();
});

const stored = (bundled = SECTIONS) => store.read(readSections, bundled);
const cardOf = ({ id }) => store.read(getRecord, 'flashcard', id);
const ownWords = () => store.read(readWords, { sectionId: null, search: '', limit: 10 });

async function download(api) {
  await downloadSections(api, store, SECTIONS);
  return stored();
}

async function downloadPear(api) {
  const proposal = await approveNew(api);
  return { proposal, pear: (await download(api))[0].words.at(-1) };
}

async function study(word) {
  await store.write(ensureCards, [word.id]);
  await store.write(rateCard, await cardOf(word), 'easy');
  return cardOf(word);
}

describe.each(SERVERS)('with %s', (_, connect) => {
  let api;
  beforeEach(async () => {
    api = await connect();
  });

  test('an approved word joins its section, and later updates keep it', async () => {
    const { pear } = await downloadPear(api);
    expect(pear).toEqual({ id: expect.any(String), hu: 'körte', en: 'pear', partOfSpeech: null });
    await approveNew(api, { sectionId: 'state', hu: 'zászló', en: 'flag' });
    expect(await download(api)).toMatchObject([
      { ...food, version: 2, words: [apple, bread, pear] },
      { words: [{ hu: 'törvény' }, { hu: 'zászló' }] },
    ]);
  });

  test('a corrected and moved word arrives under its id, and stays a curated one', async () => {
    const { proposal, pear } = await downloadPear(api);
    await study(pear);
    await api.correct(CODE, proposal.id, { sectionId: 'state', ...PLUM });
    const sections = await download(api);
    expect(sections.map(({ words }) => words.at(-1))).toEqual([bread, { ...pear, ...PLUM }]);
    expect(await ownWords()).toEqual([]);
  });

  test('a word that is taken back leaves a device that does not study it', async () => {
    const { proposal } = await downloadPear(api);
    await api.reopen(CODE, proposal.id);
    expect(hungarianOf((await download(api))[0])).toEqual(['alma', 'kenyér']);
    expect(await ownWords()).toEqual([]);
  });

  test.each([0, 1, 2])(
    'after a restore and %d approvals, the device is in step and keeps what it studies',
    async (count) => {
      const restore = await api.backUp();
      await approveNew(api, { sectionId: 'state', hu: 'zászló', en: 'flag' });
      const { pear } = await downloadPear(api);
      const card = await study(pear);
      await restore();
      for (const en of times(count, (index) => `plum ${index}`))
        await approveNew(api, { ...PLUM, en });

      const { sections } = await api.sectionsSince(0);
      expect(await download(api)).toMatchObject(sections);
      expect(await ownWords()).toMatchObject([
        {
          id: pear.id,
          hu: 'körte',
          sectionId: null,
          notes: expect.stringContaining('out of “Food”'),
        },
      ]);
      expect(await cardOf(pear)).toEqual(card);
    },
  );
});

test('with no news the sections are the bundled ones, and a check is one call', async () => {
  const api = serverWith(SECTIONS);
  expect(await stored()).toBe(SECTIONS);
  expect(await download(api)).toEqual(SECTIONS);
  await download(api);
  expect(api.calls).toEqual(['catalogue', 'sectionsSince', 'catalogue']);
});

test('a studied word that an empty server approves anew stands in for its twin', async () => {
  const { pear } = await downloadPear(serverWith(SECTIONS));
  await study(pear);
  await downloadPear(serverWith(SECTIONS));
  expect(await ownWords()).toMatchObject([{ id: pear.id, sectionId: 'food', notes: '' }]);
});

test('a newer server corrects words and adds sections, but takes no bundled word away', async () => {
  const sport = { id: 'sport', title: 'Sport', words: [{ id: 'w', hu: 'labda', en: 'ball' }] };
  const api = serverWith([{ ...food, words: [loaf] }, sport, { ...sport, id: 'old', words: [] }]);
  expect(await download(api)).toMatchObject([
    { ...food, words: [apple, loaf] },
    state,
    { ...sport, group: 'everyday' },
  ]);
  expect(await download(serverWith(SECTIONS))).toEqual(SECTIONS);
});

test('an old download hides nothing that a later app corrects, adds or removes', async () => {
  await downloadPear(serverWith(SECTIONS));
  const milk = { id: 'milk', hu: 'tej', en: 'milk' };
  const [section] = await stored([{ ...food, words: [loaf, milk] }]);
  expect(section.words).toMatchObject([loaf, milk, { hu: 'körte' }]);
});

test('an approved word that a later app bundles anew shows once, under its first id', async () => {
  const { pear } = await downloadPear(serverWith(SECTIONS));
  const [section] = await stored([{ ...food, words: [{ ...pear, id: 'new' }] }]);
  expect(section.words).toMatchObject([pear]);
});

test('a download of 60,000 words is kept whole', async () => {
  const words = times(60_000, (index) => ({ id: `w${index}`, hu: `szó ${index}`, en: 'word' }));
  const [section] = await download(serverWith([{ ...food, words }]));
  expect([section.words.length, section.words.at(-1).hu]).toEqual([60_002, 'szó 59999']);
});
