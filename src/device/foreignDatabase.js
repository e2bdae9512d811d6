import { deserializeDatabaseAsync } from 'expo-sqlite';

/** The rows that a query finds in another program's SQLite file, which is opened in memory alone. */
export async function queryDatabase(bytes, sql) {
  const db = await deserializeDatabaseAsync(bytes, { useNewConnection: true });
  try {
    return await db.getAllAsync(sql);
  } finally {
    await db.closeAsync();
  }
}
