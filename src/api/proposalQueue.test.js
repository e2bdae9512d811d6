import fc from 'fast-check';
import { approveNew, CODE, CONTRIBUTOR, SECTIONS, times } from '../../test/proposals.js';
import { storeOn } from '../../test/sqlite.js';
import { SERVERS } from '../../test/testServer.js';
import {
  addProposal,
  readProposals,
  reviseProposal,
  withdrawProposal,
} from '../storage/proposals.js';
import { deleteWords, restoreWords, saveWord } from '../storage/words.js';
import { readAllLines, restoreLines } from '../sync/restore.js';
import { ApiError } from './ApiError.js';
import { createMemoryServer } from './memoryServer.js';
import { failures } from './protocol.js';
import { createProposalQueue } from './proposalQueue.js';

const newServer = () => createMemoryServer({ sections: SECTIONS, curatorCode: CODE });
const pendingOn = async (api) => (await api.list(CODE)).proposals.map(({ en }) => en);
const ignore = () => {};

function newDevice(api) {
  let time = 0;
  const store = storeOn(undefined, () => (time += 1));
  const offer = (wordId) =>
    store.write(addProposal, { wordId, sectionId: 'food', contributorId: CONTRIBUTOR });
  const proposals = () => store.read(readProposals);
  async function propose(en = 'pear', hu = 'körte') {
    await offer((await store.write(saveWord, { hu, en })).id);
    return (await proposals()).at(-1);
  }
  return { ...createProposalQueue(api, store), store, offer, propose, proposals };
}

afterEach(() => jest.useRealTimers());

describe.each(SERVERS)('with %s', (_, connect) => {
  let api;
  let device;
  beforeEach(async () => {
    api = await connect();
    device = newDevice(api);
  });

  test('a proposal is saved as queued, and then follows all that the curator does', async () => {
    const { id } = await device.propose('paer');
    expect(await device.proposals()).toMatchObject([{ status: 'queued' }]);
    for (const [act, expected] of [
      [ignore, { status: 'pending' }],
      [() => api.approve(CODE, id), { status: 'approved' }],
      [() => api.correct(CODE, id, { sectionId: 'food', hu: 'körte', en: 'pear' }), { en: 'pear' }],
      [() => api.reopen(CODE, id), { status: 'pending' }],
      [() => api.reject(CODE, id), { status: 'rejected' }],
    ]) {
      await act();
      await device.catchUp();
      expect(await device.proposals()).toMatchObject([expected]);
    }
  });

  test('a rejected word can be proposed again, and an undecided one cannot', async () => {
    const { id, wordId } = await device.propose();
    await device.sendNew();
    expect(await device.offer(wordId)).toBe(false);
    await api.reject(CODE, id);
    await device.catchUp();
    expect(await device.offer(wordId)).toBe(true);
    await device.catchUp();
    expect(await device.proposals()).toMatchObject([{ status: 'pending' }]);
    expect(await pendingOn(api)).toEqual(['pear']);
  });

  test('a server that has lost proposals gets them again, except the rejected', async () => {
    const restore = await api.backUp();
    const [approved, rejected] = [await device.propose('pear'), await device.propose('bulb')];
    await device.propose('pear tree');
    await device.sendNew();
    await api.approve(CODE, approved.id);
    await api.reject(CODE, rejected.id);
    await device.catchUp();
    await restore();
    await device.catchUp();
    expect(await pendingOn(api)).toEqual(['pear', 'pear tree']);
    expect((await device.proposals()).map(({ status }) => status)).toEqual([
      'pending',
      'rejected',
      'pending',
    ]);
  });

  test('a typo that arrived with its answer lost is withdrawn once it is corrected', async () => {
    const typo = await device.propose('paer');
    await api.submit(typo);
    await device.store.write(saveWord, { id: typo.wordId, en: 'pear' });
    await device.catchUp();
    expect(await pendingOn(api)).toEqual(['pear']);
  });
});

test.each([
  [{ fail: true }, 'The server cannot be reached'],
  [{ delayMs: 10_001 }, 'The server took too long to answer'],
  [{ refuse: 503 }, 'The server answered 503'],
  [{ refuse: 429 }, 'The server answered 429'],
])('with %j proposals stay queued, say why, and go later', async (trouble, reason) => {
  jest.useFakeTimers();
  const api = newServer();
  const device = newDevice(api);
  await device.propose();
  await device.propose('bulb');
  api.behave(trouble);
  await Promise.all([
    expect(device.catchUp()).rejects.toThrow(reason),
    jest.advanceTimersByTimeAsync(10_000),
  ]);
  expect(await device.proposals()).toMatchObject(
    times(2, () => ({ status: 'queued', reason, isRefused: false })),
  );

  api.behave();
  await device.catchUp();
  expect(await pendingOn(api)).toEqual(['pear', 'bulb']);
});

test.each([400, 404, 409, 500])('a stray %d leaves a pending proposal pending', async (refuse) => {
  const api = newServer();
  const device = newDevice(api);
  await device.propose();
  await device.sendNew();
  api.behave({ refuse });
  await expect(device.catchUp()).rejects.toMatchObject({ status: refuse });
  expect(await device.proposals()).toMatchObject([{ status: 'pending', reason: null }]);
});

