import { readConfig } from '../server/config.js';
import { openDatabase } from '../server/database.js';
import { startServer, urlOf } from '../server/server.js';
import { createClient } from '../src/api/client.js';
import { createMemoryServer } from '../src/api/memoryServer.js';
import { CODE, SECTIONS } from './proposals.js';
import { ENGINES, scratchDatabase } from './scratchDatabase.js';

const cleanUps = [];

afterEach(async () => {
  while (cleanUps.length > 0) await cleanUps.pop()();
});

export const afterThisTest = (cleanUp) => cleanUps.push(cleanUp);

/** The URL of an empty database that lasts for one test. */
export async function testDatabase(engine) {
  const { url, remove } = await scratchDatabase(engine);
  afterThisTest(remove);
  return url;
}

/** The real server on a free loopback port, for one test, and the real client for it. */
export async function testServer(databaseUrl, { sections = SECTIONS, env } = {}) {
  const config = readConfig({ PORT: '0', DATABASE_URL: databaseUrl, CURATOR_CODE: CODE, ...env });
  const { port, stop } = await startServer(config, sections);
  afterThisTest(stop);
  const url = urlOf(config.host, port);
  return { url, stop, api: createClient(url) };
}

// Each table comes before those that refer to it.
const TABLES = ['catalogue', 'sections', 'words', 'proposals'];

async function backUp(databaseUrl) {
  const db = await openDatabase(databaseUrl);
  afterThisTest(() => db.destroy());
  const rows = await Promise.all(TABLES.map((table) => db.selectFrom(table).selectAll().execute()));
  return async function restore() {
    for (const table of [...TABLES].reverse()) await db.deleteFrom(table).execute();
    for (const [at, table] of TABLES.entries()) {
      if (rows[at].length > 0) await db.insertInto(table).values(rows[at]).execute();
    }
  };
}

/** `[name, start()]` for the stand-in and each real server. Each client has the stand-in's `backUp`. */
export const SERVERS = [
  ['the stand-in', () => createMemoryServer({ sections: SECTIONS, curatorCode: CODE })],
  ...ENGINES.map((engine) => [
    `the server on ${engine}`,
    async () => {
      const databaseUrl = await testDatabase(engine);
      return { ...(await testServer(databaseUrl)).api, backUp: () => backUp(databaseUrl) };
    },
  ]),
];

export const failsWith = (call, status, cause) =>
  expect(call).rejects.toMatchObject({ status, message: expect.stringContaining(cause) });
