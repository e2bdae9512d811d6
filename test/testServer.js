import { readConfig } from '../server/config.js';
import { startServer, urlOf } from '../server/server.js';
import { createClient } from '../src/api/client.js';
import { CODE, SECTIONS } from './proposals.js';
import { scratchDatabase } from './scratchDatabase.js';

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
