import { randomUUID } from 'node:crypto';
import { CODE, hungarianOf, newProposal, SECTIONS, times } from '../../test/proposals.js';
import { failsWith, SERVERS } from '../../test/testServer.js';

describe.each(SERVERS)('%s', (_, connect) => {
  let api;
  beforeEach(async () => {
    api = await connect();
  });

  const queued = async (status) => (await api.list(CODE, { status })).proposals.map(({ id }) => id);

  test('a proposal is stored tidied and pending, and only the curator sees its contributor', async () => {
    const proposal = newProposal({ hu: ' ko\u0308rte ', en: `"100%" <b>pear</b>'); 🍐` });
    const { contributorId, ...shown } = proposal;
    const stored = await api.submit(proposal);
    expect(stored).toEqual({
      ...shown,
      hu: 'körte',
      status: 'pending',
      createdAt: new Date(stored.createdAt).toISOString(),
    });
    expect(await api.list(CODE)).toEqual({ proposals: [{ ...stored, contributorId }], next: null });
  });

  test('posting again stores nothing new and tells the outcome', async () => {
    const [first, second] = [newProposal(), newProposal({ hu: 'szilva', en: 'plum' })];
    const stored = await api.submit(first);
    expect(await api.submit({ ...first, id: first.id.toUpperCase(), en: 'other' })).toEqual(stored);
    await api.submit(second);
    expect(await queued()).toEqual([first.id, second.id]);

    await api.approve(CODE, first.id);
    await api.reject(CODE, second.id);
    expect(await api.submit(first)).toEqual({ ...stored, status: 'approved' });
    expect((await api.submit(second)).status).toBe('rejected');
    expect(await queued('pending')).toEqual([]);
    expect(await queued('approved')).toEqual([first.id]);
    expect(await queued('rejected')).toEqual([second.id]);
  });

  test('another contributor cannot take over an id', async () => {
    const { id } = await api.submit(newProposal());
    await failsWith(api.submit(newProposal({ id, contributorId: randomUUID() })), 409, 'another');
  });

  test('a bad proposal is refused with its cause', async () => {
    for (const [fields, cause] of [
      [{ id: '7' }, 'id must be a UUID'],
      [{ contributorId: undefined }, 'contributorId must be a UUID'],
      [{ sectionId: ['food'] }, 'sectionId must be'],
      [{ sectionId: 'fo\u0000od' }, 'sectionId must be'],
      [{ sectionId: 'sport' }, '"sport" names no section'],
      [{ hu: '  ' }, 'Enter the Hungarian'],
      [{ hu: '\u3164' }, 'Enter the Hungarian'],
      [{ en: 7 }, 'Enter the English'],
      [{ hu: 'ő'.repeat(81) }, 'at most 80 characters'],
      [{ en: 'pe\u0000ar' }, 'control characters'],
    ]) {
      await failsWith(api.submit(newProposal(fields)), 400, cause);
    }
    expect(await queued()).toEqual([]);
  });

  test('a duplicate ignores letter case and invisible marks, but not accents or the section', async () => {
    const apple = { hu: 'ALMA', en: 'Apple' };
    await failsWith(api.submit(newProposal(apple)), 409, 'Already in this section');
    for (const hu of ['al\u200dma', 'alma\u2060', '\u200ealma']) {
      await failsWith(api.submit(newProposal({ ...apple, hu })), 409, 'Already in this section');
    }
    await api.submit(newProposal({ ...apple, sectionId: 'state' }));
    await api.submit(newProposal({ ...apple, hu: 'álma' }));
    expect(await queued()).toHaveLength(2);
  });

  test('a wrong or missing code is not authorised and changes nothing', async () => {
    const { id } = await api.submit(newProposal());
    for (const code of ['wrong', `${CODE}x`, '', null, 'jelszó ő']) {
      for (const call of ['approve', 'reject']) {
        await failsWith(api[call](code, id), 401, 'Not authorised');
      }
    }
    await failsWith(api.list('wrong'), 401, 'Not authorised');
    expect(await queued()).toEqual([id]);
  });

  test('the queue is paged oldest first, and deciding between pages skips nothing', async () => {
    const proposals = times(4, (index) => newProposal({ en: `pear ${index}` }));
    for (const proposal of proposals) await api.submit(proposal);
    const first = await api.list(CODE, { limit: 2 });
    await api.reject(CODE, proposals[1].id);
    const second = await api.list(CODE, { limit: 2, after: first.next });
    expect([...first.proposals, ...second.proposals]).toMatchObject(proposals);
    expect(second.next).toBeNull();
  });

  test('a bad query or id is refused with its cause', async () => {
    await failsWith(api.list(CODE, { status: 'lost' }), 400, 'status');
    await failsWith(api.list(CODE, { limit: 201 }), 400, 'limit');
    await failsWith(api.list(CODE, { after: 'x' }), 400, 'after');
    for (const since of [-1, 1.5, 'x', 2 ** 31]) {
      await failsWith(api.sectionsSince(since), 400, 'since');
    }
    await failsWith(api.approve(CODE, 'x'), 400, 'id must be a UUID');
    await failsWith(api.reject(CODE, randomUUID()), 404, 'no proposal');
  });

  test('sections start as the bundled ones', async () => {
    const sections = SECTIONS.map(({ id, title, words }) => ({
      id,
      title,
      version: 1,
      words: words.map(({ partOfSpeech, ...word }) => word),
    }));
    expect(await api.sectionsSince(0)).toEqual({ version: 1, sections });
    expect(await api.sectionsSince(1)).toEqual({ version: 1, sections: [] });
  });

  test('approval raises the one revision, and only the changed section is sent, whole', async () => {
    const pear = await api.submit(newProposal());
    const flag = await api.submit(newProposal({ sectionId: 'state', hu: 'zászló', en: 'flag' }));
    await api.approve(CODE, pear.id);
    await api.approve(CODE, flag.id);
    const { version, sections } = await api.sectionsSince(2);
    expect(version).toBe(3);
    expect(sections).toMatchObject([{ id: 'state', version: 3 }]);
    expect(hungarianOf(sections[0])).toEqual(['törvény', 'zászló']);
  });

  test('a repeated decision is harmless, and the opposite one is a conflict', async () => {
    const kept = await api.submit(newProposal());
    const dropped = await api.submit(newProposal({ en: 'bulb' }));
    expect(await api.approve(CODE, kept.id)).toEqual(await api.approve(CODE, kept.id));
    expect(await api.reject(CODE, dropped.id)).toEqual(await api.reject(CODE, dropped.id));
    await failsWith(api.reject(CODE, kept.id), 409, 'already approved');
    await failsWith(api.approve(CODE, dropped.id), 409, 'already rejected');
    expect((await api.sectionsSince(0)).version).toBe(2);
  });

  test('a word that two people proposed is added once', async () => {
    const twins = [await api.submit(newProposal()), await api.submit(newProposal({ en: 'Pear' }))];
    await Promise.all(twins.map(({ id }) => api.approve(CODE, id)));
    const { version, sections } = await api.sectionsSince(1);
    expect(version).toBe(2);
    expect(hungarianOf(sections[0])).toEqual(['alma', 'kenyér', 'körte']);
  });

  test('20 simultaneous posts of one proposal store it once', async () => {
    const proposal = newProposal();
    const answers = await Promise.all(times(20, () => api.submit(proposal)));
    expect(answers).toEqual(times(20, () => answers[0]));
    expect(await queued()).toEqual([proposal.id]);
  });

  test.each([
    ['approve', 'reject'],
    ['reject', 'approve'],
  ])('of 20 simultaneous decisions, led by %s, one takes effect', async (...decisions) => {
    const proposal = newProposal();
    await api.submit(proposal);
    const outcomes = await Promise.all(
      times(20, (index) => api[decisions[index % 2]](CODE, proposal.id).catch((error) => error)),
    );
    const { status } = await api.submit(proposal);
    expect(outcomes.filter((outcome) => outcome.status === status)).toHaveLength(10);
    expect(outcomes.filter((outcome) => outcome.status === 409)).toHaveLength(10);
    const { version, sections } = await api.sectionsSince(0);
    expect([version, sections[0].words.length]).toEqual(status === 'approved' ? [2, 3] : [1, 2]);
  });

  test('a client polling with `since` during many approvals misses no change', async () => {
    const proposals = times(60, (index) =>
      newProposal({ sectionId: SECTIONS[index % 2].id, en: `pear ${index}` }),
    );
    await Promise.all(proposals.map((proposal) => api.submit(proposal)));

    const copy = {};
    let since = 0;
    async function poll() {
      const { version, sections } = await api.sectionsSince(since);
      for (const section of sections) copy[section.id] = section.words.length;
      // Three bundled words at revision 1, and one more with each revision.
      expect(copy.food + copy.state).toBe(version + 2);
      since = version;
    }

    let isApproving = true;
    const curators = times(6, async () => {
      while (proposals.length > 0) await api.approve(CODE, proposals.pop().id);
    });
    const approvals = Promise.all(curators).finally(() => (isApproving = false));
    while (isApproving) await poll();
    await approvals;
    await poll();
    expect(copy).toEqual({ food: 32, state: 31 });
  });
});
