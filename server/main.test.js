import { createClient } from '../src/api/client.js';
import bundled from '../src/content/sections.json' with { type: 'json' };
import { CODE, newProposal, times } from '../test/proposals.js';
import { ENGINES } from '../test/scratchDatabase.js';
import { spawnServer } from '../test/serverProcess.js';
import { afterThisTest, testDatabase } from '../test/testServer.js';

async function launch(DATABASE_URL) {
  const server = await spawnServer({ DATABASE_URL, CURATOR_CODE: CODE });
  afterThisTest(() => server.kill('SIGKILL'));
  return { ...server, api: createClient(server.url) };
}

test('the server does not start with a faulty setting, and says why', async () => {
  await expect(spawnServer({ PORT: 'eighty' })).rejects.toThrow('PORT cannot be "eighty"');
});

describe.each(ENGINES)('the server process on %s', (engine) => {
  test('serves every bundled word on loopback, and stops cleanly when asked', async () => {
    const { url, api, kill } = await launch(await testDatabase(engine));
    expect(url).toMatch(/^http:\/\/127\.0\.0\.1:/);
    const idsIn = (sections) => sections.map(({ id, words }) => [id, words.map(({ id }) => id)]);
    expect(idsIn((await api.sectionsSince(0)).sections)).toEqual(idsIn(bundled));
    expect(await kill('SIGTERM')).toBe(0);
  });

  test('loses nothing that it acknowledged when killed in the middle of its work', async () => {
    const database = await testDatabase(engine);
    const submitted = [];
    const approved = [];
    let count = 0;

    for (const killAt of [1, 17, 60]) {
      const { api, kill } = await launch(database);
      async function proposeAndApprove() {
        for (;;) {
          const proposal = newProposal({ sectionId: bundled[0].id, en: `pear ${count++}` });
          submitted.push((await api.submit(proposal)).en);
          if (submitted.length >= killAt) kill('SIGKILL');
          approved.push((await api.approve(CODE, proposal.id)).en);
        }
      }
      const endings = await Promise.allSettled(times(8, proposeAndApprove));
      expect(endings.map(({ reason }) => reason.status)).toEqual(times(8, () => null));
    }

    const { api } = await launch(database);
    const englishOf = (words) => words.map(({ en }) => en).sort();
    const stored = async (status) =>
      englishOf((await api.list(CODE, { status, limit: 200 })).proposals);
    const [pending, decided] = [await stored('pending'), await stored('approved')];
    expect(submitted.length).toBeGreaterThanOrEqual(60);
    expect([...pending, ...decided]).toEqual(expect.arrayContaining(submitted));
    expect(decided).toEqual(expect.arrayContaining(approved));

    const { version, sections } = await api.sectionsSince(1);
    expect(englishOf(sections[0].words.slice(bundled[0].words.length))).toEqual(decided);
    expect(version).toBe(1 + decided.length);
  });
});
