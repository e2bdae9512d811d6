import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CamelCasePlugin,
  Kysely,
  Migrator,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
} from 'kysely';
import pg from 'pg';
import { migrationsFor } from './migrations/index.js';

// Kysely migrates SQLite outside a transaction, where a kill would leave half a schema.
class AtomicSqliteAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class AtomicSqliteDialect extends SqliteDialect {
  createAdapter() {
    return new AtomicSqliteAdapter();
  }
}

function sqliteDialect(path) {
  mkdirSync(dirname(path), { recursive: true });
  const database = new Sqlite(path);
  database.pragma('journal_mode = WAL');
  // A commit reaches the disk before its proposal is acknowledged.
  database.pragma('synchronous = FULL');
  return new AtomicSqliteDialect({ database });
}

function postgresDialect(connectionString) {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // A dropped connection fails its own query and is replaced; unheard, it would end the process.
  const ignore = () => {};
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}

function engineOf(url) {
  if (/^postgres(ql)?:\/\//.test(url)) return 'postgres';
  if (url.includes('://')) throw new Error('DATABASE_URL must be a PostgreSQL URL or a file path');
  return 'sqlite';
}

/** Opens a PostgreSQL URL or a SQLite file, and brings its schema up to date. */
export async function openDatabase(url) {
  const engine = engineOf(url);
  const dialect = engine === 'postgres' ? postgresDialect(url) : sqliteDialect(url);
  const db = new Kysely({ dialect });
  const provider = { getMigrations: async () => migrationsFor(engine) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db.withPlugin(new CamelCasePlugin());
}
