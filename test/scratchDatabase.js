import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** PostgreSQL joins in when TEST_DATABASE_URL names a server on which databases may be made. */
export const ENGINES = POSTGRES_URL ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

async function administer(statement) {
  const client = new pg.Client({ connectionString: POSTGRES_URL });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty database, as `{ url, remove() }`. */
export async function scratchDatabase(engine) {
  if (engine === 'SQLite') {
    const folder = mkdtempSync(join(tmpdir(), 'ragozo-'));
    return {
      url: join(folder, 'server.sqlite'),
      remove: () => rmSync(folder, { recursive: true }),
    };
  }
  const name = `ragozo_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    url: POSTGRES_URL.replace(/^([^/]+\/\/[^/?]*)[^?]*/, `$1/${name}`),
    remove: () => administer(`drop database ${name} with (force)`),
  };
}
