import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { CODE, newProposal, SECTIONS } from '../../test/proposals.js';
import { ApiError } from './ApiError.js';
import { createMemoryServer } from './memoryServer.js';
import { createProposalQueue } from './proposalQueue.js';

const newServer = () => createMemoryServer({ sections: SECTIONS, curatorCode: CODE });
const pendingOn = async (api) => (await api.list(CODE)).proposals.map(({ en }) => en);

function launch(api, disk = { proposals: [] }) {
  const queue = createProposalQueue({
    api,
    saved: disk.proposals,
    async save(proposals) {
      if (disk.isFull) throw new Error('disk full');
      disk.proposals = proposals;
    },
    newId: randomUUID,
    now: () => 0,
  });
  return { queue, disk };
}

afterEach(() => jest.useRealTimers());

test('a proposal is saved as queued before it is sent, and then follows the server', async () => {
  const api = newServer();
  const { queue, disk } = launch(api);
  await queue.add(newProposal());
  expect(disk.proposals).toMatchObject([{ status: 'queued', hu: 'körte' }]);
  expect(await pendingOn(api)).toEqual([]);

  await queue.sendAll();
  expect(disk.proposals).toMatchObject([{ status: 'pending' }]);
  await api.reject(CODE, disk.proposals[0].id);
  await queue.sendAll();
  expect(disk.proposals).toMatchObject([{ status: 'rejected' }]);
});

test.each([
  [{ fail: true }, 'The server cannot be reached'],
  [{ delayMs: 10_001 }, 'The server took too long to answer'],
  [{ refuse: 503 }, 'The server answered 503'],
  [{ refuse: 429 }, 'The server answered 429'],
])('with %j proposals stay queued, say why, and go after a restart', async (trouble, reason) => {
  jest.useFakeTimers();
  const api = newServer();
  api.behave(trouble);
  const { queue, disk } = launch(api);
  await queue.add(newProposal());
  await queue.add(newProposal({ en: 'bulb' }));
  await Promise.all([queue.sendAll(), jest.advanceTimersByTimeAsync(10_000)]);
  const waiting = { status: 'queued', reason, isRefused: false };
  expect(disk.proposals).toMatchObject([waiting, waiting]);

  api.behave();
  await launch(api, disk).queue.sendAll();
  expect(await pendingOn(api)).toEqual(['pear', 'bulb']);
});

test('with no server a proposal stays queued and says why', async () => {
  const { queue, disk } = launch(null);
  await queue.add(newProposal());
  await queue.sendAll();
  expect(disk.proposals).toMatchObject([
    { status: 'queued', reason: expect.stringMatching(/without a server/) },
  ]);
});

test('a refused proposal keeps its reason, holds up no other, and can be edited', async () => {
  const api = newServer();
  const { queue, disk } = launch(api);
  await queue.add(newProposal({ hu: 'alma', en: 'apple' }));
  await queue.add(newProposal());
  await queue.sendAll();
  api.behave({ fail: true });
  await queue.sendAll();
  const [refused] = disk.proposals;
  expect(disk.proposals).toMatchObject([
    { status: 'queued', reason: 'Already in this section', isRefused: true },
    { status: 'pending', reason: null },
  ]);

  api.behave();
  await queue.revise(refused, { hu: 'almafa', en: 'apple tree' });
  await queue.sendAll();
  expect(await pendingOn(api)).toEqual(['pear', 'apple tree']);
  expect(disk.proposals).toMatchObject([{ en: 'pear' }, { wordKey: refused.wordKey }]);
});

test('a proposal withdrawn while another is being sent is not sent', async () => {
  const api = newServer();
  const { queue, disk } = launch({
    submit: (proposal) => queue.withdraw(second.id).then(() => api.submit(proposal)),
  });
  await queue.add(newProposal());
  await queue.add(newProposal({ en: 'bulb' }));
  const second = disk.proposals[1];
  await queue.sendAll();
  expect(await pendingOn(api)).toEqual(['pear']);
  expect(disk.proposals).toHaveLength(1);
});

test('a double tap proposes once', async () => {
  const { queue, disk } = launch(null);
  await Promise.all([queue.add(newProposal()), queue.add(newProposal({ hu: 'Körte' }))]);
  expect(disk.proposals).toHaveLength(1);
});

test('a proposal that cannot be saved is reported and not sent', async () => {
  const api = newServer();
  const { queue, disk } = launch(api, { proposals: [], isFull: true });
  await expect(queue.add(newProposal())).rejects.toThrow('disk full');
  disk.isFull = false;
  await queue.add(newProposal({ en: 'bulb' }));
  await queue.sendAll();
  expect(await pendingOn(api)).toEqual(['bulb']);
});

test('whatever requests and answers are lost, each proposal arrives exactly once', async () => {
  const fate = fc.constantFrom('arrives', 'requestLost', 'answerLost');
  const fates = fc.array(fate, { maxLength: 20 });
  const pauses = fc.array(fc.boolean(), { maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(fates, pauses, async ([...remaining], waitsAfter) => {
      const api = newServer();
      const { queue, disk } = launch({
        async submit(proposal) {
          const next = remaining.pop() ?? 'arrives';
          const answer = next === 'requestLost' ? null : await api.submit(proposal);
          if (next !== 'arrives') throw new ApiError(null, 'lost');
          return answer;
        },
      });
      const english = waitsAfter.map((_, index) => `pear ${index}`);
      for (const [index, en] of english.entries()) {
        await queue.add(newProposal({ en }));
        const round = queue.sendAll();
        if (waitsAfter[index]) await round;
      }
      remaining.length = 0;
      await queue.sendAll();
      expect(await pendingOn(api)).toEqual(english);
      expect(disk.proposals).toMatchObject(english.map((en) => ({ en, status: 'pending' })));
    }),
  );
});
