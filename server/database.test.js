import { copyFileSync } from 'node:fs';
import { sql } from 'kysely';
import { CODE, CONTRIBUTOR, hungarianOf, newProposal } from '../test/proposals.js';
import { ENGINES } from '../test/scratchDatabase.js';
import { testDatabase, testServer } from '../test/testServer.js';
import { openDatabase } from './database.js';

async function change(url, ...statements) {
  const db = await openDatabase(url);
  for (const statement of statements) await sql.raw(statement).execute(db);
  await db.destroy();
}

// The fixture is a SQLite file, so for PostgreSQL the later migration is undone.
const AS_RELEASE_1 = [
  'drop index proposals_word',
  'drop index proposals_contributor',
  'alter table proposals drop column word_id',
  'alter table sections drop column stamp',
  `delete from kysely_migration where name > '002'`,
];

test.each([
  ['1.0', 2],
  ['2.0', 3],
])(
  'a database written by release %s opens with all that it held, and takes more',
  async (release, revision) => {
    const database = await testDatabase('SQLite');
    copyFileSync(`test/fixtures/server-${release}.sqlite`, database);
    const { api } = await testServer(database);
    const proposed = async (status) => (await api.list(CODE, { status })).proposals;
    expect(await proposed('approved')).toMatchObject([{ hu: 'körte', en: 'pear' }]);
    expect(await proposed('rejected')).toMatchObject([{ hu: 'asztal', en: 'table' }]);

    const [plum] = await proposed('pending');
    await api.approve(CODE, plum.id);
    const { version, sections } = await api.sectionsSince(revision);
    expect(version).toBe(revision + 1);
    expect(sections.map(hungarianOf)).toEqual([['alma', 'kenyér', 'körte', 'szilva']]);

    await api.reopen(CODE, (await proposed('approved'))[0].id);
    expect((await api.sectionsSince(version)).sections.map(hungarianOf)).toEqual([
      ['alma', 'kenyér', 'szilva'],
    ]);
  },
);

test('a URL for another kind of database is refused, not taken for a file', async () => {
  await expect(openDatabase('mysql://db/ragozo')).rejects.toThrow('PostgreSQL URL or a file path');
});

describe.each(ENGINES)('on %s', (engine) => {
  test('words that 1.0 took with invisible marks all stay, and can be found and taken back', async () => {
    const url = await testDatabase(engine);
    const words = [
      ['körte', 'pear'],
      ['kör\u200dte', 'pear'],
      ['szil\u2060va', 'plum'],
    ];
    const ids = words.map(() => newProposal().id);
    await change(
      url,
      ...AS_RELEASE_1,
      `insert into sections values ('food', 'Food', 1, 0, '')`,
      ...words.flatMap(([hu, en], at) => [
        `insert into words values ('food', 'w${at}', '${hu}', '${en}', '${hu}\n${en}', ${at + 1}, 0)`,
        `insert into proposals (id, contributor_id, section_id, hu, en, status, created_at)
         values ('${ids[at]}', '${CONTRIBUTOR}', 'food', '${hu}', '${en}', 'approved', '2027')`,
      ]),
    );
    const { api } = await testServer(url);
    const approved = async () => hungarianOf((await api.sectionsSince(0)).sections[0]).slice(2);
    expect(await approved()).toEqual(words.map(([hu]) => hu));
    await expect(api.submit(newProposal({ hu: 'szilva', en: 'plum' }))).rejects.toThrow('Already');
    await api.reopen(CODE, ids[1]);
    expect(await approved()).toEqual([words[0][0], words[2][0]]);
  });

  test('a database from a newer release is refused', async () => {
    const url = await testDatabase(engine);
    await change(url, `insert into kysely_migration values ('999-later', '2099-01-01')`);
    await expect(openDatabase(url)).rejects.toThrow('999-later');
  });

  test('a running server sees another’s approval, and a restored backup', async () => {
    const url = await testDatabase(engine);
    const [{ api }, { api: other }] = [await testServer(url), await testServer(url)];
    const seeded = await api.sectionsSince(0);
    await other.approve(CODE, (await other.submit(newProposal())).id);
    expect((await api.sectionsSince(1)).sections.map(hungarianOf)).toEqual([
      ['alma', 'kenyér', 'körte'],
    ]);

    await change(
      url,
      'delete from words where approved_in > 0',
      'update sections set version = 1',
      'update catalogue set revision = 1',
    );
    expect(await api.sectionsSince(0)).toEqual(seeded);
  });

  test('an approval that fails halfway leaves its proposal pending', async () => {
    const url = await testDatabase(engine);
    const { api } = await testServer(url);
    const { id } = await api.submit(newProposal());
    await change(url, 'drop table words');
    const log = jest.spyOn(process.stderr, 'write').mockReturnValue(true);
    const failure = await api.approve(CODE, id).catch((error) => error);
    const logged = log.mock.calls.join();
    log.mockRestore();

    expect(failure).toMatchObject({ status: 500, message: 'The server failed' });
    expect(logged).toContain('words');
    expect(logged).not.toContain(CODE);
    expect((await api.list(CODE)).proposals).toMatchObject([{ id }]);
  });
});