test('a proposal costs one call, and 250 outcomes two', async () => {
  const api = newServer();
  const device = newDevice(api);
  await device.propose('apple', 'alma');
  for (const en of times(250, (index) => `pear ${index}`)) {
    await device.propose(en);
    await device.sendNew();
  }
  expect(api.calls.splice(0)).toEqual(times(251, () => 'submit'));
  await device.catchUp();
  // The first is a duplicate, which the server refused.
  expect(api.calls).toEqual(['submit', 'outcomes', 'outcomes']);
});

test('a refused proposal keeps its reason, holds up no other, and can be edited', async () => {
  const api = newServer();
  const device = newDevice(api);
  await approveNew(api, { en: 'bulb' });
  const refused = await device.propose('bulb');
  await device.propose();
  await device.sendNew();
  api.behave({ fail: true });
  await device.catchUp().catch(ignore);
  expect(await device.proposals()).toMatchObject([
    { status: 'queued', reason: 'Already in this section', isRefused: true },
    { status: 'pending', reason: null },
  ]);

  api.behave();
  expect(await device.store.write(reviseProposal, refused.id, { en: 'Pear' })).toBe(false);
  await device.store.write(reviseProposal, refused.id, { en: 'light bulb' });
  await device.sendNew();
  expect(await pendingOn(api)).toEqual(['pear', 'light bulb']);
});

test('a queued proposal follows its word, letter case too, and a sent one does not', async () => {
  const api = newServer();
  const device = newDevice(api);
  const { wordId } = await device.propose('PEAR');
  for (const en of ['pear', 'bulb']) {
    await device.store.write(saveWord, { id: wordId, en });
    await device.catchUp();
  }
  expect(await pendingOn(api)).toEqual(['pear']);
});

test('a queued proposal goes with its deleted word, and comes back with it', async () => {
  const api = newServer();
  const device = newDevice(api);
  const { wordId } = await device.propose();
  await device.store.write(deleteWords, [wordId]);
  await device.catchUp();
  expect([await device.proposals(), await pendingOn(api)]).toEqual([[], []]);
  await device.store.write(restoreWords, [wordId]);
  await device.sendNew();
  expect(await pendingOn(api)).toEqual(['pear']);
});

test('a backup carries a proposal, which follows its word into that word’s twin', async () => {
  const api = newServer();
  const [old, fresh] = [newDevice(api), newDevice(api)];
  await old.propose();
  await old.store.read((tx) => tx.run('UPDATE words SET updatedAt = 0'));
  const twin = await fresh.store.write(saveWord, { hu: 'körte', en: 'pear' });
  await restoreLines(fresh.store, await old.store.read(readAllLines));
  await fresh.sendNew();
  expect(await fresh.proposals()).toMatchObject([{ wordId: twin.id, status: 'pending' }]);
  const outbox = await fresh.store.read((tx) => tx.all('SELECT type FROM outbox'));
  expect(outbox).not.toContainEqual({ type: 'proposal' });
});

test('proposals withdrawn while one is being sent do not stay on the server', async () => {
  const api = newServer();
  const device = newDevice({
    ...api,
    async submit(proposal) {
      for (const { id } of await device.proposals()) await device.store.write(withdrawProposal, id);
      return api.submit(proposal);
    },
  });
  await device.propose();
  await device.propose('bulb');
  await device.sendNew();
  expect(api.calls).toEqual(['submit', 'withdraw']);
  expect([await device.proposals(), await pendingOn(api)]).toEqual([[], []]);
});

test('whatever is lost, edited or withdrawn, the server ends with what the device shows', async () => {
  const fates = fc.array(fc.constantFrom('arrives', 'requestLost', 'answerLost'), {
    maxLength: 20,
  });
  const steps = fc.array(fc.constantFrom('propose', 'correct', 'delete', 'withdraw', 'wait'), {
    maxLength: 12,
  });
  await fc.assert(
    fc.asyncProperty(fates, steps, async ([...remaining], actions) => {
      const api = newServer();
      const lossy = (name) => async (request) => {
        const fate = remaining.pop() ?? 'arrives';
        const answer = fate === 'requestLost' ? null : await api[name](request);
        if (fate !== 'arrives') throw failures.unreachable();
        return answer;
      };
      const device = newDevice({ ...api, submit: lossy('submit'), withdraw: lossy('withdraw') });
      for (const [index, action] of actions.entries()) {
        const last = (await device.proposals()).at(-1);
        const en = `pear ${index}`;
        if (action === 'propose' || !last) await device.propose(en);
        else if (action === 'correct') await device.store.write(saveWord, { id: last.wordId, en });
        else if (action === 'delete') await device.store.write(deleteWords, [last.wordId]);
        else if (action === 'withdraw') await device.store.write(withdrawProposal, last.id);
        const round = device.sendNew().catch((error) => expect(error).toBeInstanceOf(ApiError));
        if (action === 'wait') await round;
      }
      remaining.length = 0;
      await device.catchUp();
      const shown = (await device.proposals()).map(({ en, status }) => `${en} ${status}`);
      expect(shown.sort()).toEqual((await pendingOn(api)).map((en) => `${en} pending`).sort());
    }),
  );
});
