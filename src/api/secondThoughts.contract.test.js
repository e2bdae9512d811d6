import { randomUUID } from 'node:crypto';
import {
  approveNew,
  CODE,
  CONTRIBUTOR,
  hungarianOf,
  newProposal,
  times,
} from '../../test/proposals.js';
import { failsWith, SERVERS } from '../../test/testServer.js';

const PEAR = { sectionId: 'food', hu: 'körte', en: 'pear' };

describe.each(SERVERS)('%s', (_, connect) => {
  let api;
  beforeEach(async () => {
    api = await connect();
  });

  const outcomes = async () => (await api.outcomes({ contributorId: CONTRIBUTOR })).proposals;
  const food = async () => (await api.sectionsSince(0)).sections[0];
  const approvals = async (query) =>
    (await api.approvals(CODE, query)).proposals.map(({ en }) => en);

  test('a contributor learns all their outcomes at once, and nobody else’s', async () => {
    await approveNew(api);
    await api.submit(newProposal({ en: 'bulb' }));
    await api.submit(newProposal({ en: 'other', contributorId: randomUUID() }));
    expect(await outcomes()).toMatchObject([
      { en: 'pear', status: 'approved' },
      { en: 'bulb', status: 'pending' },
    ]);
    await failsWith(api.outcomes({}), 400, 'contributorId');
  });

  test('only its contributor withdraws a proposal, and only before it is decided', async () => {
    const proposal = newProposal({ en: 'bulb' });
    await api.submit(proposal);
    await failsWith(api.withdraw({ ...proposal, contributorId: randomUUID() }), 409, 'another');
    await api.withdraw(proposal);
    expect(await outcomes()).toEqual([]);
    await failsWith(api.withdraw(proposal), 404, 'no proposal');
    await failsWith(api.withdraw(await approveNew(api)), 409, 'already approved');
  });

  test('a pending proposal is approved as corrected, and its contributor sees how', async () => {
    const proposal = newProposal({ sectionId: 'state', hu: 'korte' });
    await api.submit(proposal);
    await api.correct(CODE, proposal.id, { ...PEAR, hu: ' körte ' });
    expect(await api.submit(proposal)).toMatchObject({ ...PEAR, status: 'pending' });
    expect((await api.sectionsSince(1)).sections).toEqual([]);
    await api.approve(CODE, proposal.id);
    expect(hungarianOf(await food())).toEqual(['alma', 'kenyér', 'körte']);
  });

  test('a corrected word keeps its id and place, and a repeat changes nothing', async () => {
    const { id } = await approveNew(api, { hu: 'Körte' });
    await approveNew(api, { hu: 'szilva', en: 'plum' });
    const { words } = await food();
    await api.correct(CODE, id, PEAR);
    await api.correct(CODE, id, PEAR);
    expect(await api.sectionsSince(3)).toMatchObject({
      version: 4,
      sections: [{ words: words.with(2, { ...words[2], hu: 'körte' }) }],
    });
  });

  test('a word that is moved changes both sections', async () => {
    const { id } = await approveNew(api, { sectionId: 'state' });
    await api.correct(CODE, id, PEAR);
    expect((await api.sectionsSince(2)).sections.map(hungarianOf)).toEqual([
      ['alma', 'kenyér', 'körte'],
      ['törvény'],
    ]);
  });

  test('a bad correction is refused with its cause', async () => {
    const { id } = await approveNew(api);
    const correct = (fields) => api.correct(CODE, id, { ...PEAR, ...fields });
    await failsWith(correct({ hu: 'Alma', en: 'apple' }), 409, 'Already in this section');
    await failsWith(correct({ en: '' }), 400, 'Enter the English');
    await failsWith(correct({ sectionId: 'sport' }), 400, 'names no section');
    await failsWith(api.correct(CODE, randomUUID(), PEAR), 404, 'no proposal');
    const rejected = await api.reject(CODE, (await api.submit(newProposal({ en: 'bulb' }))).id);
    await failsWith(api.correct(CODE, rejected.id, PEAR), 409, 'already rejected');
    expect((await food()).version).toBe(2);
  });

  test('only the curator corrects, takes back or lists approvals', async () => {
    const { id } = await approveNew(api);
    await failsWith(api.correct('wrong', id, { ...PEAR, en: 'bulb' }), 401, 'Not authorised');
    await failsWith(api.reopen('wrong', id), 401, 'Not authorised');
    await failsWith(api.approvals('wrong'), 401, 'Not authorised');
    expect((await food()).version).toBe(2);
  });

  test('an approval taken back removes the word, once, and it can be decided anew', async () => {
    const { id } = await approveNew(api);
    const answers = await Promise.all(times(5, () => api.reopen(CODE, id)));
    expect(answers).toMatchObject(times(5, () => ({ id, status: 'pending' })));
    const { version, sections } = await api.sectionsSince(2);
    expect([version, sections.map(hungarianOf)]).toEqual([3, [['alma', 'kenyér']]]);

    await api.reject(CODE, id);
    await api.reopen(CODE, id);
    await api.approve(CODE, id);
    expect(hungarianOf(await food())).toEqual(['alma', 'kenyér', 'körte']);
  });

  test('two proposals of one word are corrected and taken back together', async () => {
    const twins = [await api.submit(newProposal()), await api.submit(newProposal({ en: 'Pear' }))];
    for (const { id } of twins) await api.approve(CODE, id);
    await api.correct(CODE, twins[1].id, { ...PEAR, en: 'bulb' });
    await api.reopen(CODE, twins[0].id);
    expect(await outcomes()).toMatchObject(times(2, () => ({ en: 'bulb', status: 'pending' })));
  });

  test('approvals come newest first, and a search takes its text literally', async () => {
    for (const en of ['Őszi pear', '100% pear', 'a_b!']) await approveNew(api, { en });
    const { next } = await api.approvals(CODE, { limit: 2 });
    expect(await approvals({ limit: 2 })).toEqual(['a_b!', '100% pear']);
    expect(await approvals({ after: next })).toEqual(['Őszi pear']);
    expect(await approvals({ search: ' őSZI ' })).toEqual(['Őszi pear']);
    expect(await approvals({ search: '%' })).toEqual(['100% pear']);
    expect(await approvals({ search: '_b!' })).toEqual(['a_b!']);
    await failsWith(api.approvals(CODE, { search: '\u0000' }), 400, 'search');
  });

  test('a restored server repeats a version, but never a stamp', async () => {
    const seeded = await api.catalogue();
    const restore = await api.backUp();
    await approveNew(api);
    const [before, untouched] = (await api.catalogue()).sections;
    expect(untouched).toEqual(seeded.sections[1]);

    await restore();
    await approveNew(api, { hu: 'szilva', en: 'plum' });
    const [after] = (await api.catalogue()).sections;
    expect(after.version).toBe(before.version);
    expect(after.stamp).not.toBe(before.stamp);
    expect(hungarianOf(await food())).toEqual(['alma', 'kenyér', 'szilva']);
  });
});
