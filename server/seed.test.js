import { CODE, hungarianOf, newProposal, SECTIONS } from '../test/proposals.js';
import { ENGINES } from '../test/scratchDatabase.js';
import { failsWith, testDatabase, testServer } from '../test/testServer.js';

const [food, state] = SECTIONS;
const [apple, bread] = food.words;
const milk = { id: '00000000-0000-4000-8000-000000000009', hu: 'tej', en: 'milk' };

describe.each(ENGINES)('a later release on %s', (engine) => {
  let database;
  let pear;

  beforeEach(async () => {
    database = await testDatabase(engine);
    const { api, stop } = await testServer(database);
    await api.approve(CODE, (await api.submit(newProposal())).id);
    pear = (await api.sectionsSince(1)).sections[0].words.at(-1);
    await stop();
  });

  async function changesAfter(sections) {
    const { api } = await testServer(database, { sections });
    return api.sectionsSince(2);
  }

  test('changes nothing when its sections are the same', async () => {
    expect(await changesAfter(SECTIONS)).toEqual({ version: 2, sections: [] });
  });

  test('corrects, adds and removes bundled words, and keeps approved ones', async () => {
    const loaf = { id: bread.id, hu: 'kenyér', en: 'bread; loaf' };
    expect(await changesAfter([{ ...food, title: 'Meals', words: [milk, loaf] }, state])).toEqual({
      version: 3,
      sections: [{ id: 'food', title: 'Meals', version: 3, words: [milk, loaf, pear] }],
    });
  });

  test('may move a word to a new section', async () => {
    const bakery = { id: 'bakery', title: 'Bakery', words: [bread] };
    const { sections } = await changesAfter([{ ...food, words: [apple] }, state, bakery]);
    expect(sections.map(hungarianOf)).toEqual([['alma', 'körte'], ['kenyér']]);
  });

  test('may bundle and correct an approved word under its id', async () => {
    const corrected = { ...pear, en: 'pear; light bulb' };
    const { sections } = await changesAfter([{ ...food, words: [corrected] }, state]);
    expect(sections[0].words).toEqual([corrected]);
  });

  test('that bundles an approved word puts it beyond the curator’s reach, and says so', async () => {
    const { api } = await testServer(database, { sections: [{ ...food, words: [pear] }] });
    const [proposal] = (await api.list(CODE, { status: 'approved' })).proposals;
    expect((await api.approvals(CODE)).proposals).toEqual([]);
    await failsWith(api.reopen(CODE, proposal.id), 409, 'comes with the app');
    await failsWith(api.correct(CODE, proposal.id, { ...proposal, en: 'bulb' }), 409, 'comes with');
  });

  test('that bundles an approved word anew leaves it the id that flashcards know', async () => {
    const { sections } = await changesAfter([
      { ...food, words: [{ ...pear, id: milk.id }] },
      state,
    ]);
    expect(sections[0].words).toEqual([pear]);
  });

  test('that drops a section leaves its approved words', async () => {
    const { sections } = await changesAfter([]);
    expect(sections.map(hungarianOf)).toEqual([['körte'], []]);
  });
});
